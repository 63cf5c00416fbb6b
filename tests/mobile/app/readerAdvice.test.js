import { getReaderAdvice } from "../../../mobile/src/components/reader/getReaderAdvice.js";

const EXTERNAL_PROBLEMS = ["connecting", "lost", "bluetooth_off", "bluetooth_denied"];

describe.each(EXTERNAL_PROBLEMS)("with externalStatus %s", (externalStatus) => {
  test.each([
    ["ready", ["reader.fallbacks.ready"]],
    ["off", ["reader.fallbacks.off"]],
    ["unsupported", []],
  ])("nfcStatus %s adds the sentences %j", (nfcStatus, fallbackKeys) => {
    const { messageKeys } = getReaderAdvice({ nfcStatus, externalStatus });

    expect(messageKeys).toEqual([`reader.problems.${externalStatus}`, ...fallbackKeys]);
  });
});

test.each([
  ["ready", "none"],
  ["ready", "ready"],
  ["off", "ready"],
  ["unsupported", "ready"],
])("nfcStatus %s with externalStatus %s needs no advice", (nfcStatus, externalStatus) => {
  expect(getReaderAdvice({ nfcStatus, externalStatus })).toBeNull();
});

test.each([
  ["off", "none", ["enableNfc", "pair"]],
  ["unsupported", "none", ["pair"]],
  ["ready", "lost", []],
  ["off", "lost", ["enableNfc"]],
  ["unsupported", "lost", ["pair"]],
  ["off", "bluetooth_off", ["enableNfc"]],
  ["ready", "bluetooth_denied", ["openSettings"]],
  ["off", "bluetooth_denied", ["openSettings", "enableNfc"]],
  ["unsupported", "bluetooth_denied", ["openSettings"]],
])("nfcStatus %s with externalStatus %s offers %j", (nfcStatus, externalStatus, actions) => {
  expect(getReaderAdvice({ nfcStatus, externalStatus }).actions).toEqual(actions);
});
