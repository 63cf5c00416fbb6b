import { clamp, groupBy, keyBy, partition, sortBy, sumBy } from "es-toolkit";
import { getAccountChangeMinor, getMovementType } from "./movementTypes.js";

/** Returns the signed amount that a movement, or a group of movements, received from guests. */
export function getReceivedMinor(movement) {
  return 0 - getAccountChangeMinor(movement, "tender");
}

export function isSplitCash({ type }) {
  return getMovementType(type).baseType === "cash_part";
}

export function omitSplitCash(movements) {
  return movements.filter((movement) => !isSplitCash(movement));
}

/** True for cash that a queued movement, or a group of them, dates before a close. */
export function isLateCash(movement) {
  return movement.method === "cash" && movement.isReceivedAfterClose;
}

/** Returns the part of `amountMinor` that lies between 0 and the signed `limitMinor`. */
export function limitAmount(amountMinor, limitMinor) {
  return clamp(amountMinor, Math.min(limitMinor, 0), Math.max(limitMinor, 0));
}

export function sumUnexplainedCash(lateMovements) {
  return sumBy(lateMovements, (movement) => movement.unexplainedMinor);
}

export function sumExplainedCash(lateMovements) {
  return sumBy(lateMovements, getReceivedMinor) - sumUnexplainedCash(lateMovements);
}

/** A close without a count has no difference. */
export function getClosingDifferenceMinor({ cashCountedMinor, cashExpectedMinor }) {
  return cashCountedMinor === null ? 0 : cashCountedMinor - cashExpectedMinor;
}

/** Returns the first day of the movement's business date that closed after the movement's time. */
function findClosedDay({ occurredAt }, { days, getBusinessDate }) {
  const date = getBusinessDate(Date.parse(occurredAt));
  const laterCloses = days.filter(
    (day) => day.date === date && day.status === "closed" && day.closedAt > occurredAt,
  );
  return sortBy(laterCloses, ["closedAt"])[0];
}

function omitCompensatedPairs(movements) {
  const ids = new Set(movements.map(({ id }) => id));
  const targetIds = new Set(movements.map(({ refMovementId }) => refMovementId));
  return movements.filter(({ id, refMovementId }) => !targetIds.has(id) && !ids.has(refMovementId));
}

/**
 * Sets `unexplainedMinor` on `movements` so that it adds up to `totalMinor`. A close's difference
 * does not say whose cash it holds, so the total goes last to a cashier whose own shift counts show
 * their late cash. Among the others it goes first to one whose clock was set back, then to the one
 * with the most late cash, and within a drawer to the latest movement.
 */
function allocateUnexplainedCash(movements, { totalMinor, getShiftSummary }) {
  function isInShiftCounts(staffMovements) {
    const [{ closedDayId, reportingStaffId }] = staffMovements;
    if (!closedDayId) return false;
    const lateMinor = sumBy(staffMovements, getReceivedMinor);
    const { differenceMinor } = getShiftSummary(closedDayId, reportingStaffId);
    return limitAmount(lateMinor, differenceMinor) === lateMinor;
  }

  const movementLists = sortBy(
    Object.values(groupBy(movements, ({ reportingStaffId }) => reportingStaffId)),
    [
      (staffMovements) => (isInShiftCounts(staffMovements) ? 1 : 0),
      (staffMovements) => (staffMovements.some(({ isClockSetBack }) => isClockSetBack) ? 0 : 1),
      (staffMovements) => -Math.abs(sumBy(staffMovements, getReceivedMinor)),
    ],
  );
  let remainingMinor = totalMinor;
  for (const staffMovements of movementLists) {
    let staffMinor = limitAmount(remainingMinor, sumBy(staffMovements, getReceivedMinor));
    remainingMinor -= staffMinor;
    for (const movement of [...staffMovements].reverse()) {
      movement.unexplainedMinor = limitAmount(staffMinor, getReceivedMinor(movement));
      staffMinor -= movement.unexplainedMinor;
    }
  }
}

/** `movements` predate one close. Closed days keep their shares, and open days share the rest. */
function applyDifference(movements, { differenceMinor, daysById, getShiftSummary }) {
  const [closedMovements, openMovements] = partition(
    movements,
    ({ dayId }) => daysById[dayId].status === "closed",
  );
  const lateMinor = sumBy(openMovements, getReceivedMinor);
  const availableMinor =
    limitAmount(sumBy(movements, getReceivedMinor), differenceMinor) -
    sumExplainedCash(closedMovements);
  allocateUnexplainedCash(omitCompensatedPairs(openMovements), {
    totalMinor: lateMinor - limitAmount(lateMinor, availableMinor),
    getShiftSummary,
  });
}

/**
 * Returns the late cash among a venue's `movements`, which are in booking order. Each has the
 * `closedDayId` of the close that it predates, and the `unexplainedMinor` that its own day stored
 * if that is closed. `days` are all the venue's.
 */
export function listLateMovements({ movements, days, getBusinessDate }) {
  const daysById = keyBy(days, ({ id }) => id);
  const cashMovements = movements.filter(isLateCash);
  const movementsById = keyBy(cashMovements, ({ id }) => id);

  // A void or correction in its target's day is late because its target is, whatever its own time.
  function findDatedMovement(movement) {
    const target = movementsById[movement.refMovementId ?? movement.correctedMovementId];
    return target?.dayId === movement.dayId ? findDatedMovement(target) : movement;
  }

  return cashMovements.map((movement) => {
    const datedMovement = findDatedMovement(movement);
    return {
      ...movement,
      datedAt: datedMovement.occurredAt,
      closedDayId: findClosedDay(datedMovement, { days, getBusinessDate })?.id ?? null,
      unexplainedMinor: daysById[movement.dayId].unexplainedLateCash?.[movement.id] ?? 0,
    };
  });
}

/** True for split cash that is dated in a shift that its day closed without counting. */
function isUncountedSplitCash(movement, getShiftSummary) {
  const { closedDayId, reportingStaffId, datedAt } = movement;
  if (!isSplitCash(movement) || !closedDayId) return false;
  const { lastEndedAt } = getShiftSummary(closedDayId, reportingStaffId);
  return lastEndedAt === null || lastEndedAt <= datedAt;
}

/**
 * Returns `listLateMovements` with `unexplainedMinor` for open days too: a movement's signed part
 * that its close's difference does not explain, and that its own day therefore expects.
 *
 * A close counts no split cash, so the seller's shifts explain that: `getShiftSummary(closedDayId,
 * staffId)` returns their `summarizeShifts`. Split cash of an uncounted shift is expected nowhere,
 * like the rest of that shift's cash.
 */
export function explainLateCash(records, getShiftSummary) {
  const daysById = keyBy(records.days, ({ id }) => id);
  const lateMovements = listLateMovements(records).map((movement) => ({
    ...movement,
    isUncountedSplitCash: isUncountedSplitCash(movement, getShiftSummary),
  }));
  const countedMovements = lateMovements.filter((movement) => !movement.isUncountedSplitCash);

  function getDifferenceMinor(movement) {
    const { closedDayId, reportingStaffId } = movement;
    if (!closedDayId) return 0;
    return isSplitCash(movement)
      ? getShiftSummary(closedDayId, reportingStaffId).differenceMinor
      : getClosingDifferenceMinor(daysById[closedDayId]);
  }

  const getCountKey = (movement) =>
    isSplitCash(movement)
      ? `${movement.closedDayId}/${movement.reportingStaffId}`
      : movement.closedDayId;
  for (const movements of Object.values(groupBy(countedMovements, getCountKey))) {
    if (movements.every(({ dayId }) => daysById[dayId].status === "closed")) continue;
    const differenceMinor = getDifferenceMinor(movements[0]);
    applyDifference(movements, { differenceMinor, daysById, getShiftSummary });
  }
  return lateMovements;
}

function listUnexplainedMovements(lateMovements) {
  return lateMovements.filter(({ unexplainedMinor }) => unexplainedMinor !== 0);
}

/** Returns the `unexplainedLateCash` that a day stores when it closes. */
export function toUnexplainedLateCash(lateMovements) {
  return Object.fromEntries(
    listUnexplainedMovements(lateMovements).map(({ id, unexplainedMinor }) => [
      id,
      unexplainedMinor,
    ]),
  );
}

/** Returns `{ staffId, amountMinor, movementIds }` for each cashier with unexplained late cash. */
export function listUnexplainedCashByStaff(lateMovements) {
  const movements = listUnexplainedMovements(omitSplitCash(lateMovements));
  return Object.entries(groupBy(movements, ({ reportingStaffId }) => reportingStaffId))
    .map(([staffId, staffMovements]) => ({
      staffId,
      amountMinor: sumUnexplainedCash(staffMovements),
      movementIds: staffMovements.map(({ id }) => id),
    }))
    .filter(({ amountMinor }) => amountMinor !== 0);
}
