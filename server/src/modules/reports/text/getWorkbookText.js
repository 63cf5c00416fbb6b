import { translateStandName } from "@naqra/domain/standNames";
import { toMerged } from "es-toolkit";
import { ARABIC_TEXT } from "./ar.js";
import { ENGLISH_TEXT } from "./en.js";

const TEXT_BY_LANGUAGE = { ar: ARABIC_TEXT, en: ENGLISH_TEXT };

export function getWorkbookText(language, venue) {
  const { night, ...text } = TEXT_BY_LANGUAGE[language];
  return {
    ...(venue.type === "night" ? toMerged(text, night) : text),
    formatStandName: (name) => translateStandName(name, language),
  };
}
