import { hexToBytes } from "@naqra/domain/bytes";
import { createPacketCodec } from "../../../../mobile/src/adapters/cardReader/bluetooth/acr1555uFraming.js";
import { bleMock } from "./bleModuleMock.js";

const UUID_SUFFIX = "-817c-48df-8db2-476a8134ede0";
const STATUS = { present: 0x00, absent: 0x02, failed: 0x40, timeExtension: 0x80 };

/** Makes the mocked peripheral respond as an ACR1555U. Returns its mutable state. */
export function simulateAcr1555u() {
  const simulator = {
    cardUid: null,
    apduStatus: "9000",
    isResponsive: true,
    canPowerOn: true,
    requestsTimeExtension: false,
  };
  const codec = createPacketCodec({ mtu: bleMock.mtu });
  let isCardPowered = false;

  function sendResponse({ type, sequence, status, payload = [] }) {
    const message = Uint8Array.of(
      type,
      payload.length,
      0,
      0,
      0,
      0,
      sequence,
      status,
      0,
      0,
      ...payload,
    );
    for (const packet of codec.encodeMessage(message)) {
      bleMock.notifyCharacteristic(`00003972${UUID_SUFFIX}`, packet);
    }
  }

  function executeCommand(type) {
    if (type === 0x65) {
      isCardPowered &&= simulator.cardUid !== null;
      return { type: 0x81, status: simulator.cardUid ? STATUS.present : STATUS.absent };
    }
    if (type === 0x62) {
      isCardPowered = simulator.canPowerOn;
      return { type: 0x80, status: isCardPowered ? STATUS.present : STATUS.failed };
    }
    return isCardPowered
      ? {
          type: 0x80,
          status: STATUS.present,
          payload: hexToBytes(simulator.cardUid + simulator.apduStatus),
        }
      : { type: 0x80, status: STATUS.failed };
  }

  function handleCommand(command) {
    const response = { ...executeCommand(command[0]), sequence: command[6] };
    if (simulator.requestsTimeExtension) {
      sendResponse({ ...response, status: STATUS.timeExtension, payload: [] });
    }
    sendResponse(response);
  }

  bleMock.serviceUuid = `00003970${UUID_SUFFIX}`;
  bleMock.onWrite = (characteristicUuid, bytes) => {
    if (simulator.isResponsive && characteristicUuid === `00003971${UUID_SUFFIX}`) {
      codec.decodeNotification(bytes).forEach(handleCommand);
    }
  };
  return simulator;
}
