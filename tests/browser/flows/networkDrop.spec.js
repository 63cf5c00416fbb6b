import { expect } from "@playwright/test";
import { DEMO_CARDS } from "../../../dev/demoData.js";
import { chargeCard, unlockDevice } from "../support/actions.js";
import { readTotals } from "../support/dashboard.js";
import { test } from "../support/fixtures.js";

async function chargeOfflineAndReload(stand) {
  await stand.callControl("setNetworkMode", "airplane");
  for (const amountText of ["3", "4"]) {
    await chargeCard(stand, DEMO_CARDS.highBalance, amountText);
    await stand.pressControls("result.nextSale");
  }
  await stand.page.reload();
  await unlockDevice(stand, "stand");
  await stand.waitForText("connectivity.waiting", { count: 2 });
}

test("charges queued before a reload are booked once after reconnecting", async ({
  openDevice,
}) => {
  const manager = await openDevice({ role: "manager" });
  const stand = await openDevice({ role: "stand" });
  const { chargedMinor } = await readTotals(manager);
  await chargeOfflineAndReload(stand);
  const offlineTotals = await readTotals(manager);

  await stand.callControl("setNetworkMode", "online");

  expect(offlineTotals).toMatchObject({ chargedMinor });
  await expect(stand.getText("connectivity.waiting")).toBeHidden();
  await expect.poll(() => readTotals(manager)).toMatchObject({ chargedMinor: chargedMinor + 7000 });
});
