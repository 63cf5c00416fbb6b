import PlusIcon from "lucide-react-native/icons/plus";
import Share2Icon from "lucide-react-native/icons/share-2";
import { useState } from "react";
import DateRangeField from "../../../components/settlement/DateRangeField.js";
import Reconciliation from "../../../components/settlement/Reconciliation.js";
import RefreshFailure from "../../../components/settlement/RefreshFailure.js";
import SettlementTotals from "../../../components/settlement/SettlementTotals.js";
import StandAccountList from "../../../components/settlement/StandAccountList.js";
import WorkbookPanel from "../../../components/settlement/WorkbookPanel.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ButtonRow from "../../../components/ui/ButtonRow.js";
import Notice from "../../../components/ui/Notice.js";
import PillButton from "../../../components/ui/PillButton.js";
import QueryView from "../../../components/ui/QueryView.js";
import SegmentedControl from "../../../components/ui/SegmentedControl.js";
import Typography from "../../../components/ui/Typography.js";
import { useSettlement, useSettlementSharing } from "../../../hooks/queries/settlement.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { ALL_DATES } from "../../../utils/dateRange.js";

export default function SettlementScreen({ navigation }) {
  const { t } = useLocale();
  const [tab, setTab] = useState("stands");
  const [rangeSelection, setRangeSelection] = useState(ALL_DATES);
  const query = useSettlement(rangeSelection);
  const sharing = useSettlementSharing();

  const header = (
    <>
      <SegmentedControl
        label={t("settlement.title")}
        options={[
          { value: "stands", label: t("stands.title") },
          { value: "totals", label: t("settlement.totals") },
        ]}
        value={tab}
        onChange={setTab}
      />
      <DateRangeField selection={rangeSelection} range={query.data} onChange={setRangeSelection} />
      <RefreshFailure query={query} />
      {query.data?.openDayCount > 0 && (
        <Notice tone="warning" message={t("settlement.openDaysExcluded")} />
      )}
    </>
  );

  function renderTotals(settlement) {
    return (
      <>
        <SettlementTotals title={t("settlement.allStands")} totals={settlement.totals} />
        <Reconciliation settlement={settlement} />
        <WorkbookPanel range={{ from: settlement.from, to: settlement.to }} />
        <Typography variant="caption">{t("settlement.rules")}</Typography>
      </>
    );
  }

  return (
    <ScreenLayout
      title={t("settlement.title")}
      footer={
        <ButtonRow>
          <PillButton
            variant="outline"
            icon={PlusIcon}
            label={t("standEntry.actions.fee")}
            onPress={() => navigation.navigate("FeeStands")}
          />
          <PillButton
            variant="tint"
            icon={Share2Icon}
            label={t("common.shareCsv")}
            isDisabled={!query.data}
            isLoading={sharing.isPending}
            onPress={() => sharing.runAction(query.data)}
          />
        </ButtonRow>
      }
      hasList={tab === "stands"}
      onRefresh={query.refetch}
    >
      {tab === "stands" ? (
        <StandAccountList
          query={query}
          onSelectStand={({ id }) =>
            navigation.navigate("Statement", { standId: id, rangeSelection })
          }
        >
          {header}
        </StandAccountList>
      ) : (
        <>
          {header}
          <QueryView query={query}>{renderTotals}</QueryView>
        </>
      )}
    </ScreenLayout>
  );
}
