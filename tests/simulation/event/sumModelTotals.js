import { createTotals } from "./createTotals.js";

const METHOD_LABELS = { cash: "Cash", terminal: "Terminal", bank_transfer: "Bank transfer" };
const DRAWER_COLUMNS_BY_METHOD = {
  terminal: "Terminal, net",
  bank_transfer: "Bank transfers, net",
};
const RECONCILIATION_LINES_BY_KIND = {
  topup: "Top-ups",
  freeCredit: "Free credit",
  sale: "Card sales",
  tip: "Tips",
  deposit: "Card deposits",
  refund: "Refunds",
  writeOff: "Write-offs",
};

/** The product must expect exactly the cash that is there. */
function toCountValues(cashMinor) {
  return { "Expected cash": cashMinor, Counted: cashMinor, Difference: 0 };
}

function addCashDay({ addValues }, { date, office, drawersByName }) {
  addValues(["Days", date], toCountValues(office.cashMinor));
  addValues(["Days", date], { "Cash out": office.paidOutMinor });
  addValues(["Drawers", date, "Office"], {
    "Cash out": office.paidOutMinor,
    "Expected cash": -office.paidOutMinor,
  });
  addValues(["Cash records", date, "Office"], { Amount: -office.paidOutMinor });
  for (const [name, { fromSafeMinor, toSafeMinor, countedMinor }] of drawersByName) {
    const safeValues = { "Cash in": fromSafeMinor, "Cash out": toSafeMinor };
    const countValues = toCountValues(countedMinor);
    addValues(["Days", date], safeValues);
    addValues(["Drawers", date, name], { ...safeValues, ...countValues });
    addValues(["Cash records", date, name], {
      Amount: fromSafeMinor - toSafeMinor,
      ...countValues,
    });
  }
}

function addBankReceipt({ addValues }, { date, cashierName, method, slipRef, amountMinor }) {
  const dayColumn = `${METHOD_LABELS[method]} ${amountMinor > 0 ? "top-ups" : "refunds"}`;
  addValues(["Days", date], { [dayColumn]: Math.abs(amountMinor) });
  addValues(["Drawers", date, cashierName], { [DRAWER_COLUMNS_BY_METHOD[method]]: amountMinor });
  addValues(["Movements", date, METHOD_LABELS[method]], { [slipRef]: amountMinor });
}

function addGuest({ addValues }, guest) {
  for (const { date, cardLabel, kind, changeMinor } of guest.receipts) {
    addValues(["Movements", date, cardLabel], { [kind]: changeMinor });
    addValues(["Days", date], { "Change in card balances": changeMinor });
    const line = RECONCILIATION_LINES_BY_KIND[kind];
    if (line) addValues(["Reconciliation"], { [line]: changeMinor });
  }
  addValues(["Reconciliation"], {
    "Closing card balances": guest.getBalanceMinor(),
    "Forfeited deposits": guest.getForfeitedDepositMinor(),
  });
}

function addVendor({ addValues }, { name, sales, payouts, getTotals }) {
  const totals = getTotals();
  addValues(["Stands", name], {
    Sales: totals.saleCount,
    "Card sales": totals.salesMinor,
    Commission: totals.commissionMinor,
    Tips: totals.tipMinor,
    Earned: totals.earnedMinor,
    Fees: totals.feeMinor,
    Paid: totals.paidMinor,
    "Still owed": totals.owedMinor,
  });
  addValues(["Payouts and fees", name], { Fees: totals.feeMinor });
  for (const { date, method, amountMinor } of payouts) {
    addValues(["Payouts and fees", name, date, METHOD_LABELS[method]], { Paid: amountMinor });
  }
  for (const { date, amountMinor, tipMinor, items } of sales) {
    addValues(["Days", date], { "Card sales": amountMinor, Tips: tipMinor });
    addValues(["Movements", date, name], { sale: amountMinor, tip: tipMinor });
    for (const item of items) {
      const itemValues = { Quantity: item.quantity, Total: item.quantity * item.amountMinor };
      addValues(["Items", name, item.name], itemValues);
    }
  }
}

/** Returns the totals that the workbook must show, according to `model`. */
export function sumModelTotals(model) {
  const totals = createTotals();
  for (const cashDay of model.cashDays) addCashDay(totals, cashDay);
  for (const receipt of model.bankReceipts) addBankReceipt(totals, receipt);
  for (const guest of model.guests) addGuest(totals, guest);
  for (const vendor of model.vendors) addVendor(totals, vendor);
  return totals;
}
