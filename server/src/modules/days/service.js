import { APPROVED } from "@naqra/domain/cardChecks";
import {
  evaluateDayClosing,
  sumClosingTotals,
  sumExpectedCash,
  sumTotalsWithCash,
} from "@naqra/domain/dayClosing";
import { getDrawer } from "@naqra/domain/drawers";
import { toUnexplainedLateCash } from "@naqra/domain/lateCash";
import { readSnapshot } from "../../database/query.js";
import { ApiError, requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { createPage, PAGE_SIZE } from "../../lib/pagination.js";
import { insertActivityEntry } from "../activity/repository.js";
import {
  listRecordedStaffIds,
  loadCashTotals,
  loadDayCash,
  selectDayRecords,
} from "../cash/dayCash.js";
import { freezeUnexplainedLateCash } from "../cash/repository.js";
import { countPendingReviews } from "../movements/repository.js";
import { listStaff } from "../staff/repository.js";
import { listStands } from "../stands/repository.js";
import { findVenue } from "../venues/repository.js";
import { listUnsyncedDevices } from "./deviceReadiness.js";
import { findDay, freezeCommissions, listDays, markDayClosed } from "./repository.js";
import { listStandTotals } from "./standTotals.js";

/** A closed day stores its expected cash. An open day's comes from its current records. */
function addExpectedCash(day, dayCash) {
  const cashExpectedMinor = day.cashExpectedMinor ?? sumExpectedCash(dayCash.groups, dayCash);
  return { ...day, cashExpectedMinor };
}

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
    const dayIds = items.filter((day) => day.status === "open").map((day) => day.id);
    const cash = await loadCashTotals(client, venueId, { dayIds, groupColumns: ["day_id"] });
    const days = items.map((day) => addExpectedCash(day, selectDayRecords(cash, day.id)));
    return { days, nextCursor };
  });
}

export function getDayDetails({ pool, clock }, { venueId }, dayId) {
  return readSnapshot(pool, async (client) => {
    const day = requireRecord(await findDay(client, venueId, dayId), "day", dayId);
    const [venue, dayCash, stands, staff, pendingReviewCount] = await Promise.all([
      findVenue(client, venueId),
      loadDayCash(client, venueId, [dayId]),
      listStands(client, venueId),
      listStaff(client, venueId),
      countPendingReviews(client, venueId, dayId),
    ]);
    const nowMs = clock.now();
    return {
      day: addExpectedCash(day, dayCash),
      totals: sumTotalsWithCash(dayCash.groups, dayCash),
      stands: listStandTotals(stands, dayCash.groups),
      cashByStaff: listCashByStaff(staff, dayCash),
      unsyncedDevices:
        day.status === "open" ? await listUnsyncedDevices(client, { venue, day, nowMs }) : [],
      pendingReviewCount,
    };
  });
}

export function closeDay({ pool, clock }, caller, dayId, closing) {
  const { venueId } = caller;
  return runWithVenueLock(pool, venueId, async (client, venue) => {
    const nowMs = clock.now();
    const day = requireRecord(await findDay(client, venueId, dayId), "day", dayId);
    const [pendingReviewCount, skippedDevices, dayCash] = await Promise.all([
      countPendingReviews(client, venueId, dayId),
      listUnsyncedDevices(client, { venue, day, nowMs }),
      loadCashTotals(client, venueId, { dayIds: [dayId], groupColumns: [] }),
    ]);
    const { groups, lateMovements } = dayCash;
    const unsyncedDeviceCount = skippedDevices.length;
    const outcome = evaluateDayClosing({
      day,
      closing,
      groups,
      dayCash,
      pendingReviewCount,
      unsyncedDeviceCount,
    });
    if (outcome !== APPROVED) throw new ApiError(outcome);

    await freezeCommissions(client, venueId, dayId);
    await freezeUnexplainedLateCash(client, dayId, toUnexplainedLateCash(lateMovements));
    await insertActivityEntry(client, caller, {
      action: unsyncedDeviceCount > 0 ? "close_overridden" : "day_closed",
      details: { date: day.date, skippedDevices },
      timeMs: nowMs,
    });
    return markDayClosed(client, dayId, {
      ...sumClosingTotals(groups, dayCash),
      cashCountedMinor: closing.cashCountedMinor,
      skippedDevices,
      closedAtMs: nowMs,
      closedBy: caller.staffId,
    });
  });
}
