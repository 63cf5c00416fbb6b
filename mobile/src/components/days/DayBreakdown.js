import { useLocale } from "../../hooks/useLocale.js";
import StandTotalsPanel from "../dashboard/StandTotalsPanel.js";
import Panel from "../ui/Panel.js";
import ValueRow from "../ui/ValueRow.js";

export default function DayBreakdown({ details: { day, totals, stands, cashByStaff } }) {
  const { t } = useLocale();
  const standsWithCash = stands.filter((stand) => stand.cashPartMinor !== 0);
  return (
    <>
      {cashByStaff.length > 0 && (
        <Panel title={t("day.cashByStaff")} hasRows>
          {cashByStaff.map(({ staffId, name, cashExpectedMinor }) => (
            <ValueRow key={staffId} label={name} amountMinor={cashExpectedMinor} />
          ))}
        </Panel>
      )}
      <Panel title={t("day.notInDrawer")} hasRows>
        <ValueRow label={t("totals.terminalTopups")} amountMinor={totals.terminalTopupMinor} />
        <ValueRow label={t("totals.terminalRefunds")} amountMinor={-totals.terminalRefundMinor} />
        {totals.lateTerminalMinor !== 0 && (
          <ValueRow label={t("totals.lateTerminal")} amountMinor={-totals.lateTerminalMinor} />
        )}
        <ValueRow
          label={t("totals.terminalTotal")}
          amountMinor={
            totals.terminalTopupMinor - totals.terminalRefundMinor - totals.lateTerminalMinor
          }
          isTotal
        />
        {totals.lateCashMinor !== 0 && (
          <ValueRow label={t("totals.lateCash")} amountMinor={totals.lateCashMinor} />
        )}
      </Panel>
      {standsWithCash.length > 0 && (
        <Panel title={t("day.splitCash")} hasRows>
          {standsWithCash.map(({ id, name, cashPartMinor }) => (
            <ValueRow key={id} label={name} amountMinor={cashPartMinor} />
          ))}
        </Panel>
      )}
      <StandTotalsPanel
        stands={stands.filter((stand) => stand.chargeCount !== 0 || stand.chargedMinor !== 0)}
        dayId={day.id}
      />
    </>
  );
}
