// The model holds what exists outside the product: banknotes, the bank's receipts, and what guests
// and vendors were shown. Nothing in this directory imports the product's code.
import { createCashDay } from "./createCashDay.js";
import { createGuestAccount } from "./createGuestAccount.js";
import { createVendorAccount } from "./createVendorAccount.js";

export function createModel() {
  const cashDays = [];
  const bankReceipts = [];
  const guests = [];
  const vendors = [];
  const getCashDay = () => cashDays.at(-1);
  const getDate = () => getCashDay().date;

  return {
    cashDays,
    bankReceipts,
    guests,
    vendors,
    getCashDay,

    startDay(date) {
      cashDays.push(createCashDay(date));
    },

    addGuest() {
      guests.push(createGuestAccount(getDate));
      return guests.at(-1);
    },

    addVendor(contract) {
      vendors.push(createVendorAccount(contract, getDate));
      return vendors.at(-1);
    },

    /** Money passes from a guest to a cashier, or back when `amountMinor` is negative. */
    recordPayment(cashierName, { method, slipRef, amountMinor }) {
      if (method === "cash") getCashDay().getDrawer(cashierName).cashMinor += amountMinor;
      else bankReceipts.push({ date: getDate(), cashierName, method, slipRef, amountMinor });
    },
  };
}
