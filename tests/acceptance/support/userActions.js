import { fireEvent, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal } from "react-native";
import { device, runUntilIdle } from "./device.js";
import { listScreenTexts } from "./screenText.js";

const BUTTON_ROLES = /^(button|radio|switch)$/;

/** Returns the first button with the label or text `name`. An open dialog covers the screen. */
export function getButton(name) {
  const modal = screen.UNSAFE_queryByType(Modal);
  const [button] = (modal ? within(modal) : screen).queryAllByRole(BUTTON_ROLES, { name });
  if (!button) throw new Error(`No button ${name} on: ${listScreenTexts().join(" | ")}`);
  return button;
}

export async function pressButton(name) {
  const button = getButton(name);
  expect(button).toBeEnabled();
  await runUntilIdle(() => fireEvent.press(button));
}

/** Both presses arrive before the next render. */
export async function doublePressButton(name) {
  const button = getButton(name);
  await runUntilIdle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export function openMenuItem(name) {
  return pressButtons("Menu", name);
}

/** Presses the number pad's key for each character of `text`. */
export async function pressKeys(text) {
  const keys = screen.getAllByLabelText(/^(\d|Decimal point)$/);
  const keysByLabel = new Map(keys.map((key) => [key.props.accessibilityLabel, key]));
  const labels = [...text].map((character) => (character === "." ? "Decimal point" : character));
  await runUntilIdle(() => labels.forEach((label) => fireEvent.press(keysByLabel.get(label))));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await runUntilIdle(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export function pressHardwareBack() {
  return runUntilIdle(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

/** On an iPhone whose NFC sheet is closed, presses "Read card" first. */
export async function tapCard({ uid }) {
  const { controls } = device;
  const needsSession = controls.getSettings().requiresSession && !controls.getSessionMessage();
  if (needsSession) await pressButton("Read card");
  await runUntilIdle(() => controls.tapCardOnPhone(uid));
}

export function tapCardOnReader({ uid }) {
  return runUntilIdle(() => device.controls.tapCardOnReader(uid));
}
