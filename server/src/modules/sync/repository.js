import { queryRows } from "../../database/query.js";

/** Returns a stand's totals for one business date, as groups for `@naqra/domain/dayTotals`. */
export function listStandGroups(database, venueId, { standId, businessDate }) {
  return queryRows(
    database,
    `SELECT type, movement_count, amount_minor FROM day_totals
     WHERE day_id = ANY(ARRAY(SELECT id FROM days WHERE venue_id = $1 AND date = $2))
       AND stand_id = $3`,
    [venueId, businessDate, standId],
  );
}
