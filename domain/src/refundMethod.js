import { exceedsCashRefundTolerance } from "./alerts/refundAlerts.js";

/**
 * Returns the method to preselect for a refund of `amountMinor`: the card's `nonCashMethod` if cash
 * would raise `cash_refund_of_non_cash`, otherwise cash. An offline lookup has no `paymentTotals`.
 */
export function getDefaultRefundMethod({ paymentTotals, amountMinor, venue }) {
  if (!paymentTotals?.nonCashMethod) return "cash";
  const { cashTopupMinor, cashRefundMinor, dayCashRefundMinor, nonCashMethod } = paymentTotals;
  if (nonCashMethod === "bank_transfer" && !venue.bankTransferAlias) return "cash";

  const totalsAfterRefund = {
    cashTopupMinor,
    cashRefundMinor: cashRefundMinor + amountMinor,
    dayCashRefundMinor: dayCashRefundMinor + amountMinor,
  };
  return exceedsCashRefundTolerance(totalsAfterRefund, venue.currency) ? nonCashMethod : "cash";
}
