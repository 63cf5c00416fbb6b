import { sumStandTotals } from "./dayTotals.js";

export const MAX_BASIS_POINTS = 10_000;

/** Rounds to the nearest minor unit, and a half away from zero. */
export function getCommissionMinor({ chargedMinor, commissionBasisPoints }) {
  const divisor = BigInt(MAX_BASIS_POINTS);
  const product = BigInt(chargedMinor) * BigInt(commissionBasisPoints);
  const roundingOffset = product < 0n ? -divisor / 2n : divisor / 2n;
  return Number((product + roundingOffset) / divisor);
}

/**
 * Settles one stand for one closed day. Commission applies to card sales only. The stand already
 * holds its split cash, so `cashPartMinor` is neither paid out nor deducted.
 */
export function settleStandDay({ groups, commissionBasisPoints }) {
  const totals = sumStandTotals(groups);
  const commissionMinor = getCommissionMinor({ ...totals, commissionBasisPoints });
  return {
    ...totals,
    commissionBasisPoints,
    commissionMinor,
    payableMinor: totals.chargedMinor - commissionMinor,
  };
}
