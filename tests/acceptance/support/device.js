import { randomUUID } from "node:crypto";
import { act, render, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Platform } from "react-native";
import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters.js";
import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { createFakeSecureStorage } from "../../../dev/fakes/createFakeSecureStorage.js";
import { setLayoutDirection } from "../../../mobile/src/adapters/setLayoutDirection.js";
import App from "../../../mobile/src/App.js";
import { getRuntime } from "../../../mobile/src/runtime/sharedRuntime.js";
import { createPreferencesStore } from "../../../mobile/src/stores/createPreferencesStore.js";
import { createSessionStore } from "../../../mobile/src/stores/createSessionStore.js";
import { createNodeCrypto } from "../../simulation/support/connectOfflineClient.js";
import { countTexts } from "./screenText.js";
import { server } from "./serverClient.js";
import { createTransport } from "./transport.js";

// A response reaches the screen through a zero-delay timer, and that render can start a request.
const IDLE_ROUND_COUNT = 3;
const CLOCK_STEP_MS = 100;
// React's development build captures a stack for each element. Raise this to debug an app error.
const APP_STACK_TRACE_LIMIT = 1;

/** The running app's `adapters`, `controls`, `transport`, `files` and `secureItems`. */
export const device = {};

let timeMs;

/** Sets the clocks of the server and the device. It runs no timer. */
export async function setTime(time) {
  timeMs = new Date(time).getTime();
  await server.setTime(timeMs);
}

async function waitUntilIdle() {
  let idleRoundCount = 0;
  while (idleRoundCount < IDLE_ROUND_COUNT) {
    await act(async () => jest.advanceTimersByTime(1));
    const tasks = device.transport.takeNewTasks();
    if (tasks.length > 0) await act(() => Promise.allSettled(tasks));
    idleRoundCount = tasks.length > 0 ? 0 : idleRoundCount + 1;
  }
}

/** Runs `action`, and resolves when every request that it causes has ended and been rendered. */
export async function runUntilIdle(action = () => {}) {
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = APP_STACK_TRACE_LIMIT;
  try {
    await act(async () => {
      action();
    });
    await waitUntilIdle();
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}

/** Resolves once WebSocket events have put `text` on the screen. */
export async function waitForLiveText(text) {
  while (countTexts(text) === 0) {
    await act(() => device.transport.waitForSocketEvent());
    await runUntilIdle();
  }
}

/** Advances the clocks and the app's timers together. */
export async function advanceTime(durationMs) {
  const endTimeMs = timeMs + durationMs;
  await server.setTime(endTimeMs);
  await runUntilIdle(() => {
    while (timeMs < endTimeMs) {
      const stepMs = Math.min(CLOCK_STEP_MS, endTimeMs - timeMs);
      timeMs += stepMs;
      jest.advanceTimersByTime(stepMs);
    }
  });
}

/** Leaves the app and returns after `durationMs`. As on a phone, no timer runs in between. */
export async function suspendApp(durationMs) {
  await runUntilIdle(() => DeviceEventEmitter.emit("appStateChange", "background"));
  await setTime(timeMs + durationMs);
  await runUntilIdle(() => DeviceEventEmitter.emit("appStateChange", "active"));
}

export function setNetworkMode(networkMode) {
  return runUntilIdle(() => device.controls.setNetworkMode(networkMode));
}

/** Returns the ref of a host component. Jest computes no layout, so no callback is called. */
function createNodeMock() {
  return { measure() {}, measureLayout() {} };
}

async function renderApp({ files, secureItems, settings, staffId }) {
  const transport = createTransport();
  const { adapters, controls } = createFakeAdapters({
    apiUrl: server.url,
    createHttpClient: transport.createHttpClient,
    createWebSocket: transport.createWebSocket,
    files,
    secureItems,
    settings,
    setLayoutDirection,
    restartApp: jest.fn(),
    clock: { now: () => timeMs },
    uptimeClock: { now: () => timeMs },
    // Web Crypto hashes on another thread, which runUntilIdle cannot observe.
    crypto: createNodeCrypto(randomUUID),
  });
  Object.assign(device, { adapters, controls, transport, files, secureItems });
  AppState.addEventListener.mockImplementation((_type, listener) =>
    DeviceEventEmitter.addListener("appStateChange", listener),
  );
  if (staffId) getRuntime(adapters).sessionStore.getState().unlockDevice(staffId);
  render(<App adapters={adapters} />, { createNodeMock });
  await runUntilIdle();
}

/**
 * Starts a new installation. `binding` is a device of a test venue, such as `venue.stand`. With
 * `staffId`, that staff member is signed in and PIN lock is skipped.
 */
export async function launchApp({ binding, staffId, preferences = { language: "en" } } = {}) {
  const files = new Map();
  const secureItems = new Map();
  const storage = {
    fileStorage: createFakeFileStorage(files),
    secureStorage: createFakeSecureStorage(secureItems),
  };
  createPreferencesStore(storage).getState().savePreferences(preferences);
  if (binding) {
    const { token, standId } = binding;
    await createSessionStore(storage).getState().saveBinding({ token, standId });
  }
  const settings = { requiresSession: Platform.OS === "ios" };
  await renderApp({ files, secureItems, settings, staffId });
}

export function killApp() {
  screen.unmount();
  jest.clearAllTimers();
}

/** The storage is copied first, because a killed process writes nothing as it ends. */
export async function restartApp() {
  const files = new Map(device.files);
  const secureItems = new Map(device.secureItems);
  killApp();
  await renderApp({ files, secureItems, settings: device.controls.getSettings() });
}
