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
    tipMinor: sumNet(groups, "tip"),
  };
}

function sumLatePayments(groups) {
  const lateGroups = groups.filter((group) => group.isReceivedAfterClose);
  return sumNet(lateGroups, "topup") - sumNet(lateGroups, "refund");
}

export function sumDayTotals(groups) {
  const terminalGroups = groups.filter(({ method }) => method === "terminal");
  const bankTransferGroups = groups.filter(({ method }) => method === "bank_transfer");
  const allCashGroups = groups.filter(({ method }) => method === "cash");
  // Late cash was already in the drawer when an earlier day was counted.
  const cashGroups = allCashGroups.filter((group) => !group.isReceivedAfterClose);
  const reversalGroups = groups.filter(({ type }) => type === "reversal");
  return {
    ...sumStandTotals(groups),
    cashTopupMinor: sumNet(cashGroups, "topup"),
    terminalTopupMinor: sumNet(terminalGroups, "topup"),
    cashRefundMinor: sumNet(cashGroups, "refund"),
    terminalRefundMinor: sumNet(terminalGroups, "refund"),
    bankTransferTopupMinor: sumNet(bankTransferGroups, "topup"),
    bankTransferRefundMinor: sumNet(bankTransferGroups, "refund"),
    promoMinor: sumNet(groups, "promo_grant") - sumNet(groups, "promo_revoke"),
    depositMinor: sumNet(groups, "deposit") - sumNet(groups, "deposit_return"),
    reversedMinor: sumBy(reversalGroups, (group) => group.amountMinor),
    lateCashMinor: sumLatePayments(allCashGroups),
    // Unlike late cash, these are also part of their method's top-up and refund totals.
    lateTerminalMinor: sumLatePayments(terminalGroups),
    lateBankTransferMinor: sumLatePayments(bankTransferGroups),
  };
}

export function sumBalanceChanges(groups) {
  return sumBy(groups, getBalanceChangeMinor);
}
