import { sumBy } from "es-toolkit";
import { APPROVED } from "./cardChecks.js";

// An entry, or the sum of similar entries, is { type, amountMinor, isVoided }.

export const STAND_ENTRY_TYPES = ["payout", "fee", "credit"];
export const PAYOUT_METHODS = ["cash", "bank_transfer"];

/** Returns the signed effect of an entry on what its stand is owed, until it is voided. */
export function getOwedChangeMinor({ type, amountMinor }) {
  return type === "credit" ? amountMinor : -amountMinor;
}

export function sumStandEntries(entries) {
  const sumType = (type) =>
    sumBy(entries, (entry) => (entry.type === type && !entry.isVoided ? entry.amountMinor : 0));
  return { creditMinor: sumType("credit"), feeMinor: sumType("fee"), paidMinor: sumType("payout") };
}

/** The result is negative after an advance, or when fees exceed what the stand earned. */
export function getOwedMinor({ payableMinor, creditMinor, feeMinor, paidMinor }) {
  return payableMinor + creditMinor - feeMinor - paidMinor;
}

/** Returns the part of the current `owedMinor` that arose outside the range of the other totals. */
export function getOtherDatesMinor(totals) {
  return totals.owedMinor - getOwedMinor(totals);
}

/**
 * A payout states the amount owed that its manager saw. Each payout changes that amount, so a
 * second record of one payment is refused. A payout may exceed the amount owed.
 */
export function evaluatePayout({ expectedOwedMinor, owedMinor }) {
  return expectedOwedMinor === owedMinor ? APPROVED : "totals_changed";
}
