import { DeviceEventEmitter, NativeModules } from "react-native";

// Replaces only the native module of react-native-ble-plx, with one peripheral in range. The
// library's JavaScript runs unmodified.

export const BLE_ERROR_CODES = {
  cancelled: 2,
  timedOut: 3,
  disconnected: 201,
  notConnected: 205,
  notifyFailed: 403,
  scanFailed: 600,
  locationOff: 601,
};

export const PERIPHERAL_ID = "C4:4F:33:12:9A:01";

function createNativeError(errorCode) {
  return new Error(JSON.stringify({ errorCode }));
}

export const bleMock = {
  reset() {
    Object.assign(bleMock, {
      state: "PoweredOn",
      isClientCreated: false,
      isScanning: false,
      isInRange: true,
      isConnected: false,
      connectCount: 0,
      mtu: 23,
      serviceUuid: null,
      monitors: new Map(),
      onWrite: () => {},
      rejectPendingConnect: null,
    });
  },

  setState(state) {
    bleMock.state = state;
    DeviceEventEmitter.emit("StateChangeEvent", state);
    if (state !== "PoweredOn" && bleMock.isConnected) {
      bleMock.dropConnection();
    }
  },

  advertiseDevice(device) {
    DeviceEventEmitter.emit("ScanEvent", [
      null,
      { name: null, localName: null, serviceUUIDs: null, ...device },
    ]);
  },

  failScan(errorCode) {
    DeviceEventEmitter.emit("ScanEvent", [createNativeError(errorCode).message, null]);
  },

  notifyCharacteristic(characteristicUuid, bytes) {
    const value = Buffer.from(bytes).toString("base64");
    bleMock.monitors.forEach((monitor, transactionId) => {
      if (monitor.characteristicUuid === characteristicUuid) {
        DeviceEventEmitter.emit("ReadEvent", [null, { value }, transactionId]);
      }
    });
  },

  failMonitors(errorCode) {
    bleMock.monitors.forEach(({ reject }) => reject(createNativeError(errorCode)));
    bleMock.monitors.clear();
  },

  dropConnection() {
    bleMock.isConnected = false;
    bleMock.failMonitors(BLE_ERROR_CODES.disconnected);
    DeviceEventEmitter.emit("DisconnectionEvent", [null, { id: PERIPHERAL_ID }]);
  },
};

function assertConnected() {
  if (!bleMock.isConnected) {
    throw createNativeError(BLE_ERROR_CODES.notConnected);
  }
}

NativeModules.BlePlx = {
  ScanEvent: "ScanEvent",
  ReadEvent: "ReadEvent",
  StateChangeEvent: "StateChangeEvent",
  DisconnectionEvent: "DisconnectionEvent",
  addListener() {},
  removeListeners() {},

  createClient() {
    bleMock.isClientCreated = true;
  },
  async destroyClient() {},
  state: async () => bleMock.state,
  isDeviceConnected: async () => bleMock.isConnected,
  servicesForDevice: async () => [{ uuid: bleMock.serviceUuid }],

  async startDeviceScan() {
    bleMock.isScanning = true;
  },

  async stopDeviceScan() {
    bleMock.isScanning = false;
  },

  async connectToDevice(id, { timeout }) {
    bleMock.connectCount += 1;
    if (!bleMock.isInRange) {
      await new Promise((_resolve, reject) => {
        bleMock.rejectPendingConnect = reject;
        setTimeout(() => reject(createNativeError(BLE_ERROR_CODES.timedOut)), timeout);
      });
    }
    bleMock.isConnected = true;
    return { id, mtu: bleMock.mtu };
  },

  async cancelDeviceConnection(id) {
    bleMock.rejectPendingConnect?.(createNativeError(BLE_ERROR_CODES.cancelled));
    assertConnected();
    bleMock.dropConnection();
    return { id };
  },

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    assertConnected();
    return { id, mtu: bleMock.mtu };
  },

  monitorCharacteristicForDevice(_id, _serviceUuid, characteristicUuid, transactionId) {
    return new Promise((_resolve, reject) => {
      assertConnected();
      bleMock.monitors.set(transactionId, { characteristicUuid, reject });
    });
  },

  async cancelTransaction(transactionId) {
    bleMock.monitors.get(transactionId)?.reject(createNativeError(BLE_ERROR_CODES.cancelled));
    bleMock.monitors.delete(transactionId);
  },

  async writeCharacteristicForDevice(_id, _serviceUuid, characteristicUuid, value) {
    assertConnected();
    // A write without response is truncated to the ATT payload size.
    bleMock.onWrite(characteristicUuid, Buffer.from(value, "base64").subarray(0, bleMock.mtu - 3));
    return { value };
  },
};
