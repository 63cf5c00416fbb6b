import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { CARDS, DECIMAL_LIST, HEX_LIST, parseText } from "./support/cardLists.js";

const HEADERLESS_LIST = HEX_LIST.replace("uid,label\n", "");

function formatList(header, formatRow) {
  return [header, ...CARDS.map(formatRow)].join("\n");
}

describe("skips and lists", () => {
  for (const [description, text, expectedLineNumbers] of [
    ["no row of a plain table", HEX_LIST, []],
    ["a title, a date and a total", `Winter order\nDate,2027-01-07\n${HEX_LIST}Total,4`, [1, 2, 8]],
    ["an Arabic total", `${HEX_LIST}المجموع,٤`, [6]],
    ["a count under an unknown caption", `${DECIMAL_LIST}Pieces,4`, [6]],
    ["a count directly above decimal UIDs", DECIMAL_LIST.replace("label,uid", "Cards,4"), [1]],
    ["a date below decimal UIDs", `${DECIMAL_LIST}Printed,20270107`, [6]],
    ["a time with the digits of a UID", `${HEX_LIST}2027-01-07 10:30:00`, [6]],
    ["a note in the label column", `${DECIMAL_LIST}Thank you for your order,`, [6]],
    ["a title above a list without a header", `Winter order\n${HEADERLESS_LIST}`, [1]],
    ["a header that could be a damaged card", `Alpha,Beta\n${HEADERLESS_LIST}`, [1]],
    ["the totals of two joined exports", `${HEX_LIST}Total,4\n${HEX_LIST}Total,4`, [6, 12]],
  ]) {
    test(description, async () => {
      const { cards, skippedRows } = await parseText(text);

      assert.deepEqual(cards, CARDS);
      assert.deepEqual(
        skippedRows.map(({ lineNumber }) => lineNumber),
        expectedLineNumbers,
      );
    });
  }
});

test("skips a total with as many digits as the labels", async () => {
  const { skippedRows } = await parseText(`${CARDS[0].uid},0999\n${CARDS[1].uid},1000\nTotal,1000`);

  assert.deepEqual(skippedRows, [{ lineNumber: 3, cells: ["Total", "1000"] }]);
});

describe("reports as damaged", () => {
  for (const [description, text, expectedLineNumbers] of [
    ["a first row of words", HEX_LIST.replace(`${CARDS[0].uid},0101`, "smudged,VIP"), [2]],
    ["a first row without a header", HEADERLESS_LIST.replace(CARDS[0].uid, "smudged"), [1]],
    ["an error mark without a header", `READ ERROR,VIP\n${HEADERLESS_LIST}`, [1]],
    [
      "a last row with the letter O for zero",
      HEX_LIST.replace(CARDS[3].uid, "O4EE1OABOOCD81"),
      [5],
    ],
    ["a truncated last row whose label is a caption", `${HEX_LIST}04EE10,Order 1`, [6]],
    ["a last row without a UID", HEX_LIST.replace(CARDS[3].uid, ""), [5]],
    ["a last row above a total", `${HEX_LIST.replace(CARDS[3].uid, "04EE10")}Total,4`, [5]],
    ["a last row that continues the numbering", `1,${CARDS[1].uid},A\n2,smudged,B`, [2]],
    ["a line of text between cards", HEX_LIST.replace("0102\n", "0102\nSecond box\n"), [4]],
    ["error marks in a single column", `READ ERROR\n${CARDS[1].uid}\nREAD ERROR`, [1, 3]],
  ]) {
    test(description, async () => {
      const { errors } = await parseText(text);

      assert.deepEqual(
        errors,
        expectedLineNumbers.map((lineNumber) => ({ lineNumber, code: "invalid_uid" })),
      );
    });
  }
});

describe("prefers the printed label to", () => {
  for (const [description, getFirstCell] of [
    ["a row number", (index) => index + 1],
    ["a row number from 0", (index) => index],
    ["a URL", (index) => `https://cards.example/c/${index}`],
    ["a chip type", () => "NTAG213"],
    ["a time", (index) => `2027-01-07 10:30:0${index}`],
  ]) {
    test(description, async () => {
      const text = formatList("", ({ uid, label }, index) => [getFirstCell(index), label, uid]);

      assert.deepEqual((await parseText(text)).cards, CARDS);
    });
  }

  test("another unique column, when the header names the label", async () => {
    const text = formatList("PIN,Card No.,UID", ({ uid, label }, index) => [
      7310 + index,
      label,
      uid,
    ]);

    assert.deepEqual((await parseText(text)).cards, CARDS);
  });
});

test("takes numbers from 1 as labels when the list has no other column", async () => {
  const { cards } = await parseText(formatList("Number,UID", ({ uid }, index) => [index + 1, uid]));

  assert.equal(cards[0].label, "1");
});

test("takes no labels from a column that is headed as a row number", async () => {
  const { cards } = await parseText(formatList("#,UID", ({ uid }, index) => [index + 1, uid]));

  assert.equal(cards[0].label, null);
});

test("lists a label that two cards share", async () => {
  const { duplicateLabels } = await parseText(HEX_LIST.replace("0103", "0101"));

  assert.deepEqual(duplicateLabels, ["0101"]);
});

test("lists no duplicate label for a repeated row", async () => {
  assert.deepEqual((await parseText(HEX_LIST + HEX_LIST)).duplicateLabels, []);
});
