import assert from "node:assert/strict";
import { sumBy } from "es-toolkit";
import { BANK_METHODS, findLedgerDay } from "../model/createPhysicalCash.js";
import { listLatePayments, sumCash } from "../model/lateCash.js";
import { assertAmount } from "./assertAmount.js";

function getRecordedMinor({ totals }, method) {
  return method === "terminal"
    ? totals.terminalMinor - totals.lateTerminalMinor
    : totals.bankTransferMinor - totals.lateBankTransferMinor;
}

/** A payment from a clock that was set back is in another day's total, and has its own alert. */
function listAccurateMethods({ scenario }, { movements }) {
  const isBackdated = (method) =>
    movements.some((movement) => movement.method === method && movement.isClockSetBack);
  return BANK_METHODS.filter((method) => scenario.hasAccurateTime && !isBackdated(method));
}

/** A drawer's recorded total exceeds what the bank received by exactly its invented slips. */
function checkDrawerBankTotals(screens, ledger) {
  const { physicalCash } = screens;
  for (const method of listAccurateMethods(screens, ledger)) {
    const latePayments = listLatePayments(screens, ledger, method);
    for (const drawer of physicalCash.cashDays.flatMap(({ drawers }) => drawers)) {
      const isOwn = ({ staffId }) => staffId === drawer.staffId;
      const dayId = findLedgerDay(drawer.cashDay, ledger)?.id;
      const ledgerDrawer = ledger.drawersByDayId.get(dayId)?.find(isOwn);
      const recordedMinor =
        (ledgerDrawer ? getRecordedMinor(ledgerDrawer, method) : 0) +
        sumCash(latePayments.filter((payment) => isOwn(payment) && payment.closedDay.id === dayId));
      const thefts = physicalCash.slipThefts.filter(
        (theft) => theft.drawer === drawer && theft.method === method,
      );
      assertAmount(
        `The ${method} difference of ${drawer.staffId} on ${drawer.cashDay.date}`,
        recordedMinor - drawer.bankMinorByMethod[method],
        sumBy(thefts, ({ amountMinor }) => amountMinor),
      );
    }
  }
}

/** A closed day has a shortage at the bank, or a later alert, whenever it has an invented slip. */
function checkInventedSlips(screens, ledger) {
  const alertedIds = ledger.days
    .flatMap(({ alerts }) => alerts)
    .filter(({ type }) => type === "unreported_late_payment")
    .flatMap(({ movementIds }) => movementIds);
  const { slipThefts } = screens.physicalCash;
  const methods = listAccurateMethods(screens, ledger);
  if (methods.length === BANK_METHODS.length && slipThefts.length === 0) {
    assert.deepEqual(alertedIds, [], "unreported_late_payment has no invented slip behind it");
  }

  for (const { drawer, method } of slipThefts) {
    if (!drawer.cashDay.closedDayId || !methods.includes(method)) continue;
    const day = findLedgerDay(drawer.cashDay, ledger);
    const report = day.bankReports.find((candidate) => candidate.method === method);
    const hasAlert = listLatePayments(screens, ledger, method).some(
      ({ id, closedDay }) => closedDay.id === day.id && alertedIds.includes(id),
    );
    const isVisible = report.reportedMinor < report.expectedMinor || hasAlert;
    assert.ok(isVisible, `An invented ${method} slip of ${day.date} has no shortage and no alert`);
  }
}

export const BANK_CHECKS = [checkDrawerBankTotals, checkInventedSlips];
