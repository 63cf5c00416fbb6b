import { pick } from "es-toolkit";
import { createTotals } from "./createTotals.js";

const COUNT_COLUMNS = ["Expected cash", "Counted", "Difference"];
const CASH_COLUMNS = ["Cash in", "Cash out", ...COUNT_COLUMNS];
const DRAWER_COLUMNS = [...CASH_COLUMNS, "Terminal, net", "Bank transfers, net"];
const DAY_COLUMNS = [
  ...CASH_COLUMNS,
  "Terminal top-ups",
  "Terminal refunds",
  "Bank transfer top-ups",
  "Bank transfer refunds",
  "Card sales",
  "Tips",
  "Change in card balances",
];
const STAND_COLUMNS = [
  "Sales",
  "Card sales",
  "Commission",
  "Tips",
  "Earned",
  "Fees",
  "Paid",
  "Still owed",
];

const RECEIPT_KINDS_BY_TYPE = {
  "Top-up": "topup",
  "Top-up undone": "topup",
  Charge: "sale",
  Undo: "sale",
  Reversal: "sale",
  Tip: "tip",
  "Tip returned": "tip",
  Refund: "refund",
  "Refund cancelled": "refund",
  "Card deposit": "deposit",
  "Deposit cancelled": "deposit",
  "Deposit returned": "deposit",
  "Deposit forfeited": "deposit",
  "Free credit": "freeCredit",
  "Free credit taken back": "freeCredit",
  "Moved to another card": "transfer",
  "Moved from another card": "transfer",
  "Balance written off": "writeOff",
  "Debt written off": "writeOff",
};

/** Sums each movement for its card, and also for its stand or its bank receipt. */
function addMovement({ addValues }, row) {
  const kind = RECEIPT_KINDS_BY_TYPE[row.Type] ?? row.Type;
  addValues(["Movements", row.Date, row.Card], { [kind]: row["Change in card balances"] });
  if (kind === "sale" || kind === "tip") {
    addValues(["Movements", row.Date, row.Location], { [kind]: row.Amount });
  }
  if (row.Method === "Terminal" || row.Method === "Bank transfer") {
    addValues(["Movements", row.Date, row.Method], { [row["Slip reference"]]: row.Amount });
  }
}

/** Returns the totals of `sheets`, under the names that sumModelTotals gives them. */
export function sumWorkbookTotals(sheets) {
  const totals = createTotals();

  function addColumns(sheetName, keyColumns, valueColumns) {
    for (const row of sheets[sheetName]) {
      const path = [sheetName, ...keyColumns.map((column) => row[column])];
      totals.addValues(path, pick(row, valueColumns));
    }
  }

  for (const row of sheets.Reconciliation) {
    totals.addValues(["Reconciliation"], { [row.Line]: row.Amount ?? row["For information"] });
  }
  addColumns("Days", ["Date"], DAY_COLUMNS);
  addColumns("Stands", ["Stand"], STAND_COLUMNS);
  addColumns("Payouts and fees", ["Stand"], ["Fees"]);
  addColumns("Payouts and fees", ["Stand", "Date", "Method"], ["Paid"]);
  addColumns("Drawers", ["Date", "Drawer"], DRAWER_COLUMNS);
  addColumns("Cash records", ["Date", "Drawer"], ["Amount", ...COUNT_COLUMNS]);
  addColumns("Items", ["Stand", "Item"], ["Quantity", "Total"]);
  for (const row of sheets.Movements) addMovement(totals, row);
  return totals;
}
