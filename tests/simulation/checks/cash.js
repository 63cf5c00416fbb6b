import { sumBy } from "es-toolkit";
import { findLedgerDay, sumCashOnHand, sumDrawerCash } from "../model/createPhysicalCash.js";
import {
  listAmbiguousLateCash,
  listLateCash,
  sumCash,
  sumExplainedCash,
} from "../model/lateCash.js";
import { assertAmount } from "./assertAmount.js";

const sumThefts = ({ thefts }) => sumBy(thefts, ({ amountMinor }) => amountMinor);

/** Every dinar that the ledger knows is on hand or was stolen, whatever the devices' clocks. */
function checkTotalCash({ physicalCash }, { days }) {
  assertAmount(
    "Expected and late cash",
    sumBy(days, ({ day, totals }) => day.cashExpectedMinor + totals.lateCashMinor),
    sumBy(physicalCash.cashDays, sumCashOnHand) + sumThefts(physicalCash),
  );
}

/** The days' differences, less what late cash explains, add up to exactly the stolen cash. */
function checkTheftsAreShortages(screens, ledger) {
  const { physicalCash, scenario } = screens;
  const lateCash = listLateCash(screens, ledger).filter(({ isSplitCash }) => !isSplitCash);
  if (!scenario.hasAccurateTime) return;
  const shortageMinor =
    sumBy(ledger.days, ({ day }) => day.cashExpectedMinor) +
    sumExplainedCash(lateCash) -
    sumBy(physicalCash.cashDays, sumCashOnHand);
  assertAmount("The shortage of all days", shortageMinor, sumThefts(physicalCash));
}

/** `lateMinor` is the drawer's cash that reached the ledger only after its day had closed. */
function checkDrawer(drawer, { ledgerDrawer, lateMinor, unexplainedMinor }) {
  const subject = `The expected cash of ${drawer.role} ${drawer.staffId} on ${drawer.cashDay.date}`;
  const ledgerShifts = ledgerDrawer ? [...ledgerDrawer.shifts, ledgerDrawer] : [];
  const totalMinor = sumBy(ledgerShifts, ({ expectedMinor }) => expectedMinor);
  assertAmount(subject, totalMinor, sumDrawerCash(drawer) - lateMinor + unexplainedMinor);
}

function checkShifts(drawer, ledgerDrawer) {
  for (const [index, { expectedMinor, countedMinor }] of ledgerDrawer.shifts.entries()) {
    const subject = `shift ${index} of ${drawer.staffId} on ${drawer.cashDay.date}`;
    assertAmount(`The expected cash of ${subject}`, expectedMinor, drawer.shifts[index].cashMinor);
    assertAmount(`The count of ${subject}`, countedMinor, drawer.shifts[index].cashMinor);
  }
}

/** Each shift of an honest staff member balances, apart from their ambiguous late cash. */
function checkHonestDrawers(screens, ledger) {
  const { physicalCash, scenario } = screens;
  if (!scenario.hasAccurateTime) return;
  const allLateCash = listLateCash(screens, ledger);
  const ambiguousLateCash = listAmbiguousLateCash(allLateCash, screens, ledger);

  for (const drawer of physicalCash.cashDays.flatMap(({ drawers }) => drawers)) {
    const isOwn = ({ staffId }) => staffId === drawer.staffId;
    if (drawer.role === "office" || physicalCash.thefts.some(isOwn)) continue;
    const dayId = findLedgerDay(drawer.cashDay, ledger)?.id;
    const ledgerDrawer = ledger.drawersByDayId.get(dayId)?.find(isOwn);
    const lateCash = allLateCash.filter((cash) => isOwn(cash) && cash.closedDay.id === dayId);
    const isAmbiguous = ambiguousLateCash.some((cash) => isOwn(cash) && cash.dayId === dayId);
    const unexplainedMinor = isAmbiguous ? (ledgerDrawer?.totals.unexplainedLateCashMinor ?? 0) : 0;
    checkDrawer(drawer, { ledgerDrawer, lateMinor: sumCash(lateCash), unexplainedMinor });
    if (ledgerDrawer && lateCash.length === 0 && !isAmbiguous) checkShifts(drawer, ledgerDrawer);
  }
}

/** The cashiers' drawers and the office add up to their day, so no shortage lacks an owner. */
function checkDrawersAddUp({ physicalCash, cashierIds }, ledger) {
  const drawers = physicalCash.cashDays.flatMap((cashDay) => cashDay.drawers);
  const isCashier = ({ staffId }) => cashierIds.includes(staffId);
  for (const { day } of ledger.days) {
    const offices = drawers.filter(
      ({ role, cashDay }) => role === "office" && findLedgerDay(cashDay, ledger) === day,
    );
    const cashierDrawers = ledger.drawersByDayId.get(day.id).filter(isCashier);
    const sumMinor =
      sumBy(cashierDrawers, ({ totals }) => totals.cashExpectedMinor) +
      sumBy(offices, sumDrawerCash) +
      ledger.officesByDayId.get(day.id).unexplainedLateCashMinor;
    assertAmount(`The sum of the drawers on ${day.date}`, sumMinor, day.cashExpectedMinor);
  }
}

export const CASH_CHECKS = [
  checkTotalCash,
  checkTheftsAreShortages,
  checkHonestDrawers,
  checkDrawersAddUp,
];
