import { normalizeDigits } from "../digits.js";

/**
 * @typedef {object} Row Has at least one non-empty cell.
 * @property {string[]} cells
 * @property {number} lineNumber
 * @property {boolean} [hasUnclosedQuote]
 *
 * @typedef {object} RowSource One reading of a file: a delimiter of a text, or a workbook's sheet.
 * @property {(progress: object) => Promise<Row[]>} readRows
 * @property {string} [sheetName] Set when the workbook has other sheets.
 */

export const MAX_CARD_LIST_ROWS = 200_000;
/** Later columns are ignored, which bounds the time and memory that one row takes. */
export const MAX_COLUMN_COUNT = 100;

export const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+?\d+$/i;

const DATE = /^(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-.]\d\d?[-.]\d{4}|\d\d?\/\d\d?\/\d{2,4})([\sT,]|$)/;

export function isDate(cell) {
  return DATE.test(normalizeDigits(cell));
}

export function getCell(row, columnIndex) {
  return row.cells[columnIndex] ?? "";
}
