// A bank report is `{ method, expectedMinor, reportedMinor }`: a day's total of one method, and the
// total that the manager read from the terminal's report or the bank statement.

export const BANK_METHODS = ["terminal", "bank_transfer"];

/** Takes the result of `sumDayTotals`. A late payment is on an earlier day's report. */
export function getBankTotals(totals, method) {
  const [topupMinor, refundMinor, lateMinor] =
    method === "terminal"
      ? [totals.terminalTopupMinor, totals.terminalRefundMinor, totals.lateTerminalMinor]
      : [
          totals.bankTransferTopupMinor,
          totals.bankTransferRefundMinor,
          totals.lateBankTransferMinor,
        ];
  return {
    topupMinor,
    refundMinor,
    lateMinor,
    expectedMinor: topupMinor - refundMinor - lateMinor,
  };
}

/** Returns a drawer's part of the `expectedMinor` of `getBankTotals`. */
export function getDrawerBankMinor({ totals }, method) {
  return method === "terminal"
    ? totals.terminalMinor - totals.lateTerminalMinor
    : totals.bankTransferMinor - totals.lateBankTransferMinor;
}

export function findBankReport({ bankReports }, method) {
  return bankReports.find((report) => report.method === method);
}
