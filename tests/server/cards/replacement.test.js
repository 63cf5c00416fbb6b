import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  assertFields,
  assertRecords,
  createVenueWithCard,
  createVenueWithOverdraft,
  DAY_MS,
  generateUid,
  raceRequests,
  setUpSharedServer,
  START_TIME,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

function sendReplacement(entrance, oldCard, newCard) {
  return entrance.post(`/cards/${oldCard.id}/replace`, { newUid: newCard.uid });
}

test("copies the balance, validUntil and termsAnswer to the new card", async () => {
  const { venue, card } = await createVenueWithCard(server, { balanceMinor: 4000 });
  server.clock.advanceTime(DAY_MS);

  assertFields(await venue.replaceCard(card), {
    status: "active",
    balanceMinor: 4000,
    validUntil: "2027-02-06",
    termsAnswer: "accepted",
    termsLang: "ar",
    termsAt: START_TIME,
  });
});

test("voiding the top-ups of the old card and then of the new one restores validUntil", async () => {
  const { venue, manager, entrance, card } = await createVenueWithCard(server, { balanceMinor: 0 });
  const oldTopup = await entrance.bookTopup(card, 1000);
  const newTopup = await entrance.bookTopup(await venue.replaceCard(card), 1000);
  await manager.bookCompensation("topup_void", oldTopup);

  const { body } = await manager.sendCompensation("topup_void", newTopup);

  assertFields(body.card, { balanceMinor: 0, validUntil: null });
});

test("sets the old card to replaced with a zero balance", async () => {
  const { venue, card } = await createVenueWithCard(server);

  const { id } = await venue.replaceCard(card);

  assertFields(await venue.getCard(card), { status: "replaced", balanceMinor: 0, replacedBy: id });
});

test("replaces a held card with an active one", async () => {
  const { venue, card } = await createVenueWithCard(server);

  const newCard = await venue.replaceCard(await venue.holdCard(card));

  assertFields(newCard, { status: "active", balanceMinor: 10_000 });
});

test("books a positive balance out of the old card and into the new one", async () => {
  const { venue, card } = await createVenueWithCard(server);

  const newCard = await venue.replaceCard(card);

  assertRecords((await venue.listMovements()).slice(0, 2), [
    { type: "transfer_in", cardId: newCard.id, amountMinor: 10_000 },
    { type: "transfer_out", cardId: card.id, amountMinor: 10_000 },
  ]);
});

test("books a negative balance in the opposite direction", async () => {
  const { venue, card } = await createVenueWithOverdraft(server);

  const newCard = await venue.replaceCard(card);

  assert.equal(newCard.balanceMinor, -2000);
  assertRecords(await venue.listMovements("type=transfer_in"), [
    { cardId: card.id, amountMinor: 2000 },
  ]);
});

test("books no movement for a zero balance", async () => {
  const { venue, card } = await createVenueWithCard(server, { balanceMinor: 0 });

  await venue.replaceCard(card);

  assert.deepEqual(await venue.listMovements(), []);
});

test("returns the same result for a repeated request", async () => {
  const { venue, entrance, card } = await createVenueWithCard(server);
  const newCard = await venue.replaceCard(card);

  const { body } = await sendReplacement(entrance, card, newCard);

  assert.deepEqual(body.card, newCard);
});

for (const [description, code, getNewCard] of [
  ["an unregistered card", "unknown_card", () => ({ uid: generateUid() })],
  ["an active card", "card_not_spare", (venue) => venue.addActiveCard()],
  ["the old card itself", "card_not_spare", (_venue, card) => card],
]) {
  test(`refuses ${description} as the new card`, async () => {
    const { venue, entrance, card } = await createVenueWithCard(server);

    assertError(await sendReplacement(entrance, card, await getNewCard(venue, card)), 409, code);
  });
}

test("two racing replacements of one card transfer its balance once", async () => {
  const { venue, entrance, card } = await createVenueWithCard(server);
  const spareCards = [await venue.addSpareCard(), await venue.addSpareCard()];
  const requests = spareCards.map((spareCard) => () => sendReplacement(entrance, card, spareCard));

  const [, secondResponse] = await raceRequests(server, venue, requests);

  assertError(secondResponse, 409, "card_replaced");
  assert.deepEqual(await Promise.all(spareCards.map(venue.getBalance)), [10_000, 0]);
});

test("a replacement racing a charge transfers the remaining balance", async () => {
  const { venue, entrance, stand, card } = await createVenueWithCard(server);
  const spareCard = await venue.addSpareCard();

  await raceRequests(server, venue, [
    () => stand.bookCharge(card, 3500),
    () => sendReplacement(entrance, card, spareCard),
  ]);

  assert.equal(await venue.getBalance(spareCard), 6500);
});
