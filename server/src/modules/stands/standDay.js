import { STAND_DAY_MOVEMENT_COUNT } from "@naqra/domain/standDay";
import { queryRows } from "../../database/query.js";
import { listDayIdsOfDate } from "../days/repository.js";
import { listLatestMovements } from "../movements/repository.js";
import { toDeviceMovement } from "../movements/views.js";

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

/** Returns a stand's latest movements of `businessDate`, as `device` may see them. */
export async function listStandDayMovements(database, device, { standId, businessDate }) {
  const dayIds = await listDayIdsOfDate(database, device.venueId, businessDate);
  const limit = STAND_DAY_MOVEMENT_COUNT;
  const rows = await listLatestMovements(database, device.venueId, { dayIds, standId, limit });
  return rows.map((row) => toDeviceMovement(row, device));
}
