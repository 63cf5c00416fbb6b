const ARABIC_INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩";
const PERSIAN_DIGITS = "۰۱۲۳۴۵۶۷۸۹";

/** Replaces Arabic-Indic and Persian digits with 0-9. */
export function normalizeDigits(text) {
  return text
    .replace(/[٠-٩]/g, (digit) => ARABIC_INDIC_DIGITS.indexOf(digit))
    .replace(/[۰-۹]/g, (digit) => PERSIAN_DIGITS.indexOf(digit));
}
