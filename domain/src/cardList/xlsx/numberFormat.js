import { millisecondsInDay } from "date-fns/constants";

const FORMAT_TOKEN = /"[^"]*"|\\.|./g;
const LITERAL_TOKEN = /^["\\\s()/-]/;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAX_SERIAL_DATE = 2_958_465;

/** The built-in date formats that have a day, month and year. A workbook does not list them. */
export const BUILT_IN_FORMAT_CODES = { 14: "mm-dd-yy", 15: "d-mmm-yy", 22: "m/d/yy h:mm" };

function fillDigitPattern(tokens, value) {
  const placeholderCount = tokens.filter((token) => token === "0").length;
  const digits = [...value.padStart(placeholderCount, "0")];
  // The first placeholder also takes the digits that exceed the pattern.
  const firstDigits = digits.splice(0, digits.length - placeholderCount + 1).join("");
  const fillers = [firstDigits, ...digits];
  return tokens
    .map((token) => (token === "0" ? fillers.shift() : token.replace(/^\\|"/g, "")))
    .join("");
}

/**
 * Returns a stored number as the spreadsheet shows it under a label's format, such as 0000 or
 * "VIP-"000, and a date as yyyy-mm-dd. Under any other format it returns the stored digits.
 */
export function formatNumberCell(value, formatCode) {
  if (!formatCode) return value;
  // Brackets hold a locale or a colour, and the first section applies to positive numbers.
  const [section] = formatCode.replace(/\[.*?\]/g, "").split(";");
  const tokens = section.match(FORMAT_TOKEN) ?? [];
  const symbols = tokens.filter((token) => !LITERAL_TOKEN.test(token)).join("");

  if (/yy/i.test(symbols) && Math.abs(value) <= MAX_SERIAL_DATE) {
    return new Date(SERIAL_DATE_EPOCH_MS + value * millisecondsInDay).toISOString().slice(0, 10);
  }
  const isPaddedInteger = /^0+$/.test(symbols) && /^\d+$/.test(value);
  return isPaddedInteger ? fillDigitPattern(tokens, value) : value;
}
