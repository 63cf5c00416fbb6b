import { clamp, groupBy, partition, sumBy } from "es-toolkit";
import { getBusinessDate, getSignedAmount } from "./rules.js";

const SIGNS_BY_SPLIT_CASH_TYPE = { cash_part: 1, cash_part_void: -1 };

export const sumCash = (lateCash) => sumBy(lateCash, ({ cashMinor }) => cashMinor);

function toLateCash({ closedDays, physicalCash }, movement, datedMovement) {
  const { id, refMovementId, type, amountMinor, receivedAt, dayId } = movement;
  const { offline, occurredAt, staffId } = datedMovement;
  const timeMs = Date.parse(occurredAt);
  const days = closedDays.map(({ day }) => day);
  const closedDay = days.find(
    ({ date, closedAt }) => date === getBusinessDate(timeMs) && occurredAt < closedAt,
  );
  if (!offline || !closedDay || datedMovement.receivedAt < closedDay.closedAt) return null;

  const isOwn = (record) => record.staffId === staffId;
  const { drawers } = physicalCash.cashDays.find(({ closedDayId }) => closedDayId === closedDay.id);
  const endedShifts = drawers.find(isOwn)?.shifts.slice(0, -1) ?? [];
  const splitCashSign = SIGNS_BY_SPLIT_CASH_TYPE[type];
  return {
    id,
    refMovementId,
    staffId,
    dayId,
    receivedAt,
    closedDay,
    ownDayClosedAt: days.find((day) => day.id === dayId)?.closedAt ?? null,
    cashMinor: splitCashSign ? splitCashSign * amountMinor : getSignedAmount(movement),
    isSplitCash: Boolean(splitCashSign),
    isInShiftCount: endedShifts.some(({ endedAtMs }) => timeMs < endedAtMs),
  };
}

/** Lists the queued payments that are dated before the close of `closedDay` and arrived after it. */
export function listLatePayments(screens, { movements }, method) {
  // A correction or queued void in its target's day is on the same cash line as its target.
  function findDatedMovement(movement) {
    const targetId = movement.refMovementId ?? movement.correctedMovementId;
    if (!movement.offline && !screens.correctedIds.has(targetId)) return movement;
    const target = movements.find(({ id }) => id === targetId);
    return target?.dayId === movement.dayId ? target : movement;
  }

  return movements
    .filter((movement) => movement.method === method)
    .map((movement) => toLateCash(screens, movement, findDatedMovement(movement)))
    .filter(Boolean);
}

export const listLateCash = (screens, ledger) => listLatePayments(screens, ledger, "cash");

const getDifferenceMinor = (day) => day.cashCountedMinor - day.cashExpectedMinor;

/** Returns the part of the cashiers' late cash that the differences of the closes explain. */
export function sumExplainedCash(lateCash) {
  return sumBy(Object.values(groupBy(lateCash, ({ closedDay }) => closedDay.id)), (closeCash) => {
    const differenceMinor = getDifferenceMinor(closeCash[0].closedDay);
    return clamp(sumCash(closeCash), Math.min(differenceMinor, 0), Math.max(differenceMinor, 0));
  });
}

/** False when a day closed between two late amounts of opposite signs, and froze the first. */
function isNettable(countCash) {
  return countCash
    .filter(({ ownDayClosedAt }) => ownDayClosedAt)
    .flatMap((first) => countCash.map((second) => [first, second]))
    .filter(([first, second]) => first.ownDayClosedAt < second.receivedAt)
    .every(([first, second]) => first.cashMinor * second.cashMinor > 0);
}

/** True when a count's difference is exactly the late cash that the count included. */
function isProvenByCount(countCash, differenceMinor) {
  return sumCash(countCash) === differenceMinor && isNettable(countCash);
}

function sumShiftDifferences(drawers, staffIds) {
  const shifts = drawers
    .filter(({ staffId }) => staffIds.includes(staffId))
    .flatMap((drawer) => drawer.shifts);
  return sumBy(shifts, ({ countedMinor, expectedMinor }) => countedMinor - expectedMinor);
}

/** Lists the late cash that neither its own shift's count nor the close proves to be handed in. */
export function listAmbiguousLateCash(lateCash, { cashierIds }, { drawersByDayId }) {
  function isProven({ staffId, closedDay, isSplitCash, isInShiftCount }) {
    const drawers = drawersByDayId.get(closedDay.id);
    const closeCash = lateCash.filter(
      (cash) => cash.closedDay === closedDay && cash.isSplitCash === isSplitCash,
    );
    const [countedCash, uncountedCash] = partition(closeCash, (cash) => cash.isInShiftCount);
    const ownCash = countedCash.filter((cash) => cash.staffId === staffId);
    const isProvenByShift = isProvenByCount(ownCash, sumShiftDifferences(drawers, [staffId]));
    // No close counts split cash, and no drawer expects that of an uncounted shift.
    if (isSplitCash) return !isInShiftCount || isProvenByShift;

    const differenceMinor = getDifferenceMinor(closedDay);
    if (isProvenByCount(closeCash, differenceMinor)) return true;
    const remainingMinor = differenceMinor - sumShiftDifferences(drawers, cashierIds);
    return isInShiftCount ? isProvenByShift : isProvenByCount(uncountedCash, remainingMinor);
  }

  return lateCash.filter((cash) => !isProven(cash));
}
