import { FAKE_READERS } from "../../../dev/fakes/createFakeCardReader.js";
import { advanceTime, device, launchApp, restartApp, setNetworkMode } from "./device.js";
import { fillFields, pressButton, pressKeys, tapCard } from "./userActions.js";
import { createVenueWithCard } from "./venueData.js";

const SEARCH_DEBOUNCE_MS = 200;
const MAX_SYNC_BACKOFF_MS = 60_000;

/** The PIN of every staff member of a test venue. */
export const TEST_PIN = "739153";
export const SYNC_INTERVAL_MS = 15_000;
export const UNKNOWN_CARD = { uid: "04DEADBEEF0001" };
export const BANK_CARD = { uid: "08A1B2C3" };

/** Launches the app as the device `binding`, with its staff member signed in. */
export function openHomeScreen(binding, externalReader = null) {
  const preferences = { language: "en", externalReader };
  return launchApp({ binding, staffId: binding.staffId, preferences });
}

export async function restartAndUnlock() {
  await restartApp();
  await pressKeys(TEST_PIN);
}

/** Ends an outage that NetInfo does not report, and waits for the next sync. */
export async function restoreInternet() {
  await setNetworkMode("online");
  await advanceTime(MAX_SYNC_BACKOFF_MS);
}

/** Like `openHomeScreen`, but through PIN lock. */
export async function launchAndUnlock(binding, externalReader = null) {
  await launchApp({ binding, preferences: { language: "en", externalReader } });
  await pressKeys(TEST_PIN);
}

async function openRole(role, { hasReader, entersPin, ...options } = {}) {
  const fixture = await createVenueWithCard(options);
  const openDevice = entersPin ? launchAndUnlock : openHomeScreen;
  await openDevice(fixture.venue[role], hasReader ? FAKE_READERS.standard : null);
  return fixture;
}

export const openStand = (options) => openRole("stand", options);
export const openEntrance = (options) => openRole("entrance", options);
export const openDashboard = (options) => openRole("manager", options);

export async function signIn({ email, password }) {
  await fillFields({ Email: email, Password: password });
  await pressButton("Sign in");
}

export function fillNewPin(pin) {
  return fillFields({ "PIN (6 digits)": pin, "Repeat the PIN": pin });
}

export async function submitStandSetup({ standName, pin }) {
  await fillFields({ "Stand name": standName, "Seller's name": "Rania" });
  await fillNewPin(pin);
  await pressButton("Start selling");
}

export async function fillAmountField(label, amountText) {
  await pressButton(new RegExp(`^${label}: `));
  await pressKeys(amountText);
  await pressButton("Done");
}

export async function armCharge(amountText) {
  await pressKeys(amountText);
  await pressButton("Arm");
}

export async function chargeCard(card, amountText) {
  await armCharge(amountText);
  await tapCard(card);
}

export function dismissResult() {
  return pressButton(/^Tap anywhere/);
}

/** Ends on Keypad, in airplane mode, with a charge of 3.500 in the queue. */
export async function openStandWithQueue(options) {
  const fixture = await openStand(options);
  await setNetworkMode("airplane");
  await chargeCard(fixture.card, "3.5");
  await dismissResult();
  return fixture;
}

export async function enterTopup(card, amountText) {
  await tapCard(card);
  await pressButton("Top up");
  await pressKeys(amountText);
}

export async function topUpCard(card, amountText) {
  await enterTopup(card, amountText);
  await pressButton(/^Confirm/);
}

export async function searchCards(query) {
  await fillFields({ Search: query });
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export async function findLostCard(query) {
  await pressButton("Replace card");
  await searchCards(query);
  await pressButton("Card A-0001");
}

export async function countCash(amountText) {
  await pressButton("Close the day");
  await fillAmountField("Counted cash", amountText);
}

export function getSharedCsvLines() {
  const { bytes } = device.adapters.sharing.sharedFiles.at(-1);
  return Buffer.from(bytes).toString().trim().split(/\r?\n/);
}

export async function reverseMovement(reason) {
  await pressButton("Reverse");
  await fillFields({ Reason: reason });
  await pressButton("Confirm reversal");
}
