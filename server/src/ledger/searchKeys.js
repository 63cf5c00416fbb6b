import { toSearchKey } from "@naqra/domain/text";
import { executeStatement } from "../database/query.js";

/** Inserts or updates the search key of each card. */
export function saveSearchKeys(database, venueId, cards) {
  const keys = cards.map(({ id, uid, label, holderName }) => ({
    id,
    uid,
    label: label && toSearchKey(label),
    holderName: holderName && toSearchKey(holderName),
  }));
  return executeStatement(
    database,
    `INSERT INTO card_search_keys (venue_id, card_id, uid, label, holder_name)
     SELECT $1, * FROM json_to_recordset($2) AS key (id uuid, uid text, label text, "holderName" text)
     ON CONFLICT (card_id) DO UPDATE SET label = excluded.label, holder_name = excluded.holder_name`,
    [venueId, JSON.stringify(keys)],
  );
}

export function deleteSearchKeys(database, cards) {
  return executeStatement(database, "DELETE FROM card_search_keys WHERE card_id = ANY($1)", [
    cards.map(({ id }) => id),
  ]);
}
