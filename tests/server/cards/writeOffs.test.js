import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  buildNewCards,
  createTestVenue,
  requireSuccess,
  runConcurrently,
  setUpSharedServer,
} from "../../support/server/index.js";
import {
  BEFORE,
  createVenueWithExpiredCards,
  expireCards,
  getLeftoverTotals,
} from "../../support/server/expiredCards.js";

const server = await setUpSharedServer();

function sendWriteOff({ manager }, fields) {
  return manager.post("/write-offs", { id: randomUUID(), before: BEFORE, ...fields });
}

describe("a write-off", () => {
  test("reports the count and total, and turns each card into a spare", async () => {
    const { venue, cards } = await createVenueWithExpiredCards(server);

    const { body } = await sendWriteOff(venue);

    assertFields(body, { cardCount: 3, balanceMinor: 7000, remainingCardCount: 0 });
    assertFields(await venue.getCard(cards[0]), { status: "spare", balanceMinor: 0 });
  });

  test("clears free credit, a deposit and a debt", async () => {
    const venue = await createTestVenue(server);
    await venue.manager.bookOperation(venue.manager.buildGrant(await venue.addSpareCard(), 500));
    await venue.stand.syncOperations([
      venue.stand.buildCharge(await venue.addActiveCard({ balanceMinor: 1000 }), 1200),
    ]);
    await venue.changeSettings({ cardDepositMinor: 1000 });
    await venue.entrance.bookTopup(await venue.addActiveCard(), 4000, { depositMinor: 1000 });
    expireCards(server);

    const { body } = await sendWriteOff(venue);

    assertFields(body, { cardCount: 3, balanceMinor: 500 - 200 + 3000, depositMinor: 1000 });
    assertFields(await getLeftoverTotals(venue), { cardCount: 0 });
  });

  test("books each card once for 5 concurrent requests with one id", async () => {
    const { venue } = await createVenueWithExpiredCards(server);
    const fields = { id: randomUUID(), expectedCardCount: 3 };

    const responses = await runConcurrently(5, () => sendWriteOff(venue, fields));

    assert.deepEqual(
      responses.map(({ body }) => body.balanceMinor),
      Array(5).fill(7000),
    );
    assert.equal((await venue.listMovements("type=write_off")).length, 3);
  });

  test("adds no card when it is repeated", async () => {
    const { venue, cards } = await createVenueWithExpiredCards(server);
    const id = randomUUID();
    await venue.holdCard(cards[0]);
    await sendWriteOff(venue, { id });
    await venue.manager.patch(`/cards/${cards[0].id}`, { status: "active" });

    const { body } = await sendWriteOff(venue, { id });

    assertFields(body, { cardCount: 2, balanceMinor: 6000 });
  });

  test("processes more than one chunk in one request", async () => {
    const venue = await createTestVenue(server);
    const { manager } = venue;
    const cards = buildNewCards(501);
    await manager.post("/cards", { cards });
    await Promise.all(cards.map((card) => manager.bookOperation(manager.buildGrant(card, 10))));
    expireCards(server);

    const { body } = await sendWriteOff(venue);

    assertFields(body, { cardCount: 501, balanceMinor: 5010, remainingCardCount: 0 });
  });

  test("stops after maxCardCount cards", async () => {
    const { venue } = await createVenueWithExpiredCards(server);

    const { body } = await sendWriteOff(venue, { maxCardCount: 2 });

    assertFields(body, { cardCount: 2, remainingCardCount: 1 });
  });

  for (const [description, changeCard] of [
    ["topped up", (venue, card) => venue.entrance.bookTopup(card, 1)],
    ["held", (venue, card) => venue.holdCard(card)],
    ["charged offline", ({ stand }, card) => stand.syncOperations([stand.buildCharge(card, 1)])],
  ]) {
    test(`skips a card that was ${description} between two chunks`, async () => {
      const { venue } = await createVenueWithExpiredCards(server);
      const id = randomUUID();
      await sendWriteOff(venue, { id, maxCardCount: 2 });
      const { cards } = (await venue.manager.get(`/leftover-cards?before=${BEFORE}`)).body;
      await changeCard(venue, cards[0]);

      const { body } = await sendWriteOff(venue, { id });

      assertFields(body, { cardCount: 2, skippedCardCount: 1, remainingCardCount: 0 });
    });
  }

  test("deletes the unprocessed cards of an abandoned write-off", async () => {
    const { venue } = await createVenueWithExpiredCards(server);
    const abandonedId = randomUUID();
    await requireSuccess(sendWriteOff(venue, { id: abandonedId, maxCardCount: 1 }));

    await sendWriteOff(venue);

    const sql = "SELECT card_id FROM write_off_cards WHERE write_off_id = $1";
    assert.deepEqual((await server.pool.query(sql, [abandonedId])).rows, []);
  });

  test("has one activity entry with the total of its chunks", async () => {
    const { venue } = await createVenueWithExpiredCards(server);
    const id = randomUUID();
    await sendWriteOff(venue, { id, maxCardCount: 1 });

    await sendWriteOff(venue, { id });

    const { entries } = (await venue.manager.get("/activity")).body;
    assert.deepEqual(
      entries.map(({ details }) => details),
      [{ writeOffId: id, cardCount: 3, amountMinor: 7000, depositMinor: 0 }],
    );
  });

  for (const confirmation of [{ expectedCardCount: 2 }, { expectedBalanceMinor: 6999 }]) {
    test(`books nothing for a stale ${Object.keys(confirmation)}`, async () => {
      const { venue } = await createVenueWithExpiredCards(server);

      const response = await sendWriteOff(venue, confirmation);

      assertError(response, 409, "totals_changed");
      assertFields(await getLeftoverTotals(venue), { cardCount: 3 });
    });
  }

  test("refuses a date after the business date", async () => {
    const { venue } = await createVenueWithExpiredCards(server);

    assertError(await sendWriteOff(venue, { before: "2027-02-08" }), 400, "invalid_input");
  });

  test("refuses its id with another date", async () => {
    const { venue } = await createVenueWithExpiredCards(server);
    const id = randomUUID();
    await sendWriteOff(venue, { id, before: "2027-01-01" });

    assertError(await sendWriteOff(venue, { id }), 409, "id_conflict");
  });

  test("leaves another venue's cards alone", async () => {
    const { venue } = await createVenueWithExpiredCards(server);

    await sendWriteOff(await createTestVenue(server));

    assertFields(await getLeftoverTotals(venue), { cardCount: 3 });
  });
});

describe("a charge that is reversed after its debt was written off", () => {
  /** A charge of 5000 leaves a debt of 4000 on the card. */
  async function createVenueWithReversedDebt() {
    const { venue, cards } = await createVenueWithExpiredCards(server);
    const charge = venue.stand.buildCharge(cards[0], 5000);
    await venue.stand.syncOperations([charge]);
    await requireSuccess(sendWriteOff(venue));
    await venue.manager.bookCompensation("reversal", charge);
    return { venue, card: cards[0] };
  }

  test("cannot be moved to a spare", async () => {
    const { venue, card } = await createVenueWithReversedDebt();
    const { uid } = await venue.addSpareCard();

    const response = await venue.entrance.post(`/cards/${card.id}/replace`, { newUid: uid });

    assertError(response, 409, "card_returned");
  });

  test("goes back to the venue with the next write-off", async () => {
    const { venue } = await createVenueWithReversedDebt();

    const { body } = await sendWriteOff(venue);

    assertFields(body, { cardCount: 1, balanceMinor: 5000 });
  });
});
