const ARABIC_LETTER = /[\u0621-\u064A]/;
const PLAIN_NUMBER = /^\d([\d.,:]*\d)?$/;
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

export function getDirection(language) {
  return language === "ar" ? "rtl" : "ltr";
}

export function getOtherLanguage(language) {
  return language === "ar" ? "en" : "ar";
}

export function hasArabicLetters(text) {
  return ARABIC_LETTER.test(text);
}

/** Keeps text of the opposite direction from reordering the sentence around it. */
export function isolateText(text, language) {
  const hasSameDirection = hasArabicLetters(text) === (language === "ar");
  if (hasSameDirection || PLAIN_NUMBER.test(text)) return text;
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
