import { APPROVED } from "./cardChecks.js";
import { sumBalanceChanges, sumDayTotals } from "./dayTotals.js";

const MAX_SYNC_AGE_MS = 60_000;

export function sumExpectedCash(groups) {
  const { cashTopupMinor, cashRefundMinor } = sumDayTotals(groups);
  return cashTopupMinor - cashRefundMinor;
}

/** Returns the totals that a day stores when it closes. */
export function sumClosingTotals(groups) {
  return {
    cashExpectedMinor: sumExpectedCash(groups),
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
  pendingReviewCount,
  unsyncedDeviceCount,
}) {
  if (day.status === "closed") return "day_closed";
  if (pendingReviewCount > 0) return "pending_reviews";
  if (unsyncedDeviceCount > 0 && !closing.overrideUnsynced) return "devices_unsynced";
  return closing.cashExpectedMinor === sumExpectedCash(groups) ? APPROVED : "totals_changed";
}
