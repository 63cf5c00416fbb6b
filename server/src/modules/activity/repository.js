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

/** A subject is the first word of an action. */
export function listActivityEntries(database, venueId, { cursor, staffId, subjects }) {
  const { filterSql, values } = buildFilterSql([venueId, PAGE_SIZE + 1], {
    "entry.sequence < ?": cursor,
    "staff_id = ?": staffId,
    "split_part(action, '_', 1) = ANY(?)": subjects,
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

/**
 * Returns one row per business date and staff member, with a total for each correction kind. Within
 * a date, the highest share of sales is first. Managers have no sales, so they are last.
 */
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
       UNION ALL
       SELECT date, staff_id, 'replacement', count(DISTINCT card_id), sum(amount_minor)
       FROM movements JOIN days ON days.id = day_id
       WHERE movements.venue_id = $1 AND type = 'transfer_in'
       GROUP BY 1, 2
     ), rows_through_page AS (
       -- Dates older than these rows are after the page, so they need no sales and no rank.
       SELECT DISTINCT date, staff_id FROM totals ORDER BY date DESC LIMIT $2::bigint + $3::bigint
     ), sales AS (
       SELECT date, staff_id, sum(amount_minor)::bigint AS sales_minor
       FROM day_totals JOIN days ON days.id = day_id
       WHERE venue_id = $1 AND type IN ('charge', 'topup')
         AND date >= (SELECT min(date) FROM rows_through_page)
       GROUP BY 1, 2
     ), page AS (
       SELECT
         date, staff_id, staff.name AS staff_name, stand_id,
         coalesce(sales_minor, 0) AS sales_minor, sum(amount_minor)::bigint AS correction_minor,
         row_number() OVER (
           ORDER BY date DESC, role = 'manager', sum(amount_minor) / sales_minor DESC,
             sum(amount_minor) DESC, staff.sequence
         ) AS rank
       FROM totals LEFT JOIN sales USING (date, staff_id) JOIN staff ON staff.id = staff_id
       WHERE date >= (SELECT min(date) FROM rows_through_page)
       GROUP BY date, staff_id, staff.id, sales_minor
       ORDER BY rank OFFSET $2 LIMIT $3
     )
     SELECT
       page.*, (SELECT name FROM stands WHERE id = stand_id) AS stand_name,
       json_agg(
         json_build_object('kind', kind, 'count', count, 'amountMinor', amount_minor)
         ORDER BY kind DESC
       ) AS totals
     FROM page JOIN totals USING (date, staff_id)
     GROUP BY 1, 2, 3, 4, 5, 6, 7
     ORDER BY rank`,
    [venueId, offset, PAGE_SIZE + 1, CORRECTION_TYPES],
  );
}
