import { queryRow, queryRows } from "../../database/query.js";

/** Returns the card's existing token, or stores and returns `newToken`. */
export async function upsertBalanceToken(database, cardId, newToken) {
  const { token } = await queryRow(
    database,
    `INSERT INTO balance_links (card_id, token) VALUES ($1, $2)
     ON CONFLICT (card_id) DO UPDATE SET token = balance_links.token RETURNING token`,
    [cardId, newToken],
  );
  return token;
}

export function findBalanceLink(database, token) {
  return queryRow(database, "SELECT card_id FROM balance_links WHERE token = $1", [token]);
}

/**
 * Lists the movements of `cardIds` that follow the previous guest, the latest first: after the return
 * that created the tapped row, and after the refund that ended the previous link. A queued movement
 * without `earliest_at` can have any time. Parts, compensations and corrections follow their origin.
 */
export function listGuestMovements(database, cardIds) {
  return queryRows(
    database,
    `WITH RECURSIVE history AS (
       SELECT *,
         coalesce(ref_movement_id, corrected_movement_id, parent_movement_id) AS origin_id,
         coalesce(earliest_at, CASE WHEN offline THEN '-infinity' ELSE created_at_device END)
           AS earliest_tap_at
       FROM movements WHERE card_id = ANY($1)
     ),
     link_start AS (
       SELECT sequence, occurred_at FROM history
       WHERE sequence = (SELECT max(link_start_sequence) FROM cards WHERE id = ANY($1))
     ),
     earlier_returns AS (
       SELECT cards.id AS card_id, earlier.returned_at
       FROM cards JOIN cards AS earlier USING (uid, venue_id)
       WHERE cards.id = ANY($1) AND earlier.returned_at IS NOT NULL
         AND earlier.version < cards.version
     ),
     guest_movements AS (
       SELECT * FROM history
       WHERE origin_id IS NULL
         AND coalesce(review_reason, '') NOT IN ('card_returned', 'card_reissued')
         AND NOT EXISTS (
           SELECT FROM link_start
           WHERE history.sequence <= link_start.sequence OR earliest_tap_at < link_start.occurred_at
         )
         AND NOT EXISTS (
           SELECT FROM earlier_returns
           WHERE earlier_returns.card_id = coalesce(replaced_card_id, history.card_id)
             AND earliest_tap_at < returned_at
         )
       UNION ALL
       SELECT history.* FROM guest_movements JOIN history ON history.origin_id = guest_movements.id
     )
     SELECT type, amount_minor, occurred_at, stands.name AS stand_name
     FROM guest_movements LEFT JOIN stands ON stands.id = stand_id
     ORDER BY guest_movements.sequence DESC`,
    [cardIds],
  );
}
