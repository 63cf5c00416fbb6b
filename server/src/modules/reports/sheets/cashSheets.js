import { findBankReport } from "@naqra/domain/bankReports";
import { getEntryChangeMinor, isVenueCash, sumShiftDifferences } from "@naqra/domain/drawers";
import { pick, sortBy, sumBy } from "es-toolkit";
import { formatVenueTime } from "../../../lib/venueTime.js";
import { createSheet, DAY_COLUMNS, listDayTotals, toDayCells } from "./createSheet.js";

const EXPECTED_CASH_TERM_COLUMNS = [
  ["cashTopupMinor", "amount"],
  ["cashRefundMinor", "amount"],
  ["cashInMinor", "amount"],
  ["cashOutMinor", "amount"],
  ["unexplainedLateCashMinor", "amount"],
];

const COUNT_COLUMNS = [
  ["cashExpectedMinor", "amount"],
  ["countedMinor", "amount"],
  ["differenceMinor", "amount"],
];

/** Without a count, the difference is unknown and its cell stays empty. */
function toCountCells(cashExpectedMinor, countedMinor) {
  return countedMinor === null
    ? { cashExpectedMinor, uncountedMinor: cashExpectedMinor }
    : { cashExpectedMinor, countedMinor, differenceMinor: countedMinor - cashExpectedMinor };
}

/** Without a report, the difference is unknown and its cell stays empty. */
function getBankDifferenceMinor(day, method) {
  const report = findBankReport(day, method);
  return report && report.reportedMinor - report.expectedMinor;
}

/** Returns a sheet with the rows that `listRows(day)` gives for each day. */
function createSheetByDay(days, text, { sheetKey, columns, listRows }) {
  function* generateRowBatches() {
    for (const day of days) {
      yield listRows(day).map((row) => ({ ...row, ...toDayCells(day, text) }));
    }
  }

  return createSheet(text, {
    sheetKey,
    columns: [...DAY_COLUMNS, ...columns],
    rowBatches: generateRowBatches(),
    totals: listDayTotals(days, text),
  });
}

export function createDaySheet({ venue, days }, text) {
  return createSheetByDay(days, text, {
    sheetKey: "days",
    columns: [
      ...EXPECTED_CASH_TERM_COLUMNS,
      ...COUNT_COLUMNS,
      ["uncountedMinor", "amount"],
      ["lateCashMinor", "amount"],
      ["terminalTopupMinor", "amount"],
      ["terminalRefundMinor", "amount"],
      ["terminalDifferenceMinor", "amount"],
      ["bankTransferTopupMinor", "amount"],
      ["bankTransferRefundMinor", "amount"],
      ["bankTransferDifferenceMinor", "amount"],
      ["chargedMinor", "amount"],
      ["tipMinor", "amount"],
      ["cashPartMinor", "amount"],
      ["promoMinor", "amount"],
      ["depositMinor", "amount"],
      ["balanceChangeMinor", "amount"],
      ["closedAt", "time"],
      ["closedByName", "text", 18],
    ],
    listRows: (day) => [
      {
        ...day,
        ...day.totals,
        ...toCountCells(day.cashExpectedMinor, day.cashCountedMinor),
        terminalDifferenceMinor: getBankDifferenceMinor(day, "terminal"),
        bankTransferDifferenceMinor: getBankDifferenceMinor(day, "bank_transfer"),
        closedAt: day.closedAt && formatVenueTime(venue, day.closedAt),
      },
    ],
  });
}

function toDrawerRow(drawer, text) {
  const { totals, shifts } = drawer;
  const isCounted = shifts.length > 0;
  return {
    ...totals,
    drawerName: drawer.name,
    locationName: text.formatStandName(drawer.standName),
    countedMinor: isCounted ? sumBy(shifts, (shift) => shift.countedMinor) : null,
    differenceMinor: isCounted ? sumShiftDifferences(drawer) : null,
    uncountedMinor: drawer.expectedMinor,
    dayCashMinor: isVenueCash({ staffRole: drawer.role }) ? totals.cashExpectedMinor : null,
  };
}

/** Omits the cash that the office received from shifts, which is in their drawers' rows. */
function toOfficeRow(office, text) {
  const dayCashMinor = office.expectedMinor - office.shiftCashMinor;
  return {
    ...pick(office, ["cashInMinor", "cashOutMinor", "unexplainedLateCashMinor"]),
    ...toCountCells(dayCashMinor, null),
    drawerName: text.office,
    dayCashMinor,
  };
}

function hasOwnCash({ entries, unexplainedLateCashMinor }) {
  return entries.length > 0 || unexplainedLateCashMinor !== 0;
}

function hasActivity({ totals, shifts }) {
  return shifts.length > 0 || Object.values(totals).some((amountMinor) => amountMinor !== 0);
}

export function createDrawerSheet({ days }, text) {
  return createSheetByDay(days, text, {
    sheetKey: "drawers",
    columns: [
      ["drawerName", "text", 18],
      ["locationName", "text"],
      ...EXPECTED_CASH_TERM_COLUMNS,
      ["cashPartMinor", "amount"],
      ...COUNT_COLUMNS,
      ["uncountedMinor", "amount"],
      ["dayCashMinor", "amount"],
      ["terminalMinor", "amount"],
      ["bankTransferMinor", "amount"],
    ],
    listRows: ({ drawers, office }) => [
      ...drawers.filter(hasActivity).map((drawer) => toDrawerRow(drawer, text)),
      ...(hasOwnCash(office) ? [toOfficeRow(office, text)] : []),
    ],
  });
}

export function createCashRecordSheet({ venue, days }, text) {
  function listRecords({ name, entries, shifts = [] }) {
    const records = [
      ...entries.map((entry) => ({ ...entry, amountMinor: getEntryChangeMinor(entry) })),
      ...shifts.map(({ counts, expectedMinor, countedMinor }) => ({
        ...counts.at(-1),
        ...toCountCells(expectedMinor, countedMinor),
        type: counts.length > 1 ? "recount" : "count",
      })),
    ];
    return records.map((record) => ({
      ...record,
      drawerName: name,
      time: formatVenueTime(venue, record.createdAt),
      type: text.cashRecordTypes[record.type],
    }));
  }

  return createSheetByDay(days, text, {
    sheetKey: "cashRecords",
    columns: [
      ["time", "time"],
      ["drawerName", "text", 18],
      ["type", "text", 18],
      ["amountMinor", "amount"],
      ...COUNT_COLUMNS,
      ["reason", "text", 30],
      ["createdByName", "text", 18],
    ],
    listRows: ({ drawers, office }) =>
      sortBy([...drawers, { ...office, name: text.office }].flatMap(listRecords), ["sequence"]),
  });
}
