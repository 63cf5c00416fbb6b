import { toSearchKey } from "@naqra/domain/text";
import { executeStatement } from "../database/query.js";

/** Skips each card that already has a search key. */
export function insertSearchKeys(database, venueId, cards) {
  const keys = cards.map(({ id, uid, label }) => ({ id, uid, label: label && toSearchKey(label) }));
  return executeStatement(
    database,
    `INSERT INTO card_search_keys (venue_id, card_id, uid, label)
     SELECT $1, * FROM json_to_recordset($2) AS key (id uuid, uid text, label text)
     ON CONFLICT (card_id) DO NOTHING`,
    [venueId, JSON.stringify(keys)],
  );
}

export function deleteSearchKeys(database, cards) {
  return executeStatement(database, "DELETE FROM card_search_keys WHERE card_id = ANY($1)", [
    cards.map(({ id }) => id),
  ]);
}
