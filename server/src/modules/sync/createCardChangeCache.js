import { fromCacheRow } from "@naqra/domain/cacheRow";
import { listCacheRows } from "../cards/repository.js";

const DEFAULT_LIMITS = { minRowCount: 100, maxRowCount: 20_000, maxVenueCount: 10 };

// A range holds, in version order, every card of one venue whose version is above `startVersion`,
// as of `endVersion`. Versions follow commit order, so the rows above `endVersion` complete it.

function createRange(startVersion) {
  return { startVersion, endVersion: startVersion, entriesByUidHash: new Map() };
}

function appendRows(range, rows, maxRowCount) {
  const { entriesByUidHash } = range;
  for (const row of rows) {
    const { uidHash, version } = fromCacheRow(row);
    // A concurrent request has already appended this row, or a newer one.
    if (version <= range.endVersion) continue;
    entriesByUidHash.delete(uidHash);
    entriesByUidHash.set(uidHash, { version, row });
    range.endVersion = version;
  }
  for (const [uidHash, { version }] of entriesByUidHash) {
    if (entriesByUidHash.size <= maxRowCount) break;
    entriesByUidHash.delete(uidHash);
    range.startVersion = version;
  }
}

function selectRows(range, { afterVersion, limit }) {
  const rows = [];
  for (const { version, row } of range.entriesByUidHash.values()) {
    if (version > afterVersion) rows.push(row);
    if (rows.length === limit) break;
  }
  return rows;
}

/**
 * Every device of a busy venue requests the same thousands of changed cards. This keeps them in
 * memory and reads only the newer changes for each request, so a result is never stale.
 * Ranges are keyed by `venue.cardCacheId`, which changes after a recovery that loses commits.
 */
export function createCardChangeCache(getPoolShare, limits = DEFAULT_LIMITS) {
  const rangesByCacheId = new Map();
  const readRows = (venue, page) => listCacheRows(getPoolShare(venue.id), venue.id, page);

  /** Returns null when the venue's range cannot provide the page. */
  async function readFromRange(venue, { afterVersion, limit }) {
    const range = rangesByCacheId.get(venue.cardCacheId);
    if (!range || afterVersion < range.startVersion) return null;
    const newRows = await readRows(venue, { afterVersion: range.endVersion, limit });
    appendRows(range, newRows, limits.maxRowCount);
    const isComplete = newRows.length < limit && afterVersion >= range.startVersion;
    return isComplete ? selectRows(range, { afterVersion, limit }) : null;
  }

  /** A last page with `minRowCount` rows or more starts a new range. */
  async function readFromDatabase(venue, { afterVersion, limit }) {
    const rows = await readRows(venue, { afterVersion, limit });
    if (rows.length < limits.minRowCount || rows.length === limit) return rows;
    const range = createRange(afterVersion);
    appendRows(range, rows, limits.maxRowCount);
    rangesByCacheId.set(venue.cardCacheId, range);
    const [oldestCacheId] = rangesByCacheId.keys();
    if (rangesByCacheId.size > limits.maxVenueCount) rangesByCacheId.delete(oldestCacheId);
    return rows;
  }

  /** Returns the same rows as `listCacheRows`. */
  async function listChangedCards(venue, page) {
    return (await readFromRange(venue, page)) ?? readFromDatabase(venue, page);
  }

  return { listChangedCards };
}
