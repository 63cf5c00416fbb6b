import { sumTotalsWithCash } from "@naqra/domain/dayClosing";
import { sumStandTotals } from "@naqra/domain/dayTotals";
import { readSnapshot } from "../../database/query.js";
import { requireRecord } from "../../errors.js";
import { createPage, PAGE_SIZE } from "../../lib/pagination.js";
import { loadAlertMovements, loadAlerts, loadCashVoids } from "../alerts/loadAlerts.js";
import { loadCashTotals, selectDayRecords } from "../cash/dayCash.js";
import { countPendingReviews } from "../movements/repository.js";
import { listStands } from "../stands/repository.js";
import { findVenue } from "../venues/repository.js";
import { addExpectedCash } from "./addExpectedCash.js";
import { loadCashByStaff } from "./cashByStaff.js";
import { listClosedDayStands } from "./closedNames.js";
import { listRevokedDevices, loadDeviceReadiness } from "./deviceReadiness.js";
import { findDay, listDays } from "./repository.js";
import { listStandTotals } from "./standTotals.js";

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
    const [dayCash, stands, pendingReviewCount, getReadiness, revokedDevices, movements] =
      await Promise.all([
        loadCashTotals(client, venueId, { dayIds: [dayId], groupColumns: ["stand_id"] }),
        isOpen ? listStands(client, venueId) : listClosedDayStands(client, dayId),
        countPendingReviews(client, venueId, dayId),
        loadDeviceReadiness(client, { venue, syncedSince, nowMs: clock.now() }),
        listRevokedDevices(client, { venue, day }),
        loadAlertMovements(client, venue, [dayId]),
      ]);
    const { lateMovements } = dayCash;
    const [cashByStaff, alerts, cashVoids] = await Promise.all([
      loadCashByStaff(client, day, dayCash),
      loadAlerts(client, venue, { day, dayIds: [dayId], movements, lateMovements, revokedDevices }),
      loadCashVoids(client, venue, { day, movements }),
    ]);
    return {
      day: addExpectedCash(day, dayCash),
      alerts,
      cashVoids,
      totals: sumTotalsWithCash(dayCash),
      stands: listStandTotals(stands, dayCash.groups),
      cashByStaff,
      ...(isOpen ? getReadiness([day]) : { unsyncedDevices: [], syncedDeviceCount: 0 }),
      revokedDevices,
      pendingReviewCount,
    };
  });
}
