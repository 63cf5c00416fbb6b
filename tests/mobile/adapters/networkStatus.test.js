import { DeviceEventEmitter } from "react-native";
import { createNetworkStatus } from "../../../mobile/src/adapters/createNetworkStatus.js";

// Replaces only the native module. The library's JavaScript runs unmodified.
jest.mock("@react-native-community/netinfo", () => {
  Object.assign(jest.requireActual("react-native").NativeModules.RNCNetInfo, {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: "unknown", isConnected: false }),
  });
  return jest.requireActual("@react-native-community/netinfo");
});

let listener;
let unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  listener = jest.fn();
  unsubscribe = createNetworkStatus().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});

function emitNetworkState(state) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
}

test("reports each link change as a boolean", () => {
  emitNetworkState({ type: "wifi", isConnected: true });
  emitNetworkState({ type: "none", isConnected: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("reports a switch from Wi-Fi to mobile data", () => {
  emitNetworkState({ type: "wifi", isConnected: true });
  emitNetworkState({ type: "cellular", isConnected: true });

  expect(listener.mock.calls).toEqual([[true], [true]]);
});

test("reports a LAN without internet access as connected", () => {
  emitNetworkState({ type: "wifi", isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test.each([null, false])("ignores the unknown type with isConnected %s", (isConnected) => {
  emitNetworkState({ type: "unknown", isConnected });

  expect(listener).not.toHaveBeenCalled();
});

test("sends no reachability probe", async () => {
  emitNetworkState({ type: "wifi", isConnected: true });
  await jest.advanceTimersByTimeAsync(120_000);

  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test("stops reporting after unsubscribe", () => {
  unsubscribe();

  emitNetworkState({ type: "wifi", isConnected: true });

  expect(listener).not.toHaveBeenCalled();
});
