import { groupBy, keyBy, sumBy } from "es-toolkit";
import { BANK_METHODS, findBankReport } from "../bankReports.js";
import { addClosedDayIds, getReceivedMinor } from "../lateCash.js";
import { omitCompensated } from "./refundAlerts.js";

export function isLateBankPayment({ method, isReceivedAfterClose }) {
  return isReceivedAfterClose && BANK_METHODS.includes(method);
}

/**
 * Returns the late payments that raise a closed day's total above its bank report. A total does
 * not say which slip it lacks, so they include those that an earlier day received.
 */
export function listUnreportedPayments(movements, { isInDay, days, getBusinessDate }) {
  const daysById = keyBy(days, ({ id }) => id);
  const payments = addClosedDayIds(movements.filter(isLateBankPayment), { days, getBusinessDate });
  const paymentLists = groupBy(payments, ({ closedDayId, method }) => `${closedDayId}/${method}`);
  return Object.values(paymentLists).flatMap((reportPayments) => {
    const [{ closedDayId, method }] = reportPayments;
    const report = closedDayId && findBankReport(daysById[closedDayId], method);
    if (!report) return [];
    // Later days change no alert of this one.
    const history = reportPayments.slice(0, reportPayments.findLastIndex(isInDay) + 1);
    if (report.expectedMinor + sumBy(history, getReceivedMinor) <= report.reportedMinor) return [];
    return omitCompensated(history).filter((payment) => getReceivedMinor(payment) > 0);
  });
}
