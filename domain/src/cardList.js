import { decodeUid, stripNumberFormatting } from "./cardList/encodings.js";
import { detectLayout } from "./cardList/layout.js";
import { labelSchema } from "./schemas/fields.js";
import { isRandomUid, normalizeUid } from "./uid.js";

export const MAX_CARD_LIST_BYTES = 20 * 1024 * 1024;
const MAX_CARD_LIST_ROWS = 200_000;

// A spreadsheet keeps 15 significant digits of a number and replaces the rest with zeros.
const SPREADSHEET_DIGIT_COUNT = 15;

const MAX_COUNT_DIGIT_COUNT = String(MAX_CARD_LIST_ROWS).length;

// Decoding UTF-16 or a Windows code page as UTF-8 produces these characters.
const WRONG_ENCODING = /[\0\uFFFD]/;

export function getFileErrorCode(text) {
  if (text.length > MAX_CARD_LIST_BYTES) return "file_too_large";
  if (text.trim().split(/[\r\n]+/, MAX_CARD_LIST_ROWS + 1).length > MAX_CARD_LIST_ROWS) {
    return "too_many_rows";
  }
  return WRONG_ENCODING.test(text) ? "invalid_encoding" : null;
}

/** One rounded value can be a real UID. A whole column of them cannot. */
function isColumnRounded({ cardRows, uidColumnIndex, encoding }) {
  if (encoding.radix !== 10) return false;
  const extraDigits = cardRows
    .map(({ cells }) => stripNumberFormatting(cells[uidColumnIndex] ?? ""))
    .map((digits) => digits.slice(SPREADSHEET_DIGIT_COUNT))
    .filter(Boolean);
  return extraDigits.length >= 4 && extraDigits.every((digits) => /^0+$/.test(digits));
}

/** Returns `{ layout }` for `readCards`, or `{ errorCode }` when the whole file is unusable. */
export function analyzeCardList({ text, sampleUid }) {
  const fileErrorCode = getFileErrorCode(text);
  if (fileErrorCode) return { errorCode: fileErrorCode };
  const uid = normalizeUid(sampleUid);
  const layout = uid && detectLayout({ text, sampleUid: uid });
  if (!layout) return { errorCode: "sample_not_found" };
  if (layout.isAmbiguous) return { errorCode: "ambiguous_sample" };
  if (isColumnRounded(layout)) return { errorCode: "rounded_uids" };
  return { layout: { ...layout, sampleUid: uid } };
}

/** Almost any number decodes as a UID, so a decimal one must also be plausible. */
function readUid({ cardRows, uidColumnIndex, encoding, sampleUid }, rowIndex) {
  const cell = cardRows[rowIndex].cells[uidColumnIndex] ?? "";
  const uid = decodeUid(cell, encoding, sampleUid.length);
  if (uid === null || encoding.radix !== 10) return uid;

  const resemblesCardCount = stripNumberFormatting(cell).length <= MAX_COUNT_DIGIT_COUNT;
  if (uid.length > 8) {
    // A UID of more than 4 bytes starts with a manufacturer code, which a batch shares.
    return !resemblesCardCount && uid.startsWith(sampleUid.slice(0, 2)) ? uid : null;
  }
  // A large batch has a few short 4-byte UIDs, but a first or last row may be "Total,500".
  const isInnerRow = rowIndex > 0 && rowIndex < cardRows.length - 1;
  return isInnerRow || !resemblesCardCount ? uid : null;
}

function getRowErrorCode({ uid, label }, cells, cardsByUid) {
  if (uid === null) return "invalid_uid";
  if (isRandomUid(uid)) return "random_uid";
  // A line break in any cell can mean that an unclosed quote has absorbed the next rows.
  if (cells.some((cell) => cell.includes("\n"))) return "invalid_label";
  if (!labelSchema.safeParse(label).success) return "invalid_label";
  if (cardsByUid.has(uid) && cardsByUid.get(uid).label !== label) return "duplicate_uid";
  return null;
}

/** `labelColumnIndex` defaults to the first column besides the UID; null selects no labels. */
export function readCards(layout, labelColumnIndex = layout.labelColumns[0]?.columnIndex) {
  const cardsByUid = new Map();
  const errors = [];
  for (const [rowIndex, { cells, lineNumber }] of layout.cardRows.entries()) {
    const card = {
      uid: readUid(layout, rowIndex),
      label: cells[labelColumnIndex] || null,
    };
    const code = getRowErrorCode(card, cells, cardsByUid);
    if (code) errors.push({ lineNumber, code });
    else cardsByUid.set(card.uid, card);
  }
  return { cards: errors.length === 0 ? [...cardsByUid.values()] : [], errors };
}

/**
 * Parses a supplier's card list. `sampleUid` is the UID of one card in the list.
 *
 * @returns `{ cards: [{ uid, label }], errors: [{ lineNumber, code }] }`. `cards` is empty when
 *   there is any error. `lineNumber` is null for an error that concerns the whole file.
 */
export function parseCardList({ text, sampleUid, labelColumnIndex }) {
  const { layout, errorCode } = analyzeCardList({ text, sampleUid });
  if (errorCode) return { cards: [], errors: [{ lineNumber: null, code: errorCode }] };
  return readCards(layout, labelColumnIndex);
}
