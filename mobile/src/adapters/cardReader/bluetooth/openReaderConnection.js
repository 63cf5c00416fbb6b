import { fromByteArray, toByteArray } from "base64-js";
import { ignoreNativeError } from "../../nativeErrors.js";
import { applyTimeout } from "../timers.js";
import { READER_PROFILES, hasService } from "./readerProfiles.js";

export const CONNECT_TIMEOUT_MS = 10_000;
const DISCOVERY_TIMEOUT_MS = 10_000;
// Applies to Android only. iOS negotiates the MTU itself.
const REQUESTED_MTU = 247;

/**
 * Makes one connection attempt and runs the reader's profile on it. Calls `onFailure` at most once.
 * Returns a function that closes the connection, after which no callback is called.
 */
export function openReaderConnection({ bleManager, reader, presenceTracker, onReady, onFailure }) {
  const { serviceUuid, readCards } = READER_PROFILES[reader.profile];
  const subscriptions = [];
  let isOpen = true;

  function cancelDeviceConnection() {
    // Rejects when the device is already disconnected.
    bleManager.cancelDeviceConnection(reader.id).catch(ignoreNativeError);
  }

  function closeConnection() {
    if (isOpen) {
      isOpen = false;
      subscriptions.forEach((subscription) => subscription.remove());
      cancelDeviceConnection();
    }
  }

  function failConnection() {
    if (isOpen) {
      closeConnection();
      onFailure();
    }
  }

  function guardCallback(callback) {
    return (...args) => {
      if (isOpen) {
        callback(...args);
      }
    };
  }

  function monitorCharacteristic(characteristicUuid, onBytes) {
    const handleNotification = guardCallback((error, characteristic) => {
      if (error) {
        failConnection();
      } else {
        onBytes(toByteArray(characteristic.value ?? ""));
      }
    });
    subscriptions.push(
      bleManager.monitorCharacteristicForDevice(
        reader.id,
        serviceUuid,
        characteristicUuid,
        handleNotification,
      ),
    );
  }

  async function writeCharacteristic(characteristicUuid, bytes) {
    // A late write would otherwise reach the next connection to the same device.
    if (!isOpen) {
      throw new Error(`Cannot write characteristic ${characteristicUuid} on a closed connection`);
    }
    await bleManager.writeCharacteristicWithoutResponseForDevice(
      reader.id,
      serviceUuid,
      characteristicUuid,
      fromByteArray(bytes),
    );
  }

  async function runConnection() {
    await bleManager.connectToDevice(reader.id, {
      timeout: CONNECT_TIMEOUT_MS,
      requestMTU: REQUESTED_MTU,
    });
    if (!isOpen) {
      // On Android, closeConnection can run before the library issues the native connect call.
      cancelDeviceConnection();
      return;
    }
    subscriptions.push(bleManager.onDeviceDisconnected(reader.id, failConnection));

    const discovery = bleManager.discoverAllServicesAndCharacteristicsForDevice(reader.id);
    const device = await applyTimeout(discovery, DISCOVERY_TIMEOUT_MS);
    if (!hasService(device, serviceUuid)) {
      throw new Error(`The device does not provide service ${serviceUuid}`);
    }
    if (isOpen) {
      await readCards({
        connection: {
          mtu: device.mtu,
          isOpen: () => isOpen,
          monitorCharacteristic,
          writeCharacteristic,
        },
        onReady: guardCallback(onReady),
        onDetection: guardCallback(presenceTracker.reportDetection),
        onRestingCard: guardCallback(presenceTracker.reportRestingCard),
        onEmptyField: guardCallback(presenceTracker.reportEmptyField),
      });
    }
  }

  runConnection().catch((error) => {
    failConnection();
    ignoreNativeError(error);
  });
  return closeConnection;
}
