import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  createTestVenue,
  createVenueWithCard,
  MINUTE_MS,
  setUpSharedServer,
  START_TIME,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

describe("registration", () => {
  test("creates a spare card with a normalized UID", async () => {
    const venue = await createTestVenue(server);

    const card = await venue.addSpareCard({ uid: "1a:2b:3c:04", label: "0101" });

    assertFields(card, {
      uid: "1A2B3C04",
      label: "0101",
      status: "spare",
      balanceMinor: 0,
      validUntil: null,
      termsAnswer: "none",
    });
  });

  test("counts known and repeated UIDs as duplicates, and changes no card", async () => {
    const { venue, manager, card } = await createVenueWithCard(server);
    const cards = [{ uid: card.uid, label: "New" }, { uid: "1A2B3C04" }, { uid: "1a2b3c04" }];

    const { body } = await manager.post("/cards", { cards });

    assert.deepEqual(body, { createdCount: 1, duplicateCount: 2 });
    assert.deepEqual(await venue.getCard(card), card);
  });

  test("gives the same UID a separate card in another venue", async () => {
    const { card } = await createVenueWithCard(server);
    const otherVenue = await createTestVenue(server);

    assert.equal((await otherVenue.addSpareCard({ uid: card.uid })).balanceMinor, 0);
  });

  test("refuses a random UID", async () => {
    const { manager } = await createTestVenue(server);
    const cards = [{ uid: "08A1B2C3" }];

    assertError(await manager.post("/cards", { cards }), 400, "invalid_input");
  });
});

describe("terms", () => {
  /** Resolves with the response to the last of `answers`. */
  async function answerTermsOfSpareCard(...answers) {
    const venue = await createTestVenue(server);
    const { id } = await venue.addSpareCard();
    let response;
    for (const termsAnswer of answers) {
      response = await venue.entrance.post(`/cards/${id}/terms`, { termsAnswer, termsLang: "en" });
      server.clock.advanceTime(MINUTE_MS);
    }
    return response;
  }

  test("accepting activates the card and stores the answer", async () => {
    const { body } = await answerTermsOfSpareCard("accepted");

    assertFields(body.card, {
      status: "active",
      termsAnswer: "accepted",
      termsLang: "en",
      termsAt: START_TIME,
    });
  });

  test("declining leaves the card spare", async () => {
    const { body } = await answerTermsOfSpareCard("declined");

    assertFields(body.card, { status: "spare", termsAnswer: "declined" });
  });

  test("can be accepted after declining", async () => {
    assert.equal((await answerTermsOfSpareCard("declined", "accepted")).body.card.status, "active");
  });

  test("a repeated acceptance keeps the first termsAt", async () => {
    assert.equal(
      (await answerTermsOfSpareCard("accepted", "accepted")).body.card.termsAt,
      START_TIME,
    );
  });

  test("cannot be declined after accepting", async () => {
    assertError(await answerTermsOfSpareCard("accepted", "declined"), 409, "card_not_spare");
  });

  test("accepting does not reactivate a held card", async () => {
    const { venue, entrance, card } = await createVenueWithCard(server);
    await venue.holdCard(card);

    const response = await entrance.post(`/cards/${card.id}/terms`, {
      termsAnswer: "accepted",
      termsLang: "ar",
    });

    assertError(response, 409, "card_not_spare");
  });
});

describe("status change", () => {
  test("reactivating a held card makes its balance spendable", async () => {
    const { venue, manager, stand, card } = await createVenueWithCard(server);
    await venue.holdCard(card);

    await manager.patch(`/cards/${card.id}`, { status: "active" });

    assert.equal((await stand.sendCharge(card, 10_000)).status, 201);
  });

  for (const status of ["hold", "active"]) {
    test(`to ${status} is refused for a spare card`, async () => {
      const venue = await createTestVenue(server);
      const { id } = await venue.addSpareCard();

      assertError(await venue.manager.patch(`/cards/${id}`, { status }), 409, "card_not_activated");
    });

    test(`to ${status} is refused for a replaced card`, async () => {
      const { venue, manager, card } = await createVenueWithCard(server);
      await venue.replaceCard(card);

      assertError(await manager.patch(`/cards/${card.id}`, { status }), 409, "card_replaced");
    });
  }

  test("cannot set the balance", async () => {
    const { manager, card } = await createVenueWithCard(server);
    const changes = { balanceMinor: 1 };

    assertError(await manager.patch(`/cards/${card.id}`, changes), 400, "invalid_input");
  });
});
