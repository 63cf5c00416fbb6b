// The model imports no rule from domain, so a defect there cannot alter an expected value.
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

// The business date starts at 06:00 in Asia/Amman, which is 03:00 UTC.
const DAY_START_UTC_MS = 3 * millisecondsInHour;

const CREDIT_TYPES = [
  "topup",
  "undo",
  "reversal",
  "refund_void",
  "transfer_in",
  "tip_void",
  "deposit_void",
  "deposit_return",
  "promo_grant",
  "debt_write_off",
];
const DEBIT_TYPES = [
  "charge",
  "refund",
  "topup_void",
  "transfer_out",
  "tip",
  "deposit",
  "deposit_return_void",
  "promo_revoke",
  "write_off",
];

/** Returns the effect of a movement, or of an operation without its parts, on its card. */
export function getSignedAmount({ type, amountMinor }) {
  if (CREDIT_TYPES.includes(type)) return amountMinor;
  return DEBIT_TYPES.includes(type) ? -amountMinor : 0;
}

export function getBusinessDate(timeMs) {
  return new Date(timeMs - DAY_START_UTC_MS).toISOString().slice(0, 10);
}

export function getValidUntil(timeMs, { validityDays }) {
  return getBusinessDate(timeMs + validityDays * millisecondsInDay);
}

export function isExpired({ validUntil }, timeMs) {
  return validUntil !== null && validUntil < getBusinessDate(timeMs);
}

export function getPaidMinor({ balanceMinor, promoMinor }) {
  return balanceMinor - promoMinor;
}

/** Returns the most that a refund with `depositMinor` pays. It is negative on a card in debt. */
export function getMaxRefundMinor(card, { depositMinor, timeMs, settings }) {
  const maxMinor = getPaidMinor(card) + depositMinor;
  const isDepositOnly = !settings.refundsAllowed || isExpired(card, timeMs);
  return isDepositOnly ? Math.min(maxMinor, depositMinor) : maxMinor;
}
