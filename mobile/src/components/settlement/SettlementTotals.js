import { useLocale } from "../../hooks/useLocale.js";
import { formatPercent } from "../../utils/percent.js";
import Panel from "../ui/Panel.js";
import ValueRow from "../ui/ValueRow.js";

/** Shows how `totals.payableMinor` follows from card sales. */
export default function SettlementTotals({ title, totals }) {
  const { t } = useLocale();
  const { chargedMinor, commissionMinor, commissionBasisPoints, cashPartMinor, payableMinor } =
    totals;
  const commissionLabel =
    commissionBasisPoints === undefined
      ? t("settlement.commission")
      : t("settlement.commissionRate", { percent: `${formatPercent(commissionBasisPoints)}%` });
  return (
    <Panel title={title} hasRows>
      <ValueRow label={t("settlement.cardSales")} amountMinor={chargedMinor} />
      <ValueRow label={commissionLabel} amountMinor={-commissionMinor} />
      <ValueRow label={t("settlement.payable")} amountMinor={payableMinor} isTotal />
      {cashPartMinor !== 0 && (
        <ValueRow label={t("settlement.splitCashHeld")} amountMinor={cashPartMinor} />
      )}
    </Panel>
  );
}
