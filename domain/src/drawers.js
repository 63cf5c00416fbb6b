import { compact, groupBy, keyBy, sumBy, uniqBy } from "es-toolkit";
import { sumNet } from "./dayTotals.js";
import {
  getDrawerLateMinor,
  getReceivedMinor,
  limitAmount,
  sumDrawerLateCash,
} from "./lateCash.js";

/**
 * @typedef {object} DayCash The cash records of one day. Entries, counts and movements share one
 *   `sequence`, and are in its order.
 * @property {object[]} groups the day's totals, with `reportingStaffId`
 * @property {object[]} entries with `staffRole`; `staffId` is null for the office
 * @property {object[]} lateMovements the day's part of the result of `explainLateCash`
 * @property {object[]} counts
 * @property {object[]} movements at least the cash movements booked after their drawer's first count
 */

export function getEntryChangeMinor({ type, amountMinor }) {
  return type === "cash_in" ? amountMinor : -amountMinor;
}

export function sumEntryTotals(entries) {
  const sumType = (type) =>
    sumBy(entries, (entry) => (entry.type === type ? entry.amountMinor : 0));
  return { cashInMinor: sumType("cash_in"), cashOutMinor: sumType("cash_out") };
}

function selectDrawerCash({ groups, entries, lateMovements, counts, movements }, staffId) {
  const isReported = (record) => record.reportingStaffId === staffId;
  const isOwned = (record) => record.staffId === staffId;
  return {
    groups: groups.filter(isReported),
    entries: entries.filter(isOwned),
    lateMovements: lateMovements.filter(isReported),
    counts: counts.filter(isOwned),
    movements: movements.filter((movement) => isReported(movement) && movement.method === "cash"),
  };
}

function isOwnDayCash({ method, isReceivedAfterClose }) {
  return method === "cash" && !isReceivedAfterClose;
}

function sumMethod(groups, method) {
  return sumBy(groups, (group) => (group.method === method ? getReceivedMinor(group) : 0));
}

function sumDrawerTotals({ groups, entries, lateMovements }) {
  const cashGroups = groups.filter(isOwnDayCash);
  const lateGroups = groups.filter(({ isReceivedAfterClose }) => isReceivedAfterClose);
  const unexplainedLateCashMinor = sumDrawerLateCash(lateMovements);
  return {
    ...sumEntryTotals(entries),
    cashTopupMinor: sumNet(cashGroups, "topup"),
    cashRefundMinor: sumNet(cashGroups, "refund"),
    cashPartMinor: sumNet(cashGroups, "cash_part"),
    unexplainedLateCashMinor,
    cashExpectedMinor:
      sumBy(cashGroups, getReceivedMinor) +
      sumBy(entries, getEntryChangeMinor) +
      unexplainedLateCashMinor,
    terminalMinor: sumMethod(groups, "terminal"),
    bankTransferMinor: sumMethod(groups, "bank_transfer"),
    lateTerminalMinor: sumMethod(lateGroups, "terminal"),
    lateBankTransferMinor: sumMethod(lateGroups, "bank_transfer"),
  };
}

/** Returns the `totals` of `getDrawer`, which need neither `counts` nor `movements`. */
export function getDrawerTotals(dayCash, staffId) {
  return sumDrawerTotals(selectDrawerCash({ ...dayCash, counts: [], movements: [] }, staffId));
}

/** Returns one list for each ended shift: its first count, followed by its recounts. */
function listCountChains(counts) {
  const chains = [];
  for (const count of counts) {
    const chain = chains.find((candidate) => candidate.at(-1).id === count.replacesCountId);
    if (chain) chain.push(count);
    else chains.push([count]);
  }
  return chains;
}

/**
 * Returns the movement whose shift `movement` counts in: for a manager's void, and for a top-up
 * that a correction rebooked, that is the target. Returns undefined when the target is not loaded.
 */
function findShiftMovement(movement, { movementsById, managerIds }) {
  const isManagerMovement = managerIds.includes(movement.staffId);
  const targetId = movement.correctedMovementId ?? (isManagerMovement && movement.refMovementId);
  if (!targetId) return movement;
  const target = movementsById[targetId];
  return target && findShiftMovement(target, { movementsById, managerIds });
}

function getShiftIndex({ sequence }, chains) {
  return chains.filter(([count]) => count.sequence < sequence).length;
}

/**
 * Returns `{ shiftIndex, datedShiftIndex }`. `datedShiftIndex` is set when a queued movement was
 * booked in one shift, but dated in an earlier one of the same day.
 */
function locateMovement(movement, { chains, movementsById, managerIds = [] }) {
  const shiftMovement = findShiftMovement(movement, { movementsById, managerIds });
  if (!shiftMovement) return { shiftIndex: 0 };
  const { offline, occurredAt, isReceivedAfterClose } = shiftMovement;
  const shiftIndex = getShiftIndex(shiftMovement, chains);
  const datedShiftIndex = chains.filter(([count]) => count.createdAt <= occurredAt).length;
  return offline && !isReceivedAfterClose && datedShiftIndex < shiftIndex
    ? { shiftIndex, datedShiftIndex }
    : { shiftIndex };
}

/** Lists a drawer's changes, each with `amountMinor` and the fields of `locateMovement`. */
function listCashChanges({ entries, lateMovements, movements }, { chains, managerIds }) {
  const movementsById = keyBy([...movements, ...lateMovements], ({ id }) => id);
  const context = { chains, movementsById, managerIds };
  return [
    ...entries.map((entry) => ({
      amountMinor: getEntryChangeMinor(entry),
      shiftIndex: entry.countId
        ? chains.findIndex((chain) => chain.some(({ id }) => id === entry.countId))
        : getShiftIndex(entry, chains),
    })),
    ...lateMovements.map((movement) => ({
      amountMinor: getDrawerLateMinor(movement),
      ...locateMovement(movement, context),
    })),
    ...movements.filter(isOwnDayCash).map((movement) => ({
      amountMinor: getReceivedMinor(movement),
      ...locateMovement(movement, context),
    })),
  ].filter(({ amountMinor }) => amountMinor !== 0);
}

/** Divides `totalMinor` among the ended shifts and, as the last element, the open one. */
function listExpectedAmounts(totalMinor, { chains, changes }) {
  const amounts = [totalMinor, ...chains.map(() => 0)];
  function moveAmount(amountMinor, fromIndex, toIndex) {
    amounts[fromIndex] -= amountMinor;
    amounts[toIndex] += amountMinor;
  }

  for (const { amountMinor, shiftIndex } of changes) moveAmount(amountMinor, 0, shiftIndex);

  // As with a close, cash dated before a count was counted only as far as its difference shows.
  chains.forEach((chain, index) => {
    const lateChanges = changes.filter(({ datedShiftIndex }) => datedShiftIndex === index);
    for (const group of Object.values(groupBy(lateChanges, ({ shiftIndex }) => shiftIndex))) {
      const differenceMinor = chain.at(-1).countedMinor - amounts[index];
      const lateMinor = sumBy(group, ({ amountMinor }) => amountMinor);
      moveAmount(limitAmount(lateMinor, differenceMinor), group[0].shiftIndex, index);
    }
  });
  return amounts;
}

/**
 * Returns one staff member's drawer. `totals` cover the whole day, `shifts` are the ended ones, and
 * `expectedMinor` is the cash since the last of them. `staff` is all the venue's.
 */
export function getDrawer(dayCash, { staffId, staff }) {
  const drawerCash = selectDrawerCash(dayCash, staffId);
  const managerIds = staff.filter(({ role }) => role === "manager").map(({ id }) => id);
  const totals = sumDrawerTotals(drawerCash);
  const chains = listCountChains(drawerCash.counts);
  const changes = listCashChanges(drawerCash, { chains, managerIds });
  const expectedAmounts = listExpectedAmounts(totals.cashExpectedMinor, { chains, changes });
  const expectedMinor = expectedAmounts.at(-1);
  const isInOpenShift = (change) => (change.datedShiftIndex ?? change.shiftIndex) === chains.length;
  const hasUncountedGroups = chains.length === 0 && drawerCash.groups.some(isOwnDayCash);
  return {
    staffId,
    totals,
    entries: drawerCash.entries,
    shifts: chains.map((counts, index) => ({
      expectedMinor: expectedAmounts[index],
      countedMinor: counts.at(-1).countedMinor,
      counts,
    })),
    expectedMinor,
    isShiftOpen: expectedMinor !== 0 || hasUncountedGroups || changes.some(isInOpenShift),
  };
}

export function getShiftDifferenceMinor({ countedMinor, expectedMinor }) {
  return countedMinor - expectedMinor;
}

export function sumShiftDifferences({ shifts }) {
  return sumBy(shifts, getShiftDifferenceMinor);
}

/** Returns each drawer that has a count, with its `dayId`. */
export function listCountedDrawers(dayCash, staff) {
  return uniqBy(dayCash.counts, ({ staffId }) => staffId).map(({ dayId, staffId }) => ({
    dayId,
    ...getDrawer(dayCash, { staffId, staff }),
  }));
}

/**
 * Returns the ended shifts that `payment` counts in: the one in which its cash was taken, followed
 * by the one that booked it if it was queued past a count. `drawers` are of `listCountedDrawers`.
 */
export function listPaymentShifts(payment, { drawers, movementsById }) {
  const drawer = drawers.find(
    ({ dayId, staffId }) => dayId === payment.dayId && staffId === payment.reportingStaffId,
  );
  if (!drawer) return [];
  const chains = drawer.shifts.map(({ counts }) => counts);
  const { shiftIndex, datedShiftIndex } = locateMovement(payment, { chains, movementsById });
  return compact([drawer.shifts[datedShiftIndex], drawer.shifts[shiftIndex]]);
}

/** Returns what each counted drawer of a closed day says about cash that arrives late. */
export function listShiftSummaries(dayCash, staff) {
  return uniqBy(dayCash.counts, ({ staffId }) => staffId).map(({ staffId, staffRole }) => {
    const drawer = getDrawer(dayCash, { staffId, staff });
    return {
      staffId,
      staffRole,
      differenceMinor: sumShiftDifferences(drawer),
      lastEndedAt: drawer.shifts.at(-1).counts[0].createdAt,
    };
  });
}

/** Returns the expected cash that a new count, or a recount, records. */
export function getCountExpectedMinor(dayCash, { count, staff }) {
  const { staffId, replacesCountId } = count;
  if (!replacesCountId) return getDrawer(dayCash, { staffId, staff }).expectedMinor;
  const counts = [...dayCash.counts, count];
  const { shifts } = getDrawer({ ...dayCash, counts }, { staffId, staff });
  return shifts.find((shift) => shift.counts.includes(count)).expectedMinor;
}

/** A stand's split cash, with its floats and counts, stays outside the day's expected cash. */
export function isVenueCash({ staffRole }) {
  return staffRole !== "seller";
}

/** The office expects its own entries, the counted cash of each shift, and its part of late cash. */
export function getOffice(dayCash) {
  const entries = dayCash.entries.filter(({ staffId }) => staffId === null);
  const chains = listCountChains(dayCash.counts.filter(isVenueCash));
  const shiftCashMinor = sumBy(chains, (chain) => chain.at(-1).countedMinor);
  const unexplainedLateCashMinor = sumBy(dayCash.lateMovements, ({ officeMinor }) => officeMinor);
  return {
    ...sumEntryTotals(entries),
    entries,
    shiftCashMinor,
    unexplainedLateCashMinor,
    expectedMinor: shiftCashMinor + sumBy(entries, getEntryChangeMinor) + unexplainedLateCashMinor,
  };
}
