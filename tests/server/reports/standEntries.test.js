import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  assertRecords,
  createTestVenue,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";
import { createVenueWithSettledDay } from "../../support/server/settledVenue.js";
import {
  buildFee,
  buildPayout,
  getOwedMinor,
  getSettlement,
  getStatement,
  recordStandEntry,
  sendStandEntry,
  voidStandEntry,
} from "../../support/server/settlementActions.js";

const server = await setUpTestServer();

describe("the amount owed", () => {
  test("is the payable amount plus credits, less fees and payouts", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);
    await recordStandEntry(manager, stand, buildPayout(1000, 3062));
    await recordStandEntry(manager, stand, buildFee(500));
    await recordStandEntry(manager, stand, buildFee(38, { type: "credit" }));

    assertRecords((await getSettlement(manager)).stands, [
      { payableMinor: 3062, creditMinor: 38, feeMinor: 500, paidMinor: 1000, owedMinor: 1600 },
    ]);
  });

  test("lists a stand that has no record in the range", async () => {
    const { manager } = await createVenueWithSettledDay(server);

    const { stands } = await getSettlement(manager, "from=2027-02-01&to=2027-02-28");

    assertRecords(stands, [{ payableMinor: 0, owedMinor: 3062 }]);
  });

  test("is negative after an advance", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);

    await recordStandEntry(manager, stand, buildPayout(5000, 3062));

    assert.equal(await getOwedMinor(stand), -1938);
  });
});

describe("a payout", () => {
  test("from two devices at once is recorded once", async () => {
    const { venue, manager, stand } = await createVenueWithSettledDay(server);
    const managers = [manager, await venue.addDevice(manager)];

    const responses = await Promise.all(
      managers.map((device) => sendStandEntry(device, stand, buildPayout(3062, 3062))),
    );

    assert.deepEqual(responses.map(({ body }) => body.code).sort(), ["totals_changed", undefined]);
    assert.equal(await getOwedMinor(stand), 0);
  });

  test("that is retried returns the stored entry", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);
    const payout = buildPayout(3062, 3062, { method: "bank_transfer", reference: "C-19" });
    const standEntry = await recordStandEntry(manager, stand, payout);

    assert.deepEqual(await recordStandEntry(manager, stand, payout), standEntry);
    assert.equal(await getOwedMinor(stand), 0);
  });

  test("that reuses an id with another amount is refused", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);
    const { id } = await recordStandEntry(manager, stand, buildPayout(1000, 3062));

    const response = await sendStandEntry(manager, stand, buildPayout(2000, 2062, { id }));

    assertError(response, 409, "id_conflict");
  });

  test("to an entrance is refused", async () => {
    const { manager, entrance } = await createTestVenue(server);

    assertError(await sendStandEntry(manager, entrance, buildPayout(1, 0)), 400, "invalid_input");
  });

  test("that is not from the day's cash opens no day", async () => {
    const { venue, manager, stand } = await createVenueWithSettledDay(server);

    await recordStandEntry(manager, stand, buildPayout(3062, 3062));

    assert.deepEqual((await venue.getDashboard()).openDays, []);
  });
});

describe("a payout from the day's cash", () => {
  const buildCashPayout = (fields) => buildPayout(3000, 3062, { isFromDayCash: true, ...fields });

  test("books one cash_out, although it is retried", async () => {
    const { venue, manager, stand } = await createVenueWithSettledDay(server);
    const payout = buildCashPayout();

    await recordStandEntry(manager, stand, payout);
    await recordStandEntry(manager, stand, payout);

    assertFields((await venue.getDashboard()).totals, { cashInMinor: 0, cashOutMinor: 3000 });
  });

  test("books one cash_in, although it is voided twice", async () => {
    const { venue, manager, stand } = await createVenueWithSettledDay(server);
    const payout = await recordStandEntry(manager, stand, buildCashPayout());

    await Promise.all([voidStandEntry(manager, payout), voidStandEntry(manager, payout)]);

    assertFields((await venue.getDashboard()).totals, { cashInMinor: 3000, cashOutMinor: 3000 });
  });

  test("cannot be a bank transfer", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);

    const response = await sendStandEntry(
      manager,
      stand,
      buildCashPayout({ method: "bank_transfer" }),
    );

    assertError(response, 400, "invalid_input");
  });
});

describe("a voided entry", () => {
  test("stays in the statement with its reason, and does not count", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);

    await voidStandEntry(manager, await recordStandEntry(manager, stand, buildFee(500)));

    const { entries, totals } = await getStatement(manager, stand);
    assertRecords(entries, [{ isVoided: true, voidReason: "Wrong stand", voidedByName: "Maha" }]);
    assertFields(totals, { feeMinor: 0, owedMinor: 3062 });
  });

  for (const statement of [
    "DELETE FROM stand_entry_voids",
    "UPDATE stand_entries SET amount_minor = 1",
  ]) {
    test(`is protected from ${statement}`, async () => {
      await assert.rejects(server.pool.query(statement), /append-only/);
    });
  }
});

describe("a fee for many stands", () => {
  function buildFees(stands) {
    const entries = stands.map(({ standId }) => ({ id: randomUUID(), standId }));
    return { amountMinor: 2000, reason: "Rent", entries };
  }

  test("is recorded once for each stand, although it is retried", async () => {
    const { venue, manager, stand } = await createVenueWithSettledDay(server);
    const fees = buildFees([stand, await venue.addStand({ name: "Toys" })]);

    await requireSuccess(manager.post("/stand-fees", fees));
    await requireSuccess(manager.post("/stand-fees", fees));

    assertRecords((await getSettlement(manager)).stands, [
      { name: "Mulled Drinks", feeMinor: 2000, owedMinor: 1062 },
      { name: "Toys", feeMinor: 2000, owedMinor: -2000 },
    ]);
  });

  test("records nothing when one stand belongs to another venue", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);
    const otherVenue = await createTestVenue(server);

    const response = await manager.post("/stand-fees", buildFees([stand, otherVenue.stand]));

    assertError(response, 404, "not_found");
    assert.equal(await getOwedMinor(stand), 3062);
  });
});
