import { groupBy, keyBy, partition, sortBy, sumBy } from "es-toolkit";
import { isVenueCash } from "./drawers.js";
import {
  getClosingDifferenceMinor,
  getReceivedMinor,
  isSplitCash,
  limitAmount,
  listLateMovements,
  sumDrawerLateCash,
  sumExplainedCash,
  sumUnexplainedCash,
} from "./lateCash.js";

const UNCOUNTED_CLOSE = { day: { cashCountedMinor: null }, shiftSummaries: [] };

function omitCompensatedPairs(movements) {
  const ids = new Set(movements.map(({ id }) => id));
  const targetIds = new Set(movements.map(({ refMovementId }) => refMovementId));
  return movements.filter(({ id, refMovementId }) => !targetIds.has(id) && !ids.has(refMovementId));
}

/**
 * Adds `totalMinor` to the `unexplainedMinor` of the open days' `movements`, and with `isOffice` to
 * their `officeMinor`. A difference does not say whose cash it holds, so the total goes first to a
 * cashier whose clock was set back, then to the one with the most late cash, and within a drawer to
 * the latest movement.
 */
function allocateCash(movements, totalMinor, { isOffice = false } = {}) {
  const openMovements = omitCompensatedPairs(movements.filter(({ isDayOpen }) => isDayOpen));
  const movementLists = sortBy(
    Object.values(groupBy(openMovements, ({ reportingStaffId }) => reportingStaffId)),
    [
      (staffMovements) => (staffMovements.some(({ isClockSetBack }) => isClockSetBack) ? 0 : 1),
      (staffMovements) => -Math.abs(sumExplainedCash(staffMovements)),
    ],
  );
  let remainingMinor = totalMinor;
  for (const staffMovements of movementLists) {
    let staffMinor = limitAmount(remainingMinor, sumExplainedCash(staffMovements));
    remainingMinor -= staffMinor;
    for (const movement of [...staffMovements].reverse()) {
      const shareMinor = limitAmount(staffMinor, sumExplainedCash([movement]));
      movement.unexplainedMinor += shareMinor;
      if (isOffice) movement.officeMinor += shareMinor;
      staffMinor -= shareMinor;
    }
  }
}

/**
 * Returns the part of the open days' `movements` that a count's `differenceMinor` does not explain.
 * Closed days keep the parts that `sumStoredCash` returns.
 */
function getMissingMinor(movements, differenceMinor, sumStoredCash) {
  const [openMovements, closedMovements] = partition(movements, ({ isDayOpen }) => isDayOpen);
  const usedMinor = sumBy(closedMovements, getReceivedMinor) - sumStoredCash(closedMovements);
  const explainedMinor = limitAmount(sumBy(movements, getReceivedMinor), differenceMinor);
  const lateMinor = sumBy(openMovements, getReceivedMinor);
  return lateMinor - limitAmount(lateMinor, explainedMinor - usedMinor);
}

/** Returns the summary of the movement's drawer, if the movement is dated in a counted shift. */
function findShiftSummary({ reportingStaffId, datedAt }, shiftSummaries) {
  return shiftSummaries.find(
    ({ staffId, lastEndedAt }) => staffId === reportingStaffId && datedAt < lastEndedAt,
  );
}

/** Returns the part of a close's difference that no shift count shows. */
function getRemainingDifferenceMinor({ day, shiftSummaries }) {
  if (day.cashCountedMinor === null) return 0;
  const shiftMinor = sumBy(shiftSummaries.filter(isVenueCash), (shift) => shift.differenceMinor);
  return getClosingDifferenceMinor(day) - shiftMinor;
}

/** Divides `movements` by the count that should have included them: a shift's, or only the close. */
function groupByCount(movements, close) {
  const selectMovements = (summary) =>
    movements.filter((movement) => findShiftSummary(movement, close.shiftSummaries) === summary);
  return [
    ...close.shiftSummaries.map((summary) => [selectMovements(summary), summary.differenceMinor]),
    [selectMovements(undefined), getRemainingDifferenceMinor(close)],
  ];
}

/**
 * The close's difference decides how much is expected again. A drawer gets only what its own count
 * lacked too. The rest was handed in and went missing elsewhere, so it goes to the office.
 */
function explainCashierCash(movements, close) {
  const closingMinor = getClosingDifferenceMinor(close.day);
  let remainingMinor = getMissingMinor(movements, closingMinor, sumUnexplainedCash);
  for (const [countMovements, differenceMinor] of groupByCount(movements, close)) {
    const missingMinor = getMissingMinor(countMovements, differenceMinor, sumDrawerLateCash);
    const drawerMinor = limitAmount(remainingMinor, missingMinor);
    allocateCash(countMovements, drawerMinor);
    remainingMinor -= drawerMinor;
  }
  allocateCash(movements, remainingMinor, { isOffice: true });
}

/**
 * A close counts no split cash, so only the seller's shifts explain it. That of an uncounted shift
 * is expected nowhere, like the rest of that shift's cash.
 */
function explainSplitCash(movements, { shiftSummaries }) {
  for (const summary of shiftSummaries) {
    const countMovements = movements.filter((movement) => findShiftSummary(movement, [summary]));
    const { differenceMinor } = summary;
    allocateCash(
      countMovements,
      getMissingMinor(countMovements, differenceMinor, sumDrawerLateCash),
    );
  }
  for (const movement of movements) {
    movement.isUncountedSplitCash = !findShiftSummary(movement, shiftSummaries);
  }
}

/**
 * Returns `listLateMovements` with `unexplainedMinor` and `officeMinor` for open days too.
 * `getShiftSummaries(closedDayId)` returns that day's `listShiftSummaries`.
 */
export function explainLateCash(records, getShiftSummaries) {
  const daysById = keyBy(records.days, ({ id }) => id);
  const lateMovements = listLateMovements(records);
  for (const movements of Object.values(groupBy(lateMovements, ({ closedDayId }) => closedDayId))) {
    const [{ closedDayId }] = movements;
    const close = closedDayId
      ? { day: daysById[closedDayId], shiftSummaries: getShiftSummaries(closedDayId) }
      : UNCOUNTED_CLOSE;
    const [splitMovements, cashierMovements] = partition(movements, isSplitCash);
    explainSplitCash(splitMovements, close);
    explainCashierCash(cashierMovements, close);
  }
  return lateMovements;
}
