import SummaryMovementList from "../../../components/movements/SummaryMovementList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function AlertScreen({ route }) {
  const { alert } = route.params;
  const { t } = useLocale();
  // Only late cash can be the office's.
  const explanationName = alert.staffId ? alert.type : "office_late_cash";
  return (
    <ScreenLayout
      title={t("alerts.alert")}
      subtitle={alert.staffName ?? t("drawers.office")}
      hasList
    >
      <SummaryMovementList
        summary={alert}
        heading={t([`alerts.types.${alert.type}`, "alerts.alert"])}
        explanation={t(`alerts.explanations.${explanationName}`, { defaultValue: "" })}
      />
    </ScreenLayout>
  );
}
