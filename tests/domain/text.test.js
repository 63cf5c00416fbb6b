import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { parseAmount } from "@naqra/domain/amount";
import {
  emailSchema,
  labelSchema,
  nameSchema,
  pairingCodeSchema,
  pinSchema,
  reasonSchema,
  slipRefSchema,
  uidSchema,
} from "@naqra/domain/schemas/fields";
import { compareNames, normalizeText, toSearchKey } from "@naqra/domain/text";

describe("normalizeText", () => {
  for (const [description, text, expectedText] of [
    ["removes direction marks", "\u202Bكشك\u200F 1\u202C", "كشك 1"],
    ["trims white space inside outer marks", "\u200F Tea \u200E", "Tea"],
    ["returns an empty string for marks and joiners", "\u200F\u200D \u200C\uFE0F", ""],
    ["keeps the joiner of an emoji", "👩\u200D🍳", "👩\u200D🍳"],
    ["keeps spelling, vowel marks and digits", "هِبة أحمد ٧", "هِبة أحمد ٧"],
    ["keeps inner line breaks", "First\n\nSecond", "First\n\nSecond"],
  ]) {
    test(description, () => {
      assert.equal(normalizeText(text), expectedText);
    });
  }
});

describe("toSearchKey", () => {
  for (const [description, firstText, secondText] of [
    ["hamza above alef", "أحمد", "احمد"],
    ["hamza below alef", "إياد", "اياد"],
    ["madda", "آية", "اية"],
    ["alef wasla", "ٱلقدس", "القدس"],
    ["hamza above waw", "لؤي", "لوي"],
    ["hamza above yeh", "رائد", "رايد"],
    ["teh marbuta", "هبة", "هبه"],
    ["alef maksura", "مصطفى", "مصطفي"],
    ["vowel marks and shadda", "مُحَمَّد", "محمد"],
    ["tatweel", "سـامـر", "سامر"],
    ["the space in a compound name", "عبد الله أبو علي", "عبدالله ابوعلي"],
    ["Persian keyboard letters", "\u06A9ر\u06CCم", "كريم"],
    ["veh", "ڤيرا", "فيرا"],
    ["presentation forms", "\uFECB\uFEFC\uFE80", "علاء"],
    ["digit script", "٧۷", "77"],
    ["case and accents", "CAFÉ", "cafe"],
    ["repeated and no-break spaces", "VIP\u00A0 1", "vip 1"],
    ["direction marks and joiners", "\u200Fن\u200Cور", "نور"],
  ]) {
    test(`ignores ${description}`, () => {
      assert.equal(toSearchKey(firstText), toSearchKey(secondText));
    });
  }

  test("distinguishes names that differ in a letter", () => {
    const names = ["سامر", "سمر", "سمير", "ثامر", "عمر", "عمرو", "امر"];

    assert.equal(new Set(names.map(toSearchKey)).size, names.length);
  });
});

describe("compareNames", () => {
  for (const [description, expectedNames] of [
    ["numbers by value", ["Stand 1", "Stand 2", "Stand 10"]],
    ["numbers of mixed scripts by value", ["كشك ١", "كشك 2", "كشك ١٠"]],
    ["letters regardless of case", ["apples", "Bread", "candles"]],
    ["alef regardless of hamza", ["إبراهيم", "احمد", "أمل", "باسم"]],
    ["null first", [null, "Bar"]],
  ]) {
    test(`orders ${description}`, () => {
      assert.deepEqual(expectedNames.toReversed().sort(compareNames), expectedNames);
    });
  }
});

describe("a field with U+200F", () => {
  for (const [schemaName, schema, text] of [
    ["emailSchema", emailSchema, "maha@naqra.test"],
    ["nameSchema", nameSchema, "هبة"],
    ["pinSchema", pinSchema, "123456"],
    ["slipRefSchema", slipRefSchema, "4471"],
    ["uidSchema", uidSchema, "04C7D91A5B6E81"],
  ]) {
    test(`is parsed by ${schemaName} without the mark`, () => {
      assert.equal(schema.parse(`\u200F${text}\u200F`), text);
    });
  }

  test("is parsed by parseAmount without the mark", () => {
    assert.equal(parseAmount("\u200F٢.5", "JOD"), 2500);
  });
});

describe("a field of only U+200F", () => {
  for (const [schemaName, schema] of Object.entries({ nameSchema, reasonSchema })) {
    test(`is refused by ${schemaName}`, () => {
      assert.equal(schema.safeParse("\u200F".repeat(3)).error.issues[0].code, "too_small");
    });
  }

  for (const [schemaName, schema] of Object.entries({ labelSchema, slipRefSchema })) {
    test(`is null in ${schemaName}`, () => {
      assert.equal(schema.parse("\u200F"), null);
    });
  }
});

describe("pairingCodeSchema", () => {
  const MESSAGE = "SUNMARKT · Stand 23456789\nEnter this code within 24 hours:\nABC2D3EF";

  for (const [description, text] of [
    ["a shared message", MESSAGE],
    ["a message whose line breaks became spaces", MESSAGE.replaceAll("\n", " ")],
    ["a message whose line breaks were removed", MESSAGE.replaceAll("\n", "")],
    ["a message with text after the code", `${MESSAGE}\u200F\nشكرًا, thanks`],
  ]) {
    test(`extracts the code from ${description}`, () => {
      assert.equal(pairingCodeSchema.parse(text), "ABC2D3EF");
    });
  }

  for (const text of ["ABC2D3E", "ABC2D3EFG", "Enter this code within 24 hours:"]) {
    test(`refuses "${text}"`, () => {
      assert.equal(pairingCodeSchema.safeParse(text).success, false);
    });
  }
});
