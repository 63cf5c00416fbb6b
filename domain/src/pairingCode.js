import { normalizeDigits } from "./digits.js";

/** Digits and upper-case letters, without 0, 1, I, L and O. */
export const PAIRING_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const PAIRING_CODE_LENGTH = 8;

/** Also removes the bidirectional marks that come with a code pasted from an Arabic message. */
export function normalizePairingCode(text) {
  return normalizeDigits(text)
    .replace(/[\s\u200E\u200F\u202A-\u202E\u2066-\u2069-]/g, "")
    .toUpperCase();
}

export function formatPairingCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
