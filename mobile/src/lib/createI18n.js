// Hermes has no Intl.PluralRules, and i18next needs it for the six Arabic plural forms.
import "intl-pluralrules";
import { createInstance } from "i18next";
import arabicText from "../locales/ar/index.js";
import englishText from "../locales/en/index.js";

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { ar: { translation: arabicText }, en: { translation: englishText } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
