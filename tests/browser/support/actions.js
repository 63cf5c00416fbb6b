import { DEMO_PASSWORD, DEMO_PINS } from "../../../dev/demoData.js";

const HOME_TEXT_KEYS = {
  stand: "keypad.arm",
  entrance: "payment.titles.topup",
  manager: "dashboard.live",
};

export async function signIn(device, password = DEMO_PASSWORD) {
  await device.fillField("signIn.email", device.profile.account.email);
  await device.fillField("signIn.password", password);
  await device.page.keyboard.press("Enter");
}

export async function enterPin(device, role) {
  const { managerNames, staffNames } = device.profile;
  await device.pressLiteral(role === "manager" ? managerNames[0] : staffNames[0]);
  await device.typeDigits(DEMO_PINS.first);
}

export async function unlockDevice(device, role) {
  await enterPin(device, role);
  await device.waitForText(HOME_TEXT_KEYS[role]);
}

/** Goes from Venue sign-in to the home screen of `role`. */
export async function setUpDevice(device, role, stand = device.profile.stands[0]) {
  await signIn(device);
  if (role === "stand") await device.pressLiteral(stand.name);
  else await device.pressControls(`deviceRoles.${role}`);
  await unlockDevice(device, role);
}

export async function armCharge(device, amountText) {
  // A refused charge leaves its amount on the keypad.
  const clearButton = device.page.getByRole("button", { name: device.getPattern("keypad.clear") });
  await device.waitForText("keypad.arm");
  if (await clearButton.isVisible()) await device.pressLocator(clearButton);
  await device.typeDigits(amountText);
  await device.pressControls("keypad.arm");
  await device.waitForText("result.toPay");
}

export async function chargeCard(device, card, amountText) {
  await armCharge(device, amountText);
  await device.tapCard(card);
}

/** Presses Back until the screen with the menu button is open. */
async function returnHome(device) {
  const menuButton = device.page.getByRole("button", { name: device.getPattern("menu.open") });
  await device.waitUntilIdle();
  while (!(await menuButton.isVisible())) {
    await device.pressControls("common.back");
    await device.waitUntilIdle();
  }
}

/** Opens the menu from any screen, then presses the controls of `keys`. */
export async function openFromMenu(device, ...keys) {
  await returnHome(device);
  await device.pressControls("menu.open", ...keys);
}
