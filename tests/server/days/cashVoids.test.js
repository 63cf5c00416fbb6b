import assert from "node:assert/strict";
import { test } from "node:test";
import { endShift, recordCashCount } from "../../support/server/cashActions.js";
import { assertRecords, createVenueWithCard, setUpTestServer } from "../../support/server/index.js";

const server = await setUpTestServer();

/** The manager corrects a top-up of 50 to 5, which leaves 15 expected in the drawer. */
async function createVenueWithCorrection() {
  const fixture = await createVenueWithCard(server);
  const topup = await fixture.entrance.bookTopup(fixture.card, 50_000);
  await fixture.manager.bookCompensation("topup_void", topup, { correctedAmountMinor: 5000 });
  return fixture;
}

test("a day lists the cash that a manager corrected under their name", async () => {
  const { venue, manager, dayId } = await createVenueWithCorrection();

  const { cashVoids } = await venue.getDay(dayId);

  assertRecords(cashVoids, [{ staffId: manager.staffId, staffName: "Maha", amountMinor: 45_000 }]);
});

test("a correction in a shift that its cashier counted raises no alert", async () => {
  const { venue, entrance, dayId } = await createVenueWithCorrection();

  await endShift(entrance, 15_000);

  assert.deepEqual((await venue.getDay(dayId)).alerts, []);
});

test("a manager who corrects a top-up and recounts its surplus away raises an alert", async () => {
  const { venue, manager, entrance, dayId } = await createVenueWithCorrection();
  const count = await endShift(entrance, 60_000);

  await recordCashCount(manager, entrance, 15_000, { replacesCountId: count.id });

  assertRecords((await venue.getDay(dayId)).alerts, [
    { type: "cash_voided", staffId: manager.staffId, amountMinor: 45_000 },
  ]);
});

test("a manager who corrects a top-up and closes its uncounted shift raises an alert", async () => {
  const { venue, manager, dayId } = await createVenueWithCorrection();

  await venue.closeDay(dayId);

  assertRecords((await venue.getDay(dayId)).alerts, [
    { type: "cash_voided", staffId: manager.staffId, amountMinor: 45_000 },
  ]);
});

test("a lowered top-up that another cashier refunds is listed without an alert", async () => {
  const { venue, entrance, card, dayId } = await createVenueWithCard(server);
  const otherEntrance = await venue.addStand({ name: "North Gate", kind: "entrance" });
  await entrance.bookCompensation("topup_void", await entrance.bookTopup(card, 50_000));
  await entrance.bookTopup(card, 5000);

  await otherEntrance.bookRefund(card, 15_000);

  const { alerts, cashVoids } = await venue.getDay(dayId);
  assert.deepEqual(alerts, []);
  assertRecords(cashVoids, [{ staffId: entrance.staffId, amountMinor: 45_000 }]);
});
