import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { openCardCache } from "../../../mobile/src/offline/openCardCache.js";

function buildRow({ uidHash = "a", balanceMinor = 1000, version }) {
  return [uidHash, "active", balanceMinor, null, version];
}

function createCache() {
  const files = new Map();
  const fileStorage = createFakeFileStorage(files);
  return { files, fileStorage, cache: openCardCache(fileStorage) };
}

test("keeps the higher version when an older row arrives later", () => {
  const { cache } = createCache();
  cache.saveRows([buildRow({ balanceMinor: 6500, version: 2 })]);

  cache.saveRows([buildRow({ balanceMinor: 10_000, version: 1 })]);

  expect(cache.findCard("a").balanceMinor).toBe(6500);
});

test("writes only the rows that changed", () => {
  const { files, cache } = createCache();
  const unchangedRow = buildRow({ uidHash: "a", version: 1 });
  const changedRow = buildRow({ uidHash: "b", version: 3 });
  cache.saveRows([unchangedRow, buildRow({ uidHash: "b", version: 2 })]);

  cache.saveRows([unchangedRow, changedRow]);

  expect(JSON.parse(files.get("cards/000000000002.json")).rows).toEqual([changedRow]);
});

test("writes nothing when neither a row nor the cursor changed", () => {
  const { files, cache } = createCache();
  cache.saveRows([buildRow({ version: 1 })], { cursor: 1, lastOperationId: null });

  cache.saveRows([], { cursor: 1, lastOperationId: null });

  expect(files.size).toBe(1);
});

describe("compaction", () => {
  const UPDATE_COUNT = 1000;

  function createCompactedCache() {
    const { files, fileStorage, cache } = createCache();
    cache.saveRows([buildRow({ uidHash: "unchanged", version: 0 })]);
    for (let version = 1; version <= UPDATE_COUNT; version += 1) {
      cache.saveRows([buildRow({ version })], { cursor: version, lastOperationId: null });
      cache.compactSegments();
    }
    return { files, reopenedCache: openCardCache(fileStorage) };
  }

  test("bounds the number of files", () => {
    const { files } = createCompactedCache();

    expect(files.size).toBeLessThanOrEqual(200);
  });

  test("preserves every current row and the cursor", () => {
    const { reopenedCache } = createCompactedCache();

    expect(reopenedCache.findCard("unchanged").version).toBe(0);
    expect(reopenedCache.findCard("a").version).toBe(UPDATE_COUNT);
    expect(reopenedCache.getCheckpoint().cursor).toBe(UPDATE_COUNT);
  });
});
