import {
  applyAmountKey,
  BACKSPACE_KEY,
  countUntypedCharacters,
} from "../../../mobile/src/utils/amountInput.js";
import { createPinFormSchema } from "../../../mobile/src/utils/createPinFormSchema.js";
import { formatCountdown } from "../../../mobile/src/utils/formatCountdown.js";
import { isolateText } from "../../../mobile/src/utils/language.js";
import { formatPercent, parsePercent } from "../../../mobile/src/utils/percent.js";

describe("applyAmountKey", () => {
  test.each([
    ["drops a leading zero", "005", 3, "5"],
    ["starts a fraction with a zero", ".5", 3, "0.5"],
    ["ignores a second decimal point", "3.5.1", 3, "3.51"],
    ["ignores a fourth JOD decimal", "1.2345", 3, "1.234"],
    ["ignores a third ILS decimal", "1.234", 2, "1.23"],
    ["ignores a sixth integer digit", "123456.7", 3, "12345.7"],
    ["deletes the last character", ["3", ".", BACKSPACE_KEY], 3, "3"],
    ["deletes nothing from an empty amount", [BACKSPACE_KEY], 3, ""],
  ])("%s", (_title, keys, fractionDigits, expectedText) => {
    let text = "";

    for (const key of keys) text = applyAmountKey(text, key, { fractionDigits });

    expect(text).toBe(expectedText);
  });
});

test.each([
  ["5", 4],
  ["3.", 3],
  ["3.5", 2],
  ["3.500", 0],
])("the JOD amount %s leaves %i characters untyped", (text, expectedCount) => {
  expect(countUntypedCharacters(text, 3)).toBe(expectedCount);
});

test.each([
  [60, "1:00"],
  [9, "0:09"],
])("%i seconds are formatted as %s", (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

describe("isolateText", () => {
  test.each([
    ["Toys", "ar"],
    ["ألعاب", "en"],
    ["−2.000", "ar"],
  ])("isolates %s in an %s sentence", (text, language) => {
    expect(isolateText(text, language)).toBe(`\u2068${text}\u2069`);
  });

  test.each([
    ["Toys", "en"],
    ["ألعاب", "ar"],
    ["2.000", "ar"],
  ])("leaves %s unchanged in an %s sentence", (text, language) => {
    expect(isolateText(text, language)).toBe(text);
  });
});

describe("percentages", () => {
  test.each([
    [0, "0"],
    [5, "0.05"],
    [1000, "10"],
    [1250, "12.5"],
    [10_000, "100"],
  ])("%i basis points are formatted as %s", (basisPoints, expectedText) => {
    expect(formatPercent(basisPoints)).toBe(expectedText);
  });

  test.each([
    ["0.29", 29],
    [" 12,5 ", 1250],
    ["١٢٫٥", 1250],
    ["1.234", null],
    ["-1", null],
    ["", null],
  ])("%j is parsed as %s", (text, expectedBasisPoints) => {
    expect(parsePercent(text)).toBe(expectedBasisPoints);
  });
});

test.each([
  ["123456", "١٢٣٤٥٦", true],
  ["123456", "123457", false],
  ["1234567", "1234567", false],
  ["12345a", "12345a", false],
])("the PIN %s repeated as %s is valid: %s", (pin, pinConfirmation, isValid) => {
  expect(createPinFormSchema({}).safeParse({ pin, pinConfirmation }).success).toBe(isValid);
});
