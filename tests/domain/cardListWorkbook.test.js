import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { parseCardList } from "@naqra/domain/cardList";
import { MAX_INFLATED_BYTES } from "@naqra/domain/cardList/archive";
import { reverseUidBytes } from "@naqra/domain/uid";
import { mapKeys, mapValues, range } from "es-toolkit";
import { buildWorkbook, buildWorkbookParts, zipParts } from "../support/buildWorkbook.js";
import { CARDS } from "./support/cardLists.js";

const SAMPLE_UID = CARDS[1].uid;
const SHEET_PATH = "xl/worksheets/sheet1.xml";
const WORKBOOK_PATH = "xl/workbook.xml";
const ROWS = [["Label", "UID"], ...CARDS.map(({ uid, label }) => [label, uid])];

function parseWorkbook(xlsxBytes, sampleUid = SAMPLE_UID) {
  return parseCardList({ xlsxBytes, sampleUid });
}

function buildWorkbookWithSheet(sheetXml) {
  return zipParts({ ...buildWorkbookParts({ Cards: [] }), [SHEET_PATH]: sheetXml });
}

/** Returns a workbook in which `searchValue` is replaced in the part at `path`. */
function buildEditedWorkbook(rowsBySheetName, { path, searchValue, replacement }) {
  const parts = buildWorkbookParts(rowsBySheetName);
  const editedXml = parts[path].replace(searchValue, replacement);
  assert.notEqual(editedXml, parts[path]);
  return zipParts({ ...parts, [path]: editedXml });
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

test("skips a date cell below the cards", async () => {
  const dateRow = [null, { number: 46394, formatCode: "dd/mm/yyyy" }];

  const { skippedRows } = await parseWorkbook(buildWorkbook([...ROWS, dateRow]));

  assert.deepEqual(skippedRows, [{ lineNumber: 6, cells: ["", "2027-01-07"] }]);
});

test("reads a date in the 1904 date system", async () => {
  const xlsxBytes = buildEditedWorkbook(
    { Cards: [...ROWS, [null, { number: 44932, formatCode: "dd/mm/yyyy" }]] },
    { path: WORKBOOK_PATH, searchValue: "<sheets>", replacement: '<workbookPr date1904="1"/>$&' },
  );

  assert.deepEqual((await parseWorkbook(xlsxBytes)).skippedRows[0].cells, ["", "2027-01-07"]);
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

test("ignores a hidden sheet", async () => {
  const xlsxBytes = buildEditedWorkbook(
    { Draft: [["Old label", SAMPLE_UID]], Cards: ROWS },
    { path: WORKBOOK_PATH, searchValue: 'name="Draft"', replacement: '$& state="hidden"' },
  );

  assert.deepEqual((await parseWorkbook(xlsxBytes)).cards, CARDS);
});

test("names a sheet correctly after the sheets were reordered", async () => {
  const xlsxBytes = buildEditedWorkbook(
    { Invoice: [["Winter order"]], "Box 1": ROWS },
    { path: WORKBOOK_PATH, searchValue: /(<sheet [^>]+>)(<sheet [^>]+>)/, replacement: "$2$1" },
  );

  assert.equal((await parseWorkbook(xlsxBytes)).sheetName, "Box 1");
});

for (const [description, convertPath] of [
  ["another letter case", (path) => path.toUpperCase()],
  ["backslashes", (path) => path.replaceAll("/", "\\")],
]) {
  test(`finds the parts whose paths have ${description}`, async () => {
    const parts = mapKeys(buildWorkbookParts({ Cards: ROWS }), (xml, path) => convertPath(path));

    assert.deepEqual((await parseWorkbook(zipParts(parts))).cards, CARDS);
  });
}

for (const formulaXml of ["<f>UPPER(C1)</f>", '<f t="shared" si="0"/>']) {
  test(`reads a shared string that follows the formula ${formulaXml}`, async () => {
    const xlsxBytes = buildEditedWorkbook(
      { Cards: ROWS },
      { path: SHEET_PATH, searchValue: "<v>2</v>", replacement: `${formulaXml}$&` },
    );

    assert.deepEqual((await parseWorkbook(xlsxBytes)).cards, CARDS);
  });
}

test("reads attributes that have spaces around the equals sign", async () => {
  const rows = [[{ number: 7, formatCode: "0000" }, SAMPLE_UID]];
  const parts = mapValues(buildWorkbookParts({ Cards: rows }), (xml) => xml.replaceAll("=", " = "));

  const { cards } = await parseWorkbook(zipParts(parts));

  assert.deepEqual(cards[0], { uid: SAMPLE_UID, label: "0007" });
});

test("keeps the indexes of the shared strings after a self-closing one", async () => {
  const xlsxBytes = buildEditedWorkbook(
    { Cards: [[""], ...ROWS] },
    { path: "xl/sharedStrings.xml", searchValue: "<si><t></t></si>", replacement: "<si/>" },
  );

  assert.deepEqual((await parseWorkbook(xlsxBytes)).cards, CARDS);
});

test("reads inline strings and formula results in prefixed cells without references", async () => {
  const xlsxBytes = buildWorkbookWithSheet(`<x:worksheet><x:sheetData><x:row>
    <x:c t="inlineStr"><x:is><x:r><x:t>VIP </x:t></x:r><x:r><x:t>1</x:t></x:r></x:is></x:c>
    <x:c t="str"><x:f>UPPER(C1)</x:f><x:v>${SAMPLE_UID}</x:v></x:c>
  </x:row></x:sheetData></x:worksheet>`);

  assert.deepEqual((await parseWorkbook(xlsxBytes)).cards, [{ uid: SAMPLE_UID, label: "VIP 1" }]);
});

describe("a sheet of many batches", () => {
  const longCards = range(1000, 4000).map((number) => ({
    uid: `04ABCDEF${number}81`,
    label: `ضيف الشرف & ${number}`,
  }));
  const longRows = longCards.map(({ uid, label }) => [label, uid]);
  const sampleUid = longCards.at(-1).uid;

  /** Makes every progress report end a time slice. */
  function parseInSlices(context, xlsxBytes, options) {
    let timeMs = 0;
    context.mock.method(Date, "now", () => (timeMs += 1000));
    return parseCardList({ xlsxBytes, sampleUid, ...options });
  }

  test("keeps its Arabic labels", async () => {
    assert.deepEqual((await parseWorkbook(buildWorkbook(longRows), sampleUid)).cards, longCards);
  });

  test("keeps the number format of each cell", async () => {
    const getPrefix = (index) => `Box ${Math.floor(index / 100)}-`;
    const rows = longCards.map(({ uid }, index) => [
      { number: 7, formatCode: `"${getPrefix(index)}"000` },
      uid,
    ]);

    const { cards } = await parseWorkbook(buildWorkbook(rows), sampleUid);

    assert.deepEqual(
      cards.map(({ label }) => label),
      longCards.map((card, index) => `${getPrefix(index)}007`),
    );
  });

  test("continues the numbering of rows that have no number", async () => {
    const xlsxBytes = buildEditedWorkbook(
      { Cards: [[], [], ...longRows.with(2500, ["3500", "04AB"])] },
      // Only row 3, the first card, keeps its number.
      { path: SHEET_PATH, searchValue: /<row r="\d+"><\/row>| r="(?!3")\w+"/g, replacement: "" },
    );

    const { errors } = await parseWorkbook(xlsxBytes, sampleUid);

    assert.deepEqual(errors, [{ lineNumber: 2503, code: "invalid_uid" }]);
  });

  test("reports progress that rises in small steps", async (context) => {
    const fractions = [0];
    const onProgress = (fraction) => fractions.push(fraction);

    await parseInSlices(context, buildWorkbook(longRows), { onProgress });

    const steps = [...fractions.slice(1), 1].map((fraction, index) => fraction - fractions[index]);
    assert.deepEqual(
      steps.filter((step) => step < -Number.EPSILON || step > 0.1),
      [],
    );
  });

  test("stops inflating after its signal is aborted", async (context) => {
    const abortController = new AbortController();
    const onProgress = context.mock.fn(() => abortController.abort());
    const options = { onProgress, signal: abortController.signal };

    const { errors } = await parseInSlices(context, buildWorkbook(longRows), options);

    assert.deepEqual(errors, [{ lineNumber: null, code: "aborted" }]);
    assert.equal(onProgress.mock.callCount(), 1);
  });

  test("parses no further batch after its signal is aborted", async (context) => {
    // Parsing the last batch would end with invalid_workbook.
    const xlsxBytes = buildEditedWorkbook(
      { Cards: longRows },
      { path: SHEET_PATH, searchValue: "<v>5999</v>", replacement: "<v>6000</v>" },
    );
    const abortController = new AbortController();
    const onProgress = (fraction) => fraction > 0.4 && abortController.abort();
    const options = { onProgress, signal: abortController.signal };

    const { errors } = await parseInSlices(context, xlsxBytes, options);

    assert.deepEqual(errors, [{ lineNumber: null, code: "aborted" }]);
  });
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
    [
      "an OpenDocument file",
      () => zipParts({ "META-INF/manifest.xml": "<manifest:manifest/>", "content.xml": "<a/>" }),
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

describe("reports the line of a label that is", () => {
  for (const [description, cellXml] of [
    ["a formula's error", '<c r="A2" t="e"><f>VLOOKUP(B2,C:D,2)</f><v>#N/A</v></c>'],
    ["a formula without a stored result", '<c r="A2"><f>ROW()</f><v></v></c>'],
  ]) {
    test(description, async () => {
      const edit = { path: SHEET_PATH, searchValue: /<c r="A2".*?<\/c>/, replacement: cellXml };

      const { errors } = await parseWorkbook(buildEditedWorkbook({ Cards: ROWS }, edit));

      assert.deepEqual(errors, [{ lineNumber: 2, code: "formula_error" }]);
    });
  }
});

/** Returns a workbook of `row`, in which the cell with the number 7 holds `text` instead. */
function buildWorkbookWithFormattedText(row, text) {
  const edit = { path: SHEET_PATH, searchValue: "><v>7<", replacement: ` t="str"><v>${text}<` };
  return buildEditedWorkbook({ Cards: [row] }, edit);
}

for (const [formatCode, expectedLabel] of [
  ['"A-"@', "A-0007"],
  ["[$-2000401]@", "0007"],
  ["@*.", "0007"],
]) {
  test(`reads a text label that is formatted ${formatCode} as ${expectedLabel}`, async () => {
    const bytes = buildWorkbookWithFormattedText([{ number: "7", formatCode }, SAMPLE_UID], "0007");

    assert.equal((await parseWorkbook(bytes)).cards[0].label, expectedLabel);
  });
}

test("reads a text UID without the prefix of its format", async () => {
  const row = ["0007", { number: "7", formatCode: '"UID "@' }];

  const { cards } = await parseWorkbook(buildWorkbookWithFormattedText(row, SAMPLE_UID));

  assert.deepEqual(cards, [{ uid: SAMPLE_UID, label: "0007" }]);
});
