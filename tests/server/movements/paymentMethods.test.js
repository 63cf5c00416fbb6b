import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  assertRecords,
  createVenueWithCard,
  DAY_MS,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();
const TRANSFER = { method: "bank_transfer", slipRef: "771" };

async function createVenueWithTransfer() {
  const fixture = await createVenueWithCard(server);
  return { ...fixture, topup: await fixture.entrance.bookTopup(fixture.card, 5000, TRANSFER) };
}

async function createVenueWithoutRefundPermission() {
  const fixture = await createVenueWithCard(server);
  const { manager, entrance } = fixture;
  await requireSuccess(manager.patch(`/staff/${entrance.staffId}`, { canRefund: false }));
  return fixture;
}

test("bank transfers have their own totals, outside expected cash", async () => {
  const { venue, entrance, card, dayId } = await createVenueWithTransfer();

  await entrance.bookRefund(card, 2000, TRANSFER);

  const { day, totals } = await venue.getDay(dayId);
  assertFields(totals, { bankTransferTopupMinor: 5000, bankTransferRefundMinor: 2000 });
  assert.deepEqual([day.cashExpectedMinor, totals.terminalTopupMinor], [10_000, 0]);
});

test("a bank transfer needs a slipRef", async () => {
  const { entrance, card } = await createVenueWithCard(server);

  const { body } = await entrance.sendTopup(card, 5000, { method: "bank_transfer" });

  assert.equal(body.code, "invalid_input");
});

test("a slip entered twice is refused, also in Arabic digits", async () => {
  const { entrance, card } = await createVenueWithTransfer();

  const { body } = await entrance.sendTopup(card, 5000, { ...TRANSFER, slipRef: "٧٧١" });

  assert.deepEqual([body.code, body.card.balanceMinor], ["duplicate_slip", 15_000]);
});

for (const change of [{ method: "terminal" }, { slipRef: "772" }, { amountMinor: 5001 }]) {
  test(`a slip with another ${Object.keys(change)} is booked`, async () => {
    const { entrance, card } = await createVenueWithTransfer();

    const topup = await entrance.bookTopup(card, 5000, { ...TRANSFER, ...change });

    assertFields(topup, change);
  });
}

test("a slip can be entered again after its undo", async () => {
  const { venue, entrance, card, topup } = await createVenueWithTransfer();
  await entrance.bookCompensation("topup_void", topup);

  await entrance.bookTopup(card, 5000, TRANSFER);

  assert.equal(await venue.getBalance(card), 15_000);
});

test("a slip number can recur on the next day", async () => {
  const { venue, entrance, card } = await createVenueWithTransfer();
  server.clock.advanceTime(DAY_MS);

  await entrance.bookTopup(card, 5000, TRANSFER);

  assert.equal(await venue.getBalance(card), 20_000);
});

test("a queued top-up with a used slip is booked", async () => {
  const { entrance, card } = await createVenueWithTransfer();

  const statuses = await entrance.sendQueue([entrance.buildTopup(card, 5000, TRANSFER)]);

  assert.deepEqual(statuses, ["applied"]);
});

test("a cashier without canRefund cannot refund", async () => {
  const { venue, entrance, card } = await createVenueWithoutRefundPermission();

  const { body } = await entrance.sendRefund(card, 1000);

  assert.deepEqual([body.code, await venue.getBalance(card)], ["refund_not_permitted", 10_000]);
});

test("a sync gives the entrance each cashier's canRefund", async () => {
  const { entrance } = await createVenueWithoutRefundPermission();

  const { staff } = await entrance.syncOperations();

  assertRecords(staff, [{ id: entrance.staffId, canRefund: false }]);
});
