import { bytesToHex, encodeAscii } from "./bytes.js";
import { normalizeDigits } from "./digits.js";
import { normalizeText } from "./text.js";

const UID_BYTE_LENGTHS = [4, 7, 8, 10];
const UID_HASH_BYTE_LENGTH = 8;

/** Removes a `0x` prefix, colons, dashes and spaces, and converts the rest to upper case. */
export function stripUidFormatting(text) {
  return normalizeDigits(normalizeText(text))
    .replace(/^0x/i, "")
    .replace(/[\s:-]/g, "")
    .toUpperCase();
}

/** `uid` is a result of `stripUidFormatting`. */
export function isValidUid(uid) {
  return /^[0-9A-F]+$/.test(uid) && UID_BYTE_LENGTHS.includes(uid.length / 2);
}

/** Returns the UID as upper-case hexadecimal, or null when `text` is not a UID. */
export function normalizeUid(text) {
  const uid = stripUidFormatting(text);
  return isValidUid(uid) ? uid : null;
}

/** Phones and some bank cards generate a 4-byte UID with the prefix 08 for each read. */
export function isRandomUid(uid) {
  return uid.length === 8 && uid.startsWith("08");
}

/** A 4-byte UID on an ISO-DEP (ISO 14443-4) chip is a bank card's, or a DESFire random ID. */
export function isPossibleBankCard({ uid, isIsoDep = false }) {
  return isIsoDep && uid.length === 8;
}

export function reverseUidBytes(uid) {
  return uid.match(/../g).reverse().join("");
}

/** Returns the card cache key. `sha256` maps bytes to a digest, or to a promise of one. */
export async function hashUid({ venueId, uid, sha256 }) {
  const digest = await sha256(encodeAscii(`${venueId}:${uid}`));
  return bytesToHex(digest.subarray(0, UID_HASH_BYTE_LENGTH));
}

/** Returns the card's label, or the last 6 digits of its UID when it has no label. */
export function formatCardName({ label, uid }) {
  return label ?? `…${uid.slice(-6)}`;
}
