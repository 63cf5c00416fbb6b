import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  createVenueWithCard,
  DAY_MS,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

const TERMINAL = { method: "terminal", slipRef: "771" };

async function getPaymentTotals(device, card) {
  return (await device.get(`/cards/${card.uid}`)).body.paymentTotals;
}

test("an entrance's lookup sums only cash, and names the non-cash method", async () => {
  const { entrance, card } = await createVenueWithCard(server, { balanceMinor: 10_000 });
  await entrance.bookTopup(card, 30_000, TERMINAL);
  await entrance.bookRefund(card, 2000);
  await entrance.bookRefund(card, 3000, TERMINAL);

  assert.deepEqual(await getPaymentTotals(entrance, card), {
    cashTopupMinor: 10_000,
    cashRefundMinor: 2000,
    dayCashRefundMinor: 2000,
    nonCashMethod: "terminal",
  });
});

test("paymentTotals omit a voided top-up", async () => {
  const { entrance, card } = await createVenueWithCard(server);
  const topup = await entrance.bookTopup(card, 30_000, TERMINAL);
  await entrance.syncOperations([entrance.buildCompensation("topup_void", topup)]);

  assertFields(await getPaymentTotals(entrance, card), { nonCashMethod: null });
});

test("dayCashRefundMinor omits the refunds of a closed day", async () => {
  const { venue, entrance, card } = await createVenueWithCard(server);
  const refund = await entrance.bookRefund(card, 2000);
  await venue.closeDay(refund.dayId);
  server.clock.advanceTime(DAY_MS);

  const paymentTotals = await getPaymentTotals(entrance, card);

  assertFields(paymentTotals, { cashRefundMinor: 2000, dayCashRefundMinor: 0 });
});

test("a stand's lookup has no paymentTotals", async () => {
  const { stand, card } = await createVenueWithCard(server);

  assert.equal(await getPaymentTotals(stand, card), null);
});
