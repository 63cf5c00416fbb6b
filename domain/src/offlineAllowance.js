import { evaluateCharge, isCardExpired } from "./cardChecks.js";

/** The refusals of a charge that a top-up would have prevented. */
export const TOPUP_COVERED_CODES = ["short_balance", "card_expired", "card_not_activated"];

/**
 * Returns true when an offline stand may book a charge that `card` refuses, because the guest has
 * just topped up. `card` includes the device's queued operations, and `cachedBalanceMinor` is its
 * balance without the queued charges.
 */
export function isWithinOfflineAllowance({
  card,
  cachedBalanceMinor,
  amountMinor,
  venue,
  businessDate,
}) {
  if (!venue.offlineAllowanceMinor) return false;
  const outcome = evaluateCharge({ card, amountMinor, businessDate });
  if (!TOPUP_COVERED_CODES.includes(outcome)) return false;
  const expiredMinor = isCardExpired(card, businessDate) ? Math.max(cachedBalanceMinor, 0) : 0;
  return card.balanceMinor - expiredMinor - amountMinor >= -venue.offlineAllowanceMinor;
}
