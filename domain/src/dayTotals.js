import { sumBy } from "es-toolkit";
import { getBalanceChangeMinor, getMovementType } from "./movementTypes.js";

// A group is the sum of similar movements:
// { type, method, isReceivedAfterClose, amountMinor, movementCount }.

/** Sums `field` over the movements of `baseType`, less the movements that compensate them. */
export function sumNet(groups, baseType, field = "amountMinor") {
  const matchingGroups = groups.filter(({ type }) => getMovementType(type).baseType === baseType);
  return sumBy(matchingGroups, (group) => (group.type === baseType ? group[field] : -group[field]));
}

export function sumStandTotals(groups) {
  return {
    chargedMinor: sumNet(groups, "charge"),
    chargeCount: sumNet(groups, "charge", "movementCount"),
    cashPartMinor: sumNet(groups, "cash_part"),
  };
}

export function sumDayTotals(groups) {
  const terminalGroups = groups.filter(({ method }) => method === "terminal");
  const allCashGroups = groups.filter(({ method }) => method === "cash");
  // Late cash was already in the drawer when an earlier day was counted.
  const lateCashGroups = allCashGroups.filter((group) => group.isReceivedAfterClose);
  const cashGroups = allCashGroups.filter((group) => !group.isReceivedAfterClose);
  const lateTerminalGroups = terminalGroups.filter((group) => group.isReceivedAfterClose);
  const reversalGroups = groups.filter(({ type }) => type === "reversal");
  return {
    ...sumStandTotals(groups),
    cashTopupMinor: sumNet(cashGroups, "topup"),
    terminalTopupMinor: sumNet(terminalGroups, "topup"),
    cashRefundMinor: sumNet(cashGroups, "refund"),
    terminalRefundMinor: sumNet(terminalGroups, "refund"),
    promoMinor: sumNet(groups, "promo_grant") - sumNet(groups, "promo_revoke"),
    depositMinor: sumNet(groups, "deposit") - sumNet(groups, "deposit_return"),
    reversedMinor: sumBy(reversalGroups, (group) => group.amountMinor),
    lateCashMinor: sumNet(lateCashGroups, "topup") - sumNet(lateCashGroups, "refund"),
    // Unlike late cash, this is also part of the two terminal totals.
    lateTerminalMinor: sumNet(lateTerminalGroups, "topup") - sumNet(lateTerminalGroups, "refund"),
  };
}

export function sumBalanceChanges(groups) {
  return sumBy(groups, getBalanceChangeMinor);
}
