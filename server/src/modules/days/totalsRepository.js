import { sumBalanceChanges } from "@naqra/domain/dayTotals";
import { buildFilterSql } from "../../database/buildFilterSql.js";
import { queryRow, queryRows } from "../../database/query.js";

/**
 * Returns the totals of `dayIds` as groups for the functions of `@naqra/domain/dayTotals`.
 * `groupColumns` holds day_totals column names and never comes from a request.
 */
export function listTotalGroups(database, { dayIds, standId, reportingStaffIds, groupColumns }) {
  const columns = [...groupColumns, "type", "method", "is_received_after_close"].join(", ");
  const { filterSql, values } = buildFilterSql([dayIds], {
    "stand_id = ?": standId,
    "reporting_staff_id = ANY(?)": reportingStaffIds,
  });
  return queryRows(
    database,
    `SELECT
       ${columns},
       sum(movement_count) AS movement_count, sum(amount_minor)::bigint AS amount_minor
     FROM day_totals WHERE day_id = ANY($1) AND ${filterSql}
     GROUP BY ${columns}`,
    values,
  );
}

export function listHourGroups(database, dayIds) {
  return queryRows(
    database,
    "SELECT reporting_hour, type, amount_minor FROM hour_totals WHERE day_id = ANY($1)",
    [dayIds],
  );
}

/** Returns the sum of all card balances after the days dated before `beforeDate`. */
export async function sumCardBalances(database, venueId, beforeDate = "infinity") {
  // One statement, so a day that closes concurrently is counted exactly once.
  const { closedDaysMinor, openDayGroups } = await queryRow(
    database,
    `WITH included_days AS (SELECT * FROM days WHERE venue_id = $1 AND date < $2)
     SELECT
       (SELECT coalesce(sum(card_balance_change_minor), 0)::bigint FROM included_days)
         AS closed_days_minor,
       (SELECT coalesce(json_agg(type_total), '[]') FROM (
         SELECT type, sum(amount_minor) AS "amountMinor" FROM day_totals
         WHERE day_id = ANY(ARRAY(SELECT id FROM included_days WHERE status = 'open'))
         GROUP BY type
       ) AS type_total) AS open_day_groups`,
    [venueId, beforeDate],
  );
  return closedDaysMinor + sumBalanceChanges(openDayGroups);
}
