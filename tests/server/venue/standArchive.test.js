import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  assertError,
  assertRecords,
  buildBinding,
  buildRedemption,
  createApiClient,
  createTestVenue,
  createVenueWithCharge,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";
import { createVenueWithSettledDay } from "../../support/server/settledVenue.js";
import {
  buildPayout,
  changeStand,
  getOwedMinor,
  getSettlement,
  recordStandEntry,
} from "../../support/server/settlementActions.js";

const server = await setUpSharedServer();
const FEBRUARY = "from=2027-02-01&to=2027-02-28";

function requestPairingCode({ manager, stand }) {
  return manager.post("/pairing-codes", {
    id: randomUUID(),
    role: "stand",
    standId: stand.standId,
  });
}

async function createArchivedStand(createFixture = createVenueWithSettledDay) {
  const fixture = await createFixture(server);
  await changeStand(fixture, { archived: true });
  return fixture;
}

describe("an archived stand", () => {
  test("cannot charge online", async () => {
    const { stand, card } = await createArchivedStand();

    assertError(await stand.sendCharge(card, 1000), 409, "stand_archived");
  });

  test("can undo its last charge", async () => {
    const { stand, charge } = await createArchivedStand(createVenueWithCharge);

    assert.equal((await stand.sendCompensation("undo", charge)).status, 201);
  });

  test("can send its queue", async () => {
    const { stand, card } = await createArchivedStand();

    assert.deepEqual(await stand.sendQueue([stand.buildCharge(card, 1000)]), ["applied"]);
  });

  test("can read its statement", async () => {
    const { stand } = await createArchivedStand();

    assert.equal(await getOwedMinor(stand), 3062);
  });

  test("stays in a later range of the settlement while it is owed", async () => {
    const { manager } = await createArchivedStand();

    const { stands } = await getSettlement(manager, FEBRUARY);

    assertRecords(stands, [{ archived: true, owedMinor: 3062 }]);
  });

  test("leaves a later range of the settlement when it is paid", async () => {
    const { manager, stand } = await createArchivedStand();

    await recordStandEntry(manager, stand, buildPayout(3062, 3062));

    assert.deepEqual((await getSettlement(manager, FEBRUARY)).stands, []);
  });

  test("leaves the dashboard", async () => {
    const { venue } = await createArchivedStand(createVenueWithCharge);

    assert.deepEqual((await venue.getDashboard()).stands, []);
  });

  test("stays in the days on which it sold", async () => {
    const { venue, dayId } = await createArchivedStand();

    assertRecords((await venue.getDay(dayId)).stands, [{ chargedMinor: 3500 }]);
  });

  test("gets no pairing code", async () => {
    assertError(await requestPairingCode(await createArchivedStand()), 409, "stand_archived");
  });

  for (const action of ["lookup", "redeem"]) {
    test(`refuses the ${action} of an earlier pairing code`, async () => {
      const venue = await createTestVenue(server);
      const { code } = await requireSuccess(requestPairingCode(venue));
      await changeStand(venue, { archived: true });

      const response = await createApiClient(server).post(
        `/pairing-codes/${action}`,
        buildRedemption(code),
      );

      assertError(response, 409, "stand_archived");
    });
  }

  test("refuses a device that is set up with the password", async () => {
    const { venue, stand } = await createArchivedStand();

    const response = await venue
      .getAccountClient()
      .put(`/devices/${randomUUID()}`, buildBinding(stand));

    assertError(response, 409, "stand_archived");
  });

  test("charges again when it is restored", async () => {
    const fixture = await createArchivedStand();

    await changeStand(fixture, { archived: false });

    assert.equal((await fixture.stand.sendCharge(fixture.card, 1000)).status, 201);
  });
});

describe("archiving many stands", () => {
  test("archives only the named stands", async () => {
    const venue = await createTestVenue(server);
    const standIds = [venue.stand.standId, (await venue.addStand({ name: "Toys" })).standId];

    await requireSuccess(venue.manager.post("/stands/archive", { standIds }));

    assertRecords((await requireSuccess(venue.manager.get("/stands"))).stands, [
      { name: "Main Gate", archived: false },
      { name: "Mulled Drinks", archived: true },
      { name: "Toys", archived: true },
    ]);
  });

  test("logs each stand once, although it is retried", async () => {
    const { manager, stand } = await createTestVenue(server);

    await requireSuccess(manager.post("/stands/archive", { standIds: [stand.standId] }));
    await requireSuccess(manager.post("/stands/archive", { standIds: [stand.standId] }));

    assertRecords((await requireSuccess(manager.get("/activity"))).entries, [
      { action: "stand_archived", details: { name: "Mulled Drinks" } },
    ]);
  });
});
