import { getOtherLanguage } from "../utils/language.js";
import { usePreferences } from "./usePreferences.js";

export function useLanguageToggle() {
  const language = usePreferences((preferences) => preferences.language);
  const savePreferences = usePreferences((preferences) => preferences.savePreferences);
  return () => savePreferences({ language: getOtherLanguage(language) });
}
