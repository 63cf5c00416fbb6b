import { buildFilterSql } from "../../database/buildFilterSql.js";
import { queryRow, queryRows } from "../../database/query.js";
import { MOVEMENT_NAME_COLUMNS, MOVEMENT_NAME_JOINS } from "../days/closedNames.js";

const CARD_HISTORY_LENGTH = 10;

/** Adds display fields to the movements that `pageSql` selects, and orders them newest first. */
function queryMovementRows(database, pageSql, values) {
  return queryRows(
    database,
    `SELECT movement.*, ${MOVEMENT_NAME_COLUMNS}
     FROM (${pageSql}) AS movement
     ${MOVEMENT_NAME_JOINS}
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

export function listMovements(database, venueId, filters) {
  const { ids, review, reviewReason, standId, cardIds, dayId, type, cursor, limit } = filters;
  const { method, staffId, amountMinor, slipRef, startTime, endTime } = filters;
  const { filterSql, values } = buildFilterSql([venueId, limit], {
    "id = ANY(?)": ids,
    "review = ?": review,
    "review_reason = ?": reviewReason,
    "stand_id = ?": standId,
    "card_id = ANY(?)": cardIds,
    "day_id = ?": dayId,
    "type = ?": type,
    "method = ?": method,
    "staff_id = ?": staffId,
    "amount_minor = ?": amountMinor,
    "lower(slip_ref) = lower(?)": slipRef,
    "occurred_at >= ?": startTime,
    "occurred_at <= ?": endTime,
    "sequence < ?": cursor,
  });
  return queryMovementRows(
    database,
    `SELECT * FROM movements WHERE venue_id = $1 AND ${filterSql} ORDER BY sequence DESC LIMIT $2`,
    values,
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

/** Returns the parts and compensations of `movementIds`. */
export function listReferringMovements(database, venueId, movementIds) {
  return queryRows(
    database,
    `SELECT id, type, card_id, amount_minor, ref_movement_id, parent_movement_id FROM movements
     WHERE venue_id = $1 AND (ref_movement_id = ANY($2) OR parent_movement_id = ANY($2))`,
    [venueId, movementIds],
  );
}

/** Counts the pending reviews of a venue, or of one of its days. */
export async function countPendingReviews(database, venueId, dayId) {
  const { filterSql, values } = buildFilterSql([venueId], { "day_id = ?": dayId });
  const { count } = await queryRow(
    database,
    `SELECT count(*) FROM movements WHERE venue_id = $1 AND review = 'pending' AND ${filterSql}`,
    values,
  );
  return count;
}
