import { expect } from "@playwright/test";
import { DEMO_CARDS } from "../../../dev/demoData.js";
import { chargeCard } from "../support/actions.js";
import { readTotals } from "../support/dashboard.js";
import { test } from "../support/fixtures.js";

test("a top-up and a charge on two devices change the manager's totals live", async ({
  openDevice,
}) => {
  const manager = await openDevice({ role: "manager" });
  const entrance = await openDevice({ role: "entrance", language: "ar" });
  const stand = await openDevice({ role: "stand", language: "ar" });
  const initialTotals = await readTotals(manager);

  await test.step("the entrance tops up a spare card", async () => {
    await entrance.tapCard(DEMO_CARDS.spare);
    await entrance.pressControls("terms.accept");
    await entrance.typeDigits("10");
    await entrance.pressControls("payment.confirm");
    await expect(entrance.getText("guest.done.topup", { amount: "10.000" })).toBeVisible();
  });

  await test.step("the stand charges the card", async () => {
    await chargeCard(stand, DEMO_CARDS.spare, "3.5");
    await expect(stand.getText("result.charged")).toBeVisible();
    await expect(stand.getLiteral("6.500")).toBeVisible();
  });

  await expect
    .poll(() => readTotals(manager))
    .toEqual({
      chargedMinor: initialTotals.chargedMinor + 3500,
      cashTopupMinor: initialTotals.cashTopupMinor + 10_000,
    });
});
