import { normalizeDigits } from "./digits.js";
import { normalizeText } from "./text.js";

/** Digits and upper-case letters, without 0, 1, I, L and O. */
export const PAIRING_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const PAIRING_CODE_LENGTH = 8;

const CODE_AS_WORD = new RegExp(`\\b[${PAIRING_CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}\\b`, "g");

/** `text` is a typed code, or a whole shared message, in which the code follows every name. */
export function normalizePairingCode(text) {
  const normalizedText = normalizeDigits(normalizeText(text));
  const sharedCode = normalizedText.match(CODE_AS_WORD)?.at(-1);
  return sharedCode ?? normalizedText.replace(/[\s-]/g, "").toUpperCase();
}

export function formatPairingCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
