import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createTestVenue,
  DAY_MS,
  listIds,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

async function searchCards(device, query) {
  return (await requireSuccess(device.get(`/cards?${new URLSearchParams({ query })}`))).cards;
}

async function addNamedCard(venue, holderName, fields) {
  const card = await venue.addActiveCard(fields);
  await requireSuccess(venue.entrance.patch(`/cards/${card.id}`, { holderName }));
  return card;
}

describe("a search at the entrance", () => {
  for (const [description, query, expectedNames] of [
    ["finds a short name as a whole word only", "علي", ["محمد علي", "علي"]],
    ["finds a part of 4 characters", "عليا", ["علياء"]],
    ["ignores spelling variants", "هبه احمد", ["هبة أحمد"]],
    ["finds nothing for diacritics only", "\u064E\u064E\u064E\u064E", []],
  ]) {
    test(description, async () => {
      const venue = await createTestVenue(server);
      for (const name of ["علي", "محمد علي", "علياء", "هبة أحمد"]) await addNamedCard(venue, name);

      const cards = await searchCards(venue.entrance, query);

      assert.deepEqual(
        cards.map(({ holderName }) => holderName),
        expectedNames,
      );
    });
  }

  for (const query of ["11", "011", "١١"]) {
    test(`finds the labels numbered 11 by ${query}`, async () => {
      const venue = await createTestVenue(server);
      for (const label of ["0011", "A-0011", "0111", "1011", "0110"]) {
        await venue.addSpareCard({ label });
      }

      const cards = await searchCards(venue.entrance, query);

      assert.deepEqual(
        cards.map(({ label }) => label),
        ["A-0011", "0011"],
      );
    });
  }
});

describe("a search by holder name", () => {
  test("finds the replacement of the holder's card", async () => {
    const venue = await createTestVenue(server);
    const oldCard = await addNamedCard(venue, "Rami");

    const newCard = await venue.replaceCard(oldCard);

    assert.deepEqual(listIds(await searchCards(venue.entrance, "rami")), [newCard.id, oldCard.id]);
  });

  test("finds nothing after the name is cleared", async () => {
    const venue = await createTestVenue(server);
    const card = await addNamedCard(venue, "Rami");

    await requireSuccess(venue.manager.patch(`/cards/${card.id}`, { holderName: "" }));

    assert.deepEqual(await searchCards(venue.manager, "rami"), []);
  });

  test("finds nothing after the empty card is returned", async () => {
    const venue = await createTestVenue(server);
    const card = await addNamedCard(venue, "Rami");

    await requireSuccess(venue.entrance.post(`/cards/${card.id}/return`));

    assert.deepEqual(await searchCards(venue.entrance, "rami"), []);
  });

  test("finds a returned card that still has a balance", async () => {
    const venue = await createTestVenue(server);
    await venue.changeSettings({ refundsAllowed: false });
    const card = await addNamedCard(venue, "Rami", { balanceMinor: 1000 });

    await requireSuccess(venue.entrance.post(`/cards/${card.id}/return`));

    assert.deepEqual(listIds(await searchCards(venue.entrance, "rami")), [card.id]);
  });
});

test("counts each unreturned card in one state", async () => {
  const venue = await createTestVenue(server);
  await venue.addActiveCard({ balanceMinor: 1000 });
  server.clock.advanceTime(31 * DAY_MS);
  await venue.holdCard(await venue.addActiveCard());
  await venue.replaceCard(await venue.addActiveCard());
  await requireSuccess(venue.entrance.post(`/cards/${(await venue.addActiveCard()).id}/return`));

  const { body } = await venue.manager.get("/card-counts");

  assert.deepEqual(body, { active: 1, expired: 1, spare: 1, hold: 1, replaced: 1 });
});
