import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  createTestVenue,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

async function createVenueWithSpare() {
  const venue = await createTestVenue(server);
  return { venue, card: await venue.addSpareCard({ label: "Old" }) };
}

async function getLatestActivityEntry({ manager }) {
  return (await requireSuccess(manager.get("/activity"))).entries[0];
}

describe("updateLabels", () => {
  function updateLabels({ manager }, cards) {
    return requireSuccess(manager.post("/cards", { cards, updateLabels: true }));
  }

  test("counts the changed labels apart from new and unchanged cards", async () => {
    const { venue, card } = await createVenueWithSpare();
    const { uid, label } = await venue.addSpareCard({ label: "Same" });

    const counts = await updateLabels(venue, [
      { uid: card.uid, label: "New" },
      { uid, label },
      { uid: "1A2B3C04", label: "Added" },
    ]);

    assert.deepEqual(counts, { createdCount: 1, duplicateCount: 2, updatedCount: 1 });
  });

  test("changes only the label of a card in use", async () => {
    const venue = await createTestVenue(server);
    const card = await venue.addActiveCard({ label: "Old", balanceMinor: 5000 });

    await updateLabels(venue, [{ uid: card.uid, label: "New" }]);

    assert.deepEqual(await venue.getCard(card), { ...card, label: "New" });
  });

  test("makes the new label searchable", async () => {
    const { venue, card } = await createVenueWithSpare();

    await updateLabels(venue, [{ uid: card.uid, label: "ضيف الشرف" }]);

    const { body } = await venue.manager.get(`/cards?query=${encodeURIComponent("الشرف")}`);
    assert.deepEqual(
      body.cards.map(({ id }) => id),
      [card.id],
    );
  });

  for (const [description, label, expectedLabel] of [
    ["clears a label with null", null, null],
    ["keeps a label that the request omits", undefined, "Old"],
  ]) {
    test(description, async () => {
      const { venue, card } = await createVenueWithSpare();

      await updateLabels(venue, [{ uid: card.uid, label }]);

      assert.equal((await venue.getCard(card)).label, expectedLabel);
    });
  }

  test("leaves another venue's card with the same UID unchanged", async () => {
    const { venue, card } = await createVenueWithSpare();

    await updateLabels(await createTestVenue(server), [{ uid: card.uid, label: "New" }]);

    assert.equal((await venue.getCard(card)).label, "Old");
  });

  test("is logged with its count", async () => {
    const { venue, card } = await createVenueWithSpare();

    await updateLabels(venue, [{ uid: card.uid, label: "New" }]);

    assertFields(await getLatestActivityEntry(venue), {
      action: "card_labels_updated",
      details: { cardCount: 1 },
    });
  });
});

describe("a comparison", () => {
  function compareCards({ manager }, cards) {
    return requireSuccess(manager.post("/cards/compare", { cards }));
  }

  test("lists the registered cards of a list with their current labels", async () => {
    const { venue, card } = await createVenueWithSpare();

    const { registeredCards } = await compareCards(venue, [
      { uid: card.uid, label: "New" },
      { uid: "1A2B3C04" },
    ]);

    assert.deepEqual(registeredCards, [
      { id: card.id, uid: card.uid, label: "Old", isUnusedSpare: true },
    ]);
  });

  test("does not count a spare with free credit as unused", async () => {
    const { venue, card } = await createVenueWithSpare();
    await venue.manager.bookGrant(card, 500);

    const { registeredCards } = await compareCards(venue, [{ uid: card.uid }]);

    assert.equal(registeredCards[0].isUnusedSpare, false);
  });

  test("lists another card that has a label of the list", async () => {
    const { venue, card } = await createVenueWithSpare();

    const { sameLabelCards } = await compareCards(venue, [{ uid: "1A2B3C04", label: "OLD" }]);

    assert.deepEqual(sameLabelCards, [{ uid: card.uid, label: "Old" }]);
  });

  test("does not take a card's own label for a duplicate", async () => {
    const { venue, card } = await createVenueWithSpare();

    const { sameLabelCards } = await compareCards(venue, [{ uid: card.uid, label: "Old" }]);

    assert.deepEqual(sameLabelCards, []);
  });
});

describe("a deletion of spares", () => {
  function deleteSpares({ manager }, cards) {
    const cardIds = cards.map(({ id }) => id);
    return requireSuccess(manager.post("/cards/delete-spares", { cardIds }));
  }

  test("makes the card unknown", async () => {
    const { venue, card } = await createVenueWithSpare();

    await deleteSpares(venue, [card]);

    assertError(await venue.entrance.get(`/cards/${card.uid}`), 404, "unknown_card");
  });

  test("keeps an active card and a spare with a movement", async () => {
    const { venue, card } = await createVenueWithSpare();
    const activeCard = await venue.addActiveCard({ label: "Active" });
    const creditedCard = await venue.addSpareCard({ label: "Credited" });
    await venue.manager.bookGrant(creditedCard, 500);

    const { deletedCount } = await deleteSpares(venue, [card, activeCard, creditedCard]);

    const { body } = await venue.manager.get("/cards");
    assert.equal(deletedCount, 1);
    assert.deepEqual(body.cards.map(({ label }) => label).sort(), ["Active", "Credited"]);
  });

  test("gives the same count when it is repeated", async () => {
    const { venue, card } = await createVenueWithSpare();
    await deleteSpares(venue, [card]);

    assert.deepEqual(await deleteSpares(venue, [card]), { deletedCount: 1 });
  });

  test("keeps a card that was registered again before a repeat", async () => {
    const { venue, card } = await createVenueWithSpare();
    await deleteSpares(venue, [card]);
    const newCard = await venue.addSpareCard({ uid: card.uid });

    await deleteSpares(venue, [card]);

    assert.deepEqual(await venue.getCard(card), newCard);
  });

  test("ignores another venue's card", async () => {
    const { venue, card } = await createVenueWithSpare();

    await deleteSpares(await createTestVenue(server), [card]);

    assert.deepEqual(await venue.getCard(card), card);
  });

  test("makes devices reload their card cache", async () => {
    const { venue, card } = await createVenueWithSpare();

    await deleteSpares(venue, [card]);

    const response = await venue.stand.syncOperations();
    assert.notEqual(response.venue.cardCacheId, venue.cardCacheId);
  });

  test("is logged with its count", async () => {
    const { venue, card } = await createVenueWithSpare();

    await deleteSpares(venue, [card, await venue.addSpareCard()]);

    assertFields(await getLatestActivityEntry(venue), {
      action: "card_spares_deleted",
      details: { cardCount: 2 },
    });
  });
});
