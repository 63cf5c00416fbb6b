import { listCacheRows } from "../cards/repository.js";
import { toSerializedCard } from "./serializeSyncResponse.js";

const DEFAULT_LIMITS = { minRowCount: 100, maxRowCount: 20_000, maxVenueCount: 10 };

// A range holds, in version order, every card of one venue whose version is above `startVersion`,
// as of `endVersion`. Versions follow commit order, so the rows above `endVersion` complete it.

function createRange(startVersion) {
  return { startVersion, endVersion: startVersion, cardsByUidHash: new Map() };
}

function appendCards(range, cards, maxRowCount) {
  const { cardsByUidHash } = range;
  for (const card of cards) {
    const { uidHash, version } = card;
    // A concurrent request has already appended this version, or a newer one.
    if (version <= range.endVersion) continue;
    cardsByUidHash.delete(uidHash);
    cardsByUidHash.set(uidHash, card);
    range.endVersion = version;
  }
  for (const [uidHash, { version }] of cardsByUidHash) {
    if (cardsByUidHash.size <= maxRowCount) break;
    cardsByUidHash.delete(uidHash);
    range.startVersion = version;
  }
}

function selectCards(range, { afterVersion, limit }) {
  const cards = [];
  for (const card of range.cardsByUidHash.values()) {
    if (card.version > afterVersion) cards.push(card);
    if (cards.length === limit) break;
  }
  return cards;
}

/**
 * Every device of a busy venue requests the same thousands of changed cards. This keeps them in
 * memory and reads only the newer changes for each request, so a result is never stale.
 * Ranges are keyed by `venue.cardCacheId`, which changes after a recovery that loses commits.
 */
export function createCardChangeCache(getPoolShare, limits = DEFAULT_LIMITS) {
  const rangesByCacheId = new Map();

  async function readCards(venue, page) {
    const rows = await listCacheRows(getPoolShare(venue.id), venue.id, page);
    return rows.map(toSerializedCard);
  }

  /** Returns null when the venue's range cannot provide the page. */
  async function readFromRange(venue, { afterVersion, limit }) {
    const range = rangesByCacheId.get(venue.cardCacheId);
    if (!range || afterVersion < range.startVersion) return null;
    const newCards = await readCards(venue, { afterVersion: range.endVersion, limit });
    appendCards(range, newCards, limits.maxRowCount);
    const isComplete = newCards.length < limit && afterVersion >= range.startVersion;
    return isComplete ? selectCards(range, { afterVersion, limit }) : null;
  }

  /** A last page with `minRowCount` rows or more starts a new range. */
  async function readFromDatabase(venue, { afterVersion, limit }) {
    const cards = await readCards(venue, { afterVersion, limit });
    if (cards.length < limits.minRowCount || cards.length === limit) return cards;
    const range = createRange(afterVersion);
    appendCards(range, cards, limits.maxRowCount);
    rangesByCacheId.set(venue.cardCacheId, range);
    const [oldestCacheId] = rangesByCacheId.keys();
    if (rangesByCacheId.size > limits.maxVenueCount) rangesByCacheId.delete(oldestCacheId);
    return cards;
  }

  /** Returns the `toSerializedCard` of each row of `listCacheRows`. */
  async function listChangedCards(venue, page) {
    return (await readFromRange(venue, page)) ?? readFromDatabase(venue, page);
  }

  return { listChangedCards };
}
