import { BleErrorCode, BleManager, ScanMode, State } from "react-native-ble-plx";
import { handleNativeError, ignoreNativeError } from "../../nativeErrors.js";
import { requestScanPermission } from "./bluetoothPermissions.js";
import { identifyReader } from "./readerProfiles.js";

const ERROR_CODE_BY_BLUETOOTH_STATE = {
  [State.PoweredOff]: "bluetooth_off",
  [State.Unauthorized]: "bluetooth_denied",
  [State.Unsupported]: "bluetooth_unsupported",
};

const ERROR_CODE_BY_BLE_ERROR_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: "bluetooth_off",
  [BleErrorCode.BluetoothUnauthorized]: "bluetooth_denied",
  [BleErrorCode.BluetoothUnsupported]: "bluetooth_unsupported",
  [BleErrorCode.LocationServicesDisabled]: "location_off",
};

/** Reports each supported reader once, until the first error or a call of the returned function. */
export function scanForReaders({ onReader, onError }) {
  const reportedIds = new Set();
  let bleManager = null;
  let stateSubscription = null;
  let isScanning = false;
  let isStopped = false;

  function stopScan() {
    isStopped = true;
    stateSubscription?.remove();
    if (isScanning) {
      isScanning = false;
      bleManager.stopDeviceScan().catch(ignoreNativeError);
    }
  }

  function failScan(errorCode) {
    if (!isStopped) {
      stopScan();
      onError(errorCode);
    }
  }

  function handleError(error) {
    failScan(ERROR_CODE_BY_BLE_ERROR_CODE[error.errorCode] ?? "scan_failed");
  }

  function handleScanResult(error, device) {
    if (error) {
      handleError(error);
      return;
    }
    const reader = identifyReader(device);
    if (reader && !reportedIds.has(reader.id)) {
      reportedIds.add(reader.id);
      onReader(reader);
    }
  }

  function handleStateChange(state) {
    if (state in ERROR_CODE_BY_BLUETOOTH_STATE) {
      failScan(ERROR_CODE_BY_BLUETOOTH_STATE[state]);
    } else if (state === State.PoweredOn && !isScanning) {
      isScanning = true;
      // No service filter: a reader may advertise only its name.
      bleManager
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, handleScanResult)
        .catch(handleNativeError(handleError));
    }
  }

  async function startScan() {
    if (!(await requestScanPermission())) {
      failScan("bluetooth_denied");
    } else if (!isStopped) {
      bleManager = new BleManager();
      stateSubscription = bleManager.onStateChange(handleStateChange, true);
    }
  }

  startScan().catch(handleNativeError(handleError));
  return stopScan;
}
