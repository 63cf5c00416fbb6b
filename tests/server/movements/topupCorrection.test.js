import assert from "node:assert/strict";
import { test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import {
  closeDayWithDifference,
  endShift,
  getStaffDrawer,
} from "../../support/server/cashActions.js";
import {
  assertFields,
  assertRecords,
  createVenueWithCard,
  DAY_MS,
  MINUTE_MS,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const { clock } = server;

function correctTopup({ manager, topup }, correctedAmountMinor) {
  return manager.sendCompensation("topup_void", topup, { correctedAmountMinor });
}

/** Books a first top-up of 100,000 and a charge of 3500. */
async function createVenueWithTypo(topupFields) {
  const fixture = await createVenueWithCard(server, { balanceMinor: 0 });
  const topup = await fixture.entrance.bookTopup(fixture.card, 100_000, topupFields);
  await fixture.stand.bookCharge(fixture.card, 3500);
  return { ...fixture, topup };
}

/** Books a queued top-up after the close of its day. */
async function createVenueWithLateTopup({ amountMinor, differenceMinor = 0, ...topupFields }) {
  const fixture = await createVenueWithCard(server);
  const { venue, entrance, card, dayId } = fixture;
  const operation = entrance.buildTopup(card, amountMinor, topupFields);
  clock.advanceTime(MINUTE_MS);
  await closeDayWithDifference(venue, dayId, differenceMinor);
  clock.advanceTime(DAY_MS);
  await entrance.syncOperations([operation]);
  return { ...fixture, topup: await venue.getMovement(operation) };
}

test("100 typed for 10 with 3.500 spent leaves 6.500 on the card and 10 expected", async () => {
  const fixture = await createVenueWithTypo();

  const { body } = await correctTopup(fixture, 10_000);

  assert.equal(body.card.balanceMinor, 6500);
  assert.equal((await fixture.venue.getDay(fixture.topup.dayId)).day.cashExpectedMinor, 10_000);
});

test("the right amount keeps the day, method, slip, stand and cashier", async () => {
  const fixture = await createVenueWithTypo({ method: "terminal", slipRef: "771" });
  const { id, dayId, standId, staffId } = fixture.topup;
  clock.advanceTime(DAY_MS);

  await correctTopup(fixture, 10_000);

  const [topup] = await fixture.venue.listMovements("type=topup");
  assertFields(topup, { correctedMovementId: id, dayId, standId, staffId });
  assertFields(topup, { amountMinor: 10_000, method: "terminal", slipRef: "771" });
});

test("a correction keeps the deposit, the free credit and validUntil", async () => {
  const fixture = await createVenueWithTypo({ depositMinor: 1000 });
  await fixture.manager.bookGrant(fixture.card, 2000);
  const { validUntil } = await fixture.venue.getCard(fixture.card);
  clock.advanceTime(DAY_MS);

  const { body } = await correctTopup(fixture, 10_000);

  assertFields(body.card, { balanceMinor: 7500, depositMinor: 1000, promoMinor: 2000, validUntil });
});

test("a void restores validUntil after an earlier top-up was corrected", async () => {
  const fixture = await createVenueWithTypo();
  const { validUntil } = await fixture.venue.getCard(fixture.card);
  clock.advanceTime(DAY_MS);
  const laterTopup = await fixture.entrance.bookTopup(fixture.card, 5000);
  await correctTopup(fixture, 10_000);

  const { body } = await fixture.manager.sendCompensation("topup_void", laterTopup);

  assertFields(body.card, { balanceMinor: 6500, validUntil });
});

test("a correction to 0 is the void alone, and may leave a debt", async () => {
  const fixture = await createVenueWithTypo({ depositMinor: 1000 });

  const { body } = await correctTopup(fixture, 0);

  assertFields(body.card, { balanceMinor: -3500, isDepositDue: true, validUntil: null });
});

test("a replayed correction is booked once", async () => {
  const { manager, topup } = await createVenueWithTypo();
  const operation = manager.buildCompensation("topup_void", topup, {
    correctedAmountMinor: 10_000,
  });
  await manager.bookOperation(operation);

  const { body } = await manager.sendOperation(operation);

  assert.deepEqual([body.movement.id, body.card.balanceMinor], [operation.id, 6500]);
});

test("an entrance cannot correct a top-up", async () => {
  const { entrance, topup } = await createVenueWithTypo();

  const { body } = await correctTopup({ manager: entrance, topup }, 10_000);

  assert.equal(body.code, "wrong_role");
});

test("a correction cannot raise the balance above the maximum", async () => {
  const { body } = await correctTopup(await createVenueWithTypo(), 1_003_501);

  assert.equal(body.code, "max_balance_exceeded");
});

test("a correction clears the shortage of its target's shift", async () => {
  const fixture = await createVenueWithTypo();
  await endShift(fixture.entrance, 10_000);

  await correctTopup(fixture, 10_000);

  const drawer = await getStaffDrawer(fixture.manager, fixture.entrance);
  assertRecords(drawer.shifts, [{ expectedMinor: 10_000, countedMinor: 10_000 }]);
  assert.equal(drawer.expectedMinor, 0);
});

for (const [typedMinor, paidMinor] of [
  [100_000, 10_000],
  [10_000, 100_000],
]) {
  test(`late cash typed as ${typedMinor} and counted as ${paidMinor} is not expected again`, async () => {
    const fixture = await createVenueWithLateTopup({
      amountMinor: typedMinor,
      differenceMinor: paidMinor,
    });

    await correctTopup(fixture, paidMinor);

    const { day, totals } = await fixture.venue.getDay(fixture.topup.dayId);
    assert.deepEqual([totals.lateCashMinor, day.cashExpectedMinor], [paidMinor, 0]);
  });
}

test("corrected late cash that no close explains stays in its target's shift", async () => {
  const fixture = await createVenueWithLateTopup({ amountMinor: 100_000 });
  await endShift(fixture.entrance, 10_000);

  await correctTopup(fixture, 10_000);

  const drawer = await getStaffDrawer(fixture.manager, fixture.entrance);
  assert.deepEqual([drawer.shifts[0].expectedMinor, drawer.expectedMinor], [10_000, 0]);
});

test("a corrected late terminal top-up stays late", async () => {
  const fixture = await createVenueWithLateTopup({
    amountMinor: 100_000,
    method: "terminal",
    slipRef: "771",
  });

  await correctTopup(fixture, 10_000);

  const { totals } = await fixture.venue.getDay(fixture.topup.dayId);
  assertFields(totals, { terminalTopupMinor: 10_000, lateTerminalMinor: 10_000 });
});

test("verify-ledger accepts a closed day with a corrected correction", async () => {
  const fixture = await createVenueWithTypo({ depositMinor: 1000 });
  await correctTopup(fixture, 1000);
  const [topup] = await fixture.venue.listMovements("type=topup");
  await correctTopup({ ...fixture, topup }, 10_000);

  const day = await fixture.venue.closeDay(topup.dayId);

  assert.equal(day.cashExpectedMinor, 10_000);
  assert.deepEqual(await verifyLedger(server.pool), []);
});
