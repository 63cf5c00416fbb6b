// Packet layout, as documented by github.com/nvx/go-acr1555ble:
//   55 | slot | message length (2, big-endian) | 00 | host sequence | reader sequence |
//   data | XOR of all bytes after 55 | AA
// A message longer than one packet is split, and every fragment carries the total message length.

const START_BYTE = 0x55;
const STOP_BYTE = 0xaa;
const CONTACTLESS_SLOT = 0x00;
const HEADER_LENGTH = 7;
const TRAILER_LENGTH = 2;
const OVERHEAD_LENGTH = HEADER_LENGTH + TRAILER_LENGTH;
const ATT_HEADER_LENGTH = 3;

function computeChecksum(bytes) {
  return bytes.reduce((checksum, byte) => checksum ^ byte, 0);
}

export function encodePacket({ data, messageLength, hostSequence, readerSequence }) {
  const body = [
    CONTACTLESS_SLOT,
    messageLength >> 8,
    messageLength & 0xff,
    0x00,
    hostSequence & 0xff,
    readerSequence & 0xff,
    ...data,
  ];
  return Uint8Array.of(START_BYTE, ...body, computeChecksum(body), STOP_BYTE);
}

function isValidPacket(packet) {
  const [checksum, stopByte] = packet.slice(-TRAILER_LENGTH);
  return (
    packet.length > OVERHEAD_LENGTH &&
    packet[0] === START_BYTE &&
    stopByte === STOP_BYTE &&
    checksum === computeChecksum(packet.slice(1, -TRAILER_LENGTH))
  );
}

/** Converts between messages and the packets of one connection, counting both directions from 0. */
export function createPacketCodec({ mtu }) {
  const maxDataLength = mtu - ATT_HEADER_LENGTH - OVERHEAD_LENGTH;
  let hostSequence = 0;
  let readerSequence = 0;
  let partialMessage = [];
  let expectedLength = 0;

  /** Returns the packets to write, in order. */
  function encodeMessage(message) {
    const packets = [];
    for (let offset = 0; offset < message.length; offset += maxDataLength) {
      const data = message.slice(offset, offset + maxDataLength);
      packets.push(
        encodePacket({ data, messageLength: message.length, hostSequence, readerSequence }),
      );
      hostSequence += 1;
    }
    return packets;
  }

  /** Returns completed messages. A corrupt packet drops its message and the rest of `bytes`. */
  function decodeNotification(bytes) {
    const messages = [];
    let offset = 0;
    while (offset < bytes.length) {
      const messageLength = (bytes[offset + 2] << 8) | bytes[offset + 3];
      if (messageLength !== expectedLength) {
        expectedLength = messageLength;
        partialMessage = [];
      }
      // A packet ends with its message or with the notification, whichever is first.
      const missingLength = messageLength - partialMessage.length;
      const packet = bytes.slice(offset, offset + OVERHEAD_LENGTH + missingLength);
      if (!isValidPacket(packet)) {
        partialMessage = [];
        break;
      }

      offset += packet.length;
      readerSequence += 1;
      partialMessage.push(...packet.slice(HEADER_LENGTH, -TRAILER_LENGTH));
      if (partialMessage.length === messageLength) {
        messages.push(Uint8Array.from(partialMessage));
        partialMessage = [];
      }
    }
    return messages;
  }

  return { encodeMessage, decodeNotification };
}
