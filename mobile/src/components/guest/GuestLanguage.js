import { useState } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { createI18n } from "../../lib/createI18n.js";
import { getOtherLanguage } from "../../utils/language.js";
import DirectionView from "../ui/DirectionView.js";

/**
 * Renders `children(toggleLanguage)` in the guest's language. The staff member's language, and
 * every other screen, stay as they are.
 */
export default function GuestLanguage({ initialLanguage, children }) {
  const { i18n } = useTranslation();
  const [guestI18n] = useState(() => createI18n(initialLanguage ?? i18n.language));

  function toggleLanguage() {
    guestI18n.changeLanguage(getOtherLanguage(guestI18n.language));
  }

  return (
    <I18nextProvider i18n={guestI18n}>
      <DirectionView>{children(toggleLanguage)}</DirectionView>
    </I18nextProvider>
  );
}
