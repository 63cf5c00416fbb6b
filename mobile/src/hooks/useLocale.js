import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { getDirection, isolateText } from "../utils/language.js";
import { useVenue } from "./useVenue.js";

function isolateValues(values, language) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === "string" ? isolateText(value, language) : value,
    ]),
  );
}

/** `t` selects a key's `_night` wording at a night venue. */
export function useLocale() {
  const { t: translate, i18n } = useTranslation();
  const { language } = i18n;
  const venueType = useVenue()?.type;

  return useMemo(() => {
    const direction = getDirection(language);
    return {
      t: (key, values = {}) =>
        translate(key, { ...isolateValues(values, language), context: venueType }),
      language,
      direction,
      isRtl: direction === "rtl",
    };
  }, [translate, language, venueType]);
}
