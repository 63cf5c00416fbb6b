export const BACKSPACE_KEY = "backspace";
export const DECIMAL_KEY = ".";

/**
 * Returns the typed amount after one key. Typing 5 means 5.000, and 3.5 means 3.500.
 * A key that would give too many digits has no effect.
 */
export function applyAmountKey(text, key, { fractionDigits, maxIntegerDigits = 5 }) {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  if (key === DECIMAL_KEY) return text.includes(".") ? text : `${text || "0"}.`;
  const newText = text === "0" ? key : text + key;
  const [integerPart, fractionPart = ""] = newText.split(".");
  const isTooLong = integerPart.length > maxIntegerDigits || fractionPart.length > fractionDigits;
  return isTooLong ? text : newText;
}

/** Returns how many trailing characters of the formatted amount have not been typed. */
export function countUntypedCharacters(text, fractionDigits) {
  const [, fractionPart] = text.split(".");
  return fractionPart === undefined ? fractionDigits + 1 : fractionDigits - fractionPart.length;
}
