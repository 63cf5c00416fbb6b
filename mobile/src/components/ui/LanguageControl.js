import { useLocale } from "../../hooks/useLocale.js";
import SegmentedControl from "./SegmentedControl.js";

export default function LanguageControl({ onToggle }) {
  const { t, language } = useLocale();
  return (
    <SegmentedControl
      label={t("settings.language")}
      options={["ar", "en"].map((value) => ({ value, label: t(`languages.${value}`) }))}
      value={language}
      onChange={(selectedLanguage) => selectedLanguage !== language && onToggle()}
    />
  );
}
