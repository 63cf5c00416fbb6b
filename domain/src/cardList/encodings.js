import { normalizeDigits } from "../digits.js";
import { normalizeUid, reverseUidBytes } from "../uid.js";

/** The ways in which suppliers write a UID, in order of preference. */
const UID_ENCODINGS = [
  { radix: 16, isReversed: false },
  { radix: 16, isReversed: true },
  { radix: 10, isReversed: false },
  { radix: 10, isReversed: true },
];

const GROUPED_DIGITS = /^\d{1,3}([,.\s]\d{3})+$/;
// A floating-point value is exact below 9e15, and may have been rounded above it.
const WHOLE_FLOAT = /^([1-8]?\d{1,15})[.,]00?$/;

/** Removes the group separators or the ".0" that a spreadsheet adds to a whole number. */
export function stripNumberFormatting(cell) {
  const text = normalizeDigits(cell);
  return GROUPED_DIGITS.test(text) ? text.replace(/\D/g, "") : text.replace(WHOLE_FLOAT, "$1");
}

function convertDecimalToHex(cell, uidLength) {
  const digits = stripNumberFormatting(cell);
  if (!/^\d{1,30}$/.test(digits)) return null;
  return BigInt(digits).toString(16).toUpperCase().padStart(uidLength, "0");
}

/** Returns the UID in `cell`, or null when the cell holds no UID of `uidLength` hex digits. */
export function decodeUid(cell, { radix, isReversed }, uidLength) {
  const uid = radix === 16 ? normalizeUid(cell) : convertDecimalToHex(cell, uidLength);
  if (uid?.length !== uidLength) return null;
  return isReversed ? reverseUidBytes(uid) : uid;
}

/** Returns `uid` in every encoding, without separators. */
export function listUidSpellings(uid) {
  return UID_ENCODINGS.map(({ radix, isReversed }) => {
    const hex = isReversed ? reverseUidBytes(uid) : uid;
    return radix === 16 ? hex : BigInt(`0x${hex}`).toString();
  });
}

/** Returns every `{ columnIndex, encoding }` under which one of `cells` is `uid`. */
export function findUidMatches(cells, uid) {
  return UID_ENCODINGS.flatMap((encoding) => {
    const columnIndex = cells.findIndex((cell) => decodeUid(cell, encoding, uid.length) === uid);
    return columnIndex === -1 ? [] : [{ columnIndex, encoding }];
  });
}
