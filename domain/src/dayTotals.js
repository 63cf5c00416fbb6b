import { sumBy } from "es-toolkit";
import { getBalanceChangeMinor } from "./movementTypes.js";

// A group is the sum of similar movements:
// { type, method, isReceivedAfterClose, amountMinor, movementCount }.

/** For each type that affects a total: the type whose total it affects, and the direction. */
const NET_EFFECT_BY_TYPE = {
  charge: { netType: "charge", sign: 1 },
  undo: { netType: "charge", sign: -1 },
  reversal: { netType: "charge", sign: -1 },
  topup: { netType: "topup", sign: 1 },
  topup_void: { netType: "topup", sign: -1 },
  refund: { netType: "refund", sign: 1 },
  refund_void: { netType: "refund", sign: -1 },
  cash_part: { netType: "cash_part", sign: 1 },
  cash_part_void: { netType: "cash_part", sign: -1 },
};

/** Sums `field` over the movements of `netType`, less the movements that compensate them. */
export function sumNet(groups, netType, field = "amountMinor") {
  const matchingGroups = groups.filter(({ type }) => NET_EFFECT_BY_TYPE[type]?.netType === netType);
  return sumBy(matchingGroups, (group) => NET_EFFECT_BY_TYPE[group.type].sign * group[field]);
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
    reversedMinor: sumBy(reversalGroups, (group) => group.amountMinor),
    lateCashMinor: sumNet(lateCashGroups, "topup") - sumNet(lateCashGroups, "refund"),
    // Unlike late cash, this is also part of the two terminal totals.
    lateTerminalMinor: sumNet(lateTerminalGroups, "topup") - sumNet(lateTerminalGroups, "refund"),
  };
}

export function getCashExpectedMinor(totals) {
  return totals.cashTopupMinor - totals.cashRefundMinor;
}

export function sumBalanceChanges(groups) {
  return sumBy(groups, getBalanceChangeMinor);
}
