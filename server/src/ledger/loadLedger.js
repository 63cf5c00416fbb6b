import { randomUUID } from "node:crypto";
import { createLedgerState } from "@naqra/domain/ledger/state";
import { compact, uniq, uniqBy } from "es-toolkit";
import { prepareStatement, queryRows } from "../database/query.js";
import { getVenueBusinessDate } from "../lib/venueTime.js";
import { CARD_COLUMNS } from "./cardColumns.js";
import { lockVenue } from "./venueLock.js";

/** Returns a function that selects the venue's rows whose `keyColumn` is one of `keys`. */
function createKeyLookup(table, keyColumn, columns = "*") {
  const statement = prepareStatement(
    `SELECT ${columns} FROM ${table} WHERE venue_id = $1 AND ${keyColumn} = ANY($2)`,
  );
  return async function selectByKeys(client, venueId, keys) {
    const uniqueKeys = uniq(compact(keys));
    return uniqueKeys.length > 0 ? queryRows(client, statement, [venueId, uniqueKeys]) : [];
  };
}

const selectMovements = createKeyLookup("movements", "id");
const selectCompensations = createKeyLookup("movements", "ref_movement_id");
const selectParts = createKeyLookup("movements", "parent_movement_id");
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

/**
 * Takes the venue lock and reads the part of the venue's ledger that a batch needs.
 * `targetIds` names the movements to compensate; their parts and compensations are read too.
 */
export async function loadLedger(
  client,
  venueId,
  { operationIds = [], targetIds = [], cardUids, cardIds = [], staffIds = [], closedSince = null },
) {
  const ids = [...operationIds, ...targetIds];
  // The statements share a round trip and run in order, so every read follows the lock.
  const [venue, movements, compensations, parts, refusals, staff, tappedCards, days] =
    await Promise.all([
      lockVenue(client, venueId),
      selectMovements(client, venueId, ids),
      selectCompensations(client, venueId, targetIds),
      selectParts(client, venueId, targetIds),
      selectRefusals(client, venueId, ids),
      selectStaff(client, venueId, staffIds),
      selectCardsByUid(client, venueId, cardUids),
      queryRows(client, SELECT_DAYS, [venueId, closedSince]),
    ]);
  const relatedCardIds = [...cardIds, ...movements.map((movement) => movement.cardId)];

  return createLedgerState({
    venue,
    cards: await addRelatedCards(client, venueId, tappedCards, relatedCardIds),
    movements: uniqBy([...movements, ...compensations, ...parts], ({ id }) => id),
    days,
    staff,
    refusals,
    getBusinessDate: (timeMs) => getVenueBusinessDate(venue, timeMs),
    createId: randomUUID,
  });
}
