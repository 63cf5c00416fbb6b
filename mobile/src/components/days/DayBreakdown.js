import { useLocale } from "../../hooks/useLocale.js";
import StandTotalsPanel from "../dashboard/StandTotalsPanel.js";
import CollapsiblePanel from "../lists/CollapsiblePanel.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";
import BankTransferPanel from "./BankTransferPanel.js";

export default function DayBreakdown({ details: { day, totals, stands, cashByStaff } }) {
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
      <Panel title={t("day.notInDrawer")} hasRows>
        <ValueRow label={t("totals.terminalTopups")} amountMinor={totals.terminalTopupMinor} />
        <ValueRow label={t("totals.terminalRefunds")} amountMinor={-totals.terminalRefundMinor} />
        {renderNonZeroRow(t("totals.lateTerminal"), -totals.lateTerminalMinor)}
        <ValueRow
          label={t("totals.terminalTotal")}
          amountMinor={
            totals.terminalTopupMinor - totals.terminalRefundMinor - totals.lateTerminalMinor
          }
          isTotal
        />
        {renderNonZeroRow(t("totals.lateCash"), totals.lateCashMinor)}
      </Panel>
      <BankTransferPanel totals={totals} />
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
