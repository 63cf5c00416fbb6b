import { APPROVED } from "./cardChecks.js";
import { sumBalanceChanges, sumDayTotals } from "./dayTotals.js";
import { isVenueCash, sumEntryTotals } from "./drawers.js";
import { omitSplitCash, sumUnexplainedCash } from "./lateCash.js";

const MAX_SYNC_AGE_MS = 60_000;

/** Adds the cash entries to `sumDayTotals`, and separates the unexplained part of its late cash. */
export function sumTotalsWithCash(groups, { entries = [], lateMovements = [] } = {}) {
  const totals = sumDayTotals(groups);
  const unexplainedLateCashMinor = sumUnexplainedCash(omitSplitCash(lateMovements));
  return {
    ...totals,
    ...sumEntryTotals(entries.filter(isVenueCash)),
    lateCashMinor: totals.lateCashMinor - unexplainedLateCashMinor,
    unexplainedLateCashMinor,
  };
}

/** `dayCash` has the day's `entries` and `lateMovements`. */
export function sumExpectedCash(groups, dayCash) {
  const totals = sumTotalsWithCash(groups, dayCash);
  const receivedMinor =
    totals.cashTopupMinor + totals.cashInMinor + totals.unexplainedLateCashMinor;
  return receivedMinor - totals.cashRefundMinor - totals.cashOutMinor;
}

/** Returns the totals that a day stores when it closes. */
export function sumClosingTotals(groups, dayCash) {
  return {
    cashExpectedMinor: sumExpectedCash(groups, dayCash),
    cardBalanceChangeMinor: sumBalanceChanges(groups),
  };
}

/** Returns false when `device` may still hold queued operations of `day`. */
export function isDeviceSynced(device, { day, nowMs, getBusinessDate }) {
  if (device.role === "manager") return true;
  if (device.lastSyncAt === null || device.queuedOperationCount > 0) return false;
  const lastSyncMs = Date.parse(device.lastSyncAt);
  return nowMs - lastSyncMs < MAX_SYNC_AGE_MS || getBusinessDate(lastSyncMs) > day.date;
}

/**
 * Returns APPROVED or an error code. `closing` is `{ cashExpectedMinor, overrideUnsynced }`, with
 * the expected cash that the manager saw.
 */
export function evaluateDayClosing({
  day,
  closing,
  groups,
  dayCash,
  pendingReviewCount,
  unsyncedDeviceCount,
}) {
  if (day.status === "closed") return "day_closed";
  if (pendingReviewCount > 0) return "pending_reviews";
  if (unsyncedDeviceCount > 0 && !closing.overrideUnsynced) return "devices_unsynced";
  return closing.cashExpectedMinor === sumExpectedCash(groups, dayCash)
    ? APPROVED
    : "totals_changed";
}
