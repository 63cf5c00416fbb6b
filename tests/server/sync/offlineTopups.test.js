import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  createTestVenue,
  createVenueWithCard,
  createVenueWithOverdraft,
  MINUTE_MS,
  requireSuccess,
  setUpSharedServer,
  START_TIME,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

/** A new guest has topped up 5000 offline, and `topup` is still queued a minute later. */
async function createVenueWithQueuedTopup() {
  const venue = await createTestVenue(server);
  const card = await venue.addSpareCard();
  const topup = venue.entrance.buildTopup(card, 5000, { acceptedTermsLang: "en" });
  server.clock.advanceTime(MINUTE_MS);
  return { venue, entrance: venue.entrance, stand: venue.stand, card, topup };
}

test("a queued top-up with acceptedTermsLang activates a spare", async () => {
  const { venue, entrance, card, topup } = await createVenueWithQueuedTopup();

  await entrance.sendQueue([topup]);

  assertFields(await venue.getCard(card), {
    status: "active",
    termsAnswer: "accepted",
    termsLang: "en",
    termsAt: START_TIME,
  });
});

test("the void of an activating top-up keeps the terms answer", async () => {
  const { venue, entrance, card, topup } = await createVenueWithQueuedTopup();

  await entrance.sendQueue([topup, entrance.buildCompensation("topup_void", topup)]);

  assertFields(await venue.getCard(card), { termsAnswer: "accepted", balanceMinor: 0 });
});

test("a queued acceptance on a declined card is reviewed with terms_declined", async () => {
  const { venue, entrance, card, topup } = await createVenueWithQueuedTopup();
  await requireSuccess(
    entrance.post(`/cards/${card.id}/terms`, { termsAnswer: "declined", termsLang: "ar" }),
  );

  await entrance.sendQueue([topup]);

  assertFields(await venue.getMovement(topup), {
    review: "pending",
    reviewReason: "terms_declined",
  });
});

test("a queued acceptance does not lift a hold", async () => {
  const { venue, entrance, card } = await createVenueWithCard(server);
  await venue.holdCard(card);

  await entrance.sendQueue([entrance.buildTopup(card, 500, { acceptedTermsLang: "en" })]);

  assertFields(await venue.getCard(card), {
    status: "hold",
    termsLang: "ar",
    balanceMinor: 10_500,
  });
});

for (const [reviewReason, fields] of Object.entries({
  max_balance_exceeded: { amountMinor: 2_000_000 },
  deposit_not_due: { depositMinor: 100 },
})) {
  test(`a queued top-up that fails a check is reviewed with ${reviewReason}`, async () => {
    const { venue, entrance, card } = await createVenueWithCard(server);
    const topup = entrance.buildTopup(card, 500, fields);

    await entrance.sendQueue([topup]);

    assertFields(await venue.getMovement(topup), { review: "pending", reviewReason });
  });
}

for (const [amountMinor, review] of [
  [5000, "accepted"],
  [5001, "pending"],
]) {
  test(`a charge of ${amountMinor} that arrives before its top-up of 5000 is ${review}`, async () => {
    const { venue, entrance, stand, card, topup } = await createVenueWithQueuedTopup();
    const charge = stand.buildCharge(card, amountMinor);
    await stand.sendQueue([charge]);

    await entrance.sendQueue([topup]);

    assertFields(await venue.getMovement(charge), { review });
  });
}

test("a top-up dated after a charge does not accept its review", async () => {
  const { venue, entrance, card, charge } = await createVenueWithOverdraft(server);
  server.clock.advanceTime(MINUTE_MS);

  await entrance.sendQueue([entrance.buildTopup(card, 5000)]);

  assertFields(await venue.getMovement(charge), { review: "pending" });
});

test("alternating top-ups and charges leave no pending review when the stand syncs first", async () => {
  const { venue, entrance, stand, card, topup } = await createVenueWithQueuedTopup();
  const firstCharge = stand.buildCharge(card, 4000);
  server.clock.advanceTime(MINUTE_MS);
  const secondTopup = entrance.buildTopup(card, 5000);
  server.clock.advanceTime(MINUTE_MS);
  await stand.sendQueue([firstCharge, stand.buildCharge(card, 4000)]);
  await entrance.sendQueue([topup]);

  await entrance.sendQueue([secondTopup]);

  assert.deepEqual(await venue.listMovements("review=pending"), []);
});
