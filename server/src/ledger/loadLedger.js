import { randomUUID } from "node:crypto";
import { createLedgerState } from "@naqra/domain/ledger/state";
import { prepareStatement, queryRows } from "../database/query.js";
import { getVenueBusinessDate } from "../lib/venueTime.js";
import { CARD_COLUMNS } from "./cardColumns.js";
import { lockVenue } from "./venueLock.js";

/** Returns a function that selects the venue's rows whose `keyColumn` is one of `keys`. */
function createKeyLookup(table, keyColumn, columns = "*") {
  // IS TRUE leaves the index on `keyColumn` as the only one that the statement can use.
  const statement = prepareStatement(
    `SELECT ${columns} FROM ${table} WHERE ${keyColumn} = ANY($2) AND (venue_id = $1) IS TRUE`,
  );
  return async function selectByKeys(client, venueId, keys) {
    const uniqueKeys = [...new Set(keys.filter(Boolean))];
    return uniqueKeys.length > 0 ? queryRows(client, statement, [venueId, uniqueKeys]) : [];
  };
}

const selectMovements = createKeyLookup("movements", "id");
const selectReferringMovements = createKeyLookup("movements", "ref_movement_id");
const selectRefusals = createKeyLookup("refusals", "id");
const selectStaff = createKeyLookup("staff", "id", "id, stand_id, active");
const selectCardsById = createKeyLookup("cards", "id", CARD_COLUMNS);
const selectCardsByUid = createKeyLookup("cards", "uid", CARD_COLUMNS);

const SELECT_DAYS = prepareStatement(`
  SELECT id, date, status, closed_at FROM days
  WHERE venue_id = $1 AND (status = 'open' OR closed_at >= $2)`);

/** Adds the cards of `cardIds` to `cards`, and every card that replaces one of them. */
async function addRelatedCards(client, venueId, cards, cardIds) {
  const loadedIds = new Set(cards.map((card) => card.id));
  const requiredIds = [...cardIds, ...cards.map((card) => card.replacedBy)];
  const missingIds = requiredIds.filter((cardId) => !loadedIds.has(cardId));
  const relatedCards = await selectCardsById(client, venueId, missingIds);
  if (relatedCards.length === 0) return cards;
  return addRelatedCards(client, venueId, [...cards, ...relatedCards], []);
}

/** The online operations of a batch share one time, and a time zone lookup is slow. */
function memoizeBusinessDate(venue) {
  const datesByTimeMs = new Map();
  return (timeMs) => {
    if (!datesByTimeMs.has(timeMs)) datesByTimeMs.set(timeMs, getVenueBusinessDate(venue, timeMs));
    return datesByTimeMs.get(timeMs);
  };
}

/**
 * Takes the venue lock and reads the part of the venue's ledger that a batch needs.
 * `targetIds` names the movements to compensate; their cash parts and compensations are read too.
 */
export async function loadLedger(
  client,
  venueId,
  { operationIds = [], targetIds = [], cardUids, cardIds = [], staffIds = [], closedSince = null },
) {
  const ids = [...operationIds, ...targetIds];
  // The statements share a round trip and run in order, so every read follows the lock.
  const [venue, movements, referringMovements, refusals, staff, tappedCards, days] =
    await Promise.all([
      lockVenue(client, venueId),
      selectMovements(client, venueId, ids),
      selectReferringMovements(client, venueId, targetIds),
      selectRefusals(client, venueId, ids),
      selectStaff(client, venueId, staffIds),
      selectCardsByUid(client, venueId, cardUids),
      queryRows(client, SELECT_DAYS, [venueId, closedSince]),
    ]);
  const relatedCardIds = [...cardIds, ...movements.map((movement) => movement.cardId)];

  return createLedgerState({
    venue,
    cards: await addRelatedCards(client, venueId, tappedCards, relatedCardIds),
    movements: [...referringMovements, ...movements],
    days,
    staff,
    refusals,
    getBusinessDate: memoizeBusinessDate(venue),
    createId: randomUUID,
  });
}
