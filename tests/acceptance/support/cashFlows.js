import { fillAmountField } from "./flows.js";
import { pressButtons } from "./userActions.js";

export async function saveCount(amountText) {
  await fillAmountField("Counted cash", amountText);
  await pressButtons("Save the count", "Yes, save");
}

export async function addNineCashiers(venue) {
  const cashiers = [];
  for (let index = 1; index <= 9; index += 1) {
    const fields = { name: `Cashier ${index}`, role: "entrance", pin: `48291${index}` };
    cashiers.push(await venue.addStaffMember(fields));
  }
  return cashiers;
}
