import { APPROVED } from "@naqra/domain/cardChecks";
import { evaluateDayClosing, sumClosingTotals, sumExpectedCash } from "@naqra/domain/dayClosing";
import { sumDayTotals } from "@naqra/domain/dayTotals";
import { groupBy } from "es-toolkit";
import { ApiError, requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { createPage, PAGE_SIZE } from "../../lib/pagination.js";
import { insertActivityEntry } from "../activity/repository.js";
import { countPendingReviews } from "../movements/repository.js";
import { listStaff } from "../staff/repository.js";
import { listStands } from "../stands/repository.js";
import { findVenue } from "../venues/repository.js";
import { listUnsyncedDevices } from "./deviceReadiness.js";
import { findDay, freezeCommissions, listDays, markDayClosed } from "./repository.js";
import { listStandTotals } from "./standTotals.js";
import { listTotalGroups } from "./totalsRepository.js";

/** A closed day stores its expected cash. An open day's comes from its current `groups`. */
function addExpectedCash(day, groups) {
  return { ...day, cashExpectedMinor: day.cashExpectedMinor ?? sumExpectedCash(groups) };
}

function listCashByStaff(staff, groups) {
  const groupsByStaffId = groupBy(groups, ({ reportingStaffId }) => reportingStaffId);
  return staff
    .filter(({ id, role }) => role === "entrance" && id in groupsByStaffId)
    .map(({ id, name }) => ({
      staffId: id,
      name,
      cashExpectedMinor: sumExpectedCash(groupsByStaffId[id]),
    }));
}

export async function getDayPage({ pool }, { venueId }, offset = 0) {
  const rows = await listDays(pool, venueId, offset);
  const { items, nextCursor } = createPage(rows, () => offset + PAGE_SIZE);
  const dayIds = items.filter((day) => day.status === "open").map((day) => day.id);
  const groups = await listTotalGroups(pool, { dayIds, groupColumns: ["day_id"] });
  const groupsByDayId = groupBy(groups, ({ dayId }) => dayId);
  const days = items.map((day) => addExpectedCash(day, groupsByDayId[day.id] ?? []));
  return { days, nextCursor };
}

export async function getDayDetails({ pool, clock }, { venueId }, dayId) {
  const day = requireRecord(await findDay(pool, venueId, dayId), "day", dayId);
  const [venue, groups, stands, staff, pendingReviewCount] = await Promise.all([
    findVenue(pool, venueId),
    listTotalGroups(pool, { dayIds: [dayId], groupColumns: ["stand_id", "reporting_staff_id"] }),
    listStands(pool, venueId),
    listStaff(pool, venueId),
    countPendingReviews(pool, venueId, dayId),
  ]);
  const nowMs = clock.now();
  return {
    day: addExpectedCash(day, groups),
    totals: sumDayTotals(groups),
    stands: listStandTotals(stands, groups),
    cashByStaff: listCashByStaff(staff, groups),
    unsyncedDevices:
      day.status === "open" ? await listUnsyncedDevices(pool, { venue, day, nowMs }) : [],
    pendingReviewCount,
  };
}

export function closeDay({ pool, clock }, caller, dayId, closing) {
  const { venueId } = caller;
  return runWithVenueLock(pool, venueId, async (client, venue) => {
    const nowMs = clock.now();
    const day = requireRecord(await findDay(client, venueId, dayId), "day", dayId);
    const [pendingReviewCount, skippedDevices, groups] = await Promise.all([
      countPendingReviews(client, venueId, dayId),
      listUnsyncedDevices(client, { venue, day, nowMs }),
      listTotalGroups(client, { dayIds: [dayId], groupColumns: [] }),
    ]);
    const unsyncedDeviceCount = skippedDevices.length;
    const outcome = evaluateDayClosing({
      day,
      closing,
      groups,
      pendingReviewCount,
      unsyncedDeviceCount,
    });
    if (outcome !== APPROVED) throw new ApiError(outcome);

    await freezeCommissions(client, venueId, dayId);
    await insertActivityEntry(client, caller, {
      action: unsyncedDeviceCount > 0 ? "close_overridden" : "day_closed",
      details: { date: day.date, skippedDevices },
      timeMs: nowMs,
    });
    return markDayClosed(client, dayId, {
      ...sumClosingTotals(groups),
      cashCountedMinor: closing.cashCountedMinor,
      skippedDevices,
      closedAtMs: nowMs,
      closedBy: caller.staffId,
    });
  });
}
