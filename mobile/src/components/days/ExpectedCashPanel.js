import { useLocale } from "../../hooks/useLocale.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";

export default function ExpectedCashPanel({ day, totals }) {
  const { t } = useLocale();
  return (
    <Panel hasRows>
      <ValueRow label={t("totals.cashTopups")} amountMinor={totals.cashTopupMinor} />
      <ValueRow label={t("totals.cashRefunds")} amountMinor={-totals.cashRefundMinor} />
      {renderNonZeroRow(t("cashEntry.types.cash_in"), totals.cashInMinor)}
      {renderNonZeroRow(t("cashEntry.types.cash_out"), -totals.cashOutMinor)}
      {renderNonZeroRow(t("drawers.lateCash"), totals.unexplainedLateCashMinor)}
      <ValueRow label={t("day.expectedCash")} amountMinor={day.cashExpectedMinor} isTotal />
      {day.status === "closed" && (
        <ValueRow
          label={t("day.countedCash")}
          amountMinor={day.cashCountedMinor}
          value={day.cashCountedMinor === null ? t("day.notCounted") : undefined}
          isTotal
        />
      )}
    </Panel>
  );
}
