import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  createTestVenue,
  createVenueWithCard,
  listIds,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

async function createVenueWithReturnedCard() {
  const fixture = await createVenueWithCard(server);
  const { entrance, card } = fixture;
  await entrance.bookRefund(card, 10_000);
  const { card: spareCard } = await requireSuccess(entrance.post(`/cards/${card.id}/return`));
  return { ...fixture, spareCard };
}

describe("GET /movements?cardId=", () => {
  test("follows two replacements back and omits other cards", async () => {
    const { venue, card } = await createVenueWithCard(server);
    await venue.addActiveCard({ balanceMinor: 1 });
    const newestCard = await venue.replaceCard(await venue.replaceCard(card));

    const movements = await venue.listMovements(`cardId=${newestCard.id}`);

    assert.deepEqual(
      movements.map(({ type }) => type),
      ["transfer_in", "transfer_out", "transfer_in", "transfer_out", "topup"],
    );
  });

  test("pages through 61 movements", async () => {
    const { venue, manager, stand, card } = await createVenueWithCard(server);
    await stand.syncOperations(Array.from({ length: 60 }, () => stand.buildCharge(card, 1)));

    const { movements, nextCursor } = (await manager.get(`/movements?cardId=${card.id}`)).body;
    const olderMovements = await venue.listMovements(`cardId=${card.id}&cursor=${nextCursor}`);

    assert.equal(new Set(listIds([...movements, ...olderMovements])).size, 61);
  });

  test("omits the movements of the previous guest", async () => {
    const { venue, spareCard } = await createVenueWithReturnedCard();

    assert.deepEqual(await venue.listMovements(`cardId=${spareCard.id}`), []);
  });

  test("lists nothing for another venue's card", async () => {
    const { card } = await createVenueWithCard(server);
    const otherVenue = await createTestVenue(server);

    assert.deepEqual(await otherVenue.listMovements(`cardId=${card.id}`), []);
  });
});

describe("a lookup", () => {
  test("names the replacement of a replaced card", async () => {
    const { venue, manager, entrance, card } = await createVenueWithCard(server);
    await manager.patch(`/cards/${(await venue.replaceCard(card)).id}`, { label: "B-7" });

    assert.equal((await entrance.get(`/cards/${card.uid}`)).body.replacementName, "B-7");
  });

  test("does not name the replacement to a stand", async () => {
    const { venue, stand, card } = await createVenueWithCard(server);
    await venue.replaceCard(card);

    assert.equal((await stand.get(`/cards/${card.uid}`)).body.replacementName, null);
  });

  test("with cardId finds a returned row", async () => {
    const { entrance, card } = await createVenueWithReturnedCard();

    const { body } = await entrance.get(`/cards/${card.uid}?cardId=${card.id}`);

    assertFields(body.card, { id: card.id, returnedAt: server.clock.getTimestamp() });
  });

  test("with cardId is refused to a stand", async () => {
    const { stand, card } = await createVenueWithReturnedCard();

    assertError(await stand.get(`/cards/${card.uid}?cardId=${card.id}`), 403, "wrong_role");
  });

  test("with the cardId of another UID finds nothing", async () => {
    const { venue, manager, card } = await createVenueWithCard(server);
    const { uid } = await venue.addSpareCard();

    assertError(await manager.get(`/cards/${uid}?cardId=${card.id}`), 404, "unknown_card");
  });
});
