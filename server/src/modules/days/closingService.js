import { APPROVED } from "@naqra/domain/cardChecks";
import { evaluateDayClosing, sumClosingTotals, sumExpectedCash } from "@naqra/domain/dayClosing";
import { sumStandTotals } from "@naqra/domain/dayTotals";
import { toStoredLateCash } from "@naqra/domain/lateCash";
import { sum } from "es-toolkit";
import { readSnapshot } from "../../database/query.js";
import { ApiError, requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { insertActivityEntry } from "../activity/repository.js";
import { loadCashTotals } from "../cash/dayCash.js";
import { countPendingReviews } from "../movements/repository.js";
import { freezeSettlement } from "../settlement/freezeSettlement.js";
import { listStands } from "../stands/repository.js";
import { findVenue } from "../venues/repository.js";
import { loadDeviceReadiness } from "./deviceReadiness.js";
import { findDay, freezeCommissions, listOpenDaysBefore, markDayClosed } from "./repository.js";
import { listStandTotals } from "./standTotals.js";

/** Keeps a page of the activity log small. The day itself stores every skipped device. */
const MAX_LOGGED_DEVICE_COUNT = 5;

function toActivityDetails(date, skippedDevices) {
  return {
    date,
    skippedDeviceCount: skippedDevices.length,
    skippedDevices: skippedDevices.slice(0, MAX_LOGGED_DEVICE_COUNT),
  };
}

function loadClosingCash(client, day) {
  return loadCashTotals(client, day.venueId, { dayIds: [day.id], groupColumns: [] });
}

/** Closes one day in a transaction that holds the venue lock. Throws when a rule refuses. */
async function applyClosing(client, caller, { day, dayCash, closing, unsyncedDevices, nowMs }) {
  const pendingReviewCount = await countPendingReviews(client, day.venueId, day.id);
  const outcome = evaluateDayClosing({
    day,
    closing,
    dayCash,
    pendingReviewCount,
    unsyncedDevices,
  });
  if (outcome !== APPROVED) throw new ApiError(outcome);

  await freezeCommissions(client, day.venueId, day.id);
  await freezeSettlement(client, day.venueId, day.id);
  return markDayClosed(client, day.id, {
    ...sumClosingTotals(dayCash),
    ...toStoredLateCash(dayCash.lateMovements),
    cashCountedMinor: closing.cashCountedMinor,
    bankReports: closing.bankReports,
    skippedDevices: unsyncedDevices,
    closedAtMs: nowMs,
    closedBy: caller.staffId,
  });
}

export function closeDay({ pool, clock }, caller, dayId, { syncedSince, ...closing }) {
  return runWithVenueLock(pool, caller.venueId, async (client, venue) => {
    const nowMs = clock.now();
    const day = requireRecord(await findDay(client, venue.id, dayId), "day", dayId);
    const [getReadiness, dayCash] = await Promise.all([
      loadDeviceReadiness(client, { venue, syncedSince, nowMs }),
      loadClosingCash(client, day),
    ]);
    const { unsyncedDevices } = getReadiness([day]);
    const closedDay = await applyClosing(client, caller, {
      day,
      dayCash,
      closing,
      unsyncedDevices,
      nowMs,
    });
    await insertActivityEntry(client, caller, {
      action: unsyncedDevices.length > 0 ? "close_overridden" : "day_closed",
      details: toActivityDetails(day.date, unsyncedDevices),
      timeMs: nowMs,
    });
    return closedDay;
  });
}

/** Summarizes the open days before the current business date. */
export function getEarlierDays({ pool, clock }, { venueId }, { syncedSince }) {
  return readSnapshot(pool, async (client) => {
    const nowMs = clock.now();
    const venue = await findVenue(client, venueId);
    const days = await listOpenDaysBefore(client, venueId, getVenueBusinessDate(venue, nowMs));
    const dayIds = days.map(({ id }) => id);
    const [getReadiness, cash, stands, reviewCounts] = await Promise.all([
      loadDeviceReadiness(client, { venue, syncedSince, nowMs }),
      loadCashTotals(client, venueId, { dayIds, groupColumns: ["stand_id"] }),
      listStands(client, venueId),
      Promise.all(dayIds.map((dayId) => countPendingReviews(client, venueId, dayId))),
    ]);
    return {
      dayCount: days.length,
      firstDate: days.at(0)?.date ?? null,
      lastDate: days.at(-1)?.date ?? null,
      cashExpectedMinor: sumExpectedCash(cash),
      totals: sumStandTotals(cash.groups),
      stands: listStandTotals(stands, cash.groups),
      pendingReviewCount: sum(reviewCounts),
      ...getReadiness(days),
    };
  });
}

/**
 * Closes without a count the open days up to `lastDate` and before the current business date: all
 * of them or none. Returns their number.
 */
export function closeEarlierDays({ pool, clock }, caller, { lastDate, syncedSince, ...override }) {
  return runWithVenueLock(pool, caller.venueId, async (client, venue) => {
    const nowMs = clock.now();
    const openDays = await listOpenDaysBefore(client, venue.id, getVenueBusinessDate(venue, nowMs));
    const days = openDays.filter(({ date }) => date <= lastDate);
    if (days.length === 0) return 0;

    const getReadiness = await loadDeviceReadiness(client, { venue, syncedSince, nowMs });
    // Oldest first, because a day's late cash depends on the closes before it.
    for (const day of days) {
      const dayCash = await loadClosingCash(client, day);
      const cashExpectedMinor = sumExpectedCash(dayCash);
      const closing = { ...override, cashExpectedMinor, cashCountedMinor: null, bankReports: [] };
      const { unsyncedDevices } = getReadiness([day]);
      await applyClosing(client, caller, { day, dayCash, closing, unsyncedDevices, nowMs });
    }
    const details = toActivityDetails(days.at(-1).date, getReadiness(days).unsyncedDevices);
    await insertActivityEntry(client, caller, {
      action: "day_batch_closed",
      details: { ...details, dayCount: days.length },
      timeMs: nowMs,
    });
    return days.length;
  });
}
