import { queryRow, queryRows } from "../../database/query.js";

const CARD_HISTORY_LENGTH = 10;

/** Adds display fields to the movements that `pageSql` selects, and orders them newest first. */
function queryMovementRows(database, pageSql, values) {
  return queryRows(
    database,
    `SELECT
       movement.*, stands.name AS stand_name, staff.name AS staff_name,
       cards.uid AS card_uid, cards.label AS card_label
     FROM (${pageSql}) AS movement
     JOIN stands ON stands.id = movement.stand_id
     JOIN staff ON staff.id = movement.staff_id
     JOIN cards ON cards.id = movement.card_id
     ORDER BY movement.sequence DESC`,
    values,
  );
}

export async function findMovement(database, venueId, movementId) {
  const [movement] = await queryMovementRows(
    database,
    "SELECT * FROM movements WHERE venue_id = $1 AND id = $2",
    [venueId, movementId],
  );
  return movement;
}

export function listCardMovements(database, cardId) {
  return queryMovementRows(
    database,
    "SELECT * FROM movements WHERE card_id = $1 ORDER BY sequence DESC LIMIT $2",
    [cardId, CARD_HISTORY_LENGTH],
  );
}

export function listLatestMovements(database, { dayIds, standId, limit }) {
  return queryMovementRows(
    database,
    `SELECT latest.* FROM unnest($1::uuid[]) AS day (id), LATERAL (
       SELECT * FROM movements
       WHERE day_id = day.id AND ($2::uuid IS NULL OR stand_id = $2)
       ORDER BY sequence DESC LIMIT $3
     ) AS latest
     WHERE EXISTS (SELECT FROM day_totals WHERE day_id = day.id AND ($2 IS NULL OR stand_id = $2))
     ORDER BY sequence DESC LIMIT $3`,
    [dayIds, standId, limit],
  );
}

export function listMovements(database, venueId, { review, standId, dayId, type, cursor, limit }) {
  return queryMovementRows(
    database,
    `SELECT * FROM movements
     WHERE venue_id = $1
       AND ($2::text IS NULL OR review = $2)
       AND ($3::uuid IS NULL OR stand_id = $3)
       AND ($4::uuid IS NULL OR day_id = $4)
       AND ($5::text IS NULL OR type = $5)
       AND ($6::bigint IS NULL OR sequence < $6)
     ORDER BY sequence DESC LIMIT $7`,
    [venueId, review, standId, dayId, type, cursor, limit],
  );
}

/** Returns the cash parts and compensations of `movementIds`. */
export function listReferringMovements(database, venueId, movementIds) {
  return queryRows(
    database,
    `SELECT id, type, amount_minor, ref_movement_id FROM movements
     WHERE venue_id = $1 AND ref_movement_id = ANY($2)`,
    [venueId, movementIds],
  );
}

/** Counts the pending reviews of a venue, or of one of its days. */
export async function countPendingReviews(database, venueId, dayId) {
  const { count } = await queryRow(
    database,
    `SELECT count(*) FROM movements
     WHERE venue_id = $1 AND review = 'pending' AND ($2::uuid IS NULL OR day_id = $2)`,
    [venueId, dayId],
  );
  return count;
}
