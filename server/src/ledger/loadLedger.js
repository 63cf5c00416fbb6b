import { randomUUID } from "node:crypto";
import { createLedgerState } from "@naqra/domain/ledger/state";
import { queryRows } from "../database/query.js";
import { getVenueBusinessDate } from "../lib/venueTime.js";
import { CARD_COLUMNS } from "./cardColumns.js";

/** Runs `SELECT columns FROM table` for the venue's rows whose `keyColumn` is one of `keys`. */
async function selectByKeys(client, venueId, { columns = "*", table, keyColumn, keys }) {
  const uniqueKeys = [...new Set(keys.filter(Boolean))];
  if (uniqueKeys.length === 0) return [];
  return queryRows(
    client,
    `SELECT ${columns} FROM ${table} WHERE venue_id = $1 AND ${keyColumn} = ANY($2)`,
    [venueId, uniqueKeys],
  );
}

function selectCards(client, venueId, keyColumn, keys) {
  return selectByKeys(client, venueId, { columns: CARD_COLUMNS, table: "cards", keyColumn, keys });
}

/** Adds the cards of `cardIds` to `cards`, and every card that replaces one of them. */
async function addRelatedCards(client, venueId, cards, cardIds) {
  const loadedIds = new Set(cards.map((card) => card.id));
  const requiredIds = [...cardIds, ...cards.map((card) => card.replacedBy)];
  const missingIds = requiredIds.filter((cardId) => !loadedIds.has(cardId));
  const relatedCards = await selectCards(client, venueId, "id", missingIds);
  if (relatedCards.length === 0) return cards;
  return addRelatedCards(client, venueId, [...cards, ...relatedCards], []);
}

function selectDays(client, venueId, closedSince) {
  return queryRows(
    client,
    `SELECT id, date, status, closed_at FROM days
     WHERE venue_id = $1 AND (status = 'open' OR closed_at >= $2)`,
    [venueId, closedSince],
  );
}

/**
 * Reads the part of a venue's ledger that a batch needs. The caller holds the venue lock.
 * `targetIds` names the movements to compensate; their cash parts and compensations are read too.
 */
export async function loadLedger(
  client,
  venue,
  { operationIds = [], targetIds = [], cardUids, cardIds = [], staffIds = [], closedSince = null },
) {
  const ids = [...operationIds, ...targetIds];
  const selectRows = (table, keyColumn, keys, columns) =>
    selectByKeys(client, venue.id, { table, keyColumn, keys, columns });

  const [movements, referringMovements, refusals, staff, tappedCards, days] = await Promise.all([
    selectRows("movements", "id", ids),
    selectRows("movements", "ref_movement_id", targetIds),
    selectRows("refusals", "id", ids),
    selectRows("staff", "id", staffIds, "id, stand_id, active"),
    selectCards(client, venue.id, "uid", cardUids),
    selectDays(client, venue.id, closedSince),
  ]);
  const relatedCardIds = [...cardIds, ...movements.map((movement) => movement.cardId)];

  return createLedgerState({
    venue,
    cards: await addRelatedCards(client, venue.id, tappedCards, relatedCardIds),
    movements: [...referringMovements, ...movements],
    days,
    staff,
    refusals,
    getBusinessDate: (timeMs) => getVenueBusinessDate(venue, timeMs),
    createId: randomUUID,
  });
}
