import { useLocale } from "../../hooks/useLocale.js";
import StandTotalsPanel from "../dashboard/StandTotalsPanel.js";
import CollapsiblePanel from "../lists/CollapsiblePanel.js";
import ValueRow from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";
import CashVoidsPanel from "./CashVoidsPanel.js";

export default function DayBreakdown({ details }) {
  const { day, totals, stands, cashByStaff, cashVoids } = details;
  const { t } = useLocale();
  const standsWithCash = stands.filter((stand) => stand.cashPartMinor !== 0);
  return (
    <>
      <CollapsiblePanel
        title={t("day.cashByStaff")}
        records={cashByStaff}
        renderRecord={({ staffId, name, cashExpectedMinor }) => (
          <ValueRow key={staffId} label={name} amountMinor={cashExpectedMinor} />
        )}
      />
      <CashVoidsPanel cashVoids={cashVoids} />
      {totals.lateCashMinor !== 0 && (
        <Panel title={t("day.notInDrawer")} hasRows>
          <ValueRow label={t("totals.lateCash")} amountMinor={totals.lateCashMinor} />
        </Panel>
      )}
      <CollapsiblePanel
        title={t("day.splitCash")}
        records={standsWithCash}
        renderRecord={({ id, name, cashPartMinor }) => (
          <ValueRow key={id} label={name} amountMinor={cashPartMinor} />
        )}
      />
      <StandTotalsPanel
        stands={stands.filter((stand) => stand.chargeCount !== 0 || stand.chargedMinor !== 0)}
        dayId={day.id}
      />
    </>
  );
}
