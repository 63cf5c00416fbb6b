import { getDrawerTotals } from "@naqra/domain/drawers";
import { listRecordedStaffIds } from "../cash/dayCash.js";
import { listCashCounts } from "../cash/repository.js";
import { listStaff } from "../staff/repository.js";
import { toDayStaff } from "./closedNames.js";
import { listTotalGroups } from "./totalsRepository.js";

/** Returns the expected cash of each cashier who has a movement, an entry or a count in `day`. */
export async function loadCashByStaff(client, day, { entries, lateMovements }) {
  const cashiers = await listStaff(client, day.venueId, { role: "entrance" });
  const [dayCashiers, groups, counts] = await Promise.all([
    toDayStaff(client, day, cashiers),
    listTotalGroups(client, {
      dayIds: [day.id],
      reportingStaffIds: cashiers.map(({ id }) => id),
      groupColumns: ["reporting_staff_id"],
    }),
    listCashCounts(client, [day.id]),
  ]);
  const dayCash = { groups, entries, lateMovements, counts };
  const staffIds = listRecordedStaffIds(dayCash);
  return dayCashiers
    .filter(({ id }) => staffIds.includes(id))
    .map(({ id: staffId, name }) => ({
      staffId,
      name,
      cashExpectedMinor: getDrawerTotals(dayCash, staffId).cashExpectedMinor,
    }));
}
