import { readdirSync, readFileSync } from "node:fs";

const PLURAL_SUFFIXES = ["_zero", "_one", "_two", "_few", "_many", "_other"];

function readLocale(language) {
  const directoryUrl = new URL(`../../../mobile/src/locales/${language}/`, import.meta.url);
  const namespaceGroups = readdirSync(directoryUrl)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => JSON.parse(readFileSync(new URL(fileName, directoryUrl), "utf8")));
  return Object.assign({}, ...namespaceGroups);
}

const LOCALES = { ar: readLocale("ar"), en: readLocale("en") };

export const TRANSLATION_NAMESPACES = Object.keys(LOCALES.en);

function escapeRegExp(text) {
  return text.replace(/[.*+?^$()|[\]\\]/g, "\\$&");
}

/**
 * Returns a pattern for the whole text of `key`, in any plural form. A placeholder matches text
 * that contains its entry in `values`, or any text when it has no entry.
 */
export function createTextPattern(key, { language, venueType, values = {} }) {
  function findTemplate(suffix) {
    return `${key}${suffix}`.split(".").reduce((node, name) => node?.[name], LOCALES[language]);
  }

  function getValuePattern(_placeholder, name) {
    return name in values ? `\\D*${escapeRegExp(String(values[name]))}\\D*` : ".*";
  }

  const template = findTemplate(`_${venueType}`) ?? findTemplate("");
  const templates = template ? [template] : PLURAL_SUFFIXES.map(findTemplate).filter(Boolean);
  if (templates.length === 0) throw new Error(`The ${language} locale has no key "${key}"`);
  const source = templates.map(escapeRegExp).join("|");
  return new RegExp(`^(${source.replace(/{{(\w+)}}/g, getValuePattern)})$`);
}
