import { recordCashCount, recordCashEntry } from "../../support/server/cashActions.js";

const FLOAT_MINOR = 200_000;
const BANKNOTE_MINOR = 10_000;

export async function addFloat({ venue, model }, cashier) {
  model.getCashDay().moveFromSafe(cashier.name, FLOAT_MINOR);
  await recordCashEntry(venue.manager, cashier.binding, FLOAT_MINOR);
}

/** Takes the banknotes that exceed the float to the safe. */
export async function collectCash({ venue, model }, cashier) {
  const cashDay = model.getCashDay();
  const excessMinor = cashDay.getDrawer(cashier.name).cashMinor - FLOAT_MINOR;
  const amountMinor = Math.floor(excessMinor / BANKNOTE_MINOR) * BANKNOTE_MINOR;
  if (amountMinor <= 0) return;
  cashDay.moveToSafe(cashier.name, amountMinor);
  await recordCashEntry(venue.manager, cashier.binding, amountMinor, { type: "cash_out" });
}

/** The manager enters the count of a cashier whose device is offline. */
export async function endShift({ venue, model }, cashier) {
  const countedMinor = model.getCashDay().moveToOffice(cashier.name);
  const apiClient = cashier.linkState === "connected" ? cashier.binding : venue.manager;
  await recordCashCount(apiClient, cashier.binding, countedMinor);
}
