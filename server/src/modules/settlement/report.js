import { formatDecimal } from "@naqra/domain/amount";
import { getSettlementFileName, getStatementFileName } from "@naqra/domain/reportFileNames";
import { createNumericCell, toAmountCells } from "../../lib/csv.js";

const EARNINGS_HEADER = [
  "saleCount",
  "cardSales",
  "commission",
  "payable",
  "splitCashHeld",
  "tips",
];

function toEarningsCells(totals, currency) {
  const { chargedMinor, commissionMinor, payableMinor, cashPartMinor, tipMinor } = totals;
  const amountsMinor = [chargedMinor, commissionMinor, payableMinor, cashPartMinor, tipMinor];
  return [createNumericCell(String(totals.chargeCount)), ...toAmountCells(amountsMinor, currency)];
}

/** One row per stand. */
export function createSettlementReport({ from, to, currency, stands }) {
  const rows = stands.map((stand) => [
    stand.displayName,
    from,
    to,
    ...toEarningsCells(stand, currency),
    ...toAmountCells(
      [stand.creditMinor, stand.feeMinor, stand.paidMinor, stand.owedMinor],
      currency,
    ),
    currency,
  ]);
  const accountHeader = ["credits", "fees", "paid", "stillOwed"];
  return {
    fileName: getSettlementFileName({ from, to }),
    header: ["stand", "from", "to", ...EARNINGS_HEADER, ...accountHeader, "currency"],
    rowBatches: [rows],
  };
}

/** One row per closed day of one stand, then a row whose date is "total". */
export function createStatementTable(statement) {
  const { stand, currency, days, totals } = statement;
  const toRow = (date, percent, earnings) => [
    stand.displayName,
    date,
    percent,
    ...toEarningsCells(earnings, currency),
    currency,
  ];
  const rows = days.map((day) => toRow(day.date, formatDecimal(day.commissionBasisPoints, 2), day));
  return {
    fileName: getStatementFileName(statement),
    header: ["stand", "date", "commissionPercent", ...EARNINGS_HEADER, "currency"],
    rowBatches: [rows, [toRow("total", null, totals)]],
  };
}
