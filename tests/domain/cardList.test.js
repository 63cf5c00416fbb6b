import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { describe, test } from "node:test";
import { parseCardList } from "@naqra/domain/cardList";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";

const CARDS = [
  { uid: "04C7D91A5B6E81", label: "0101" },
  { uid: "04003F20001580", label: "0102" },
  { uid: "0487654321E290", label: "0103" },
  { uid: "04EE10AB00CD81", label: "ضيف الشرف 2" },
];

function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), "utf8");
}

function parseText(text, options) {
  return parseCardList({ text, sampleUid: CARDS[1].uid, ...options });
}

const HEX_LIST = readFixture("plain.csv");
const DECIMAL_LIST = readFixture("reversed-decimal.csv");
const TAB_LIST = readFixture("reversed-tab.txt");

describe("reads every card of a list with", () => {
  for (const [description, text] of [
    ["commas and a header", HEX_LIST],
    [
      "a number in a column name",
      `Customer,Winter Market\n${HEX_LIST.replace("uid", "UID (14 hex)")}`,
    ],
    ["a title, empty rows and semicolons", readFixture("spreadsheet-semicolon.csv")],
    ["reversed decimal UIDs", DECIMAL_LIST],
    ["reversed hexadecimal UIDs, tabs and no header", TAB_LIST],
    ["CR line ends", HEX_LIST.replaceAll("\n", "\r")],
    ["a sep= line", `sep=,\n${HEX_LIST}`],
    ["quoted cells", HEX_LIST.replace(/[^,\n]+/g, '"$&"')],
    ['cells protected as ="text"', HEX_LIST.replace(/[^,\n]+/g, '="$&"')],
    ["direction marks around cells", HEX_LIST.replace(/[^,\n]+/g, "\u200E$&\u200F")],
    ["a second copy appended", HEX_LIST + HEX_LIST],
    ["a number in a title row above decimal UIDs", `Batch,7\n${DECIMAL_LIST}`],
    [
      "digit groups in decimal UIDs",
      DECIMAL_LIST.replace(/\d{9,}/g, (digits) => `"${BigInt(digits).toLocaleString("en-US")}"`),
    ],
  ]) {
    test(description, () => {
      assert.deepEqual(parseText(text), { cards: CARDS, errors: [] });
    });
  }
});

describe("registers nothing and reports", () => {
  for (const [description, text, lineNumber, code] of [
    [
      "a UID converted to a number",
      HEX_LIST.replace(CARDS[2].uid, "4.87654E+298"),
      4,
      "invalid_uid",
    ],
    ["a malformed first card row", HEX_LIST.replace(CARDS[0].uid, "#VALUE!"), 2, "invalid_uid"],
    [
      "a truncated first card with a text label",
      HEX_LIST.replace(`${CARDS[0].uid},0101`, "04C7D91A5B,VIP 1"),
      2,
      "invalid_uid",
    ],
    ["a truncated decimal UID", DECIMAL_LIST.replace(/(0103,\d{12})\d+/, "$1"), 4, "invalid_uid"],
    ["a date below decimal UIDs", `${DECIMAL_LIST}Printed,20270107\n`, 6, "invalid_uid"],
    [
      "a repeated error mark in a single column",
      `READ ERROR\n${CARDS[1].uid}\nREAD ERROR`,
      3,
      "invalid_uid",
    ],
    ["a lost leading zero", HEX_LIST.replace("04EE", "4EE"), 5, "invalid_uid"],
    ["a UID of another length", HEX_LIST.replace(CARDS[2].uid, "1A2B3C04"), 4, "invalid_uid"],
    ["an empty UID cell", HEX_LIST.replace(CARDS[2].uid, ""), 4, "invalid_uid"],
    ["a line number that counts empty rows", `\n\n${HEX_LIST}\nnone,0105`, 9, "invalid_uid"],
    ["a card count below decimal UIDs", `${DECIMAL_LIST}Total,4\n`, 6, "invalid_uid"],
    [
      "a card count directly above decimal UIDs",
      DECIMAL_LIST.replace("label,uid", "Cards,4"),
      1,
      "invalid_uid",
    ],
    ["a zero among decimal UIDs", DECIMAL_LIST.replace(/0103,\d+/, "0103,0"), 4, "invalid_uid"],
    ["one UID with two labels", `${HEX_LIST}${CARDS[0].uid},0999\n`, 6, "duplicate_uid"],
    ["an unclosed quote", HEX_LIST.replace("0103", '"0103'), 4, "invalid_label"],
    ["a label of 61 characters", HEX_LIST.replace("0103", "a".repeat(61)), 4, "invalid_label"],
    [
      "a list without the sample card",
      HEX_LIST.replace(CARDS[1].uid, ""),
      null,
      "sample_not_found",
    ],
    ["an empty file", "", null, "sample_not_found"],
    ["UTF-16 text", Buffer.from(HEX_LIST, "utf16le").toString(), null, "invalid_encoding"],
    ["a file over 20 MB", "a".repeat(20 * 1024 * 1024 + 1), null, "file_too_large"],
    ["a file over 200,000 rows", "a\n".repeat(200_001), null, "too_many_rows"],
  ]) {
    test(description, () => {
      assert.deepEqual(parseText(text), { cards: [], errors: [{ lineNumber, code }] });
    });
  }
});

test("reports an unclosed quote in a column that is not the label", () => {
  const text = HEX_LIST.replace("0102", '0102,"blue');

  assert.deepEqual(parseText(text).errors, [{ lineNumber: 3, code: "invalid_label" }]);
});

test("reads a tab-separated list whose sample card has no label", () => {
  const { cards } = parseText(TAB_LIST.replace("0102", ""));

  assert.deepEqual(cards, CARDS.with(1, { uid: CARDS[1].uid, label: null }));
});

test("takes labels from labelColumnIndex", () => {
  const { cards } = parseText(`1,${CARDS[1].uid},Gold`, { labelColumnIndex: 2 });

  assert.equal(cards[0].label, "Gold");
});

test("takes no labels when labelColumnIndex is null", () => {
  assert.equal(parseText(HEX_LIST, { labelColumnIndex: null }).cards[0].label, null);
});

describe("with 4-byte UIDs", () => {
  const parseShortUids = (text) => parseText(text, { sampleUid: "1A2B3C04" });
  const listUids = (text) => parseShortUids(text).cards.map(({ uid }) => uid);

  test("does not take a second spelling of the UID as the label", () => {
    assert.equal(parseShortUids("1A2B3C04,0439041028,Gold").cards[0].label, "Gold");
  });

  test("reads decimal UIDs that end in .0", () => {
    assert.deepEqual(listUids("439041028.0\n439041029.0"), ["1A2B3C04", "1A2B3C05"]);
  });

  test("reads a small decimal UID between other cards", () => {
    assert.equal(listUids("439041028\n65535\n439041029")[1], "0000FFFF");
  });

  test("reports a card count below decimal UIDs", () => {
    const { errors } = parseShortUids("A,439041028\nB,439041029\nTotal,2");

    assert.deepEqual(errors, [{ lineNumber: 3, code: "invalid_uid" }]);
  });

  test("reports a random UID", () => {
    const { errors } = parseShortUids("1A2B3C04\n08A1B2C3");

    assert.deepEqual(errors, [{ lineNumber: 2, code: "random_uid" }]);
  });
});

test("refuses a sample that reads the same in both byte orders", () => {
  const { errors } = parseText("1A2B2B1A\n1A2B3C04", { sampleUid: "1A2B2B1A" });

  assert.deepEqual(errors, [{ lineNumber: null, code: "ambiguous_sample" }]);
});

test("refuses decimal UIDs that a spreadsheet rounded to 15 digits", () => {
  const values = [1, 2, 3, 4].map((digit) => `3628149899805${digit}100`);

  const { errors } = parseText(values.join("\n"), { sampleUid: BigInt(values[0]).toString(16) });

  assert.deepEqual(errors, [{ lineNumber: null, code: "rounded_uids" }]);
});

test("reads any batch in any separator, radix, byte order and column order", () => {
  const uidLists = fc.uniqueArray(fc.stringMatching(/^04[0-9A-F]{10}81$/), { minLength: 1 });
  const formats = fc.record({
    separator: fc.constantFrom(",", ";", "\t"),
    isDecimal: fc.boolean(),
    isReversed: fc.boolean(),
    isLabelFirst: fc.boolean(),
  });

  function formatRow({ uid, label }, { separator, isDecimal, isReversed, isLabelFirst }) {
    const hex = isReversed ? Buffer.from(uid, "hex").reverse().toString("hex") : uid;
    const uidCell = isDecimal ? BigInt(`0x${hex}`) : hex;
    return (isLabelFirst ? [label, uidCell] : [uidCell, label]).join(separator);
  }

  assertProperty(
    fc.property(uidLists, formats, (uids, format) => {
      const cards = uids.map((uid, index) => ({ uid, label: `Card ${index}` }));
      const text = cards.map((card) => formatRow(card, format)).join("\r\n");

      assert.deepEqual(parseText(text, { sampleUid: uids.at(-1) }), { cards, errors: [] });
    }),
  );
});
