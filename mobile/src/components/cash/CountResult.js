import { useNavigation } from "@react-navigation/native";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import CashDifference from "../days/CashDifference.js";
import ValueRow from "../lists/ValueRow.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";

/** The screen of a saved count. `children` follow its amounts. */
export default function CountResult({ count, staffName, children }) {
  const { expectedMinor, countedMinor, createdAt, createdByName } = count;
  const { t } = useLocale();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  return (
    <ScreenLayout
      title={t("shift.ended")}
      subtitle={staffName}
      footer={<PillButton label={t("common.done")} onPress={navigation.goBack} />}
    >
      <Panel
        title={t("shift.countedBy", { name: createdByName, time: formatTime(createdAt) })}
        hasRows
      >
        <ValueRow label={t("day.expectedCash")} amountMinor={expectedMinor} isTotal />
        <ValueRow label={t("day.countedCash")} amountMinor={countedMinor} isTotal />
      </Panel>
      <CashDifference cashExpectedMinor={expectedMinor} cashCountedMinor={countedMinor} />
      {children}
    </ScreenLayout>
  );
}
