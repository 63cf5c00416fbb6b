import Share2Icon from "lucide-react-native/icons/share-2";
import SettlementTotals from "../../components/settlement/SettlementTotals.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import PillButton from "../../components/ui/PillButton.js";
import { useSettlementSharing } from "../../hooks/queries/settlement.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function StandStatementScreen({ route }) {
  const { stand, range } = route.params;
  const { t } = useLocale();
  const { formatDay, formatDate } = useFormatters();
  const sharing = useSettlementSharing();

  return (
    <ScreenLayout
      title={stand.name}
      subtitle={t("settlement.range", { from: formatDate(range.from), to: formatDate(range.to) })}
      footer={
        <PillButton
          icon={Share2Icon}
          label={t("settlement.shareStatement")}
          isLoading={sharing.isPending}
          onPress={() => sharing.runAction({ range, standId: stand.id })}
        />
      }
    >
      <SettlementTotals title={t("settlement.total")} totals={stand} />
      {stand.days.map((day) => (
        <SettlementTotals key={day.dayId} title={formatDay(day.date)} totals={day} />
      ))}
    </ScreenLayout>
  );
}
