import { getOtherDatesMinor } from "@naqra/domain/standAccount";
import { useLocale } from "../../hooks/useLocale.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";

/** Shows how `totals.owedMinor` follows from card sales. */
export default function SettlementTotals({ title, totals }) {
  const { t } = useLocale();

  return (
    <Panel title={title} hasRows>
      <ValueRow label={t("settlement.cardSales")} amountMinor={totals.chargedMinor} />
      <ValueRow label={t("settlement.commission")} amountMinor={-totals.commissionMinor} />
      {renderNonZeroRow(t("settlement.tips"), totals.tipMinor)}
      <ValueRow label={t("settlement.earned")} amountMinor={totals.payableMinor} isTotal />
      {renderNonZeroRow(t("settlement.credits"), totals.creditMinor)}
      <ValueRow label={t("settlement.fees")} amountMinor={-totals.feeMinor} />
      <ValueRow label={t("settlement.paid")} amountMinor={-totals.paidMinor} />
      {renderNonZeroRow(t("settlement.otherDates"), getOtherDatesMinor(totals))}
      <ValueRow label={t("settlement.owed")} amountMinor={totals.owedMinor} isTotal />
      {renderNonZeroRow(t("settlement.splitCashHeld"), totals.cashPartMinor)}
    </Panel>
  );
}
