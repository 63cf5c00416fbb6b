import { formatDayAndMonth } from "@naqra/domain/localeFormat";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import Share2Icon from "lucide-react-native/icons/share-2";
import StoreIcon from "lucide-react-native/icons/store";
import { useState } from "react";
import Reconciliation from "../../components/settlement/Reconciliation.js";
import SettlementTotals from "../../components/settlement/SettlementTotals.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Amount from "../../components/ui/Amount.js";
import EmptyNotice from "../../components/ui/EmptyNotice.js";
import FieldRow from "../../components/ui/FieldRow.js";
import ListRow from "../../components/ui/ListRow.js";
import NextPageButton from "../../components/ui/NextPageButton.js";
import Notice from "../../components/ui/Notice.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import QueryView from "../../components/ui/QueryView.js";
import SelectField from "../../components/ui/SelectField.js";
import Typography from "../../components/ui/Typography.js";
import { useDays } from "../../hooks/queries/days.js";
import { useSettlement, useSettlementSharing } from "../../hooks/queries/settlement.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function SettlementScreen({ navigation }) {
  const { t, language } = useLocale();
  const { formatSaleCount } = useFormatters();
  const daysQuery = useDays();
  const sharing = useSettlementSharing();
  const [selectedRange, setSelectedRange] = useState(null);

  const closedDays = (daysQuery.data ?? []).filter((day) => day.status === "closed");
  const dates = [...new Set(closedDays.map((day) => day.date))];
  const range = selectedRange ?? (dates.length > 0 ? { from: dates.at(-1), to: dates[0] } : null);
  const settlementQuery = useSettlement(range);

  function renderSettlement(settlement) {
    return (
      <>
        {settlement.openDayCount > 0 && (
          <Notice tone="warning" message={t("settlement.openDaysExcluded")} />
        )}
        <SettlementTotals title={t("settlement.allStands")} totals={settlement.totals} />
        {settlement.stands.length > 0 && (
          <Panel title={t("settlement.payableByStand")} hasRows>
            {settlement.stands.map((stand) => (
              <ListRow
                key={stand.id}
                icon={StoreIcon}
                title={stand.name}
                subtitle={formatSaleCount(stand.chargeCount)}
                endElement={<Amount amountMinor={stand.payableMinor} />}
                hasChevron
                onPress={() => navigation.navigate("StandStatement", { stand, range })}
              />
            ))}
          </Panel>
        )}
        <Reconciliation settlement={settlement} />
        <Typography variant="caption">{t("settlement.rules")}</Typography>
      </>
    );
  }

  function renderContent() {
    if (!range) {
      return (
        <EmptyNotice
          icon={HandCoinsIcon}
          title={t("settlement.empty")}
          message={t("settlement.emptyHint")}
          actionLabel={t("days.title")}
          onAction={() => navigation.navigate("Days")}
        />
      );
    }
    const fieldProps = {
      options: dates.map((date) => ({ value: date, label: formatDayAndMonth(date, language) })),
      listFooter: <NextPageButton query={daysQuery} />,
    };
    return (
      <>
        <FieldRow>
          <SelectField
            {...fieldProps}
            label={t("settlement.from")}
            value={range.from}
            onChange={(from) => setSelectedRange({ from, to: from > range.to ? from : range.to })}
          />
          <SelectField
            {...fieldProps}
            label={t("settlement.to")}
            value={range.to}
            onChange={(to) => setSelectedRange({ to, from: to < range.from ? to : range.from })}
          />
        </FieldRow>
        <QueryView query={settlementQuery}>{renderSettlement}</QueryView>
      </>
    );
  }

  return (
    <ScreenLayout
      title={t("settlement.title")}
      footer={
        range && (
          <PillButton
            icon={Share2Icon}
            label={t("common.shareCsv")}
            isLoading={sharing.isPending}
            onPress={() => sharing.runAction({ range })}
          />
        )
      }
    >
      <QueryView query={daysQuery}>{renderContent}</QueryView>
    </ScreenLayout>
  );
}
