import { PermissionsAndroid } from "react-native";
import { BLE_ERROR_CODES, bleMock } from "../support/bleModuleMock.js";
import {
  UART_READER,
  UART_SERVICE_UUID,
  flushPromises,
  registerCardReaderHooks,
  setAndroidApiLevel,
  setBluetoothPermission,
  startCardReader,
} from "../support/cardReaderHarness.js";
import { describeOnPlatform } from "../support/describeOnPlatform.js";

const UART_DEVICE = {
  id: UART_READER.id,
  name: UART_READER.name,
  serviceUUIDs: [UART_SERVICE_UUID],
};

registerCardReaderHooks();

async function startScan() {
  const { cardReader } = await startCardReader();
  const readers = [];
  const errorCodes = [];
  const stopScan = cardReader.scanForReaders({
    onReader: (reader) => readers.push(reader),
    onError: (errorCode) => errorCodes.push(errorCode),
  });
  await flushPromises();
  return { readers, errorCodes, stopScan };
}

test("triggers no permission prompt before a scan", async () => {
  await startCardReader();

  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  expect(bleMock.isClientCreated).toBe(false);
});

test("reports a repeatedly advertised Nordic UART reader once", async () => {
  const { readers } = await startScan();

  bleMock.advertiseDevice(UART_DEVICE);
  bleMock.advertiseDevice(UART_DEVICE);

  expect(readers).toEqual([UART_READER]);
});

test("identifies an ACR1555U that advertises only its name", async () => {
  const { readers } = await startScan();

  bleMock.advertiseDevice({ id: "acr", localName: "ACR1555U-A1-000123" });

  expect(readers).toEqual([{ id: "acr", name: "ACR1555U-A1-000123", profile: "acr1555u" }]);
});

test("uses the profile's default name for an unnamed reader", async () => {
  const { readers } = await startScan();

  bleMock.advertiseDevice({ ...UART_DEVICE, name: null });

  expect(readers[0].name).toBe("Nordic UART");
});

test("ignores a device that matches no profile", async () => {
  const { readers } = await startScan();

  bleMock.advertiseDevice({ id: "speaker", name: "Speaker" });

  expect(readers).toEqual([]);
});

test("waits for PoweredOn before scanning", async () => {
  bleMock.state = "Unknown";
  await startScan();
  expect(bleMock.isScanning).toBe(false);

  bleMock.setState("PoweredOn");

  expect(bleMock.isScanning).toBe(true);
});

test("stopScan stops the native scan", async () => {
  const { stopScan } = await startScan();

  stopScan();

  expect(bleMock.isScanning).toBe(false);
});

test("does not scan when stopScan precedes the permission result", async () => {
  const { cardReader } = await startCardReader();

  const stopScan = cardReader.scanForReaders({ onReader: jest.fn(), onError: jest.fn() });
  stopScan();
  await flushPromises();

  expect(bleMock.isScanning).toBe(false);
});

test("reports bluetooth_denied when permission is denied", async () => {
  setBluetoothPermission(false);

  const { errorCodes } = await startScan();

  expect(errorCodes).toEqual(["bluetooth_denied"]);
});

test.each([
  ["PoweredOff", "bluetooth_off"],
  ["Unsupported", "bluetooth_unsupported"],
])("maps the state %s to %s", async (state, expectedCode) => {
  bleMock.state = state;

  const { errorCodes } = await startScan();

  expect(errorCodes).toEqual([expectedCode]);
});

test.each([
  ["locationOff", "location_off"],
  ["scanFailed", "scan_failed"],
])("maps the %s error to %s", async (errorName, expectedCode) => {
  const { errorCodes } = await startScan();

  bleMock.failScan(BLE_ERROR_CODES[errorName]);

  expect(errorCodes).toEqual([expectedCode]);
});

test("stops the native scan after an error", async () => {
  await startScan();

  bleMock.failScan(BLE_ERROR_CODES.scanFailed);

  expect(bleMock.isScanning).toBe(false);
});

describeOnPlatform("android", () => {
  test.each([
    [30, ["android.permission.ACCESS_FINE_LOCATION"]],
    [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
  ])("API level %i requests %j", async (apiLevel, expectedPermissions) => {
    setAndroidApiLevel(apiLevel);

    await startScan();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });
});
