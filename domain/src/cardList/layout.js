import Papa from "papaparse";
import { normalizeText } from "../text.js";
import { stripUidFormatting } from "../uid.js";
import { decodeUid, findUidMatches, stripNumberFormatting } from "./encodings.js";

// Tab is first: under another delimiter, trimming a cell would hide a tab beside the sample UID.
const DELIMITERS = ["\t", ";", ","];
const ERROR_VALUE_OR_NUMBER = /^#.|^(?=.*\d)(0x)?[\dA-F\s:.,-]+$/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E[+-]?\d+$/i;

/** Removes format characters, outer spaces, and the ="…" that protects text in a spreadsheet. */
function cleanCell(cell) {
  return normalizeText(cell).replace(/^="(.*)"$/, "$1");
}

/** Returns the non-empty rows of `text` as `{ cells, lineNumber }`. */
function parseRows(text, delimiter) {
  const { data } = Papa.parse(text.replace(/\r\n?/g, "\n"), { delimiter, newline: "\n" });
  const rows = [];
  let lineNumber = 1;
  for (const rawCells of data) {
    const cells = rawCells.map(cleanCell);
    if (cells.some(Boolean)) rows.push({ cells, lineNumber });
    // A quoted cell can span several lines.
    lineNumber += rawCells.join("").split("\n").length;
  }
  return rows;
}

function resemblesUid(cell, sampleCell) {
  const stripFormatting = (text) => stripUidFormatting(stripNumberFormatting(text));
  const characters = stripFormatting(cell);
  const hexDigitCount = characters.replace(/[^0-9A-F]/g, "").length;
  const referenceLength = Math.max(characters.length, stripFormatting(sampleCell).length);
  return SCIENTIFIC_NOTATION.test(cell) || hexDigitCount >= referenceLength * 0.75;
}

/** Distinguishes a malformed first card row from a title or header row. */
function resemblesCardRow({ cells }, sampleCells, uidColumnIndex) {
  const maskDigits = (cell) => cell.replace(/\d/g, "0");
  return cells.some((cell, columnIndex) => {
    const sampleCell = sampleCells[columnIndex] ?? "";
    if (columnIndex === uidColumnIndex) return resemblesUid(cell, sampleCell);
    return /\d\d/.test(cell) && maskDigits(cell) === maskDigits(sampleCell);
  });
}

/** Returns the columns that hold something other than the UID, each with an example value. */
function findLabelColumns(cardRows, sampleCells, sampleUid) {
  return sampleCells.flatMap((sampleCell, columnIndex) => {
    if (findUidMatches([sampleCell], sampleUid).length > 0) return [];
    const example =
      sampleCell || cardRows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex];
    return example ? [{ columnIndex, example }] : [];
  });
}

function findFirstCardRowIndex(rows, { sampleCells, uidColumnIndex, encoding, uidLength }) {
  const hasUid = ({ cells }) =>
    decodeUid(cells[uidColumnIndex] ?? "", encoding, uidLength) !== null;
  let rowIndex = rows.findIndex((row) => resemblesCardRow(row, sampleCells, uidColumnIndex));
  // Any short number decodes as a decimal UID. It is part of a title unless it adjoins the cards.
  while (rowIndex > 0 && hasUid(rows[rowIndex - 1])) rowIndex -= 1;
  return rowIndex;
}

/** A header has a name, not a number, in each column that the sample row fills. */
function isHeaderRow({ cells }, sampleCells) {
  const isColumnName = (cell = "") => cell !== "" && !ERROR_VALUE_OR_NUMBER.test(cell);
  return sampleCells.every((sampleCell, index) => !sampleCell || isColumnName(cells[index]));
}

/** Returns the rows after the header, or from the first card when the list has no header. */
function selectCardRows(rows, sampleCells, firstCardRowIndex) {
  const leadingRows = rows.slice(0, firstCardRowIndex);
  const headerIndex = leadingRows.findLastIndex((row) => isHeaderRow(row, sampleCells));
  if (headerIndex === -1) return rows.slice(firstCardRowIndex);
  // In a single column, a repeated line of text may be a supplier's mark for an unreadable card.
  if (sampleCells.length === 1) return rows.slice(headerIndex + 1);
  // Concatenated exports repeat their title and header rows.
  const headerLines = new Set(rows.slice(0, headerIndex + 1).map(({ cells }) => cells.join()));
  return rows.filter(({ cells }) => !headerLines.has(cells.join()));
}

function describeLayout(rows, sampleCells, sampleUid) {
  const matches = findUidMatches(sampleCells, sampleUid);
  const [{ columnIndex: uidColumnIndex, encoding }] = matches;
  const firstCardRowIndex = findFirstCardRowIndex(rows, {
    sampleCells,
    uidColumnIndex,
    encoding,
    uidLength: sampleUid.length,
  });
  const cardRows = selectCardRows(rows, sampleCells, firstCardRowIndex);
  return {
    cardRows,
    uidColumnIndex,
    encoding,
    isAmbiguous: matches.filter(({ columnIndex }) => columnIndex === uidColumnIndex).length > 1,
    labelColumns: findLabelColumns(cardRows, sampleCells, sampleUid),
  };
}

/**
 * Derives the delimiter, UID column and encoding from the cell that matches `sampleUid`.
 * Returns null when no cell matches.
 */
export function detectLayout({ text, sampleUid }) {
  // The comma is always tried, because a list of one column has no delimiter.
  const delimiters = DELIMITERS.filter(
    (delimiter) => delimiter === "," || text.includes(delimiter),
  );
  for (const delimiter of delimiters) {
    const rows = parseRows(text, delimiter);
    const sampleRow = rows.find(({ cells }) => findUidMatches(cells, sampleUid).length > 0);
    if (sampleRow) return describeLayout(rows, sampleRow.cells, sampleUid);
  }
  return null;
}
