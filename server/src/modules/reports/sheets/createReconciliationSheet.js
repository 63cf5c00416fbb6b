import { RECONCILIATION_SIGN_BY_TERM } from "@naqra/domain/settlement";
import { createSheet } from "./createSheet.js";

export function createReconciliationSheet({ settlement }, text) {
  const amounts = { ...settlement, ...settlement.reconciliation };
  const toRow = (key, sign = 1) => ({ term: text.labels[key], amountMinor: sign * amounts[key] });
  const toMemoRow = (key) => ({ term: text.labels[key], memoMinor: amounts[key] });
  const rows = [
    toRow("openingBalanceMinor"),
    ...Object.entries(RECONCILIATION_SIGN_BY_TERM).map(([term, sign]) => toRow(term, sign)),
    toRow("openDayChangeMinor"),
    { ...toRow("closingBalanceMinor"), isTotal: true },
    {},
    ...["forfeitedDepositMinor", "expiredBalanceMinor", "negativeBalanceMinor"].map(toMemoRow),
  ];
  return createSheet(text, {
    sheetKey: "reconciliation",
    columns: [
      ["term", "text", 48],
      ["amountMinor", "amount", 20],
      ["memoMinor", "amount", 20],
    ],
    rowBatches: [rows],
    totals: [],
  });
}
