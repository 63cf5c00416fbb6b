import { clamp, groupBy, keyBy, sortBy, sumBy } from "es-toolkit";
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

/** Returns the part of a movement's unexplained late cash that its own drawer expects. */
export function getDrawerLateMinor({ unexplainedMinor, officeMinor }) {
  return unexplainedMinor - officeMinor;
}

export function sumDrawerLateCash(lateMovements) {
  return sumBy(lateMovements, getDrawerLateMinor);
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

/** Adds to each late movement its `datedAt`, and the `closedDayId` of the close that it predates. */
export function addClosedDayIds(lateMovements, { days, getBusinessDate }) {
  const movementsById = keyBy(lateMovements, ({ id }) => id);

  // A void or correction in its target's day is late because its target is, whatever its own time.
  function findDatedMovement(movement) {
    const target = movementsById[movement.refMovementId ?? movement.correctedMovementId];
    return target?.dayId === movement.dayId ? findDatedMovement(target) : movement;
  }

  return lateMovements.map((movement) => {
    const datedMovement = findDatedMovement(movement);
    return {
      ...movement,
      datedAt: datedMovement.occurredAt,
      closedDayId: findClosedDay(datedMovement, { days, getBusinessDate })?.id ?? null,
    };
  });
}

/**
 * Returns the late cash among a venue's `movements`, which are in booking order. `days` are all the
 * venue's. `unexplainedMinor` is the signed part of a movement that its own day expects, and
 * `officeMinor` the office's part of that. Both are as a closed day stored them, and otherwise 0.
 */
export function listLateMovements({ movements, days, getBusinessDate }) {
  const daysById = keyBy(days, ({ id }) => id);
  const lateMovements = addClosedDayIds(movements.filter(isLateCash), { days, getBusinessDate });
  return lateMovements.map((movement) => {
    const { status, unexplainedLateCash, officeLateCash } = daysById[movement.dayId];
    return {
      ...movement,
      isDayOpen: status === "open",
      unexplainedMinor: unexplainedLateCash?.[movement.id] ?? 0,
      officeMinor: officeLateCash?.[movement.id] ?? 0,
    };
  });
}

/** Returns the fields that a day stores when it closes. */
export function toStoredLateCash(lateMovements) {
  const getAmountsById = (field) =>
    Object.fromEntries(
      lateMovements
        .filter((movement) => movement[field] !== 0)
        .map((movement) => [movement.id, movement[field]]),
    );
  return {
    unexplainedLateCash: getAmountsById("unexplainedMinor"),
    officeLateCash: getAmountsById("officeMinor"),
  };
}

/**
 * Returns `{ staffId, amountMinor, movementIds }` for each cashier with unexplained late cash, and
 * with a null `staffId` for the office.
 */
export function listUnexplainedCashByStaff(lateMovements) {
  const shares = omitSplitCash(lateMovements)
    .flatMap((movement) => [
      {
        id: movement.id,
        staffId: movement.reportingStaffId,
        amountMinor: getDrawerLateMinor(movement),
      },
      { id: movement.id, staffId: null, amountMinor: movement.officeMinor },
    ])
    .filter(({ amountMinor }) => amountMinor !== 0);
  return Object.values(groupBy(shares, ({ staffId }) => staffId))
    .map((staffShares) => ({
      staffId: staffShares[0].staffId,
      amountMinor: sumBy(staffShares, ({ amountMinor }) => amountMinor),
      movementIds: staffShares.map(({ id }) => id),
    }))
    .filter(({ amountMinor }) => amountMinor !== 0);
}
