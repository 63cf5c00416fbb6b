import assert from "node:assert/strict";
import { test } from "node:test";
import { REENTRY_WINDOW_MS } from "@naqra/domain/alerts/voidAlerts";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import { endShift } from "../../support/server/cashActions.js";
import {
  assertFields,
  assertRecords,
  buildCashPart,
  createVenueWithCard,
  DAY_MS,
  MINUTE_MS,
  requireSuccess,
  setUpTestServer,
  START_TIME,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const { clock } = server;
const TERMINAL = { method: "terminal", slipRef: "771" };
const BEFORE_CLOSE = { createdAtDevice: START_TIME };

async function closeAndStartNextDay({ venue, dayId }) {
  clock.advanceTime(MINUTE_MS);
  await venue.closeDay(dayId);
  clock.advanceTime(DAY_MS);
}

/** Asserts the alerts of the dashboard and of the latest day, which all name the cashier. */
async function assertCashierAlerts({ venue, entrance }, amountsByType) {
  const expectedAlerts = Object.entries(amountsByType).map(([type, amountMinor]) => ({
    type,
    amountMinor,
    staffId: entrance.staffId,
    staffName: "Elias",
  }));
  const [{ dayId }] = await venue.listMovements();
  assertRecords((await venue.getDay(dayId)).alerts, expectedAlerts);
  assertRecords((await venue.getDashboard()).alerts, expectedAlerts);
}

test("600 taken with the clock set back before a close is a shortage and an alert", async () => {
  const fixture = await createVenueWithCard(server);
  const { entrance, card } = fixture;
  await closeAndStartNextDay(fixture);
  await entrance.syncOperations([
    entrance.buildTopup(card, 600_000, { ...BEFORE_CLOSE, isClockSetBack: true }),
  ]);

  const count = await endShift(entrance, 0);

  assertFields(count, { expectedMinor: 600_000, countedMinor: 0 });
  await assertCashierAlerts(fixture, {
    unexplained_late_cash: 600_000,
    unreliable_device: 600_000,
  });
});

test("a refund cancelled by a restart after the close is a shortage and an alert", async () => {
  const fixture = await createVenueWithCard(server, { balanceMinor: 100_000 });
  const { entrance, card } = fixture;
  const refund = await entrance.bookRefund(card, 100_000);
  await closeAndStartNextDay(fixture);
  await entrance.syncOperations([entrance.buildCompensation("cancel", refund, BEFORE_CLOSE)]);

  const count = await endShift(entrance, 0);

  assertFields(count, { expectedMinor: 100_000, countedMinor: 0 });
  await assertCashierAlerts(fixture, { refund_cancelled: 100_000, unexplained_late_cash: 100_000 });
});

test("three top-ups with one slip, refunded in cash, raise two alerts", async () => {
  const fixture = await createVenueWithCard(server);
  const { venue, entrance } = fixture;

  for (const amountMinor of [50_000, 50_000, 50_000]) {
    const card = await venue.addActiveCard();
    await entrance.bookTopup(card, amountMinor, TERMINAL);
    await entrance.bookRefund(card, amountMinor);
  }

  await assertCashierAlerts(fixture, { repeated_slip: 150_000, cash_refund_of_non_cash: 150_000 });
});

test("one slip in both days of a date raises an alert on the dashboard", async () => {
  const { venue, entrance, card, dayId } = await createVenueWithCard(server);
  await entrance.bookTopup(card, 7000, TERMINAL);
  await venue.closeDay(dayId);
  clock.advanceTime(MINUTE_MS);

  await entrance.bookTopup(card, 7000, TERMINAL);

  const { alerts } = await venue.getDashboard();
  assertRecords(alerts, [{ type: "repeated_slip", amountMinor: 14_000 }]);
});

test("a stranger's card, replaced onto a spare and refunded, raises an alert", async () => {
  const fixture = await createVenueWithCard(server);
  const newCard = await fixture.venue.replaceCard(fixture.card);

  await fixture.entrance.bookRefund(newCard, 10_000);

  await assertCashierAlerts(fixture, { refund_after_replacement: 10_000 });
});

test("an expired balance, renewed with a small top-up and refunded, raises an alert", async () => {
  const fixture = await createVenueWithCard(server);
  clock.advanceTime((fixture.venue.validityDays + 1) * DAY_MS);
  await fixture.entrance.bookTopup(fixture.card, 100);

  await fixture.entrance.bookRefund(fixture.card, 10_100);

  await assertCashierAlerts(fixture, { refund_after_renewal: 10_100 });
});

test("a deposit that is paid with the renewal hides no refund of an expired balance", async () => {
  const fixture = await createVenueWithCard(server);
  const { venue, entrance, card } = fixture;
  clock.advanceTime((venue.validityDays + 1) * DAY_MS);
  await entrance.syncOperations([entrance.buildTopup(card, 5000, { depositMinor: 1000 })]);

  await entrance.bookRefund(card, 6000, { depositMinor: 1000 });

  await assertCashierAlerts(fixture, { refund_after_renewal: 6000 });
});

test("45 of a top-up, refunded by its cashier at the end of the window, raises an alert", async () => {
  const fixture = await createVenueWithCard(server, { balanceMinor: 50_000 });
  clock.advanceTime(REENTRY_WINDOW_MS);

  await fixture.entrance.bookRefund(fixture.card, 45_000);

  await assertCashierAlerts(fixture, { refund_after_topup: 45_000 });
});

test("a terminal top-up, refunded at once by two methods, raises an alert", async () => {
  const fixture = await createVenueWithCard(server, { balanceMinor: 0 });
  const { entrance, card } = fixture;
  await entrance.bookTopup(card, 100_000, TERMINAL);

  await entrance.bookRefund(card, 20_000);
  await entrance.bookRefund(card, 80_000, { method: "terminal", slipRef: "772" });

  await assertCashierAlerts(fixture, { refund_after_topup: 100_000 });
});

test("a refund that follows a top-up and a charge raises no alert", async () => {
  const fixture = await createVenueWithCard(server, { balanceMinor: 50_000 });
  await fixture.stand.bookCharge(fixture.card, 5000);

  await fixture.entrance.bookRefund(fixture.card, 45_000);

  await assertCashierAlerts(fixture, {});
});

test("verifyLedger reports a card that refunds_after_topup lacks", async () => {
  const { entrance, card, dayId } = await createVenueWithCard(server);
  await entrance.bookRefund(card, 5000);

  await server.pool.query("DELETE FROM refunds_after_topup WHERE card_id = $1", [card.id]);

  assert.deepEqual(await verifyLedger(server.pool), [
    `Day ${dayId}: refunds_after_topup differs from the movements of card ${card.id}`,
  ]);
});

test("a cash top-up that its cashier voids raises an alert", async () => {
  const fixture = await createVenueWithCard(server);
  const { entrance, card } = fixture;

  await entrance.bookCompensation("topup_void", await entrance.bookTopup(card, 50_000));

  await assertCashierAlerts(fixture, { cash_voided: 50_000 });
});

test("50 that is voided and entered again as 5 raises an alert for 45", async () => {
  const fixture = await createVenueWithCard(server);
  const { entrance, card } = fixture;
  await entrance.bookCompensation("topup_void", await entrance.bookTopup(card, 50_000));

  await entrance.bookTopup(card, 5000);

  await assertCashierAlerts(fixture, { cash_voided: 45_000 });
});

test("a void that is booked on a replacement card raises an alert", async () => {
  const fixture = await createVenueWithCard(server);
  const { venue, entrance, card } = fixture;
  const topup = await entrance.bookTopup(card, 50_000);
  await venue.replaceCard(card);

  await entrance.bookCompensation("topup_void", topup);

  await assertCashierAlerts(fixture, { cash_voided: 50_000 });
});

test("an undone split raises an alert that names the seller", async () => {
  const { venue, stand, card, dayId } = await createVenueWithCard(server, { type: "night" });

  await stand.bookCompensation("undo", await stand.bookCharge(card, 10_000, buildCashPart(2000)));

  assertRecords((await venue.getDay(dayId)).alerts, [
    { type: "cash_voided", staffId: stand.staffId, amountMinor: 2000 },
  ]);
});

test("a disabled cashier's queue raises an alert", async () => {
  const fixture = await createVenueWithCard(server);
  const { venue, entrance, card } = fixture;
  await venue.disableStaffMember(entrance.staffId);

  await entrance.syncOperations([entrance.buildTopup(card, 7000)]);

  await assertCashierAlerts(fixture, { unreliable_device: 7000 });
});

test("a device revoked with a queue raises an alert", async () => {
  const fixture = await createVenueWithCard(server);
  await fixture.entrance.syncOperations([], { remainingOperationCount: 2 });

  await requireSuccess(fixture.manager.delete(`/devices/${fixture.entrance.id}`));

  await assertCashierAlerts(fixture, { unreliable_device: 0 });
});

test("a revoked device without a booked movement names its last staff member", async () => {
  const { venue, manager, stand, dayId } = await createVenueWithCard(server);
  await stand.syncOperations([], { remainingOperationCount: 2 });

  await requireSuccess(manager.delete(`/devices/${stand.id}`));

  assertRecords((await venue.getDay(dayId)).alerts, [
    { type: "unreliable_device", staffId: stand.staffId },
  ]);
});

test("corrections, undos, replacements and ordinary refunds raise no alert", async () => {
  const fixture = await createVenueWithCard(server, { balanceMinor: 50_000 });
  const { venue, manager, entrance, stand, card } = fixture;
  const topup = await entrance.bookTopup(card, 100_000, TERMINAL);

  await manager.bookCompensation("topup_void", topup, { correctedAmountMinor: 10_000 });
  await stand.bookCompensation("undo", await stand.bookCharge(card, 500));
  await stand.syncOperations([stand.buildCharge(card, 500)]);
  await entrance.bookRefund(card, 55_000);
  await venue.replaceCard(card);

  await assertCashierAlerts(fixture, {});
});

test("an alert's movementIds list the movements behind it", async () => {
  const { venue, entrance, card, dayId } = await createVenueWithCard(server);
  await entrance.bookRefund(await venue.replaceCard(card), 10_000);
  const [{ movementIds }] = (await venue.getDay(dayId)).alerts;

  const movements = await venue.listMovements(`ids=${movementIds.join()}`);

  assert.deepEqual(
    movements.map(({ type }) => type),
    ["refund", "transfer_in"],
  );
});

test("a refund after a top-up that was undone raises no refund_after_topup", async () => {
  const fixture = await createVenueWithCard(server, { balanceMinor: 30_000 });
  const { entrance, card } = fixture;
  clock.advanceTime(10 * MINUTE_MS);
  await entrance.bookCompensation("topup_void", await entrance.bookTopup(card, 30_000));

  await entrance.bookRefund(card, 30_000);

  await assertCashierAlerts(fixture, { cash_voided: 30_000 });
});
