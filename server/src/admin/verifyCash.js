import { getBankTotals } from "@naqra/domain/bankReports";
import { sumDayTotals } from "@naqra/domain/dayTotals";
import {
  getClosingDifferenceMinor,
  getReceivedMinor,
  limitAmount,
  omitSplitCash,
  sumExplainedCash,
} from "@naqra/domain/lateCash";
import { groupBy, keyBy } from "es-toolkit";
import { queryRows } from "../database/query.js";
import { loadLateCash } from "../modules/cash/dayCash.js";
import { listCashEntries } from "../modules/cash/repository.js";

/** Returns the `days`, cash `entries` and `lateMovements` of every venue. */
export async function loadAllCash(client) {
  const venues = await queryRows(client, "SELECT id FROM venues");
  const results = await Promise.all(venues.map(({ id }) => loadLateCash(client, id)));
  const days = results.flatMap((result) => result.days);
  const dayIds = days.map(({ id }) => id);
  return {
    days,
    entries: await listCashEntries(client, dayIds),
    lateMovements: results.flatMap((result) => result.lateMovements),
  };
}

function findExcessiveParts(lateMovements) {
  return lateMovements
    .filter(
      (movement) =>
        limitAmount(movement.unexplainedMinor, getReceivedMinor(movement)) !==
        movement.unexplainedMinor,
    )
    .map(
      ({ id, unexplainedMinor }) =>
        `Movement ${id}: its unexplained late cash of ${unexplainedMinor} is not part of its amount`,
    );
}

function findExcessiveOfficeParts(lateMovements) {
  return lateMovements
    .filter(
      ({ officeMinor, unexplainedMinor }) =>
        limitAmount(officeMinor, unexplainedMinor) !== officeMinor,
    )
    .map(
      ({ id, officeMinor }) =>
        `Movement ${id}: the office's ${officeMinor} is not part of its unexplained late cash`,
    );
}

function findOverusedDifferences({ days, lateMovements }) {
  const daysById = keyBy(days, ({ id }) => id);
  const movementsByClosedDayId = groupBy(
    omitSplitCash(lateMovements),
    ({ closedDayId }) => closedDayId,
  );
  // Release 1.0 treated all late cash as counted, whatever the difference.
  const isClosedByVersion1 = ({ dayId }) =>
    daysById[dayId].status === "closed" && daysById[dayId].unexplainedLateCash === null;
  return days.flatMap((day) => {
    const movements = movementsByClosedDayId[day.id];
    if (!movements || movements.some(isClosedByVersion1)) return [];
    const explainedMinor = sumExplainedCash(movements);
    const differenceMinor = getClosingDifferenceMinor(day);
    if (Math.abs(explainedMinor) <= Math.abs(differenceMinor)) return [];
    return `Day ${day.id}: its difference of ${differenceMinor} explains ${explainedMinor} of late cash`;
  });
}

export function findLateCashMismatches(cash) {
  return [
    ...findExcessiveParts(cash.lateMovements),
    ...findExcessiveOfficeParts(cash.lateMovements),
    ...findOverusedDifferences(cash),
  ];
}

export function findBankReportMismatches(day, groups) {
  return day.bankReports.flatMap(({ method, expectedMinor }) => {
    const sumMinor = getBankTotals(sumDayTotals(groups), method).expectedMinor;
    if (sumMinor === expectedMinor) return [];
    return `Day ${day.id}: its ${method} report expects ${expectedMinor}, its movements give ${sumMinor}`;
  });
}
