import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  buildNewCards,
  createTestVenue,
  createVenueWithCard,
  createVenueWithCharge,
  generateUid,
  listIds,
  MINUTE_MS,
  setUpTestServer,
  START_TIME,
} from "../../support/server/index.js";

const server = await setUpTestServer();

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

  test("a repeated acceptance keeps the first time", async () => {
    assert.equal(
      (await answerTermsOfSpareCard("accepted", "accepted")).body.card.termsAt,
      START_TIME,
    );
  });

  test("cannot be declined after accepting", async () => {
    assertError(await answerTermsOfSpareCard("accepted", "declined"), 409, "card_not_spare");
  });

  test("accepting does not lift a hold", async () => {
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

describe("lookup", () => {
  test("returns 404 unknown_card for an unregistered UID", async () => {
    const { stand } = await createTestVenue(server);

    assertError(await stand.get(`/cards/${generateUid()}`), 404, "unknown_card");
  });

  test("lists the last 10 of 12 movements, newest first", async () => {
    const { stand, card } = await createVenueWithCard(server);
    const charges = Array.from({ length: 11 }, () => stand.buildCharge(card, 1));
    await stand.syncOperations(charges);

    const { body } = await stand.get(`/cards/${card.uid}`);

    assert.deepEqual(listIds(body.movements), listIds(charges.slice(1)).reverse());
  });

  test("shows only the type, amount and time of another stand's movement", async () => {
    const { entrance, card, charge } = await createVenueWithCharge(server);

    const [movement] = (await entrance.get(`/cards/${card.uid}`)).body.movements;

    assert.deepEqual(movement, {
      id: charge.id,
      type: "charge",
      amountMinor: 3500,
      occurredAt: START_TIME,
    });
  });

  for (const role of ["stand", "manager"]) {
    test(`shows a charge's stand and staff to the ${role}`, async () => {
      const { venue, card } = await createVenueWithCharge(server);

      const [movement] = (await venue[role].get(`/cards/${card.uid}`)).body.movements;

      assertFields(movement, { standName: "Mulled Drinks", staffName: "Samir" });
    });
  }
});

describe("search", () => {
  const CARDS = [
    { uid: "04C7D91A5B6E81", label: "VIP 1" },
    { uid: "04003F20001580", label: "VIP 10" },
    { uid: "0487654321E290", label: "ضيف ٧٧" },
    { uid: "04EE10AB00CD81", label: "50%\u00A0off" },
  ];

  async function searchCards(role, query) {
    const venue = await createTestVenue(server);
    await venue.manager.post("/cards", { cards: CARDS });
    return venue[role].get(`/cards?${new URLSearchParams({ query })}`);
  }

  for (const [description, role, query, expectedLabels] of [
    ["finds a formatted UID", "entrance", "04:c7:d9:1a:5b:6e:81", ["VIP 1"]],
    ["finds a UID tail", "entrance", "1580", ["VIP 10"]],
    ["lists an exact label first, in any case", "entrance", "vip 1", ["VIP 1", "VIP 10"]],
    [
      "lists a UID tail before a newer match",
      "manager",
      "0",
      ["ضيف ٧٧", "VIP 10", "50%\u00A0off", "VIP 1"],
    ],
    ["finds Arabic-Indic digits by 0-9", "manager", "ضيف 77", ["ضيف ٧٧"]],
    ["finds a no-break space by a space", "manager", "% off", ["50%\u00A0off"]],
    ["treats % as a character", "manager", "%", ["50%\u00A0off"]],
    ["treats _ as a character", "entrance", "____", []],
    ["finds nothing for UID separators", "entrance", "::::", []],
  ]) {
    test(description, async () => {
      const { body } = await searchCards(role, query);

      assert.deepEqual(
        body.cards.map(({ label }) => label),
        expectedLabels,
      );
    });
  }

  test("needs 4 characters at the entrance", async () => {
    assertError(await searchCards("entrance", "VIP"), 400, "invalid_input");
  });

  test("finds a card by its changed label", async () => {
    const { manager, card } = await createVenueWithCard(server);

    await manager.patch(`/cards/${card.id}`, { label: "Gold" });

    assert.deepEqual(listIds((await manager.get("/cards?query=GOLD")).body.cards), [card.id]);
  });

  test("pages through every card for a manager's empty query", async () => {
    const { manager } = await createTestVenue(server);
    await manager.post("/cards", { cards: buildNewCards(60) });

    const { body: firstPage } = await manager.get("/cards?query=");
    const { body: lastPage } = await manager.get(`/cards?query=&cursor=${firstPage.nextCursor}`);

    assert.equal(new Set(listIds([...firstPage.cards, ...lastPage.cards])).size, 60);
  });
});

test("the entrance finds a short label by exact match only", async () => {
  const venue = await createTestVenue(server);
  await venue.addSpareCard({ label: "13" });
  const card = await venue.addSpareCard({ label: "3" });

  const { body } = await venue.entrance.get("/cards?label=3");

  assert.deepEqual(body.cards, [card]);
});
