import { queryRow, queryRows } from "../../database/query.js";

const MOVEMENT_COUNT = 10;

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
 * Lists the latest movements of `cardIds` since the refund that ended their previous link. It omits
 * each that may be another guest's, with its parts and compensations: a late movement that may
 * precede that refund, and one that may be from the other side of a return.
 */
export function listGuestMovements(database, cardIds) {
  return queryRows(
    database,
    `WITH history AS (SELECT * FROM movements WHERE card_id = ANY($1)),
     link_start AS (
       SELECT sequence, occurred_at FROM history
       WHERE sequence = (SELECT max(link_start_sequence) FROM cards WHERE id = ANY($1))
     ),
     own AS (
       SELECT *, coalesce(ref_movement_id, corrected_movement_id) AS target_id FROM history
       WHERE NOT EXISTS (
         SELECT FROM link_start
         WHERE history.sequence <= link_start.sequence
           OR coalesce(history.earliest_at, history.occurred_at) < link_start.occurred_at
       ) AND coalesce(parent_movement_id, id) NOT IN (
         SELECT id FROM history WHERE review_reason IN ('card_returned', 'card_reissued')
       )
     )
     SELECT type, amount_minor, occurred_at, stands.name AS stand_name
     FROM own LEFT JOIN stands ON stands.id = stand_id
     WHERE target_id IS NULL OR target_id IN (SELECT id FROM own)
     ORDER BY own.sequence DESC LIMIT $2`,
    [cardIds, MOVEMENT_COUNT],
  );
}
