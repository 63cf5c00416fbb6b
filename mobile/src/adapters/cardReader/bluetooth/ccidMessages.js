import { bytesToHex } from "@naqra/domain/bytes";
import { normalizeUid } from "@naqra/domain/uid";

// CCID message layout:
//   type | payload length (4, little-endian) | slot | sequence | parameters (3) | payload

const HEADER_LENGTH = 10;
const PAYLOAD_LENGTH_OFFSET = 1;
const SEQUENCE_OFFSET = 6;
// In a response, bits 0-1 are the card status and bits 6-7 the command status.
const STATUS_OFFSET = 7;
const CARD_STATUS_ABSENT = 2;
const COMMAND_STATUS_SUCCESS = 0;
const COMMAND_STATUS_TIME_EXTENSION = 2;
const ERROR_RESPONSE_TYPE = 0x53;
const APDU_SUCCESS_STATUS = "9000";

export const GET_SLOT_STATUS_COMMAND = { type: 0x65, payload: [] };
export const POWER_ON_COMMAND = { type: 0x62, payload: [] };
export const GET_UID_COMMAND = { type: 0x6f, payload: [0xff, 0xca, 0x00, 0x00, 0x00] };

export function encodeCommand({ type, payload }, sequence) {
  const header = new DataView(new ArrayBuffer(HEADER_LENGTH));
  header.setUint8(0, type);
  header.setUint32(PAYLOAD_LENGTH_OFFSET, payload.length, true);
  header.setUint8(SEQUENCE_OFFSET, sequence);
  return Uint8Array.of(...new Uint8Array(header.buffer), ...payload);
}

/** Returns null when the length of `message` differs from the length that its header declares. */
export function decodeResponse(message) {
  if (message.length < HEADER_LENGTH) {
    return null;
  }
  const header = new DataView(message.buffer, message.byteOffset, HEADER_LENGTH);
  const payload = message.slice(HEADER_LENGTH);
  if (header.getUint32(PAYLOAD_LENGTH_OFFSET, true) !== payload.length) {
    return null;
  }

  const commandStatus = message[STATUS_OFFSET] >> 6;
  const cardStatus = message[STATUS_OFFSET] & 0b11;
  return {
    sequence: message[SEQUENCE_OFFSET],
    isReaderError: message[0] === ERROR_RESPONSE_TYPE,
    isSuccess: commandStatus === COMMAND_STATUS_SUCCESS,
    isTimeExtension: commandStatus === COMMAND_STATUS_TIME_EXTENSION,
    isCardPresent: cardStatus < CARD_STATUS_ABSENT,
    payload,
  };
}

/** Returns the UID in a response to GET_UID_COMMAND, or null when the command failed. */
export function getResponseUid({ isSuccess, payload }) {
  const hasUid = isSuccess && bytesToHex(payload.slice(-2)) === APDU_SUCCESS_STATUS;
  return hasUid ? normalizeUid(bytesToHex(payload.slice(0, -2))) : null;
}
