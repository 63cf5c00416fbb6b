import { groupBy, keyBy, sumBy } from "es-toolkit";
import { BANK_METHODS, findBankReport } from "../bankReports.js";
import { addClosedDayIds, getReceivedMinor } from "../lateCash.js";
import { omitCompensated } from "./refundAlerts.js";

export function isLateBankPayment({ method, isReceivedAfterClose }) {
  return isReceivedAfterClose && BANK_METHODS.includes(method);
}

/**
 * Returns the `payments` of each day that received one no later than the last that `isInDay`
 * accepts. It includes such a day's later payments, because a correction can follow at any time.
 */
function omitLaterDays(payments, isInDay) {
  const earlierPayments = payments.slice(0, payments.findLastIndex(isInDay) + 1);
  const dayIds = new Set(earlierPayments.map(({ dayId }) => dayId));
  return payments.filter(({ dayId }) => dayIds.has(dayId));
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
    const history = omitLaterDays(reportPayments, isInDay);
    if (report.expectedMinor + sumBy(history, getReceivedMinor) <= report.reportedMinor) return [];
    return omitCompensated(history).filter((payment) => getReceivedMinor(payment) > 0);
  });
}
