import { sumTotalsWithCash } from "@naqra/domain/dayClosing";
import { sumStandTotals } from "@naqra/domain/dayTotals";
import { getDrawer } from "@naqra/domain/drawers";
import { readSnapshot } from "../../database/query.js";
import { requireRecord } from "../../errors.js";
import { createPage, PAGE_SIZE } from "../../lib/pagination.js";
import { loadAlertMovements, loadAlerts } from "../alerts/loadAlerts.js";
import {
  listRecordedStaffIds,
  loadCashTotals,
  loadDayCash,
  selectDayRecords,
} from "../cash/dayCash.js";
import { countPendingReviews } from "../movements/repository.js";
import { listStaff } from "../staff/repository.js";
import { listStands } from "../stands/repository.js";
import { findVenue } from "../venues/repository.js";
import { addExpectedCash } from "./addExpectedCash.js";
import { listClosedDayStands, toDayStaff } from "./closedNames.js";
import { listRevokedDevices, loadDeviceReadiness } from "./deviceReadiness.js";
import { findDay, listDays } from "./repository.js";
import { listStandTotals } from "./standTotals.js";

function listCashByStaff(staff, dayCash) {
  const staffIds = listRecordedStaffIds(dayCash);
  return staff
    .filter(({ id, role }) => role === "entrance" && staffIds.includes(id))
    .map(({ id: staffId, name }) => ({
      staffId,
      name,
      cashExpectedMinor: getDrawer(dayCash, { staffId, staff }).totals.cashExpectedMinor,
    }));
}

export function getDayPage({ pool }, { venueId }, offset = 0) {
  return readSnapshot(pool, async (client) => {
    const rows = await listDays(client, venueId, offset);
    const { items, nextCursor } = createPage(rows, () => offset + PAGE_SIZE);
    const dayIds = items.map((day) => day.id);
    const cash = await loadCashTotals(client, venueId, { dayIds, groupColumns: ["day_id"] });
    const days = items.map((day) => {
      const dayCash = selectDayRecords(cash, day.id);
      return { ...addExpectedCash(day, dayCash), ...sumStandTotals(dayCash.groups) };
    });
    return { days, nextCursor };
  });
}

export function getDayDetails({ pool, clock }, { venueId }, dayId, { syncedSince }) {
  return readSnapshot(pool, async (client) => {
    const day = requireRecord(await findDay(client, venueId, dayId), "day", dayId);
    const isOpen = day.status === "open";
    const venue = await findVenue(client, venueId);
    const [dayCash, stands, staff, pendingReviewCount, getReadiness, revokedDevices, movements] =
      await Promise.all([
        loadDayCash(client, venueId, [dayId]),
        isOpen ? listStands(client, venueId) : listClosedDayStands(client, dayId),
        listStaff(client, venueId),
        countPendingReviews(client, venueId, dayId),
        loadDeviceReadiness(client, { venue, syncedSince, nowMs: clock.now() }),
        listRevokedDevices(client, { venue, day }),
        loadAlertMovements(client, venue, [dayId]),
      ]);
    const dayStaff = await toDayStaff(client, day, staff);
    const alerts = await loadAlerts(client, venue, {
      dayIds: [dayId],
      movements,
      lateMovements: dayCash.lateMovements,
      revokedDevices,
      staff: dayStaff,
    });
    return {
      day: addExpectedCash(day, dayCash),
      alerts,
      totals: sumTotalsWithCash(dayCash),
      stands: listStandTotals(stands, dayCash.groups),
      cashByStaff: listCashByStaff(dayStaff, dayCash),
      ...(isOpen ? getReadiness([day]) : { unsyncedDevices: [], syncedDeviceCount: 0 }),
      revokedDevices,
      pendingReviewCount,
    };
  });
}
