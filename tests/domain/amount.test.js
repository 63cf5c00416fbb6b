import assert from "node:assert/strict";
import { test } from "node:test";
import { formatAmount, formatPlainAmount, parseAmount } from "@naqra/domain/amount";
import { getCurrencySymbol } from "@naqra/domain/localeFormat";
import { formatMovementAmount } from "@naqra/domain/movementTypes";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";

for (const [text, currency, expectedMinor] of [
  ["5", "JOD", 5000],
  ["3.5", "JOD", 3500],
  ["3.", "JOD", 3000],
  ["0.001", "JOD", 1],
  ["1.005", "JOD", 1005],
  ["5", "ILS", 500],
  ["19.99", "ILS", 1999],
  ["٣.٥", "JOD", 3500],
  ["۱۲", "ILS", 1200],
]) {
  test(`parses "${text}" ${currency} as ${expectedMinor} minor units`, () => {
    assert.equal(parseAmount(text, currency), expectedMinor);
  });
}

for (const text of ["", ".", "-1", "1e3", "1,000", "1.2.3", "0x10", "9007199254740.993"]) {
  test(`returns null for the amount "${text}"`, () => {
    assert.equal(parseAmount(text, "JOD"), null);
  });
}

for (const [amountMinor, currency, expectedText] of [
  [0, "JOD", "0.000"],
  [6500, "JOD", "6.500"],
  [-50, "JOD", "-0.050"],
  [1_234_567_890, "JOD", "1,234,567.890"],
  [-123_456, "ILS", "-1,234.56"],
  [5, "ILS", "0.05"],
]) {
  test(`formats ${amountMinor} minor units of ${currency} as ${expectedText}`, () => {
    assert.equal(formatAmount(amountMinor, currency), expectedText);
  });
}

for (const amountMinor of [1.5, NaN, 2 ** 53, "100"]) {
  test(`refuses to format the ${typeof amountMinor} ${amountMinor}`, () => {
    assert.throws(() => formatAmount(amountMinor, "JOD"), RangeError);
  });
}

for (const [currency, fractionDigits] of [
  ["JOD", 3],
  ["ILS", 2],
]) {
  test(`parses every formatted ${currency} amount back to its value`, () => {
    assertProperty(
      fc.property(fc.maxSafeNat(), (amountMinor) => {
        assert.equal(parseAmount(formatPlainAmount(amountMinor, currency), currency), amountMinor);
      }),
    );
  });

  test(`formats every ${currency} amount with its exact digits and ${fractionDigits} decimals`, () => {
    assertProperty(
      fc.property(fc.maxSafeInteger(), (amountMinor) => {
        const text = formatAmount(amountMinor, currency);

        assert.match(text, new RegExp(`^-?\\d{1,3}(,\\d{3})*\\.\\d{${fractionDigits}}$`));
        assert.equal(BigInt(text.replace(/[,.]/g, "")), BigInt(amountMinor));
      }),
    );
  });

  test(`never rounds a ${currency} amount that has an extra decimal`, () => {
    assertProperty(
      fc.property(fc.nat(), fc.integer({ min: 1, max: 9 }), (amountMinor, digit) => {
        assert.equal(parseAmount(formatPlainAmount(amountMinor, currency) + digit, currency), null);
      }),
    );
  });
}

test("signs a movement's amount by its effect on the card", () => {
  const texts = ["charge", "topup", "cash_part"].map((type) =>
    formatMovementAmount({ type, amountMinor: 3500 }, "JOD"),
  );

  assert.deepEqual(texts, ["−3.500", "+3.500", "3.500"]);
});

test("returns each currency's symbol in both languages", () => {
  const symbols = ["JOD", "ILS"].flatMap((currency) =>
    ["en", "ar"].map((language) => getCurrencySymbol(currency, language)),
  );

  assert.deepEqual(symbols, ["JD", "د.أ", "₪", "₪"]);
});
