import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  assertFields,
  assertRecords,
  createVenueWithCard,
  DAY_MS,
  HOUR_MS,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";
import { createVenueWithReissuedCard } from "../../support/server/reissuedCard.js";

const server = await setUpTestServer();
const { clock } = server;

for (const [evidence, buildSyncFields] of [
  ["is ahead", () => ({ deviceTimeMs: clock.now() + 2 * HOUR_MS })],
  ["has stepped back", () => ({ isClockSetBack: true })],
]) {
  test(`a charge that may precede a return is the first guest's when the clock ${evidence}`, async () => {
    const { venue, stand, card, lastSyncAt } = await createVenueWithReissuedCard(server);
    const charge = stand.buildCharge(card, 500, { earliestAt: lastSyncAt });

    await stand.syncOperations([charge], buildSyncFields());

    assertFields(await venue.getMovement(charge), {
      cardId: card.id,
      reviewReason: "card_returned",
    });
  });
}

test("a charge without earliestAt that is dated after its receipt belongs to the last sync's guest", async () => {
  const { venue, stand, card } = await createVenueWithReissuedCard(server);
  const createdAtDevice = new Date(clock.now() + DAY_MS).toISOString();
  const charge = stand.buildCharge(card, 500, { createdAtDevice });

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), { cardId: card.id, reviewReason: "card_returned" });
});

test("a charge without earliestAt is the next guest's when its device synced after the return", async () => {
  const { venue, stand, nextCard } = await createVenueWithReissuedCard(server);
  await stand.syncOperations([]);
  const createdAtDevice = new Date(clock.now() + DAY_MS).toISOString();
  const charge = stand.buildCharge(nextCard, 500, { createdAtDevice });

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), { cardId: nextCard.id, review: "none" });
});

test("a charge that may precede a return is reviewed on the next row when the clock seems right", async () => {
  const { venue, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard(server);
  const charge = stand.buildCharge(nextCard, 500, { earliestAt: lastSyncAt });

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), {
    cardId: nextCard.id,
    reviewReason: "card_reissued",
  });
});

test("shortfallMinor is the part of a card_reissued charge and its tip that was not covered", async () => {
  const { venue, entrance, stand, nextCard, lastSyncAt } =
    await createVenueWithReissuedCard(server);
  const { balanceMinor } = await venue.getCard(nextCard);
  await stand.sendQueue([
    stand.buildCharge(nextCard, balanceMinor - 200, { earliestAt: lastSyncAt }),
    stand.buildCharge(nextCard, 500, { earliestAt: lastSyncAt, tipMinor: 100 }),
    stand.buildCharge(nextCard, 700, { earliestAt: lastSyncAt }),
  ]);

  await entrance.bookTopup(nextCard, 5000);

  assertRecords(await venue.listMovements("review=pending"), [
    { shortfallMinor: 700 },
    { shortfallMinor: 400 },
    { shortfallMinor: 0 },
  ]);
});

test("a card_reissued review names the replacement of the next guest's card", async () => {
  const { venue, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard(server);
  await venue.replaceCard(nextCard);
  const charge = stand.buildCharge(nextCard, 500, { earliestAt: lastSyncAt });

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), {
    reviewReason: "card_reissued",
    cardReplacedAt: clock.getTimestamp(),
  });
});

test("a charge whose earliestAt follows the return is the next guest's, whatever the clock", async () => {
  const { venue, stand, nextCard } = await createVenueWithReissuedCard(server);
  const charge = stand.buildCharge(nextCard, 500, { earliestAt: clock.getTimestamp() });

  await stand.syncOperations([charge], { deviceTimeMs: clock.now() + DAY_MS });

  assertFields(await venue.getMovement(charge), { cardId: nextCard.id, review: "none" });
});

test("an online charge that was in transit during the return is refused", async () => {
  const { stand, card, lastSyncAt } = await createVenueWithReissuedCard(server);
  const charge = stand.buildCharge(card, 500, { earliestAt: lastSyncAt });

  assertError(await stand.post("/movements", charge), 409, "card_reissued");
});

test("an online charge is refused when its card changed hands within a second of the tap", async () => {
  const { entrance, stand, card } = await createVenueWithCard(server);
  await stand.bookCharge(card, 10_000);
  const charge = stand.buildCharge(card, 500, { earliestAt: clock.getTimestamp() });
  clock.advanceTime(500);
  const { card: nextCard } = await requireSuccess(entrance.post(`/cards/${card.id}/return`));
  await entrance.bookTopup(nextCard, 2500, { acceptedTermsLang: "en" });

  assertError(await stand.post("/movements", charge), 409, "card_reissued");
});

test("a return's serverTime proves that the next top-up follows it", async () => {
  const { entrance, card } = await createVenueWithCard(server, { balanceMinor: 0 });
  const { serverTime } = await requireSuccess(entrance.post(`/cards/${card.id}/return`));
  clock.advanceTime(2000);
  const earliestAt = new Date(Date.parse(serverTime) + 1000).toISOString();

  const response = await entrance.sendTopup(card, 2500, { acceptedTermsLang: "en", earliestAt });

  assert.equal(response.status, 201);
});
