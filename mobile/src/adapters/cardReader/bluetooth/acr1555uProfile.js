import { applyTimeout, waitForDelay } from "../timers.js";
import { createPacketCodec } from "./acr1555uFraming.js";
import {
  GET_SLOT_STATUS_COMMAND,
  GET_UID_COMMAND,
  POWER_ON_COMMAND,
  decodeResponse,
  encodeCommand,
  getResponseUid,
} from "./ccidMessages.js";

export const POLL_INTERVAL_MS = 200;
// A card at the edge of the field is missing from single polls.
export const EMPTY_FIELD_POLL_COUNT = 3;
export const RESPONSE_TIMEOUT_MS = 3000;
// react-native-ble-plx does not report when notifications become enabled.
export const NOTIFICATION_SETUP_DELAY_MS = 500;

const COMMAND_CHARACTERISTIC_UUID = "00003971-817c-48df-8db2-476a8134ede0";
const RESPONSE_CHARACTERISTIC_UUID = "00003972-817c-48df-8db2-476a8134ede0";

/** Returns a function that sends one CCID command and resolves to its response. */
function createCommandSender(connection) {
  const codec = createPacketCodec({ mtu: connection.mtu });
  let nextSequence = 0;
  let pendingCommand = null;

  function handleResponse(response) {
    if (!response || !pendingCommand) {
      return;
    }
    if (response.isReaderError) {
      pendingCommand.reject(new Error(`The reader rejected command ${pendingCommand.sequence}`));
    } else if (response.sequence === pendingCommand.sequence && !response.isTimeExtension) {
      pendingCommand.resolve(response);
    }
  }

  async function writeMessage(message) {
    for (const packet of codec.encodeMessage(message)) {
      await connection.writeCharacteristic(COMMAND_CHARACTERISTIC_UUID, packet);
    }
  }

  connection.monitorCharacteristic(RESPONSE_CHARACTERISTIC_UUID, (bytes) => {
    codec.decodeNotification(bytes).map(decodeResponse).forEach(handleResponse);
  });

  return function sendCommand(command) {
    const sequence = nextSequence;
    nextSequence = (sequence + 1) % 256;
    const response = new Promise((resolve, reject) => {
      pendingCommand = { sequence, resolve, reject };
      writeMessage(encodeCommand(command, sequence)).catch(reject);
    });
    return applyTimeout(response, RESPONSE_TIMEOUT_MS);
  };
}

async function readUid(sendCommand) {
  const { isSuccess } = await sendCommand(POWER_ON_COMMAND);
  return isSuccess ? getResponseUid(await sendCommand(GET_UID_COMMAND)) : null;
}

export const acr1555uProfile = {
  serviceUuid: "00003970-817c-48df-8db2-476a8134ede0",
  defaultName: "ACR1555U",
  namePattern: /ACR1555/i,

  async readCards({ connection, onReady, onDetection, onRestingCard, onEmptyField }) {
    const sendCommand = createCommandSender(connection);
    await waitForDelay(NOTIFICATION_SETUP_DELAY_MS);

    // A card that is already present is resting: it may have been charged before a reconnect.
    const initialStatus = await sendCommand(GET_SLOT_STATUS_COMMAND);
    let uid = initialStatus.isCardPresent ? await readUid(sendCommand) : null;
    let emptyPollCount = initialStatus.isCardPresent ? 0 : 1;
    onReady();

    while (connection.isOpen()) {
      const { isCardPresent } = await sendCommand(GET_SLOT_STATUS_COMMAND);
      if (!isCardPresent) {
        emptyPollCount += 1;
        if (emptyPollCount === EMPTY_FIELD_POLL_COUNT) onEmptyField();
      } else if (emptyPollCount === 0) {
        onRestingCard(uid);
      } else {
        emptyPollCount = 0;
        uid = await readUid(sendCommand);
        onDetection(uid);
      }
      await waitForDelay(POLL_INTERVAL_MS);
    }
  },
};
