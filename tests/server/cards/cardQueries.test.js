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
  setUpSharedServer,
  START_TIME,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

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
      balanceChangeMinor: -3500,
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
    ["needs 4 characters to match a part at the entrance", "entrance", "VIP", []],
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

  test("refuses an empty query at the entrance", async () => {
    assertError(await searchCards("entrance", ""), 400, "invalid_input");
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
