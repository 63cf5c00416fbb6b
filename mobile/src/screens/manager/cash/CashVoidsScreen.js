import SummaryMovementList from "../../../components/movements/SummaryMovementList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import { useLocale } from "../../../hooks/useLocale.js";

/** `route.params.summary` is one of a day's `cashVoids`. */
export default function CashVoidsScreen({ route }) {
  const { summary } = route.params;
  const { t } = useLocale();
  return (
    <ScreenLayout title={t("movements.title")} subtitle={summary.staffName} hasList>
      <SummaryMovementList
        summary={summary}
        heading={t("cashVoids.title")}
        explanation={t("cashVoids.explanation")}
      />
    </ScreenLayout>
  );
}
