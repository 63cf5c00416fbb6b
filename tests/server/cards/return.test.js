import assert from "node:assert/strict";
import { test } from "node:test";
import { toCacheRow } from "@naqra/domain/cacheRow";
import {
  assertError,
  assertFields,
  assertRecords,
  createApiClient,
  createVenueWithCard,
  DAY_MS,
  MINUTE_MS,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

function sendReturn(device, card) {
  return device.post(`/cards/${card.id}/return`);
}

async function returnCard(device, card) {
  return (await requireSuccess(sendReturn(device, card))).card;
}

/** The card's whole balance of 10,000 is spent by `charge`. */
async function createVenueWithSpentCard() {
  const fixture = await createVenueWithCard(server);
  const { manager, stand, card } = fixture;
  await requireSuccess(manager.patch(`/cards/${card.id}`, { label: "0011", holderName: "Ali" }));
  return { ...fixture, charge: await stand.bookCharge(card, 10_000) };
}

async function getBalancePath(entrance, card) {
  const { url } = await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`));
  return new URL(url).pathname;
}

test("a return creates a spare with the same UID and label and no guest data", async () => {
  const { entrance, card } = await createVenueWithSpentCard();

  const { id } = await returnCard(entrance, card);

  const { body } = await entrance.get(`/cards/${card.uid}`);
  assertFields(body.card, {
    id,
    label: "0011",
    status: "spare",
    termsAnswer: "none",
    holderName: null,
    validUntil: null,
    isDepositDue: true,
  });
  assert.deepEqual(body.movements, []);
});

test("a repeated return responds with the same spare", async () => {
  const { entrance, card } = await createVenueWithSpentCard();
  const spareCard = await returnCard(entrance, card);

  assert.deepEqual(await returnCard(entrance, card), spareCard);
});

test("a return is refused while a balance is refundable", async () => {
  const { entrance, card } = await createVenueWithCard(server);

  assertError(await sendReturn(entrance, card), 409, "card_not_empty");
});

test("the entrance cannot return a held card", async () => {
  const { venue, entrance, card } = await createVenueWithSpentCard();
  await venue.holdCard(card);

  assertError(await sendReturn(entrance, card), 409, "card_on_hold");
});

test("a manager can return a replaced card", async () => {
  const { venue, manager, card } = await createVenueWithCard(server);
  await venue.replaceCard(card);

  assertFields(await returnCard(manager, card), { uid: card.uid, status: "spare" });
});

test("the activity entry of a return has the balance that stays on the row", async () => {
  const { venue, manager, entrance, card } = await createVenueWithCard(server);
  await venue.changeSettings({ refundsAllowed: false });
  await manager.bookGrant(card, 500);

  await returnCard(entrance, card);

  const [{ action, details }] = (await manager.get("/activity")).body.entries;
  assert.equal(action, "card_returned");
  assertFields(details, { amountMinor: 0, remainingMinor: 10_000, promoMinor: 500 });
});

for (const [description, elapsedMs, amountMinor] of [
  ["has the payout, with its deposit", MINUTE_MS, 4000],
  ["omits a refund of an earlier date", DAY_MS, 0],
]) {
  test(`the activity entry of a return ${description}`, async () => {
    const { venue, manager, entrance, card } = await createVenueWithCard(server, {
      balanceMinor: 0,
    });
    await venue.changeSettings({ cardDepositMinor: 1000 });
    await entrance.bookTopup(card, 4000, { depositMinor: 1000 });
    await entrance.bookRefund(card, 4000, { depositMinor: 1000 });
    server.clock.advanceTime(elapsedMs);

    await returnCard(entrance, card);

    const [{ details }] = (await manager.get("/activity")).body.entries;
    assertFields(details, { amountMinor, remainingMinor: 0 });
  });
}

test("an expired balance on a returned row can be replaced onto a spare", async () => {
  const { venue, entrance, card } = await createVenueWithCard(server);
  server.clock.advanceTime(31 * DAY_MS);
  await returnCard(entrance, card);

  assertFields(await venue.replaceCard(card), { balanceMinor: 10_000, validUntil: "2027-02-06" });
});

test("a queued charge dated before the return is reviewed on the returned row", async () => {
  const { venue, entrance, stand, card } = await createVenueWithSpentCard();
  const charge = stand.buildCharge(card, 500);
  server.clock.advanceTime(MINUTE_MS);
  await returnCard(entrance, await returnCard(entrance, card));

  await stand.sendQueue([charge]);

  assertFields(await venue.getMovement(charge), { cardId: card.id, reviewReason: "card_returned" });
});

test("a queued top-up dated after the return is booked on the new row", async () => {
  const { venue, entrance, card } = await createVenueWithSpentCard();
  const spareCard = await returnCard(entrance, card);
  server.clock.advanceTime(MINUTE_MS);
  const topup = entrance.buildTopup(card, 500, { acceptedTermsLang: "en" });

  await entrance.sendQueue([topup]);

  assertFields(await venue.getMovement(topup), { cardId: spareCard.id, review: "none" });
});

test("the sync of a late undo lists only the new row", async () => {
  const { entrance, stand, card, charge } = await createVenueWithSpentCard();
  const spareCard = await returnCard(entrance, card);

  const { cards } = await stand.syncOperations([stand.buildCompensation("undo", charge)]);

  assert.deepEqual(cards, [toCacheRow(spareCard)]);
});

test("the sync of a late undo lists no row for a device that has the new one", async () => {
  const { entrance, stand, card, charge } = await createVenueWithSpentCard();
  const { version } = await returnCard(entrance, card);

  const { cards } = await stand.syncOperations([stand.buildCompensation("undo", charge)], {
    cardCursor: version,
  });

  assert.deepEqual(cards, []);
});

test("an undo on a returned row does not change its version", async () => {
  const { venue, entrance, stand, card, charge } = await createVenueWithSpentCard();
  const { version } = await venue.getCard(card);
  await returnCard(entrance, card);

  const { body } = await stand.sendCompensation("undo", charge);

  assertFields(body.card, { id: card.id, balanceMinor: 10_000, version });
});

test("a search omits an empty returned row", async () => {
  const { entrance, card } = await createVenueWithSpentCard();
  const { id } = await returnCard(entrance, card);

  assertRecords((await entrance.get("/cards?query=0011")).body.cards, [{ id }]);
});

test("a search lists a returned row that a late undo credited after its successor", async () => {
  const { entrance, stand, card, charge } = await createVenueWithSpentCard();
  const { id } = await returnCard(entrance, card);
  await stand.bookCompensation("undo", charge);

  assertRecords((await entrance.get("/cards?label=0011")).body.cards, [{ id }, { id: card.id }]);
});

for (const [amountMinor, expectedStatus] of [
  [10_000, 404],
  [9999, 200],
]) {
  test(`a balance link responds with ${expectedStatus} after a refund of ${amountMinor} of 10000`, async () => {
    const { entrance, card } = await createVenueWithCard(server);
    const path = await getBalancePath(entrance, card);

    await entrance.bookRefund(card, amountMinor);

    assert.equal((await createApiClient(server).get(path)).status, expectedStatus);
  });
}

test("a refund that empties a replacement ends the lost card's link", async () => {
  const { venue, entrance, card } = await createVenueWithCard(server);
  const path = await getBalancePath(entrance, card);

  await entrance.bookRefund(await venue.replaceCard(card), 10_000);

  assert.equal((await createApiClient(server).get(path)).status, 404);
});

test("the link after an emptying refund shows only later movements", async () => {
  const { entrance, card } = await createVenueWithCard(server);
  await entrance.bookRefund(card, 10_000);
  await entrance.bookTopup(card, 2500);

  const { body } = await createApiClient(server).get(await getBalancePath(entrance, card));

  assert.deepEqual(body.match(/[+−]\d+\.\d{3}/g), ["+2.500"]);
});
