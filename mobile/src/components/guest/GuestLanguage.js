import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { createI18n } from "../../lib/createI18n.js";
import { getOtherLanguage } from "../../utils/language.js";
import LocaleProvider from "../shell/LocaleProvider.js";
import DirectionView from "../ui/DirectionView.js";

/**
 * Renders `children(toggleLanguage)` in the guest's language. The staff member's language, and
 * every other screen, stay as they are.
 */
export default function GuestLanguage({ initialLanguage, children }) {
  const { language } = useLocale();
  const [guestI18n] = useState(() => createI18n(initialLanguage ?? language));

  function toggleLanguage() {
    guestI18n.changeLanguage(getOtherLanguage(guestI18n.language));
  }

  return (
    <LocaleProvider i18n={guestI18n}>
      <DirectionView>{children(toggleLanguage)}</DirectionView>
    </LocaleProvider>
  );
}
