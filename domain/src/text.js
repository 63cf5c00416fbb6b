import { normalizeDigits } from "./digits.js";

// Direction marks, zero-width spaces and soft hyphens, which text acquires when it is copied.
const FORMAT_CHARACTERS = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

// Joiners and variation selectors shape letters and emoji, but display nothing on their own.
const SHAPING_CHARACTERS = /[\uFE00-\uFE0F]|\u200C|\u200D/g;

// Latin accents, Arabic vowel marks, the hamza and madda that NFKD separates from أ إ آ ؤ ئ,
// and the tatweel.
const DIACRITICS = /[\u0300-\u036F\u0610-\u061A\u064B-\u065F]|\u0670|\u0640/g;

const BASE_LETTERS_BY_VARIANT = {
  "\u0671": "\u0627", // alef wasla: alef
  "\u0629": "\u0647", // teh marbuta: heh
  "\u06BE": "\u0647", // heh doachashmee: heh
  "\u0649": "\u064A", // alef maksura: yeh
  "\u06CC": "\u064A", // Persian yeh: yeh
  "\u06A9": "\u0643", // Persian kaf: kaf
  "\u06A4": "\u0641", // veh: feh
  "\u067E": "\u0628", // peh: beh
  "\u0686": "\u062C", // tcheh: jeem
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS_BY_VARIANT).join("")}]`, "g");

// Names that start with Abd or Abu are written as one word or as two.
const NAME_PREFIX_WITH_SPACE = /(عبد|ابو) /g;

const nameCollator = new Intl.Collator("ar", { numeric: true });

/** Returns `text` as it is stored: without format characters and outer white space. */
export function normalizeText(text) {
  const trimmedText = text.replace(FORMAT_CHARACTERS, "").trim();
  const isInvisible = trimmedText.replace(SHAPING_CHARACTERS, "").trim() === "";
  return isInvisible ? "" : trimmedText;
}

/**
 * Returns a string that is equal for texts that differ only in case, spacing, digit script,
 * diacritics or Arabic spelling. The database stores these keys, so a change needs a migration.
 */
export function toSearchKey(text) {
  return normalizeDigits(normalizeText(text).normalize("NFKD"))
    .toLowerCase()
    .replace(SHAPING_CHARACTERS, "")
    .replace(DIACRITICS, "")
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS_BY_VARIANT[letter])
    .replace(/\s+/g, " ")
    .replace(NAME_PREFIX_WITH_SPACE, "$1")
    .trim();
}

/** Orders names alphabetically, with numbers by value. A null name is first. */
export function compareNames(firstName, secondName) {
  return nameCollator.compare(firstName ?? "", secondName ?? "");
}
