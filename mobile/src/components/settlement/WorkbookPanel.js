import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import { useState } from "react";
import { useWorkbookSharing } from "../../hooks/queries/reports.js";
import { useLocale } from "../../hooks/useLocale.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import SegmentedControl from "../ui/SegmentedControl.js";
import Typography from "../ui/Typography.js";

/** Shares the workbook of the dates `range.from` to `range.to`. */
export default function WorkbookPanel({ range: { from, to } }) {
  const { t, language } = useLocale();
  const [lang, setLang] = useState(language);
  const sharing = useWorkbookSharing();
  const isRequestedRange = sharing.input?.from === from && sharing.input?.to === to;

  return (
    <Panel title={t("workbook.title")}>
      <Typography variant="caption">{t("workbook.description")}</Typography>
      <SegmentedControl
        label={t("workbook.language")}
        options={["ar", "en"].map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={lang}
        onChange={setLang}
      />
      {isRequestedRange && <ErrorNotice error={sharing.error} />}
      <PillButton
        variant="outline"
        icon={FileSpreadsheetIcon}
        label={t("workbook.share")}
        isLoading={sharing.isPending}
        onPress={() => sharing.runAction({ from, to, lang })}
      />
    </Panel>
  );
}
