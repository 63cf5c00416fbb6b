import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { range } from "es-toolkit";
import fc from "fast-check";
import {
  CARDS,
  DECIMAL_LIST,
  HEX_LIST,
  parseCardsAndErrors,
  parseText,
  readFixture,
  TAB_LIST,
} from "./support/cardLists.js";
import { assertProperty } from "./support/property.js";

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
    ["vertical bars", HEX_LIST.replaceAll(",", "|")],
    ["CR line ends", HEX_LIST.replaceAll("\n", "\r")],
    ["a sep= line", `sep=,\n${HEX_LIST}`],
    ["quoted cells", HEX_LIST.replace(/[^,\n]+/g, '"$&"')],
    ['cells protected as ="text"', HEX_LIST.replace(/[^,\n]+/g, '="$&"')],
    ["direction marks around cells", HEX_LIST.replace(/[^,\n]+/g, "\u200E$&\u200F")],
    ["a note of two lines in another column", HEX_LIST.replace("0103", '0103,"blue\nband"')],
    [
      "16-digit decimal UIDs that end in .0",
      HEX_LIST.replace(/^04\w+/gm, (uid) => `${BigInt(`0x${uid}`)}.0`),
    ],
    ["a second copy appended", HEX_LIST + HEX_LIST],
    ["a number in a title row above decimal UIDs", `Batch,7\n${DECIMAL_LIST}`],
    [
      "digit groups in decimal UIDs",
      DECIMAL_LIST.replace(/\d{9,}/g, (digits) => `"${BigInt(digits).toLocaleString("en-US")}"`),
    ],
  ]) {
    test(description, async () => {
      assert.deepEqual(await parseCardsAndErrors(text), { cards: CARDS, errors: [] });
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
    ["a lost leading zero", HEX_LIST.replace("04EE", "4EE"), 5, "invalid_uid"],
    ["a UID of another length", HEX_LIST.replace(CARDS[2].uid, "1A2B3C04"), 4, "invalid_uid"],
    ["an empty UID cell", HEX_LIST.replace(CARDS[2].uid, ""), 4, "invalid_uid"],
    ["a line number that counts empty rows", `\n\n${HEX_LIST}\nnone,0105`, 9, "invalid_uid"],
    ["a zero among decimal UIDs", DECIMAL_LIST.replace(/0103,\d+/, "0103,0"), 4, "invalid_uid"],
    ["one UID with two labels", `${HEX_LIST}${CARDS[0].uid},0999\n`, 6, "duplicate_uid"],
    ["an unclosed quote", HEX_LIST.replace("0103", '"0103'), 4, "unclosed_quote"],
    ["a label of 61 characters", HEX_LIST.replace("0103", "a".repeat(61)), 4, "invalid_label"],
    [
      "a list without the sample card",
      HEX_LIST.replace(CARDS[1].uid, ""),
      null,
      "sample_not_found",
    ],
    ["columns that are separated by spaces", HEX_LIST.replaceAll(",", " "), null, "no_uid_column"],
    ["an empty file", "", null, "empty_file"],
    ["a file of empty cells", ";;\n;;\n", null, "empty_file"],
    ["a sample in scientific notation", "0102,3.60519E+16", null, "rounded_uids"],
    ["a sample in scientific notation with a decimal comma", "0102;3,61E+16", null, "rounded_uids"],
    ["a sample rounded to 15 digits", "0102,36051887304146900", null, "rounded_uids"],
    ["a decimal list of another batch", "0102,36051887304999948", null, "sample_not_found"],
    ["a label of two lines", HEX_LIST.replace("0103", '"01\n03"'), 4, "invalid_label"],
    ["UTF-16 text", Buffer.from(HEX_LIST, "utf16le").toString(), null, "invalid_encoding"],
    ["a file over 20 MB", "a".repeat(20 * 1024 * 1024 + 1), null, "file_too_large"],
    ["a file over 200,000 rows", "a\n".repeat(200_001), null, "too_many_rows"],
  ]) {
    test(description, async () => {
      assert.deepEqual(await parseCardsAndErrors(text), {
        cards: [],
        errors: [{ lineNumber, code }],
      });
    });
  }
});

test("reports an unclosed quote in a column that is not the label", async () => {
  const text = HEX_LIST.replace("0102", '0102,"blue');

  assert.deepEqual((await parseText(text)).errors, [{ lineNumber: 3, code: "unclosed_quote" }]);
});

test("reads a tab-separated list whose sample card has no label", async () => {
  const { cards } = await parseText(TAB_LIST.replace("0102", ""));

  assert.deepEqual(cards, CARDS.with(1, { uid: CARDS[1].uid, label: null }));
});

test("takes labels from labelColumnIndex", async () => {
  const { cards } = await parseText(`1,${CARDS[1].uid},Gold`, { labelColumnIndex: 2 });

  assert.equal(cards[0].label, "Gold");
});

test("takes no labels when labelColumnIndex is null", async () => {
  assert.equal((await parseText(HEX_LIST, { labelColumnIndex: null })).cards[0].label, null);
});

describe("with 4-byte UIDs", () => {
  const parseShortUids = (text) => parseText(text, { sampleUid: "1A2B3C04" });
  const listUids = async (text) => (await parseShortUids(text)).cards.map(({ uid }) => uid);

  test("does not take a second spelling of the UID as the label", async () => {
    assert.equal((await parseShortUids("1A2B3C04,0439041028,Gold")).cards[0].label, "Gold");
  });

  test("reads decimal UIDs that end in .0", async () => {
    assert.deepEqual(await listUids("439041028.0\n439041029.0"), ["1A2B3C04", "1A2B3C05"]);
  });

  test("reads a small decimal UID between other cards", async () => {
    assert.equal((await listUids("439041028\n65535\n439041029"))[1], "0000FFFF");
  });

  test("skips a card count below decimal UIDs", async () => {
    const uids = await listUids("A,439041028\nB,439041029\nTotal,2");

    assert.deepEqual(uids, ["1A2B3C04", "1A2B3C05"]);
  });

  test("skips a date and an order number that have the digits of a UID", async () => {
    const uids = await listUids("Sent,2026-11-04\nA,1A2B3C04\nOrder,20261104");

    assert.deepEqual(uids, ["1A2B3C04"]);
  });

  test("reports a random UID", async () => {
    const { errors } = await parseShortUids("1A2B3C04\n08A1B2C3");

    assert.deepEqual(errors, [{ lineNumber: 2, code: "random_uid" }]);
  });
});

test("refuses a sample that reads the same in both byte orders", async () => {
  const { errors } = await parseText("1A2B2B1A\n1A2B3C04", { sampleUid: "1A2B2B1A" });

  assert.deepEqual(errors, [{ lineNumber: null, code: "ambiguous_sample" }]);
});

test("refuses decimal UIDs that a spreadsheet rounded to 15 digits", async () => {
  const values = [1, 2, 3, 4].map((digit) => `3628149899805${digit}100`);

  const { errors } = await parseText(values.join("\n"), {
    sampleUid: BigInt(values[0]).toString(16),
  });

  assert.deepEqual(errors, [{ lineNumber: null, code: "rounded_uids" }]);
});

test("reads any batch in any separator, radix, byte order and column order", async () => {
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

  await assertProperty(
    fc.asyncProperty(uidLists, formats, async (uids, format) => {
      const cards = uids.map((uid, index) => ({ uid, label: `Card ${index}` }));
      const text = cards.map((card) => formatRow(card, format)).join("\r\n");

      assert.deepEqual(await parseCardsAndErrors(text, { sampleUid: uids.at(-1) }), {
        cards,
        errors: [],
      });
    }),
  );
});

describe("a long list, on a clock that ends a time slice at every chunk,", () => {
  const longCards = range(3000).map((index) => ({
    uid: `04AB${String(index).padStart(8, "0")}81`,
    label: `Box 7, card ${index}`,
  }));
  const text = longCards.map(({ uid, label }) => `${uid},"${label}"`).join("\n");

  function parseInSlices(context, listText, onProgress, signal) {
    let timeMs = 0;
    context.mock.method(Date, "now", () => (timeMs += 1000));
    return parseText(listText, { sampleUid: longCards.at(-1).uid, onProgress, signal });
  }

  test("keeps the rows that span two chunks", async (context) => {
    assert.deepEqual((await parseInSlices(context, text)).cards, longCards);
  });

  test("counts lines across chunks", async (context) => {
    const { errors } = await parseInSlices(context, text.replace(longCards[2500].uid, "04AB"));

    assert.deepEqual(errors, [{ lineNumber: 2501, code: "invalid_uid" }]);
  });

  test("reports progress that rises towards 1", async (context) => {
    const fractions = [];

    await parseInSlices(context, text, (fraction) => fractions.push(fraction));

    assert.deepEqual(
      fractions,
      fractions.toSorted((first, second) => first - second),
    );
    assert.ok(fractions[0] < 0.1 && fractions.at(-1) > 0.9 && fractions.at(-1) <= 1);
  });

  test("stops at the first yield after its signal is aborted", async (context) => {
    const abortController = new AbortController();
    const onProgress = context.mock.fn(() => abortController.abort());

    const { errors } = await parseInSlices(context, text, onProgress, abortController.signal);

    assert.deepEqual(errors, [{ lineNumber: null, code: "aborted" }]);
    assert.equal(onProgress.mock.callCount(), 1);
  });

  test("lets other tasks run before it finishes", async (context) => {
    const otherTask = context.mock.fn();
    setImmediate(otherTask);

    await parseInSlices(context, text);

    assert.equal(otherTask.mock.callCount(), 1);
  });
});
