import "./support/audioModuleMock.js";
import "./support/bleModuleMock.js";
import "./support/durableStorageModuleMock.js";
import "./support/nfcModuleMock.js";
import { reloadAppAsync } from "expo";
import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import { createNativeAdapters } from "../../../mobile/src/adapters/createNativeAdapters.js";

jest.mock("@sentry/react-native", () => ({}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" }, deviceName: "Pixel 8" }));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

let adapters;

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com";
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  adapters = createNativeAdapters();
});

test("exposes the API URL, app version and device name", () => {
  expect(adapters).toMatchObject({
    apiUrl: "https://api.example.com",
    appVersion: "1.2.3",
    deviceName: "Pixel 8",
  });
});

test("createHttpClient applies the axios configuration", () => {
  expect(adapters.createHttpClient({ timeout: 10_000 }).defaults.timeout).toBe(10_000);
});

test("createWebSocket sends the token in the Authorization header", () => {
  globalThis.WebSocket = jest.fn();

  adapters.createWebSocket({ url: "wss://api.example.com/live", token: "abc" });

  expect(globalThis.WebSocket).toHaveBeenCalledWith("wss://api.example.com/live", null, {
    headers: { Authorization: "Bearer abc" },
  });
});

test.each(["success", "warning", "error"])("vibrate plays the %s feedback", async (pattern) => {
  await adapters.haptics.vibrate(pattern);

  expect(notificationAsync).toHaveBeenCalledWith(pattern);
});

test("vibrate resolves when the native call rejects", async () => {
  notificationAsync.mockRejectedValueOnce(new Error("No vibrator"));

  await expect(adapters.haptics.vibrate("success")).resolves.toBeUndefined();
});

test("keepAwake deactivates the tag that it activated", async () => {
  await adapters.keepAwake.activate();
  await adapters.keepAwake.deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});

test.each([
  ["activate", activateKeepAwakeAsync],
  ["deactivate", deactivateKeepAwake],
])("keepAwake.%s resolves when the native call rejects", async (methodName, nativeFunction) => {
  nativeFunction.mockRejectedValueOnce(new Error("The current activity is no longer available"));

  await expect(adapters.keepAwake[methodName]()).resolves.toBeUndefined();
});

test("splashScreen.hide hides the native splash screen", () => {
  adapters.splashScreen.hide();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test("restartApp reloads without forwarding a press event as the reason", () => {
  adapters.restartApp({ nativeEvent: {} });

  expect(reloadAppAsync).toHaveBeenCalledWith();
});
