import { randomUUID } from "node:crypto";
import {
  createLedgerState,
  getCurrentCard,
  indexMovement,
  listFullReplacementChain,
} from "@naqra/domain/ledger/state";
import { compact, difference, memoize, sortBy, uniq, uniqBy } from "es-toolkit";
import { prepareStatement, queryRows } from "../database/query.js";
import { getVenueBusinessDate } from "../lib/venueTime.js";
import { CARD_COLUMNS } from "./cardColumns.js";
import { lockVenue } from "./venueLock.js";

/**
 * Returns a function that selects the venue's rows whose `keyColumn` is one of `keys`, and that
 * meet the SQL `condition`. Its parameters start at $3.
 */
function createKeyLookup(table, keyColumn, { columns = "*", condition = "true" } = {}) {
  const statement = prepareStatement(
    `SELECT ${columns} FROM ${table} WHERE venue_id = $1 AND ${keyColumn} = ANY($2) AND (${condition})`,
  );
  return async function selectByKeys(client, venueId, keys, ...conditionValues) {
    const uniqueKeys = uniq(compact(keys));
    if (uniqueKeys.length === 0) return [];
    return queryRows(client, statement, [venueId, uniqueKeys, ...conditionValues]);
  };
}

const selectMovements = createKeyLookup("movements", "id");
const selectCompensations = createKeyLookup("movements", "ref_movement_id");
const selectParts = createKeyLookup("movements", "parent_movement_id");
const selectRefusals = createKeyLookup("refusals", "id");
const selectStaff = createKeyLookup("staff", "id", {
  columns: `id, stand_id, active, can_refund,
    stand_id IN (SELECT id FROM stands WHERE venue_id = $1 AND archived) AS is_stand_archived`,
});
const selectCardsById = createKeyLookup("cards", "id", { columns: CARD_COLUMNS });
const selectCardsByUid = createKeyLookup("cards", "uid", {
  columns: CARD_COLUMNS,
  condition: "returned_at IS NULL",
});
const selectReturnedCards = createKeyLookup("cards", "uid", {
  columns: CARD_COLUMNS,
  condition: "returned_at >= $3",
});
// No rule reads a card's unreviewed, paid charges, which are most of its movements. A spare has none.
const selectHistory = createKeyLookup("movements", "card_id", {
  condition: "type <> 'charge' OR review <> 'none' OR promo_minor > 0",
});

// Most batches have only new ids, and the driver's cost for a statement grows with its columns.
const SELECT_USED_IDS = prepareStatement(`
  SELECT id FROM movements WHERE venue_id = $1 AND id = ANY($2)
  UNION ALL
  SELECT id FROM refusals WHERE venue_id = $1 AND id = ANY($2)`);

const SELECT_DAYS = prepareStatement(`
  SELECT id, date, status, closed_at FROM days
  WHERE venue_id = $1 AND (status = 'open' OR closed_at >= $2)`);

/** Adds the cards of `cardIds` to `cards`, and the other cards of their replacement chains. */
async function addRelatedCards(client, venueId, cards, cardIds) {
  const loadedIds = new Set(cards.map((card) => card.id));
  const requiredIds = [
    ...cardIds,
    ...cards.flatMap((card) => [card.replacedBy, card.replacesCardId]),
  ];
  const missingIds = requiredIds.filter((cardId) => !loadedIds.has(cardId));
  const relatedCards = await selectCardsById(client, venueId, missingIds);
  if (relatedCards.length === 0) return cards;
  return addRelatedCards(client, venueId, [...cards, ...relatedCards], []);
}

/** Selects the rows of each of `uids` that is missing from `cards`, because its spare was deleted. */
function selectDeletedCards(client, venueId, uids, cards) {
  const missingUids = difference(
    uids,
    cards.map(({ uid }) => uid),
  );
  return selectReturnedCards(client, venueId, missingUids, "-infinity");
}

function listHistoryCardIds(ledger, { targets, historyUids, promoHistoryUids }) {
  const uids = new Set(historyUids);
  const promoUids = new Set(promoHistoryUids);
  const cards = [...ledger.cardsById.values()].filter(
    ({ id, uid }) =>
      uids.has(uid) || (promoUids.has(uid) && getCurrentCard(ledger, id).promoMinor > 0),
  );
  return [...cards.map(({ id }) => id), ...targets.map(({ cardId }) => cardId)]
    .flatMap((cardId) => listFullReplacementChain(ledger, cardId))
    .map(({ id }) => id);
}

/**
 * Takes the venue lock and reads the part of the venue's ledger that a batch needs.
 *
 * - `targetIds`: the movements to compensate, with their parts, compensations and card history.
 * - `historyUids`: the `cardUids` whose history is read too.
 * - `promoHistoryUids`: the `cardUids` whose history is read if they hold free credit.
 * - `reissueUids`: the `cardUids` whose rows returned since `returnedSince` are read too.
 */
export async function loadLedger(client, venueId, keys) {
  const { operationIds = [], targetIds = [], staffIds = [], closedSince = null } = keys;
  const { cardIds = [], cardUids = [], reissueUids = [], returnedSince } = keys;
  const { historyUids = [], promoHistoryUids = [] } = keys;
  // The statements share a round trip and run in order, so every read follows the lock.
  const [venue, usedIdRows, compensations, parts, staff, days, ...cardLists] = await Promise.all([
    lockVenue(client, venueId),
    queryRows(client, SELECT_USED_IDS, [venueId, compact([...operationIds, ...targetIds])]),
    selectCompensations(client, venueId, targetIds),
    selectParts(client, venueId, targetIds),
    selectStaff(client, venueId, staffIds),
    queryRows(client, SELECT_DAYS, [venueId, closedSince]),
    selectCardsByUid(client, venueId, cardUids),
    selectReturnedCards(client, venueId, reissueUids, returnedSince),
  ]);
  const usedIds = usedIdRows.map(({ id }) => id);
  const [movements, refusals] = await Promise.all([
    selectMovements(client, venueId, usedIds),
    selectRefusals(client, venueId, usedIds),
  ]);
  const tappedCards = cardLists.flat();
  tappedCards.push(...(await selectDeletedCards(client, venueId, reissueUids, tappedCards)));
  const relatedCardIds = [...cardIds, ...movements.map((movement) => movement.cardId)];

  const ledger = createLedgerState({
    venue,
    cards: await addRelatedCards(client, venueId, tappedCards, relatedCardIds),
    days,
    staff,
    refusals,
    getBusinessDate: memoize((timeMs) => getVenueBusinessDate(venue, timeMs)),
    createId: randomUUID,
  });

  const targets = movements.filter(({ id }) => targetIds.includes(id));
  const historyCardIds = listHistoryCardIds(ledger, { targets, historyUids, promoHistoryUids });
  const history = await selectHistory(client, venueId, historyCardIds);
  const allMovements = uniqBy(
    [...movements, ...compensations, ...parts, ...history],
    ({ id }) => id,
  );
  for (const movement of sortBy(allMovements, ["sequence"])) indexMovement(ledger, movement);
  return ledger;
}
