import { expect } from "@playwright/test";
import { DEMO_CARDS } from "../../../dev/demoData.js";
import { chargeCard, unlockDevice } from "../support/actions.js";
import { readTotals } from "../support/dashboard.js";
import { test } from "../support/fixtures.js";

test("offline charges persist across a reload and are booked once after reconnecting", async ({
  openDevice,
}) => {
  const manager = await openDevice({ role: "manager" });
  const stand = await openDevice({ role: "stand" });
  const { chargedMinor } = await readTotals(manager);

  await stand.callControl("setNetworkMode", "airplane");
  for (const amountText of ["3", "4"]) {
    await chargeCard(stand, DEMO_CARDS.highBalance, amountText);
    await stand.pressControls("result.nextSale");
  }
  await stand.page.reload();
  await unlockDevice(stand, "stand");
  await expect(stand.getText("connectivity.waiting", { count: 2 })).toBeVisible();
  expect(await readTotals(manager)).toMatchObject({ chargedMinor });

  await stand.callControl("setNetworkMode", "online");

  await expect(stand.getText("connectivity.waiting")).toBeHidden();
  await expect.poll(() => readTotals(manager)).toMatchObject({ chargedMinor: chargedMinor + 7000 });
});
