import { encodeAscii } from "@naqra/domain/bytes";
import { createUidLineDecoder } from "../../../../mobile/src/adapters/cardReader/bluetooth/nordicUartFraming.js";

const UID = "04A1B2C3D4E5F6";

function decodeNotifications(notifications) {
  const decodeNotification = createUidLineDecoder();
  return notifications.flatMap((text) => decodeNotification(encodeAscii(text)));
}

test.each(["\r", "\n", "\r\n"])("accepts %j as the terminator", (terminator) => {
  expect(decodeNotifications([UID + terminator])).toEqual([UID]);
});

test("returns nothing before the terminator", () => {
  expect(decodeNotifications([UID])).toEqual([]);
});

test("reassembles a fragmented line", () => {
  expect(decodeNotifications(["04:a1:b2:c3", ":d4:e5:f6\r", "\n"])).toEqual([UID]);
});

test("decodes two lines joined in one notification", () => {
  expect(decodeNotifications([`${UID}\n1A2B3C04\n`])).toEqual([UID, "1A2B3C04"]);
});

test("returns null for a corrupt line and decodes the next", () => {
  expect(decodeNotifications(["04A1\xFF\x00C3\n", `${UID}\n`])).toEqual([null, UID]);
});

test("rejects an overlong line that ends with a valid UID", () => {
  expect(decodeNotifications([" ".repeat(200), `${UID}\n`])).toEqual([null]);
});
