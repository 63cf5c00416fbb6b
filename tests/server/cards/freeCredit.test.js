import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  assertFields,
  assertRecords,
  createTestVenue,
  createVenueWithCard,
  createVenueWithOverdraft,
  HOUR_MS,
  MINUTE_MS,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

/** The card holds a paid 10,000 and a free 5000. */
async function createVenueWithGrant() {
  const fixture = await createVenueWithCard(server);
  const grant = fixture.manager.buildGrant(fixture.card, 5000);
  await fixture.manager.bookOperation(grant);
  return { ...fixture, grant };
}

test("a grant is listed without a stand", async () => {
  const { venue } = await createVenueWithGrant();

  assertRecords(await venue.listMovements("type=promo_grant"), [
    { promoMinor: 5000, standId: null, standName: null, reason: "Volunteer meal" },
  ]);
});

test("the day report lists a grant", async () => {
  const { manager, dayId } = await createVenueWithGrant();

  assert.match((await manager.get(`/days/${dayId}/report.csv`)).body, /promo_grant/);
});

test("the day's promoMinor is its grants less its revocations", async () => {
  const { venue, manager, card, dayId } = await createVenueWithGrant();
  await manager.bookGrant(card, 1000);
  await manager.bookGrant(card, 2500, { type: "promo_revoke" });

  assertFields((await venue.getDay(dayId)).totals, { promoMinor: 3500, cashTopupMinor: 10_000 });
});

test("a replayed grant has one activity entry, with its amount", async () => {
  const { manager, grant } = await createVenueWithGrant();

  await manager.bookOperation(grant);

  const { entries } = (await manager.get("/activity")).body;
  assert.deepEqual(
    entries.map(({ action, details }) => [action, details.amountMinor]),
    [["card_credit_granted", 5000]],
  );
});

test("a charge spends free credit first", async () => {
  const { stand, card } = await createVenueWithGrant();

  const { body } = await stand.sendCharge(card, 3000);

  assertFields(body.card, { balanceMinor: 12_000, promoMinor: 2000 });
});

test("an undo restores the free part of its charge", async () => {
  const { stand, card } = await createVenueWithGrant();
  const charge = await stand.bookCharge(card, 7000);

  const { body } = await stand.sendCompensation("undo", charge);

  assertFields(body.card, { balanceMinor: 15_000, promoMinor: 5000 });
});

test("a refund of free credit is refused", async () => {
  const { entrance, card } = await createVenueWithGrant();

  assertError(await entrance.sendRefund(card, 10_001), 409, "short_balance");
});

test("a revocation of paid balance is refused", async () => {
  const { manager, card } = await createVenueWithGrant();

  assertError(await manager.sendGrant(card, 5001, { type: "promo_revoke" }), 409, "short_balance");
});

test("a grant above the maximum balance is refused", async () => {
  const { venue, manager, card } = await createVenueWithCard(server);

  assertError(await manager.sendGrant(card, venue.maxBalanceMinor), 409, "max_balance_exceeded");
});

test("the entrance cannot grant", async () => {
  const { entrance, card } = await createVenueWithCard(server);

  assertError(await entrance.sendGrant(card, 1000), 403, "wrong_role");
});

test("a grant sets a spare's validUntil and does not activate it", async () => {
  const venue = await createTestVenue(server);

  const { body } = await venue.manager.sendGrant(await venue.addSpareCard(), 1000);

  assertFields(body.card, { status: "spare", promoMinor: 1000, validUntil: "2027-02-06" });
});

test("a replacement takes over both free credit and a debt", async () => {
  const { venue, manager, card } = await createVenueWithOverdraft(server);
  await manager.bookGrant(card, 5000);

  assertFields(await venue.replaceCard(card), { balanceMinor: 3000, promoMinor: 5000 });
});

/** The stand sells offline from a paid 10,000, and a minute later the manager grants 5000. */
async function createVenueWithLateCharge(amountMinor) {
  const fixture = await createVenueWithCard(server);
  const charge = fixture.stand.buildCharge(fixture.card, amountMinor);
  server.clock.advanceTime(MINUTE_MS);
  await fixture.manager.bookGrant(fixture.card, 5000);
  return { ...fixture, charge };
}

test("a queued charge spends no free credit that was granted after it", async () => {
  const { venue, stand, card, charge } = await createVenueWithLateCharge(10_000);

  await stand.sendQueue([charge]);

  assertFields(await venue.getCard(card), { balanceMinor: 5000, promoMinor: 5000 });
});

test("a queued charge spends no later free credit of a replacement card", async () => {
  const { venue, stand, card, charge } = await createVenueWithLateCharge(10_000);
  const newCard = await venue.replaceCard(card);

  await stand.sendQueue([charge]);

  assertFields(await venue.getCard(newCard), { balanceMinor: 5000, promoMinor: 5000 });
});

test("a queued charge that only later free credit would cover is reviewed", async () => {
  const { venue, stand, charge } = await createVenueWithLateCharge(12_000);

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), { reviewReason: "short_balance" });
});

test("a queued charge spends what is left of the free credit that was granted before it", async () => {
  const { venue, manager, stand, card } = await createVenueWithGrant();
  const charge = stand.buildCharge(card, 4000);
  server.clock.advanceTime(MINUTE_MS);
  await stand.bookCharge(card, 2000);
  await manager.bookGrant(card, 7000);

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), { promoMinor: 3000 });
});

test("a queued charge from a clock that is ahead spends no free credit that may be later", async () => {
  const { venue, stand, card, charge } = await createVenueWithLateCharge(10_000);
  const createdAtDevice = new Date(server.clock.now() + HOUR_MS).toISOString();

  await stand.sendQueue([{ ...charge, createdAtDevice, earliestAt: charge.createdAtDevice }]);

  assertFields(await venue.getCard(card), { balanceMinor: 5000, promoMinor: 5000 });
});

test("a queued charge spends no free credit that only its clock puts before it", async () => {
  const { venue, stand, card, charge } = await createVenueWithLateCharge(10_000);
  server.clock.advanceTime(MINUTE_MS);
  const createdAtDevice = server.clock.getTimestamp();

  await stand.sendQueue([{ ...charge, createdAtDevice, earliestAt: charge.createdAtDevice }]);

  assertFields(await venue.getCard(card), { balanceMinor: 5000, promoMinor: 5000 });
});

test("later free credit does not help a delayed top-up to accept a review", async () => {
  const { venue, entrance, stand, card, charge } = await createVenueWithLateCharge(14_000);
  const topup = entrance.buildTopup(card, 1000, { createdAtDevice: charge.createdAtDevice });
  await stand.sendQueue([charge]);

  await entrance.sendQueue([topup]);

  assertFields(await venue.getMovement(charge), { review: "pending" });
});

test("later free credit does not help to accept the review of a clock that is ahead", async () => {
  const { venue, entrance, stand, card, charge } = await createVenueWithLateCharge(14_000);
  const createdAtDevice = new Date(server.clock.now() + HOUR_MS).toISOString();
  const topup = entrance.buildTopup(card, 1000, { createdAtDevice: charge.createdAtDevice });
  await stand.sendQueue([{ ...charge, createdAtDevice, earliestAt: charge.createdAtDevice }]);

  await entrance.sendQueue([topup]);

  assertFields(await venue.getMovement(charge), { review: "pending" });
});
