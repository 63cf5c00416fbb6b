import { fireEvent, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal } from "react-native";
import { device, runUntilIdle } from "./device.js";
import { listScreenTexts, normalizeScreenText } from "./screenText.js";

const BUTTON_ROLES = /^(button|radio|switch)$/;

/** An open dialog covers the screen. */
function queryButtons(options) {
  const modal = screen.UNSAFE_queryByType(Modal);
  return (modal ? within(modal) : screen).queryAllByRole(BUTTON_ROLES, options);
}

/** Returns the first button with the label or text `name`. */
export function getButton(name) {
  const [button] = queryButtons({ name });
  if (!button) throw new Error(`No button ${name} on: ${listScreenTexts().join(" | ")}`);
  return button;
}

/** Returns the label, or else the first text, of each button. */
export function listButtonNames() {
  return queryButtons().map((button) =>
    normalizeScreenText(
      button.props.accessibilityLabel ?? within(button).getAllByText(/./)[0].props.children,
    ),
  );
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
