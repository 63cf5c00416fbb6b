import { mapValues } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { LocaleContext } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";
import { getDirection, isolateText } from "../../utils/language.js";

function isolateValues(values, language) {
  return mapValues(values, (value) =>
    typeof value === "string" ? isolateText(value, language) : value,
  );
}

/** Provides the language of `i18n`. Its `t` selects a key's `_night` wording at a night venue. */
export default function LocaleProvider({ i18n, children }) {
  const {
    t: translate,
    i18n: { language },
  } = useTranslation("translation", { i18n });
  const venueType = useVenue()?.type;

  const locale = useMemo(() => {
    const direction = getDirection(language);
    return {
      t: (key, values = {}) =>
        translate(key, { ...isolateValues(values, language), context: venueType }),
      language,
      direction,
      isRtl: direction === "rtl",
    };
  }, [translate, language, venueType]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
