import { groupBy, mapValues, sumBy } from "es-toolkit";
import { sumBalanceChanges, sumNet, sumStandTotals } from "./dayTotals.js";
import { getBalanceChangeMinor, getMovementType } from "./movementTypes.js";

export const MAX_BASIS_POINTS = 10_000;

/** The sign with which each `reconciliationTerm` of the movement table enters the equation. */
export const RECONCILIATION_SIGN_BY_TERM = {
  topupMinor: 1,
  promoMinor: 1,
  chargedMinor: -1,
  tipMinor: -1,
  depositMinor: -1,
  refundMinor: -1,
  writeOffMinor: -1,
};

/** Rounds to the nearest minor unit, and a half away from zero. */
export function getCommissionMinor({ chargedMinor, commissionBasisPoints }) {
  const divisor = BigInt(MAX_BASIS_POINTS);
  const product = BigInt(chargedMinor) * BigInt(commissionBasisPoints);
  const roundingOffset = product < 0n ? -divisor / 2n : divisor / 2n;
  return Number((product + roundingOffset) / divisor);
}

/** Rounds once for each rate. */
function sumCommission({ chargedMinor, commissionBasisPoints, lateGroups }) {
  const sales = [
    { commissionBasisPoints, chargedMinor: chargedMinor - sumNet(lateGroups, "charge") },
    ...lateGroups.map((group) => ({ ...group, chargedMinor: sumNet([group], "charge") })),
  ];
  const salesByRate = groupBy(sales, (sale) => sale.commissionBasisPoints);
  return sumBy(Object.values(salesByRate), (rateSales) =>
    getCommissionMinor({
      commissionBasisPoints: rateSales[0].commissionBasisPoints,
      chargedMinor: sumBy(rateSales, (sale) => sale.chargedMinor),
    }),
  );
}

/**
 * Settles one stand for one closed day. Commission applies to card sales only, and not to tips. The
 * stand already holds its split cash, so `cashPartMinor` is neither paid out nor deducted.
 *
 * `lateGroups` is the part of `groups` that compensates charges of earlier days. Each returns
 * commission at the `commissionBasisPoints` of its charge's day.
 */
export function settleStandDay({ groups, commissionBasisPoints, lateGroups = [] }) {
  const totals = sumStandTotals(groups);
  const commissionMinor = sumCommission({ ...totals, commissionBasisPoints, lateGroups });
  return {
    ...totals,
    commissionBasisPoints,
    commissionMinor,
    payableMinor: totals.chargedMinor - commissionMinor + totals.tipMinor,
  };
}

export function sumSettlements(settlements) {
  const sumField = (field) => sumBy(settlements, (settlement) => settlement[field]);
  return {
    chargedMinor: sumField("chargedMinor"),
    chargeCount: sumField("chargeCount"),
    commissionMinor: sumField("commissionMinor"),
    cashPartMinor: sumField("cashPartMinor"),
    tipMinor: sumField("tipMinor"),
    payableMinor: sumField("payableMinor"),
  };
}

/**
 * Returns the terms of the equation for a date range:
 * opening balances + each signed term of its closed days + the change of its open days = closing.
 * A forfeited deposit changes no card balance, so `forfeitedDepositMinor` is not a term.
 */
export function reconcileBalances({
  openingBalanceMinor,
  closingBalanceMinor,
  closedGroups,
  openGroups,
}) {
  const groupsByTerm = groupBy(
    closedGroups,
    ({ type }) => getMovementType(type).reconciliationTerm,
  );
  const terms = mapValues(RECONCILIATION_SIGN_BY_TERM, (sign, term) =>
    sumBy(groupsByTerm[term] ?? [], (group) => sign * getBalanceChangeMinor(group)),
  );
  return {
    openingBalanceMinor,
    ...terms,
    openDayChangeMinor: sumBalanceChanges(openGroups),
    closingBalanceMinor,
    forfeitedDepositMinor: sumNet(closedGroups, "deposit_forfeit"),
  };
}
