import assert from "node:assert/strict";
import { test } from "node:test";
import { fromCacheRow } from "@naqra/domain/cacheRow";
import { listCacheRows } from "@naqra/server/modules/cards/repository";
import { createCardChangeCache } from "@naqra/server/modules/sync/createCardChangeCache";
import { toSerializedCard } from "@naqra/server/modules/sync/serializeSyncResponse";
import * as fc from "fast-check";
import { buildNewCards, createTestVenue, setUpTestServer } from "../../support/server/index.js";

const server = await setUpTestServer();
const { pool } = server;

const CARD_COUNT = 12;
const ALL_CARDS = { afterVersion: 0, limit: 100 };
const LIMITS = { minRowCount: 1, maxRowCount: 100, maxVenueCount: 1 };

async function createVenueWithCards() {
  const venue = await createTestVenue(server);
  const cards = buildNewCards(CARD_COUNT);
  await venue.manager.post("/cards", { cards });
  const changeCard = (index) =>
    pool.query("UPDATE cards SET version = nextval('card_versions') WHERE uid = $1", [
      cards[index].uid,
    ]);
  return { venue, changeCard };
}

/** `rowCounts` receives the number of rows that each of the cache's queries returns. */
function createObservedCache() {
  const rowCounts = [];
  async function query(statement) {
    const result = await pool.query(statement);
    rowCounts.push(result.rowCount);
    return result;
  }
  return { cache: createCardChangeCache(() => ({ query }), LIMITS), rowCounts };
}

test("reads only the cards that changed since the previous request", async () => {
  const { venue, changeCard } = await createVenueWithCards();
  const { cache, rowCounts } = createObservedCache();
  await cache.listChangedCards(venue, ALL_CARDS);
  await changeCard(0);

  await cache.listChangedCards(venue, ALL_CARDS);

  assert.deepEqual(rowCounts, [CARD_COUNT, 1]);
});

test("evicts the oldest venue beyond maxVenueCount", async () => {
  const [first, second] = await Promise.all([createVenueWithCards(), createVenueWithCards()]);
  const { cache, rowCounts } = createObservedCache();

  for (const { venue } of [first, second, first]) {
    await cache.listChangedCards(venue, ALL_CARDS);
  }

  assert.deepEqual(rowCounts, [CARD_COUNT, CARD_COUNT, CARD_COUNT]);
});

test("returns the database's rows for any changes and concurrent requests", async () => {
  const { venue, changeCard } = await createVenueWithCards();
  const request = fc.record({ versionLag: fc.nat(10), limit: fc.integer({ min: 1, max: 9 }) });
  const step = fc.record({
    cardIndexes: fc.array(fc.nat(CARD_COUNT - 1), { maxLength: 5 }),
    requests: fc.array(request, { maxLength: 3 }),
  });

  async function assertSameRows(steps) {
    const cache = createCardChangeCache(() => pool, { ...LIMITS, maxRowCount: 6 });
    for (const { cardIndexes, requests } of steps) {
      for (const index of cardIndexes) await changeCard(index);
      const { version } = fromCacheRow((await listCacheRows(pool, venue.id, ALL_CARDS)).at(-1));
      const pages = requests.map(({ versionLag, limit }) => ({
        afterVersion: version - versionLag,
        limit,
      }));

      const rowLists = await Promise.all(pages.map((page) => listCacheRows(pool, venue.id, page)));
      assert.deepEqual(
        await Promise.all(pages.map((page) => cache.listChangedCards(venue, page))),
        rowLists.map((rows) => rows.map(toSerializedCard)),
      );
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step), assertSameRows), { seed: 1, numRuns: 60 });
});
