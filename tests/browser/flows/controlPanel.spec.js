import { expect } from "@playwright/test";
import { armCharge, unlockDevice } from "../support/actions.js";
import { test } from "../support/fixtures.js";

function selectPanelOption({ page }, groupName, optionName) {
  const group = page.getByRole("radiogroup", { name: groupName });
  return group.getByRole("radio", { name: optionName, exact: true }).click();
}

async function pressDemoCard(device, name) {
  await device.waitUntilIdle();
  await device.page.getByRole("button", { name }).click();
}

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test("a demo card is not read while the panel has NFC off", async ({ openDevice }) => {
    const stand = await openDevice({ role: "stand", hasPanel: true });
    await armCharge(stand, "5");

    await selectPanelOption(stand, "Phone NFC", "Off");
    await pressDemoCard(stand, "On hold");
    await expect(stand.getText("reader.problems.nfc_off")).toBeVisible();
    await expect(stand.page.getByText("Not read")).toBeVisible();
  });

  test("a demo card is read after the panel turns NFC on again", async ({ openDevice }) => {
    const stand = await openDevice({ role: "stand", hasPanel: true });
    await armCharge(stand, "5");
    await selectPanelOption(stand, "Phone NFC", "Off");

    await selectPanelOption(stand, "Phone NFC", "On");
    await pressDemoCard(stand, "High balance");
    await expect(stand.getText("result.charged")).toBeVisible();
  });

  test("a charge stays queued after the panel cuts the power", async ({ openDevice }) => {
    const stand = await openDevice({ role: "stand", hasPanel: true });
    await selectPanelOption(stand, "Network", "Airplane mode");
    await armCharge(stand, "5");
    await pressDemoCard(stand, "High balance");
    await stand.pressControls("result.nextSale");

    await stand.page.getByRole("button", { name: "Cut the power" }).click();
    await unlockDevice(stand, "stand");

    await expect(stand.getText("connectivity.waiting", { count: 1 })).toBeVisible();
  });

  test("the panel drops the network while the app's menu is open", async ({ openDevice }) => {
    const stand = await openDevice({ role: "stand", hasPanel: true });
    await stand.pressControls("menu.open");

    await selectPanelOption(stand, "Network", "Airplane mode");
    await stand.pressControls("common.close");

    await expect(stand.getText("connectivity.offline")).toBeVisible();
  });
});

test.describe("in a narrow window", () => {
  test.use({ viewport: { width: 430, height: 932 } });

  test("the expanded panel covers no control of a sale", async ({ openDevice }) => {
    const stand = await openDevice({ role: "stand", hasPanel: true });

    await stand.pressLiteral("Control panel");
    await armCharge(stand, "5");
    await pressDemoCard(stand, "High balance");

    await expect(stand.getText("result.charged")).toBeInViewport();
  });
});
