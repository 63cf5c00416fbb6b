import { PermissionsAndroid } from "react-native";
import { BLE_ERROR_CODES, bleMock } from "../support/bleModuleMock.js";
import {
  UART_READER,
  UART_SERVICE_UUID,
  UID,
  flushPromises,
  foregroundApp,
  registerCardReaderHooks,
  setBluetoothPermission,
  startCardReader,
} from "../support/cardReaderHarness.js";
import { nfcMock } from "../support/nfcModuleMock.js";
import { RECONNECT_BACKOFF } from "../../../../mobile/src/adapters/cardReader/bluetooth/maintainReaderConnection.js";
import { CONNECT_TIMEOUT_MS } from "../../../../mobile/src/adapters/cardReader/bluetooth/openReaderConnection.js";

const { baseDelayMs, maxDelayMs } = RECONNECT_BACKOFF;

registerCardReaderHooks();

beforeEach(() => {
  bleMock.serviceUuid = UART_SERVICE_UUID;
});

async function pairReader() {
  const { cardReader, reads } = await startCardReader();
  const statuses = [];
  cardReader.subscribeToState(({ externalStatus }) => statuses.push(externalStatus));
  cardReader.setExternalReader(UART_READER);
  await flushPromises();
  return { cardReader, reads, statuses };
}

function notifyUid(uid) {
  bleMock.notifyCharacteristic("6e400003-b5a3-f393-e0a9-e50e24dcca9e", Buffer.from(`${uid}\r\n`));
}

test("reports connecting and then ready", async () => {
  const { statuses } = await pairReader();

  expect(statuses).toEqual(["connecting", "ready"]);
});

test("delivers a notified UID", async () => {
  const { reads } = await pairReader();

  notifyUid(UID);

  expect(reads).toEqual([{ uid: UID, isExternal: true }]);
});

test("keeps phone NFC working, unaffected by the reader's byte order", async () => {
  const { cardReader, reads } = await pairReader();
  cardReader.setExternalReader({ ...UART_READER, isByteOrderReversed: true });
  cardReader.startSession({ message: "3.500 JD" });
  await flushPromises();

  nfcMock.tapTag({ id: UID });
  await flushPromises();

  expect(reads).toEqual([{ uid: UID, isExternal: false }]);
});

test("applies a new isByteOrderReversed without reconnecting", async () => {
  const { cardReader, reads } = await pairReader();

  cardReader.setExternalReader({ ...UART_READER, isByteOrderReversed: true });
  await flushPromises();
  notifyUid("F6E5D4C3B2A104");

  expect(reads).toEqual([{ uid: UID, isExternal: true }]);
  expect(bleMock.connectCount).toBe(1);
});

test("stays lost through failed attempts until the reader is back in range", async () => {
  const { statuses } = await pairReader();

  bleMock.isInRange = false;
  bleMock.dropConnection();
  await jest.advanceTimersByTimeAsync(600_000);
  bleMock.isInRange = true;
  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS + maxDelayMs);

  expect(statuses).toEqual(["connecting", "ready", "lost", "ready"]);
});

test("delivers a UID after reconnecting", async () => {
  const { reads } = await pairReader();
  bleMock.dropConnection();
  await jest.advanceTimersByTimeAsync(baseDelayMs);

  notifyUid(UID);

  expect(reads).toEqual([{ uid: UID, isExternal: true }]);
});

test("doubles the retry delay after each failure", async () => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  bleMock.serviceUuid = "0000180f-0000-1000-8000-00805f9b34fb";
  await pairReader();

  // Retries follow delays of 500, 1000 and 2000 ms. The next delay is 4000 ms.
  await jest.advanceTimersByTimeAsync(7000);

  expect(bleMock.connectCount).toBe(4);
});

test("never reports ready for a device without the profile's service", async () => {
  bleMock.serviceUuid = "0000180f-0000-1000-8000-00805f9b34fb";

  const { statuses } = await pairReader();

  expect(statuses).toEqual(["connecting", "lost"]);
});

test("reconnects when notifications fail on an open link", async () => {
  await pairReader();

  bleMock.failMonitors(BLE_ERROR_CODES.notifyFailed);
  await jest.advanceTimersByTimeAsync(baseDelayMs);

  expect(bleMock.connectCount).toBe(2);
});

test("reports bluetooth_off while Bluetooth is off", async () => {
  const { cardReader } = await pairReader();

  bleMock.setState("PoweredOff");
  await jest.advanceTimersByTimeAsync(maxDelayMs);

  expect(cardReader.getState().externalStatus).toBe("bluetooth_off");
});

test("connects as soon as Bluetooth is switched on", async () => {
  bleMock.state = "PoweredOff";
  const { cardReader } = await pairReader();

  bleMock.setState("PoweredOn");
  await flushPromises();

  expect(cardReader.getState().externalStatus).toBe("ready");
});

test("reports bluetooth_denied without prompting", async () => {
  setBluetoothPermission(false);

  const { cardReader } = await pairReader();

  expect(cardReader.getState().externalStatus).toBe("bluetooth_denied");
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test("connects on foreground after permission is granted in settings", async () => {
  setBluetoothPermission(false);
  const { cardReader } = await pairReader();

  setBluetoothPermission(true);
  await foregroundApp();

  expect(cardReader.getState().externalStatus).toBe("ready");
});

test("keeps an open connection on foreground", async () => {
  await pairReader();

  await foregroundApp();

  expect(bleMock.connectCount).toBe(1);
});

test("setExternalReader(null) disconnects permanently", async () => {
  const { cardReader, statuses } = await pairReader();

  cardReader.setExternalReader(null);
  await jest.advanceTimersByTimeAsync(maxDelayMs);

  expect(statuses).toEqual(["connecting", "ready", "none"]);
  expect(bleMock.isConnected).toBe(false);
});

test("setExternalReader(null) cancels a pending connection attempt", async () => {
  bleMock.isInRange = false;
  const { cardReader, statuses } = await pairReader();

  cardReader.setExternalReader(null);
  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS + maxDelayMs);

  expect(statuses).toEqual(["connecting", "none"]);
  expect(bleMock.connectCount).toBe(1);
});
