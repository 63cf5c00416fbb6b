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

/** Returns the condition that selects the narrowest index for the filters of `listMovements`. */
function getIndexCondition({ review, standId, dayId, type }) {
  const hasTypeIndex = type && type !== "charge";
  if (review && review !== "none") return "venue_id = $1 AND review = $2";
  if (standId && hasTypeIndex) return "stand_id = $3 AND type = $5";
  if (standId) return "stand_id = $3 AND sequence > 0";
  if (hasTypeIndex) return "venue_id = $1 AND type = $5";
  if (dayId) return "day_id = $4";
  return "venue_id = $1 AND sequence > 0";
}

/**
 * The planner cannot estimate how the filters correlate, so `getIndexCondition` chooses the index
 * and IS TRUE keeps the other conditions from selecting another one. A day or stand may have few
 * matching movements or none, so day_totals first gives the sequence range that holds them.
 */
export function listMovements(database, venueId, filters) {
  const { review, standId, dayId, type, cursor, limit } = filters;
  const groupCondition = "($3::uuid IS NULL OR stand_id = $3) AND ($5::text IS NULL OR type = $5)";
  const rangeCondition = "sequence BETWEEN (SELECT min FROM range) AND (SELECT max FROM range)";
  return queryMovementRows(
    database,
    `WITH range AS (
       SELECT min(first_sequence), max(last_sequence) FROM day_totals
       WHERE ${groupCondition} AND day_id = ANY(ARRAY(
         SELECT id FROM days WHERE venue_id = $1 AND ($4::uuid IS NULL OR id = $4)
       ))
     )
     SELECT * FROM movements
     WHERE ${getIndexCondition(filters)}
       AND ${dayId || standId ? rangeCondition : "true"}
       AND ($6::bigint IS NULL OR sequence < $6)
       AND (
         venue_id = $1 AND ${groupCondition}
         AND ($2::text IS NULL OR review = $2) AND ($4 IS NULL OR day_id = $4)
       ) IS TRUE
     ORDER BY sequence DESC LIMIT $7`,
    [venueId, review, standId, dayId, type, cursor, limit],
  );
}

export async function listLatestMovements(database, venueId, { dayIds, standId, limit }) {
  const pages = await Promise.all(
    dayIds.map((dayId) => listMovements(database, venueId, { dayId, standId, limit })),
  );
  return pages
    .flat()
    .sort((first, second) => second.sequence - first.sequence)
    .slice(0, limit);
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
