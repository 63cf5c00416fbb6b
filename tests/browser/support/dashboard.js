import { parseAmount } from "@naqra/domain/amount";

/** Returns the amount in the closest element that contains both `label` and a JOD amount. */
async function readAmountMinor(device, label) {
  const amount = device.page.getByText(/^[\d,]+\.\d{3}$/);
  const container = device.page.locator("div", { has: label }).filter({ has: amount }).last();
  const amountText = await container.locator(amount).first().textContent();
  return parseAmount(amountText.replaceAll(",", ""), "JOD");
}

/** Reads the totals that the English dashboard of the market displays. */
export async function readTotals(manager) {
  return {
    chargedMinor: await readAmountMinor(manager, manager.page.getByText("Charged today")),
    cashTopupMinor: await readAmountMinor(manager, manager.getText("totals.cashTopups")),
  };
}
