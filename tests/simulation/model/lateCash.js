import { clamp, groupBy, sumBy } from "es-toolkit";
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
    isHonest: !physicalCash.thefts.some(isOwn),
  };
}

/** Lists the queued cash that is dated before the close of `closedDay` and arrived after it. */
export function listLateCash(screens, { movements }) {
  // A correction or queued void in its target's day is on the same cash line as its target.
  function findDatedMovement(movement) {
    const targetId = movement.refMovementId ?? movement.correctedMovementId;
    if (!movement.offline && !screens.correctedIds.has(targetId)) return movement;
    const target = movements.find(({ id }) => id === targetId);
    return target?.dayId === movement.dayId ? target : movement;
  }

  return movements
    .filter(({ method }) => method === "cash")
    .map((movement) => toLateCash(screens, movement, findDatedMovement(movement)))
    .filter(Boolean);
}

/** A close counts the cashiers' cash together. Only a seller's own shifts count split cash. */
function groupByCount(lateCash) {
  const getKey = ({ closedDay, isSplitCash, staffId }) => [closedDay.id, isSplitCash && staffId];
  return Object.values(groupBy(lateCash, (cash) => getKey(cash).join()));
}

const getDifferenceMinor = ([{ closedDay }]) =>
  closedDay.cashCountedMinor - closedDay.cashExpectedMinor;

/** Lists each `[first, second]` of one count whose `first` was in a closed day before `second` came. */
function listSeparatedPairs(countCash) {
  return countCash
    .filter(({ ownDayClosedAt }) => ownDayClosedAt)
    .flatMap((first) => countCash.map((second) => [first, second]))
    .filter(([first, second]) => first.ownDayClosedAt < second.receivedAt);
}

/** False when a day closed between two late amounts of opposite signs, and froze the first. */
function isNettable(lateCash) {
  return groupByCount(lateCash)
    .flatMap(listSeparatedPairs)
    .every(([first, second]) => first.cashMinor * second.cashMinor > 0);
}

/** Returns the part of the cashiers' late cash that the differences of the closes explain. */
export function sumExplainedCash(lateCash) {
  return sumBy(groupByCount(lateCash), (countCash) => {
    const differenceMinor = getDifferenceMinor(countCash);
    return clamp(sumCash(countCash), Math.min(differenceMinor, 0), Math.max(differenceMinor, 0));
  });
}

function isHonestCashProven(countCash) {
  if (!isNettable(countCash)) return false;
  if (countCash[0].isSplitCash) return true;
  const honestCash = countCash.filter(({ isHonest }) => isHonest);
  const isInShiftCounts = honestCash.every(({ isInShiftCount }) => isInShiftCount);
  const differenceMinor = getDifferenceMinor(countCash);
  if (sumCash(countCash) === differenceMinor) return true;
  const isSeparated = listSeparatedPairs(countCash).length > 0;
  return isInShiftCounts && !isSeparated && sumCash(honestCash) === differenceMinor;
}

/** Lists the late cash for which the counts do not show whether, or in whose drawer, it was. */
export function listAmbiguousLateCash(lateCash) {
  return groupByCount(lateCash)
    .filter((countCash) => !isHonestCashProven(countCash))
    .flat();
}
