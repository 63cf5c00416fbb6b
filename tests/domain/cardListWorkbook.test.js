import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { parseCardList } from "@naqra/domain/cardList";
import { MAX_INFLATED_BYTES } from "@naqra/domain/cardList/archive";
import { reverseUidBytes } from "@naqra/domain/uid";
import { range } from "es-toolkit";
import { buildWorkbook, buildWorkbookParts, zipParts } from "../support/buildWorkbook.js";
import { CARDS } from "./support/cardLists.js";

const SAMPLE_UID = CARDS[1].uid;
const SHEET_PATH = "xl/worksheets/sheet1.xml";
const ROWS = [["Label", "UID"], ...CARDS.map(({ uid, label }) => [label, uid])];

function parseWorkbook(xlsxBytes, sampleUid = SAMPLE_UID) {
  return parseCardList({ xlsxBytes, sampleUid });
}

function buildWorkbookWithSheet(sheetXml) {
  return zipParts({ ...buildWorkbookParts({ Cards: [] }), [SHEET_PATH]: sheetXml });
}

/** Returns an archive whose one entry declares 1 byte and inflates to `byteCount`. */
function buildUnderstatedArchive(byteCount) {
  const bytes = Buffer.from(zipParts({ [SHEET_PATH]: " ".repeat(byteCount) }, { level: 1 }));
  const directoryOffset = bytes.lastIndexOf("PK\x01\x02");
  for (const sizeOffset of [22, directoryOffset + 24]) bytes.writeUInt32LE(1, sizeOffset);
  return bytes;
}

/** Returns a workbook in which the compressed data of the sheet starts with zeros. */
function buildWorkbookWithDamagedData() {
  const bytes = Buffer.from(buildWorkbook(ROWS));
  const dataOffset = bytes.indexOf(SHEET_PATH) + SHEET_PATH.length;
  return bytes.fill(0, dataOffset, dataOffset + 20);
}

/** Returns an uncompressed workbook in which one digit of a UID differs from the checksummed one. */
function buildCorruptedWorkbook() {
  const bytes = Buffer.from(zipParts(buildWorkbookParts({ Cards: ROWS }), { level: 0 }));
  bytes.write("05", bytes.indexOf(CARDS[0].uid));
  return bytes;
}

test("reads every card of a workbook", async () => {
  assert.deepEqual((await parseWorkbook(buildWorkbook(ROWS))).cards, CARDS);
});

test("keeps the Arabic labels of a long list", async () => {
  const cards = range(1000, 4000).map((number) => ({
    uid: `04ABCDEF${number}81`,
    label: `ضيف الشرف & ${number}`,
  }));
  const xlsxBytes = buildWorkbook(cards.map(({ uid, label }) => [label, uid]));

  assert.deepEqual((await parseWorkbook(xlsxBytes, cards[0].uid)).cards, cards);
});

describe("reads a numeric label as it is displayed:", () => {
  for (const [number, formatCode, expectedLabel] of [
    ["7", "0000", "0007"],
    ["7.0", "0000", "0007"],
    ["12345", "0000", "12345"],
    ["7", '"VIP-"000', "VIP-007"],
    ["1207", "000\\-000", "001-207"],
    ["7", "[$-2000000]0000", "0007"],
    ["7", "General", "7"],
  ]) {
    test(`${number} formatted ${formatCode}`, async () => {
      const { cards } = await parseWorkbook(buildWorkbook([[{ number, formatCode }, SAMPLE_UID]]));

      assert.equal(cards[0].label, expectedLabel);
    });
  }
});

for (const formatCode of ["General", "0", "#,##0", "0.00E+00"]) {
  test(`reads every digit of a decimal UID formatted ${formatCode}`, async () => {
    const rows = CARDS.map(({ uid, label }) => [label, { number: BigInt(`0x${uid}`), formatCode }]);

    assert.deepEqual((await parseWorkbook(buildWorkbook(rows))).cards, CARDS);
  });
}

test("yields to the event loop after its first progress report and before unpacking", async () => {
  const events = [];
  const onProgress = () => setTimeout(() => events.push("rendered"));

  await parseCardList({ xlsxBytes: Buffer.from("damaged"), sampleUid: SAMPLE_UID, onProgress });

  assert.deepEqual(events, ["rendered"]);
});

test("skips a date cell below the cards", async () => {
  const dateRow = [null, { number: 46394, formatCode: "dd/mm/yyyy" }];

  const { skippedRows } = await parseWorkbook(buildWorkbook([...ROWS, dateRow]));

  assert.deepEqual(skippedRows, [{ lineNumber: 6, cells: ["", "2027-01-07"] }]);
});

test("reports a damaged row by its number in the sheet", async () => {
  const { errors } = await parseWorkbook(buildWorkbook([[], [], ...ROWS.with(3, ["0103", null])]));

  assert.deepEqual(errors, [{ lineNumber: 6, code: "invalid_uid" }]);
});

test("reads and names the sheet that has the sample card", async () => {
  const xlsxBytes = zipParts(buildWorkbookParts({ Invoice: [["Winter order"]], "Box 1": ROWS }));

  const { cards, sheetName } = await parseWorkbook(xlsxBytes);

  assert.deepEqual({ cards, sheetName }, { cards: CARDS, sheetName: "Box 1" });
});

test("reads inline strings and formula results in prefixed cells without references", async () => {
  const xlsxBytes = buildWorkbookWithSheet(`<x:worksheet><x:sheetData><x:row>
    <x:c t="inlineStr"><x:is><x:r><x:t>VIP </x:t></x:r><x:r><x:t>1</x:t></x:r></x:is></x:c>
    <x:c t="str"><x:f>UPPER(C1)</x:f><x:v>${SAMPLE_UID}</x:v></x:c>
  </x:row></x:sheetData></x:worksheet>`);

  assert.deepEqual((await parseWorkbook(xlsxBytes)).cards, [{ uid: SAMPLE_UID, label: "VIP 1" }]);
});

describe("refuses", () => {
  for (const [description, buildBytes, code] of [
    ["an empty sheet", () => buildWorkbook([]), "empty_file"],
    [
      "a UID stored as a rounded number",
      () => buildWorkbook([[{ number: "3.60518873041469E+16" }]]),
      "rounded_uids",
    ],
    [
      "a UID stored as a number that a spreadsheet cannot hold",
      () => buildWorkbook([[{ number: BigInt(`0x${reverseUidBytes(SAMPLE_UID)}`) }]]),
      "rounded_uids",
    ],
    ["a file that is not an archive", () => Buffer.from(`uid\n${SAMPLE_UID}`), "invalid_workbook"],
    [
      "an archive without a workbook",
      () => zipParts({ "content.xml": "<a/>" }),
      "invalid_workbook",
    ],
    ["a part with a wrong checksum", buildCorruptedWorkbook, "invalid_workbook"],
    ["a part with damaged compressed data", buildWorkbookWithDamagedData, "invalid_workbook"],
    ["a truncated archive", () => buildWorkbook(ROWS).subarray(0, 400), "invalid_workbook"],
    [
      "a sheet whose XML is truncated",
      () => buildWorkbookWithSheet(buildWorkbookParts({ Cards: ROWS })[SHEET_PATH].slice(0, -40)),
      "invalid_workbook",
    ],
    ["a sheet that is not XML", () => buildWorkbookWithSheet(SAMPLE_UID), "invalid_workbook"],
    [
      "a sheet whose shared strings are missing",
      () => zipParts({ ...buildWorkbookParts({ Cards: ROWS }), "xl/sharedStrings.xml": "<sst/>" }),
      "invalid_workbook",
    ],
    [
      "an archive that inflates past the limit",
      () => buildUnderstatedArchive(MAX_INFLATED_BYTES + 1),
      "workbook_too_large",
    ],
    [
      "a sheet over 200,000 rows",
      () =>
        buildWorkbookWithSheet(
          `<worksheet><sheetData>${'<row><c t="n"><v>1</v></c></row>'.repeat(200_001)}</sheetData></worksheet>`,
        ),
      "too_many_rows",
    ],
  ]) {
    test(description, async () => {
      const cardList = await parseWorkbook(buildBytes());

      assert.deepEqual(cardList, { cards: [], errors: [{ lineNumber: null, code }] });
    });
  }
});
