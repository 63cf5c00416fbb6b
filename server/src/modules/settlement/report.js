import { formatDecimal, formatPlainAmount } from "@naqra/domain/amount";
import { createNumericCell } from "../../lib/csv.js";

const TOTALS_HEADER = ["saleCount", "cardSales", "commission", "payable", "splitCashHeld"];

function toTotalCells(totals, currency) {
  const { chargeCount, chargedMinor, commissionMinor, payableMinor, cashPartMinor } = totals;
  const amountCells = [chargedMinor, commissionMinor, payableMinor, cashPartMinor].map(
    (amountMinor) => createNumericCell(formatPlainAmount(amountMinor, currency)),
  );
  return [createNumericCell(String(chargeCount)), ...amountCells];
}

/** One row per stand. */
export function createSettlementReport({ from, to, currency, stands }) {
  const rows = stands.map((stand) => [stand.name, from, to, ...toTotalCells(stand, currency)]);
  return {
    fileName: `naqra-settlement-${from}-${to}.csv`,
    header: ["stand", "from", "to", ...TOTALS_HEADER],
    rowBatches: [rows],
  };
}

/** One row per closed day of one stand. */
export function createStandStatement({ from, to, currency, stands }, standId) {
  const stand = stands.find(({ id }) => id === standId);
  const rows = (stand?.days ?? []).map((day) => [
    stand.name,
    day.date,
    formatDecimal(day.commissionBasisPoints, 2),
    ...toTotalCells(day, currency),
  ]);
  return {
    fileName: `naqra-statement-${from}-${to}.csv`,
    header: ["stand", "date", "commissionPercent", ...TOTALS_HEADER],
    rowBatches: [rows],
  };
}
