import { bleMock } from "../support/bleModuleMock.js";
import { UID, registerCardReaderHooks, startCardReader } from "../support/cardReaderHarness.js";

const KEYBOARD_READER = { profile: "keyboard", id: "keyboard", name: "Keyboard reader" };

registerCardReaderHooks();

async function submitLine(text, { isByteOrderReversed = false } = {}) {
  const { cardReader, reads } = await startCardReader();
  cardReader.setExternalReader({ ...KEYBOARD_READER, isByteOrderReversed });
  cardReader.submitKeyboardInput(text);
  return reads;
}

test("is ready without a Bluetooth client", async () => {
  const { cardReader } = await startCardReader();

  cardReader.setExternalReader(KEYBOARD_READER);

  expect(cardReader.getState().externalStatus).toBe("ready");
  expect(bleMock.isClientCreated).toBe(false);
});

test.each([
  ["lower-case hexadecimal", "04a1b2c3d4e5f6"],
  ["colon-separated bytes", "04:A1:B2:C3:D4:E5:F6"],
  ["the Arabic layout", "04ش1لا2ؤ3ي4ث5ب6"],
  ["the Arabic layout with a ligature", "04ش1\uFEFB2ؤ3ي4ث5ب6"],
  ["the Arabic layout with Arabic-Indic digits", "٠٤ش١لا٢ؤ٣ي٤ث٥ب٦"],
  ["the shifted Arabic layout", "04\u06501لآ2}3]4\u064F5[6"],
  ["the shifted Arabic layout with a ligature", "04\u06501\uFEF52}3]4\u064F5[6"],
  ["Apple's Arabic layout", "٠٤ش١ز٢ذ٣ي٤ث٥ب٦"],
  ["the Hebrew layout", "04ש1נ2ב3ג4ק5כ6"],
])("decodes %s", async (_description, text) => {
  expect(await submitLine(text)).toEqual([{ uid: UID, isExternal: true }]);
});

test.each([
  ["a 10-digit decimal number", "0439041028"],
  ["a truncated UID", "04A1B2C3D4E5F"],
  ["a letter outside A-F", "04A1B2C3D4E5س6"],
])("delivers unreadable_card for %s", async (_description, text) => {
  expect(await submitLine(text)).toEqual([{ errorCode: "unreadable_card", isExternal: true }]);
});

test("ignores an empty line", async () => {
  expect(await submitLine("")).toEqual([]);
});

test("applies isByteOrderReversed", async () => {
  expect(await submitLine("F6E5D4C3B2A104", { isByteOrderReversed: true })).toEqual([
    { uid: UID, isExternal: true },
  ]);
});

test.each([false, true])(
  "orders an ISO 15693 UID by its E0 prefix when isByteOrderReversed is %s",
  async (isByteOrderReversed) => {
    const reads = await submitLine("AD3C117E000104E0", { isByteOrderReversed });

    expect(reads).toEqual([{ uid: "E00401007E113CAD", isExternal: true }]);
  },
);
