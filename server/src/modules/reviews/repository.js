import { buildFilterSql } from "../../database/buildFilterSql.js";
import { queryRows } from "../../database/query.js";

/** Returns the pending reviews as one row for each stand, reason and movement type. */
export function listReviewGroups(database, venueId) {
  return queryRows(
    database,
    `SELECT
       stand_id, (SELECT name FROM stands WHERE id = stand_id) AS stand_name, review_reason, type,
       count(*) AS movement_count, sum(amount_minor)::bigint AS amount_minor,
       max(sequence) AS last_sequence
     FROM movements WHERE venue_id = $1 AND review = 'pending'
     GROUP BY stand_id, review_reason, type
     ORDER BY amount_minor DESC, last_sequence`,
    [venueId],
  );
}

/** Returns a group's pending movements up to its `lastSequence`. A null `standId` is every stand. */
export function listGroupMovements(database, venueId, group) {
  const { standId, reviewReason, type, lastSequence } = group;
  const { filterSql, values } = buildFilterSql([venueId, reviewReason, type, lastSequence], {
    "stand_id = ?": standId,
  });
  return queryRows(
    database,
    `SELECT id, amount_minor FROM movements
     WHERE venue_id = $1 AND review = 'pending' AND review_reason = $2 AND type = $3
       AND sequence <= $4 AND ${filterSql}`,
    values,
  );
}

export function listPendingReissuedMovements(database, venueId) {
  return queryRows(
    database,
    `SELECT id, stand_id, review_reason, type FROM movements
     WHERE venue_id = $1 AND review = 'pending' AND review_reason = 'card_reissued'`,
    [venueId],
  );
}

/**
 * Sums the card's movements by type, up to and including each of `movementIds`. `isOwn` is true for
 * that movement and its parts.
 */
export function listCardTotalsAtMovements(database, venueId, movementIds) {
  return queryRows(
    database,
    `SELECT
       target.id AS movement_id, movement.type, movement.sequence >= target.sequence AS is_own,
       sum(movement.amount_minor)::bigint AS amount_minor
     FROM movements AS target
     JOIN movements AS movement ON movement.card_id = target.card_id
       AND (movement.sequence <= target.sequence OR movement.parent_movement_id = target.id)
     WHERE target.venue_id = $1 AND target.id = ANY ($2)
     GROUP BY target.id, movement.type, is_own`,
    [venueId, movementIds],
  );
}
