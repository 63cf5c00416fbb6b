import { normalizeUid } from "@naqra/domain/uid";

// The text that the keys A-F produce under Arabic and Hebrew keyboard layouts.
const HEX_DIGIT_BY_KEY_OUTPUT = {
  // Arabic.
  "\u0634": "A", // sheen
  "\u0644\u0627": "B", // lam, alef
  "\uFEFB": "B", // lam-alef ligature
  "\u0624": "C", // waw with hamza
  "\u064A": "D", // yeh
  "\u062B": "E", // theh
  "\u0628": "F", // beh
  // Arabic with Shift.
  "\u0650": "A", // kasra
  "\u0644\u0622": "B", // lam, alef with madda
  "\uFEF5": "B", // lam-alef ligature with madda
  "}": "C",
  "]": "D",
  "\u064F": "E", // damma
  "[": "F",
  // Apple's Arabic layout, where it differs.
  "\u0632": "B", // zain
  "\u0630": "C", // thal
  // Hebrew. With Shift it produces Latin capitals.
  "\u05E9": "A", // shin
  "\u05E0": "B", // nun
  "\u05D1": "C", // bet
  "\u05D2": "D", // gimel
  "\u05E7": "E", // qof
  "\u05DB": "F", // kaf
};

/** Returns the UID that a keyboard reader typed, or null when `text` is not a hexadecimal UID. */
export function decodeKeyboardUid(text) {
  let hex = text;
  for (const [keyOutput, hexDigit] of Object.entries(HEX_DIGIT_BY_KEY_OUTPUT)) {
    hex = hex.replaceAll(keyOutput, hexDigit);
  }
  return normalizeUid(hex);
}
