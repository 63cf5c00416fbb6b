import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createApiClient,
  createVenueWithCard,
  HOUR_MS,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";
import { createVenueWithReissuedCard, getBalancePath } from "../../support/server/reissuedCard.js";

const server = await setUpTestServer();
const { clock } = server;

async function listPageAmounts(path) {
  const { body } = await createApiClient(server).get(path);
  return [...body.matchAll(/class="(?:credit|debit)" dir="ltr">([^<]+)/g)].map(([, text]) => text);
}

const OMISSION_NOTICE = /movements that this page does not list/;

async function getEnglishPage(entrance, card) {
  const path = await getBalancePath(entrance, card);
  return (await createApiClient(server).get(`${path}?lang=en`)).body;
}

test("the next guest's page omits a charge that may be the first guest's, with its tip and undo", async () => {
  const { entrance, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard(server);
  const charge = stand.buildCharge(nextCard, 500, { earliestAt: lastSyncAt, tipMinor: 100 });

  await stand.sendQueue([charge, stand.buildCompensation("undo", charge)]);

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, nextCard)), ["+2.500"]);
});

test("the first guest's page omits a charge that arrived after the return", async () => {
  const { stand, card, oldPath, lastSyncAt } = await createVenueWithReissuedCard(server);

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
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard(server);

  await stand.sendQueue([stand.buildCharge(nextCard, 500)]);

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, nextCard)), ["+2.500"]);
});

test("the next guest's page omits an online charge without earliestAt that is dated before the return", async () => {
  const { entrance, stand, nextCard, lastSyncAt } = await createVenueWithReissuedCard(server);

  await stand.bookCharge(nextCard, 500, { createdAtDevice: lastSyncAt });

  assert.deepEqual(await listPageAmounts(await getBalancePath(entrance, nextCard)), ["+2.500"]);
});

test("the next guest's page lists a queued charge whose earliestAt follows the return", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard(server);

  await stand.sendQueue([stand.buildCharge(nextCard, 500, { earliestAt: clock.getTimestamp() })]);

  const amounts = await listPageAmounts(await getBalancePath(entrance, nextCard));
  assert.deepEqual(amounts, ["−0.500", "+2.500"]);
});

test("the next guest's page lists a queued undo without earliestAt with its online charge", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard(server);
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

test("a page says that its balance includes a movement that it omits", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard(server);

  await stand.sendQueue([stand.buildCharge(nextCard, 500)]);

  assert.match(await getEnglishPage(entrance, nextCard), OMISSION_NOTICE);
});

test("a page whose guest has more movements than it lists reports no omission", async () => {
  const { entrance, stand, nextCard } = await createVenueWithReissuedCard(server);

  for (let index = 0; index < 12; index += 1) await stand.bookCharge(nextCard, 100);

  assert.doesNotMatch(await getEnglishPage(entrance, nextCard), OMISSION_NOTICE);
});
