import { getBankTotals } from "./bankReports.js";
import { APPROVED } from "./cardChecks.js";
import { sumBalanceChanges, sumDayTotals } from "./dayTotals.js";
import { isDeviceOverridden } from "./deviceReadiness.js";
import { isVenueCash, sumEntryTotals } from "./drawers.js";
import { omitSplitCash, sumUnexplainedCash } from "./lateCash.js";

// `dayCash` has the `groups`, `entries` and `lateMovements` of a DayCash; see drawers.js.

/** Adds the cash entries to `sumDayTotals`, and separates the unexplained part of its late cash. */
export function sumTotalsWithCash({ groups, entries = [], lateMovements = [] }) {
  const totals = sumDayTotals(groups);
  const unexplainedLateCashMinor = sumUnexplainedCash(omitSplitCash(lateMovements));
  return {
    ...totals,
    ...sumEntryTotals(entries.filter(isVenueCash)),
    lateCashMinor: totals.lateCashMinor - unexplainedLateCashMinor,
    unexplainedLateCashMinor,
  };
}

export function sumExpectedCash(dayCash) {
  const totals = sumTotalsWithCash(dayCash);
  const receivedMinor =
    totals.cashTopupMinor + totals.cashInMinor + totals.unexplainedLateCashMinor;
  return receivedMinor - totals.cashRefundMinor - totals.cashOutMinor;
}

/** Returns the totals that a day stores when it closes. */
export function sumClosingTotals(dayCash) {
  return {
    cashExpectedMinor: sumExpectedCash(dayCash),
    cardBalanceChangeMinor: sumBalanceChanges(dayCash.groups),
  };
}

function hasCurrentTotals({ cashExpectedMinor, bankReports = [] }, dayCash) {
  const totals = sumDayTotals(dayCash.groups);
  const isCurrentReport = ({ method, expectedMinor }) =>
    expectedMinor === getBankTotals(totals, method).expectedMinor;
  return cashExpectedMinor === sumExpectedCash(dayCash) && bankReports.every(isCurrentReport);
}

/**
 * Returns APPROVED or an error code. `closing` has the `cashExpectedMinor` that the manager saw,
 * and optionally `bankReports`, `overrideUnsynced` and `overriddenDeviceIds`.
 */
export function evaluateDayClosing({
  day,
  closing,
  dayCash,
  pendingReviewCount,
  unsyncedDevices = [],
}) {
  if (day.status === "closed") return "day_closed";
  if (pendingReviewCount > 0) return "pending_reviews";
  if (!unsyncedDevices.every((device) => isDeviceOverridden(device, closing))) {
    return "devices_unsynced";
  }
  return hasCurrentTotals(closing, dayCash) ? APPROVED : "totals_changed";
}
