import { bytesToHex, hexToBytes } from "@naqra/domain/bytes";
import {
  createPacketCodec,
  encodePacket,
} from "../../../../mobile/src/adapters/cardReader/bluetooth/acr1555uFraming.js";
import {
  GET_UID_COMMAND,
  POWER_ON_COMMAND,
  decodeResponse,
  encodeCommand,
} from "../../../../mobile/src/adapters/cardReader/bluetooth/ccidMessages.js";

// From payload_test.go in github.com/nvx/go-acr1555ble.
const PUBLISHED_PACKET = "5500000F0004056B050000000000000000E000007700F7AA";
const PUBLISHED_MESSAGE = "6B050000000000000000E000007700";
// Derived from the packet layout.
const POWER_ON_PACKET = "5500000A0000006200000000000000000068AA";
const POWER_ON_MESSAGE = "62000000000000000000";
const GET_UID_PACKET = "5500000F0001016F050000000001000000FFCA00000051AA";
const FRAGMENTS = ["5500000F0000006B050000000000000000E081AA", "5500000F0001000000770079AA"];

function formatHex(bytes) {
  return bytesToHex(bytes).toUpperCase();
}

function decodeNotifications(notifications) {
  const codec = createPacketCodec({ mtu: 23 });
  return notifications.flatMap((hex) => codec.decodeNotification(hexToBytes(hex))).map(formatHex);
}

test("encodes the published vector", () => {
  const data = hexToBytes(PUBLISHED_MESSAGE);

  const packet = encodePacket({ data, messageLength: 15, hostSequence: 4, readerSequence: 5 });

  expect(formatHex(packet)).toBe(PUBLISHED_PACKET);
});

test("encodes power-on as the first packet of a connection", () => {
  const packets = createPacketCodec({ mtu: 247 }).encodeMessage(encodeCommand(POWER_ON_COMMAND, 0));

  expect(packets.map(formatHex)).toEqual([POWER_ON_PACKET]);
});

test("encodes get-UID with both sequences advanced after one exchange", () => {
  const codec = createPacketCodec({ mtu: 247 });
  codec.encodeMessage(encodeCommand(POWER_ON_COMMAND, 0));
  codec.decodeNotification(hexToBytes(PUBLISHED_PACKET));

  const packets = codec.encodeMessage(encodeCommand(GET_UID_COMMAND, 1));

  expect(packets.map(formatHex)).toEqual([GET_UID_PACKET]);
});

test("splits a message into packets of at most MTU - 3 bytes", () => {
  const packets = createPacketCodec({ mtu: 23 }).encodeMessage(hexToBytes(PUBLISHED_MESSAGE));

  expect(packets.map(formatHex)).toEqual(FRAGMENTS);
});

test("decodes the published vector", () => {
  expect(decodeNotifications([PUBLISHED_PACKET])).toEqual([PUBLISHED_MESSAGE]);
});

test("reassembles a fragmented message", () => {
  expect(decodeNotifications(FRAGMENTS)).toEqual([PUBLISHED_MESSAGE]);
});

test("decodes two packets joined in one notification", () => {
  expect(decodeNotifications([PUBLISHED_PACKET + POWER_ON_PACKET])).toEqual([
    PUBLISHED_MESSAGE,
    POWER_ON_MESSAGE,
  ]);
});

test("decodes data that contains the start and stop bytes", () => {
  expect(decodeNotifications(["55000002000000AA55FDAA"])).toEqual(["AA55"]);
});

test.each([
  ["a wrong start byte", PUBLISHED_PACKET.replace(/^55/, "54")],
  ["a wrong checksum", PUBLISHED_PACKET.replace(/F7AA$/, "F6AA")],
  ["a wrong stop byte", PUBLISHED_PACKET.replace(/AA$/, "AB")],
  ["a truncated packet", PUBLISHED_PACKET.slice(0, 30)],
  ["a truncated header", "5500"],
  ["a message without its last fragment", FRAGMENTS[0]],
])("discards %s and decodes the next packet", (_description, notification) => {
  expect(decodeNotifications([notification, POWER_ON_PACKET])).toEqual([POWER_ON_MESSAGE]);
});

test.each([
  ["00", { isSuccess: true, isCardPresent: true }],
  ["01", { isSuccess: true, isCardPresent: true }],
  ["02", { isSuccess: true, isCardPresent: false }],
  ["42", { isSuccess: false, isTimeExtension: false }],
  ["80", { isSuccess: false, isTimeExtension: true }],
])("decodes CCID status byte %s", (statusByte, expectedFields) => {
  const response = decodeResponse(hexToBytes(`81000000000007${statusByte}0000`));

  expect(response).toMatchObject({ sequence: 7, ...expectedFields });
});

test("decodes CCID type 53 as a reader error", () => {
  expect(decodeResponse(hexToBytes("53000000000000000000")).isReaderError).toBe(true);
});

test.each([
  ["its header", "8100"],
  ["its declared payload", "8002000000000700000090"],
])("rejects a CCID response shorter than %s", (_description, hex) => {
  expect(decodeResponse(hexToBytes(hex))).toBeNull();
});
