import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import {
  assertFields,
  buildNewStand,
  createTestVenue,
  createVenueWithCard,
  DAY_MS,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";
import { getSettlement, setCommission } from "../../support/server/settlementActions.js";

const server = await setUpTestServer();

async function closeDayAtRate(fixture, dayId, commissionBasisPoints) {
  await setCommission(fixture, commissionBasisPoints);
  await fixture.venue.closeDay(dayId);
}

describe("a charge of 100,000 whose undo arrives after its day closed at 10%", () => {
  async function createLateUndo() {
    const fixture = await createVenueWithCard(server, { balanceMinor: 150_000 });
    const { venue, stand, card, dayId } = fixture;
    const undo = stand.buildCompensation("undo", await stand.bookCharge(card, 100_000));
    server.clock.advanceTime(DAY_MS);
    await closeDayAtRate(fixture, dayId, 1000);
    await stand.syncOperations([undo]);
    return { ...fixture, undoDayId: (await venue.getMovement(undo)).dayId };
  }

  test("leaves nothing owed after a change to 20%", async () => {
    const fixture = await createLateUndo();

    await closeDayAtRate(fixture, fixture.undoDayId, 2000);

    const { totals } = await getSettlement(fixture.manager);
    assertFields(totals, { chargedMinor: 0, commissionMinor: 0, owedMinor: 0 });
  });

  test("does not change the rate of the later day's own sales", async () => {
    const fixture = await createLateUndo();
    await fixture.stand.bookCharge(fixture.card, 5000);

    await closeDayAtRate(fixture, fixture.undoDayId, 2000);

    const { totals } = await getSettlement(fixture.manager);
    assertFields(totals, { chargedMinor: 5000, commissionMinor: 1000, owedMinor: 4000 });
  });

  test("passes the ledger verification", async () => {
    const fixture = await createLateUndo();

    await closeDayAtRate(fixture, fixture.undoDayId, 2000);

    assert.deepEqual(await verifyLedger(server.pool), []);
  });
});

describe("the default commission", () => {
  for (const [kind, expectedBasisPoints] of [
    ["stand", 1500],
    ["entrance", 0],
  ]) {
    test(`gives a new ${kind} ${expectedBasisPoints} basis points`, async () => {
      const venue = await createTestVenue(server);
      await venue.changeSettings({ defaultCommissionBasisPoints: 1500 });

      const { stand } = await requireSuccess(
        venue.manager.post("/stands", buildNewStand({ kind })),
      );

      assert.equal(stand.commissionBasisPoints, expectedBasisPoints);
    });
  }

  test("does not change an existing stand", async () => {
    const venue = await createTestVenue(server);

    await venue.changeSettings({ defaultCommissionBasisPoints: 1500 });

    assert.equal((await venue.stand.syncOperations()).stand.commissionBasisPoints, 0);
  });
});
