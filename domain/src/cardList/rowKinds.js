import { normalizeDigits } from "../digits.js";
import { stripUidFormatting } from "../uid.js";
import { decodeUid, stripNumberFormatting } from "./encodings.js";
import { getCell, isDate, MAX_CARD_LIST_ROWS, SCIENTIFIC_NOTATION } from "./rows.js";

const MAX_COUNT_DIGIT_COUNT = String(MAX_CARD_LIST_ROWS).length;

const NUMBER = /^(?=.*\d)(0x)?[\dA-F\s:.,-]+$/i;
// A spreadsheet's error value, or a supplier's mark for a card that was not read.
const ERROR_MARK =
  /^(#\S+|[-?x]+|n\/?a|nan|null|none|no (uid|chip|tag|read))$|error|fail|invalid|\bbad\b|missing|unread|damaged|خطأ|تالف|مفقود/i;
const UID_COLUMN_NAME =
  /uid|\b(id|csn|nfc|rfid|chip|tag|serial|code|hex|dec|decimal)\b|شريحة|تسلسل|معرّ?ف/i;
const SUMMARY_CAPTION =
  /^((grand |sub)?total|sum|count|quantity|qty|date|printed|page|batch|order|invoice|phone|tel|(ال)?(مجموع|[إا]جمالي|عدد|كمية|تاريخ|صفحة|دفعة|هاتف))([\s:.]|$)/i;

/** Almost any number decodes as a UID, so a decimal one must also be plausible. */
export function readUid(row, { uidColumnIndex, encoding, sampleUid }, { isInnerRow }) {
  const cell = getCell(row, uidColumnIndex);
  const uid = decodeUid(cell, encoding, sampleUid.length);
  // Without its separators, 2026-11-04 has the digits of a UID.
  if (uid === null || isDate(cell)) return null;
  if (encoding.radix !== 10) return uid;

  const resemblesCardCount = stripNumberFormatting(cell).length <= MAX_COUNT_DIGIT_COUNT;
  if (uid.length > 8) {
    // A UID of more than 4 bytes starts with a manufacturer code, which a batch shares.
    return !resemblesCardCount && uid.startsWith(sampleUid.slice(0, 2)) ? uid : null;
  }
  // A large batch has a few short 4-byte UIDs, but a first or last row may hold a count.
  return isInnerRow || !resemblesCardCount ? uid : null;
}

/** Tells whether the UID cell is a truncated or mistyped UID. A count or a date is neither. */
function hasCorruptUid(row, { sampleRow, uidColumnIndex }) {
  const cell = getCell(row, uidColumnIndex);
  const sampleCell = getCell(sampleRow, uidColumnIndex);
  if (isDate(cell) || /^[1-9]\d*$/.test(stripNumberFormatting(cell))) return false;
  const isMistyped = cell.length === sampleCell.length && /^[\w:]*\d[\w:]*$/.test(cell);
  return isMistyped || (NUMBER.test(cell) && cell.startsWith(sampleCell.slice(0, 2)));
}

/** A summary row has a caption such as "Total", or a date, in a column where a card has neither. */
export function isSummaryRow(row, layout) {
  if (hasCorruptUid(row, layout)) return false;
  const isSummaryCell = (cell) => SUMMARY_CAPTION.test(cell) || isDate(cell);
  return row.cells.some(
    (cell, index) => isSummaryCell(cell) && !isSummaryCell(getCell(layout.sampleRow, index)),
  );
}

/** Tells whether `row` can be the first or last card. "Order,20261104" cannot, though it decodes. */
export function isOuterCardRow(row, layout) {
  if (row === layout.sampleRow) return true;
  const uid = readUid(row, layout, { isInnerRow: false });
  if (uid === null) return false;
  const isNumber = /^\d+$/.test(getCell(row, layout.uidColumnIndex));
  const sharesFirstByte = uid.startsWith(layout.sampleUid.slice(0, 2));
  return !isNumber || sharesFirstByte || !isSummaryRow(row, layout);
}

function resemblesUid(cell, sampleCell) {
  const stripFormatting = (text) => stripUidFormatting(stripNumberFormatting(text));
  const characters = stripFormatting(cell);
  const hexDigitCount = characters.replace(/[^0-9A-F]/g, "").length;
  const referenceLength = Math.max(characters.length, stripFormatting(sampleCell).length);
  return SCIENTIFIC_NOTATION.test(cell) || hexDigitCount >= referenceLength * 0.75;
}

function areConsecutive(cell, otherCell) {
  return cell !== "" && otherCell !== "" && Math.abs(Number(cell) - Number(otherCell)) === 1;
}

function haveSameNumbering(cell, otherCell) {
  const maskDigits = (text) => normalizeDigits(text).replace(/\d/g, "0");
  return maskDigits(cell).includes("00") && maskDigits(cell) === maskDigits(otherCell);
}

/** Tells a card row without a valid UID from a title or total. `cardRow` is the nearest card. */
export function isDamagedCardRow(row, layout, { cardRow, cardCount }) {
  const { uidColumnIndex } = layout;
  const uidCell = getCell(row, uidColumnIndex);
  const matchesCardRow = (compareCells) =>
    row.cells.some((cell, index) => compareCells(cell, getCell(cardRow, index)));

  if (isSummaryRow(row, layout)) return false;
  if (ERROR_MARK.test(uidCell) || hasCorruptUid(row, layout)) return true;
  if (resemblesUid(uidCell, getCell(cardRow, uidColumnIndex))) return true;
  if (matchesCardRow(areConsecutive)) return true;
  if (row.cells.map(stripNumberFormatting).includes(String(cardCount))) return false;
  if (NUMBER.test(uidCell) || matchesCardRow(haveSameNumbering)) return true;

  // Text in the first column alone is a title or a note.
  const isNote = row.cells.findLastIndex(Boolean) === 0;
  const lacksOnlyUid = cardRow.cells.every((cell, index) =>
    index === uidColumnIndex ? uidCell === "" : !cell || getCell(row, index) !== "",
  );
  return lacksOnlyUid && !isNote;
}

function isColumnName(cell) {
  return cell !== "" && !NUMBER.test(cell) && !ERROR_MARK.test(cell);
}

/** A header names the UID column and, unless the list has only that column, another one. */
export function isHeaderRow(row, { sampleRow, uidColumnIndex }) {
  const minNameCount = Math.min(2, sampleRow.cells.filter(Boolean).length);
  const hasUidName = isColumnName(getCell(row, uidColumnIndex));
  return hasUidName && row.cells.filter(isColumnName).length >= minNameCount;
}

/** A header with a usual name for the UID column cannot be a damaged card. */
export function isKnownHeaderRow(row, layout) {
  return isHeaderRow(row, layout) && UID_COLUMN_NAME.test(getCell(row, layout.uidColumnIndex));
}
