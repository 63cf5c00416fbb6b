import { toSearchKey } from "@naqra/domain/text";
import { uniq } from "es-toolkit";
import { queryRows } from "../../database/query.js";
import { saveSearchKeys } from "../../ledger/searchKeys.js";

/** Each row's `movementIds` holds at most one id, which shows that the card has been used. */
export function listCardsByUid(database, venueId, uids) {
  return queryRows(
    database,
    `SELECT id, uid, label, status,
       ARRAY(SELECT id FROM movements WHERE card_id = cards.id LIMIT 1) AS movement_ids
     FROM cards WHERE venue_id = $1 AND uid = ANY($2) AND returned_at IS NULL`,
    [venueId, uids],
  );
}

/** For each of `labels`, returns one card outside `excludedUids` that a search for it finds. */
export function listSameLabelCards(database, venueId, { labels, excludedUids }) {
  return queryRows(
    database,
    `SELECT uid, label FROM cards WHERE id = ANY(ARRAY(
       SELECT DISTINCT ON (label) card_id FROM card_search_keys
       WHERE venue_id = $1 AND label = ANY($2) AND uid <> ALL($3)
     ))`,
    [venueId, uniq(labels.map(toSearchKey)), excludedUids],
  );
}

/** Includes deleted spares. */
export function listSpareCards(database, venueId, cardIds) {
  return queryRows(
    database,
    "SELECT id, uid FROM cards WHERE venue_id = $1 AND id = ANY($2) AND status = 'spare'",
    [venueId, cardIds],
  );
}

/** Returns the number of labels that changed. The caller holds the venue lock. */
export async function updateCardLabels(database, venueId, cards) {
  const labelsByUid = Object.fromEntries(cards.map(({ uid, label }) => [uid, label]));
  // A cache row has no label, so the card keeps its version.
  const updatedCards = await queryRows(
    database,
    `UPDATE cards SET label = $3::jsonb ->> uid
     WHERE venue_id = $1 AND uid = ANY($2) AND returned_at IS NULL
       AND label IS DISTINCT FROM $3::jsonb ->> uid
     RETURNING id, uid, label, holder_name`,
    [venueId, Object.keys(labelsByUid), JSON.stringify(labelsByUid)],
  );
  await saveSearchKeys(database, venueId, updatedCards);
  return updatedCards.length;
}
