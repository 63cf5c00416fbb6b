import { AppState } from "react-native";
import { BleManager, State } from "react-native-ble-plx";
import { getRetryDelayMs } from "../../../utils/retryDelay.js";
import { handleNativeError } from "../../nativeErrors.js";
import { hasConnectPermission } from "./bluetoothPermissions.js";
import { openReaderConnection } from "./openReaderConnection.js";

export const RECONNECT_BACKOFF = { baseDelayMs: 1000, maxDelayMs: 10_000 };

const STATUS_BY_BLUETOOTH_STATE = {
  [State.PoweredOff]: "bluetooth_off",
  [State.Unsupported]: "bluetooth_off",
  [State.Unauthorized]: "bluetooth_denied",
};

// On Android, BleManager.state() does not reflect permissions.
async function getBluetoothState(bleManager) {
  return (await hasConnectPermission()) ? bleManager.state() : State.Unauthorized;
}

/** Connects to `reader` and reconnects on failure, until the returned function is called. */
export function maintainReaderConnection({ reader, presenceTracker, onStatusChange }) {
  // The constructor returns a singleton.
  const bleManager = new BleManager();
  let disconnectedStatus = "connecting";
  let closeConnection = null;
  let failureCount = 0;
  let retryTimer;
  let isStopped = false;

  function resetConnection() {
    clearTimeout(retryTimer);
    closeConnection?.();
    closeConnection = null;
  }

  function handleReady() {
    failureCount = 0;
    disconnectedStatus = "lost";
    onStatusChange("ready");
  }

  function handleFailure() {
    resetConnection();
    failureCount += 1;
    retryTimer = setTimeout(
      updateConnection,
      getRetryDelayMs({ failureCount, ...RECONNECT_BACKOFF }),
    );
    disconnectedStatus = "lost";
    onStatusChange("lost");
  }

  function applyBluetoothState(state) {
    if (state !== State.PoweredOn) {
      resetConnection();
      onStatusChange(STATUS_BY_BLUETOOTH_STATE[state] ?? disconnectedStatus);
    } else if (!closeConnection) {
      closeConnection = openReaderConnection({
        bleManager,
        reader,
        presenceTracker,
        onReady: handleReady,
        onFailure: handleFailure,
      });
      onStatusChange(disconnectedStatus);
    }
  }

  async function updateConnection() {
    // When the state query fails, attempt a connection, whose failure schedules a retry.
    const state = await getBluetoothState(bleManager).catch(
      handleNativeError(() => State.PoweredOn),
    );
    if (!isStopped) {
      applyBluetoothState(state);
    }
  }

  const subscriptions = [
    bleManager.onStateChange(updateConnection),
    // The user may have granted the permission in system settings.
    AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        updateConnection();
      }
    }),
  ];
  onStatusChange(disconnectedStatus);
  updateConnection();

  return function disconnectReader() {
    isStopped = true;
    subscriptions.forEach((subscription) => subscription.remove());
    resetConnection();
  };
}
