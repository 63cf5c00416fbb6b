import { normalizeDigits } from "./digits.js";
import { normalizeText } from "./text.js";

export const CURRENCIES = {
  JOD: { fractionDigits: 3, defaultMaxBalanceMinor: 1_000_000, defaultTimeZone: "Asia/Amman" },
  ILS: { fractionDigits: 2, defaultMaxBalanceMinor: 500_000, defaultTimeZone: "Asia/Hebron" },
};

/** The largest amount of one movement: 99,999.999 JOD. */
export const MAX_AMOUNT_MINOR = 99_999_999;

/** Formats minor units as a decimal without group separators, such as "-1250.500". */
export function formatDecimal(amountMinor, fractionDigits) {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be a safe integer, received ${amountMinor}`);
  }
  const sign = amountMinor < 0 ? "-" : "";
  const digits = String(Math.abs(amountMinor)).padStart(fractionDigits + 1, "0");
  return `${sign}${digits.slice(0, -fractionDigits)}.${digits.slice(-fractionDigits)}`;
}

/** Returns an unsigned decimal in minor units, or null when `text` has no exact value. */
export function parseDecimal(text, fractionDigits) {
  const match = /^(\d+)(?:\.(\d*))?$/.exec(normalizeDigits(normalizeText(text)));
  if (!match) return null;
  const [, integerPart, fractionPart = ""] = match;
  if (fractionPart.length > fractionDigits) return null;
  const amountMinor = Number(integerPart + fractionPart.padEnd(fractionDigits, "0"));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** Formats an amount for a CSV cell, such as "1250.500". */
export function formatPlainAmount(amountMinor, currency) {
  return formatDecimal(amountMinor, CURRENCIES[currency].fractionDigits);
}

/** Formats an amount for display, such as "1,250.500". */
export function formatAmount(amountMinor, currency) {
  return formatPlainAmount(amountMinor, currency).replace(/\B(?=(\d{3})+\.)/g, ",");
}

export function parseAmount(text, currency) {
  return parseDecimal(text, CURRENCIES[currency].fractionDigits);
}
