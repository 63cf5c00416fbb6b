import { useLocale } from "../../hooks/useLocale.js";
import { formatPercent } from "../../utils/percent.js";
import FigureRow from "../ui/FigureRow.js";
import Panel from "../ui/Panel.js";

/** Shows how `figures.payableMinor` follows from card sales. */
export default function SettlementFigures({ title, figures }) {
  const { t } = useLocale();
  const { chargedMinor, commissionMinor, commissionBasisPoints, cashPartMinor, payableMinor } =
    figures;
  const commissionLabel =
    commissionBasisPoints === undefined
      ? t("settlement.commission")
      : t("settlement.commissionRate", { percent: `${formatPercent(commissionBasisPoints)}%` });
  return (
    <Panel title={title} hasRows>
      <FigureRow label={t("settlement.cardSales")} amountMinor={chargedMinor} />
      <FigureRow label={commissionLabel} amountMinor={-commissionMinor} />
      <FigureRow label={t("settlement.payable")} amountMinor={payableMinor} isTotal />
      {cashPartMinor !== 0 && (
        <FigureRow label={t("settlement.splitCashHeld")} amountMinor={cashPartMinor} />
      )}
    </Panel>
  );
}
