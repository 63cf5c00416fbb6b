// The native module mocks must load before the libraries, which read NativeModules on import.
import { PERIPHERAL_ID, bleMock } from "./bleModuleMock.js";
import { nfcMock } from "./nfcModuleMock.js";
import { AppState, PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createNativeCardReader } from "../../../../mobile/src/adapters/cardReader/createNativeCardReader.js";

export const UID = "04A1B2C3D4E5F6";
export const OTHER_UID = "04112233445566";
export const UART_SERVICE_UUID = "6e400001-b5a3-f393-e0a9-e50e24dcca9e";
export const UART_READER = { profile: "nordic_uart", id: PERIPHERAL_ID, name: "Bar reader" };

let appStateListeners;
let cardReader;

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function foregroundApp() {
  appStateListeners.forEach((listener) => listener("active"));
  return flushPromises();
}

export function setAndroidApiLevel(apiLevel) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

/** Android reports the permission through PermissionsAndroid, and iOS as a Bluetooth state. */
export function setBluetoothPermission(isGranted) {
  const result = isGranted ? "granted" : "never_ask_again";
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(isGranted);
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
  if (Platform.OS === "ios") {
    bleMock.state = isGranted ? "PoweredOn" : "Unauthorized";
  }
}

/** Returns a started CardReader, and the array to which a subscriber appends its reads. */
export async function startCardReader(options) {
  cardReader = createNativeCardReader();
  const reads = [];
  cardReader.subscribeToReads((read) => reads.push(read));
  await cardReader.start(options);
  return { cardReader, reads };
}

export function registerCardReaderHooks() {
  beforeEach(() => {
    jest.useFakeTimers();
    nfcMock.reset();
    bleMock.reset();
    setAndroidApiLevel(35);
    setBluetoothPermission(true);
    appStateListeners = new Set();
    jest.spyOn(AppState, "addEventListener").mockImplementation((_eventName, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });

  afterEach(async () => {
    cardReader?.setExternalReader(null);
    await flushPromises();
    await BleManager.sharedInstance?.destroy();
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}
