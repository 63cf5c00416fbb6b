import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  assertFields,
  createTestVenue,
  createVenueWithCard,
  MINUTE_MS,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

async function createVenueWithDeletedSpare() {
  const venue = await createTestVenue(server);
  const card = await venue.addSpareCard();
  await requireSuccess(venue.manager.delete(`/cards/${card.id}`));
  return { venue, card };
}

test("a deleted spare is unknown", async () => {
  const { venue, card } = await createVenueWithDeletedSpare();

  assertError(await venue.entrance.get(`/cards/${card.uid}`), 404, "unknown_card");
});

test("a deletion makes devices reload a cache without the card", async () => {
  const { venue } = await createVenueWithDeletedSpare();

  const response = await venue.stand.syncOperations();

  assert.notEqual(response.venue.cardCacheId, venue.cardCacheId);
  assert.deepEqual(response.cards, []);
});

test("a deletion can be repeated", async () => {
  const { venue, card } = await createVenueWithDeletedSpare();

  assert.equal((await venue.manager.delete(`/cards/${card.id}`)).status, 204);
});

test("a deleted UID can be registered again", async () => {
  const { venue, card } = await createVenueWithDeletedSpare();

  assertFields(await venue.addSpareCard({ uid: card.uid, label: "B" }), { label: "B" });
});

test("a queued top-up made after the deletion is booked and reviewed", async () => {
  const { venue, card } = await createVenueWithDeletedSpare();
  server.clock.advanceTime(MINUTE_MS);
  const topup = venue.entrance.buildTopup(card, 5000, { acceptedTermsLang: "ar" });

  await venue.entrance.sendQueue([topup]);

  assertFields(await venue.getMovement(topup), { cardId: card.id, reviewReason: "card_returned" });
});

test("a spare with a movement cannot be deleted", async () => {
  const venue = await createTestVenue(server);
  const card = await venue.addSpareCard();
  await venue.stand.sendQueue([venue.stand.buildCharge(card, 500)]);

  assertError(await venue.manager.delete(`/cards/${card.id}`), 409, "card_not_spare");
});

test("a spare with a movement cannot be a replacement", async () => {
  const { venue, manager, entrance, card } = await createVenueWithCard(server);
  const spareCard = await venue.addSpareCard();
  await manager.bookGrant(spareCard, 500);

  const response = await entrance.post(`/cards/${card.id}/replace`, { newUid: spareCard.uid });

  assertError(response, 409, "card_not_spare");
});
