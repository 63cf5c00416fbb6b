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
