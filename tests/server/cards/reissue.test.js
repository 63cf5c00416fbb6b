import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  assertFields,
  assertRecords,
  createApiClient,
  createVenueWithCard,
  DAY_MS,
  HOUR_MS,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const { clock } = server;

async function getBalancePath(entrance, card) {
  const { url } = await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`));
  return new URL(url).pathname;
}

async function listPageAmounts(path) {
  const { body } = await createApiClient(server).get(path);
  return [...body.matchAll(/class="(?:credit|debit)" dir="ltr">([^<]+)/g)].map(([, text]) => text);
}

/**
 * The stand last syncs at `lastSyncAt`. An hour later the first guest returns `card`, and the next
 * guest tops up `nextCard` with 2,500. Another hour passes.
 */
async function createVenueWithReissuedCard() {
  const fixture = await createVenueWithCard(server);
  const { entrance, stand, card } = fixture;
  const oldPath = await getBalancePath(entrance, card);
  await stand.bookCharge(card, 10_000);
  await stand.syncOperations([]);
  const lastSyncAt = clock.getTimestamp();
  clock.advanceTime(HOUR_MS);
  const { card: nextCard } = await requireSuccess(entrance.post(`/cards/${card.id}/return`));
  await entrance.bookTopup(nextCard, 2500, { acceptedTermsLang: "en" });
  clock.advanceTime(HOUR_MS);
  return { ...fixture, nextCard, oldPath, lastSyncAt };
}

for (const [evidence, buildSyncFields] of [
  ["is ahead", () => ({ deviceTimeMs: clock.now() + 2 * HOUR_MS })],
  ["has stepped back", () => ({ isClockSetBack: true })],
]) {
  test(`a charge that may precede a return is the first guest's when the clock ${evidence}`, async () => {
    const { venue, stand, card, lastSyncAt } = await createVenueWithReissuedCard();
    const charge = stand.buildCharge(card, 500, { earliestAt: lastSyncAt });

    await stand.syncOperations([charge], buildSyncFields());

    assertFields(await venue.getMovement(charge), {
      cardId: card.id,
      reviewReason: "card_returned",
    });
  });
}

test("a charge without earliestAt that is dated after its receipt belongs to the last sync's guest", async () => {
  const { venue, stand, card } = await createVenueWithReissuedCard();
  const createdAtDevice = new Date(clock.now() + DAY_MS).toISOString();
  const charge = stand.buildCharge(card, 500, { createdAtDevice });

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), { cardId: card.id, reviewReason: "card_returned" });
});

test("a charge without earliestAt is the next guest's when its device synced after the return", async () => {
  const { venue, stand, nextCard } = await createVenueWithReissuedCard();
  await stand.syncOperations([]);
  const createdAtDevice = new Date(clock.now() + DAY_MS).toISOString();
  const charge = stand.buildCharge(nextCard, 500, { createdAtDevice });

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), { cardId: nextCard.id, review: "none" });
});

test("a charge that may precede a return is reviewed on the next row when the clock seems right", async () => {
  const { venue, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard();
  const charge = stand.buildCharge(nextCard, 500, { earliestAt: lastSyncAt });

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), {
    cardId: nextCard.id,
    reviewReason: "card_reissued",
  });
});

test("shortfallMinor is the part of a card_reissued charge and its tip that was not covered", async () => {
  const { venue, entrance, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard();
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
  const { venue, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard();
  await venue.replaceCard(nextCard);
  const charge = stand.buildCharge(nextCard, 500, { earliestAt: lastSyncAt });

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), {
    reviewReason: "card_reissued",
    cardReplacedAt: clock.getTimestamp(),
  });
});

test("a charge whose earliestAt follows the return is the next guest's, whatever the clock", async () => {
  const { venue, stand, nextCard } = await createVenueWithReissuedCard();
  const charge = stand.buildCharge(nextCard, 500, { earliestAt: clock.getTimestamp() });

  await stand.syncOperations([charge], { deviceTimeMs: clock.now() + DAY_MS });

  assertFields(await venue.getMovement(charge), { cardId: nextCard.id, review: "none" });
});

test("an online charge that was in transit during the return is refused", async () => {
  const { stand, card, lastSyncAt } = await createVenueWithReissuedCard();
  const charge = stand.buildCharge(card, 500, { earliestAt: lastSyncAt });

  assertError(await stand.post("/movements", charge), 409, "card_reissued");
});

test("the next guest's page omits a charge that may be the first guest's, with its tip and undo", async () => {
  const { entrance, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard();
  const charge = stand.buildCharge(nextCard, 500, { earliestAt: lastSyncAt, tipMinor: 100 });

  await stand.sendQueue([charge, stand.buildCompensation("undo", charge)]);

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, nextCard)), ["+2.500"]);
});

test("the first guest's page omits a charge that arrived after the return", async () => {
  const { stand, card, oldPath, lastSyncAt } = await createVenueWithReissuedCard();

  await stand.sendQueue([stand.buildCharge(card, 500, { createdAtDevice: lastSyncAt })]);

  assert.deepEqual(await listPageAmounts(oldPath), ["−10.000", "+10.000"]);
});

test("the page after an emptying refund omits a charge that may precede that refund", async () => {
  const { entrance, stand, card } = await createVenueWithCard(server);
  const earliestAt = clock.getTimestamp();
  clock.advanceTime(HOUR_MS);
  await entrance.bookRefund(card, 10_000);
  await entrance.bookTopup(card, 2500);
  clock.advanceTime(HOUR_MS);

  await stand.sendQueue([stand.buildCharge(card, 500, { earliestAt })]);

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, card)), ["+2.500"]);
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

test("the page after an emptying refund omits an online charge that was in transit during it", async () => {
  const { entrance, stand, card } = await createVenueWithCard(server);
  const charge = stand.buildCharge(card, 500, { earliestAt: clock.getTimestamp() });
  clock.advanceTime(500);
  await entrance.bookRefund(card, 10_000);
  await entrance.bookTopup(card, 2500);

  await requireSuccess(stand.post("/movements", charge));

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, card)), ["+2.500"]);
});

test("the page after an emptying refund omits repeated corrections of an earlier top-up", async () => {
  const { entrance, manager, card } = await createVenueWithCard(server);
  const topup = await entrance.bookTopup(card, 9000);
  await entrance.bookRefund(card, 19_000);
  await entrance.bookTopup(card, 2500);

  await manager.bookCompensation("topup_void", topup, { correctedAmountMinor: 8000 });
  const { movements } = await requireSuccess(manager.get(`/movements?cardId=${card.id}`));
  await manager.bookCompensation("topup_void", movements[0], { correctedAmountMinor: 7000 });

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, card)), ["+2.500"]);
});

test("the next guest's page omits a queued charge without earliestAt", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard();

  await stand.sendQueue([stand.buildCharge(nextCard, 500)]);

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, nextCard)), ["+2.500"]);
});

test("the next guest's page omits an online charge without earliestAt that is dated before the return", async () => {
  const { entrance, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard();

  await stand.bookCharge(nextCard, 500, { createdAtDevice: lastSyncAt });

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, nextCard)), ["+2.500"]);
});

test("the next guest's page lists a queued charge whose earliestAt follows the return", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard();

  await stand.sendQueue([stand.buildCharge(nextCard, 500, { earliestAt: clock.getTimestamp() })]);

  const amounts = await listPageAmounts(await getBalancePath(entrance, nextCard));
  assert.deepEqual(amounts, ["−0.500", "+2.500"]);
});

test("the next guest's page lists a queued undo without earliestAt with its online charge", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard();
  const charge = await stand.bookCharge(nextCard, 500);

  await stand.sendQueue([stand.buildCompensation("undo", charge)]);

  const amounts = await listPageAmounts(await getBalancePath(entrance, nextCard));
  assert.deepEqual(amounts, ["+0.500", "−0.500", "+2.500"]);
});

test("the page of a card's first guest lists a queued charge without earliestAt", async () => {
  const { entrance, stand, card } = await createVenueWithCard(server);

  await stand.sendQueue([stand.buildCharge(card, 500)]);

  const amounts = await listPageAmounts(await getBalancePath(entrance, card));
  assert.deepEqual(amounts, ["−0.500", "+10.000"]);
});

const OMISSION_NOTICE = /movements that this page does not list/;

async function getEnglishPage(entrance, card) {
  const path = await getBalancePath(entrance, card);
  return (await createApiClient(server).get(`${path}?lang=en`)).body;
}

test("a page says that its balance includes a movement that it omits", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard();

  await stand.sendQueue([stand.buildCharge(nextCard, 500)]);

  assert.match(await getEnglishPage(entrance, nextCard), OMISSION_NOTICE);
});

test("a page whose guest has more movements than it lists reports no omission", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard();

  for (let index = 0; index < 12; index += 1) await stand.bookCharge(nextCard, 100);

  assert.doesNotMatch(await getEnglishPage(entrance, nextCard), OMISSION_NOTICE);
});

test("a return's serverTime proves that the next top-up follows it", async () => {
  const { entrance, card } = await createVenueWithCard(server, { balanceMinor: 0 });
  const { serverTime } = await requireSuccess(entrance.post(`/cards/${card.id}/return`));
  clock.advanceTime(2000);
  const earliestAt = new Date(Date.parse(serverTime) + 1000).toISOString();

  const response = await entrance.sendTopup(card, 2500, { acceptedTermsLang: "en", earliestAt });

  assert.equal(response.status, 201);
});
