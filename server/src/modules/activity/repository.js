import { buildFilterSql } from "../../database/buildFilterSql.js";
import { getMovementType, MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { executeStatement, queryRows } from "../../database/query.js";
import { PAGE_SIZE } from "../../lib/pagination.js";

const CORRECTION_TYPES = MOVEMENT_TYPES.filter((type) => {
  const { isCompensation, isPart } = getMovementType(type);
  return type === "refund" || (isCompensation && !isPart);
});

export function insertActivityEntry(database, { venueId, staffId }, { action, details, timeMs }) {
  return executeStatement(
    database,
    `INSERT INTO activity_entries (venue_id, staff_id, action, details, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [venueId, staffId, action, JSON.stringify(details), new Date(timeMs)],
  );
}

export function listActivityEntries(database, venueId, beforeSequence) {
  const { filterSql, values } = buildFilterSql([venueId, PAGE_SIZE + 1], {
    "entry.sequence < ?": beforeSequence,
  });
  return queryRows(
    database,
    `SELECT entry.sequence, action, details, created_at, staff_id, staff.name AS staff_name
     FROM activity_entries AS entry LEFT JOIN staff ON staff.id = staff_id
     WHERE entry.venue_id = $1 AND ${filterSql}
     ORDER BY entry.sequence DESC LIMIT $2`,
    values,
  );
}

/** Returns the entries whose `details.cardId` is one of `cardIds`, oldest first. */
export function listCardActivityEntries(database, venueId, cardIds) {
  return queryRows(
    database,
    `SELECT details ->> 'cardId' AS card_id, action, created_at FROM activity_entries
     WHERE venue_id = $1 AND details ->> 'cardId' = ANY($2) ORDER BY sequence`,
    [venueId, cardIds],
  );
}

/** Returns one row per business date and staff member, with a total for each correction kind. */
export function listStaffCorrections(database, venueId, offset) {
  return queryRows(
    database,
    `WITH totals AS (
       SELECT
         date, staff_id, CASE WHEN is_cancel THEN 'cancel' ELSE type END AS kind,
         sum(movement_count) AS count, sum(amount_minor) AS amount_minor
       FROM day_totals JOIN days ON days.id = day_id
       WHERE venue_id = $1 AND type = ANY($4)
       GROUP BY 1, 2, 3
     )
     SELECT
       date, staff.id AS staff_id, staff.name AS staff_name, stands.name AS stand_name,
       json_agg(
         json_build_object('kind', totals.kind, 'count', count, 'amountMinor', amount_minor)
         ORDER BY totals.kind DESC
       ) AS totals
     FROM totals JOIN staff ON staff.id = staff_id LEFT JOIN stands ON stands.id = staff.stand_id
     GROUP BY date, staff.id, stands.name
     ORDER BY date DESC, staff.sequence OFFSET $2 LIMIT $3`,
    [venueId, offset, PAGE_SIZE + 1, CORRECTION_TYPES],
  );
}
