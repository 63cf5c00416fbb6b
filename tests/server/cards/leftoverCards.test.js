import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertFields,
  createTestVenue,
  listIds,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";
import {
  BEFORE,
  createVenueWithExpiredCards,
  expireCards,
  getLeftoverTotals,
} from "../../support/server/expiredCards.js";

const server = await setUpSharedServer();

describe("the leftover cards", () => {
  test("exclude held, replaced and renewed cards", async () => {
    const { venue, cards } = await createVenueWithExpiredCards(server);
    await venue.holdCard(cards[0]);
    await venue.entrance.bookTopup(cards[1], 1);
    const expiredReplacement = await venue.replaceCard(cards[2]);

    const { body } = await venue.manager.get(`/leftover-cards?before=${BEFORE}`);

    assert.deepEqual(listIds(body.cards), [expiredReplacement.id]);
  });

  test("exclude a card that is valid through the date of before", async () => {
    const { venue } = await createVenueWithExpiredCards(server);

    assertFields(await getLeftoverTotals(venue, "2027-02-06"), { cardCount: 0, balanceMinor: 0 });
  });

  for (const [localTime, cardCount] of [
    ["05:59", 1],
    ["06:00", 0],
  ]) {
    test(`count ${cardCount} for a return at ${localTime} of a date that starts at 06:00`, async () => {
      const venue = await createTestVenue(server);
      await venue.changeSettings({ refundsAllowed: false, dayStartHour: 6 });
      const card = await venue.addActiveCard({ balanceMinor: 1000 });
      server.clock.setTime(`2027-01-10T${localTime}:00+03:00`);
      await requireSuccess(venue.entrance.post(`/cards/${card.id}/return`));
      server.clock.setTime("2027-01-10T12:00:00Z");

      assertFields(await getLeftoverTotals(venue, "2027-01-10"), { cardCount });
    });
  }

  test("are exported as CSV with a holder name that stays text", async () => {
    const venue = await createTestVenue(server);
    const card = await venue.addActiveCard({ balanceMinor: 1500, label: "A-1" });
    await venue.manager.patch(`/cards/${card.id}`, { holderName: "=1+1" });
    expireCards(server);

    const { body } = await venue.manager.get(`/leftover-cards.csv?before=${BEFORE}`);

    assert.equal(body.split("\r\n")[1], `${card.uid},A-1,'=1+1,2027-02-06,,1.500,0.000,0.000`);
  });
});
