import { createUidLineDecoder } from "./nordicUartFraming.js";

const NOTIFY_CHARACTERISTIC_UUID = "6e400003-b5a3-f393-e0a9-e50e24dcca9e";

export const nordicUartProfile = {
  serviceUuid: "6e400001-b5a3-f393-e0a9-e50e24dcca9e",
  defaultName: "Nordic UART",

  async readCards({ connection, onReady, onDetection }) {
    const decodeNotification = createUidLineDecoder();
    connection.monitorCharacteristic(NOTIFY_CHARACTERISTIC_UUID, (bytes) => {
      decodeNotification(bytes).forEach((uid) => onDetection(uid));
    });
    onReady();
  },
};
