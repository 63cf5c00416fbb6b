import { useLocale } from "../../hooks/useLocale.js";
import FigureRow from "../ui/FigureRow.js";
import Panel from "../ui/Panel.js";

export default function Reconciliation({ settlement }) {
  const { t } = useLocale();
  const { reconciliation, openDayCount, expiredBalanceMinor, negativeBalanceMinor } = settlement;
  return (
    <>
      <Panel title={t("settlement.reconciliation")} hasRows>
        <FigureRow
          label={t("settlement.opening")}
          amountMinor={reconciliation.openingBalanceMinor}
        />
        <FigureRow label={t("settlement.topups")} amountMinor={reconciliation.topupMinor} />
        <FigureRow label={t("settlement.charges")} amountMinor={-reconciliation.chargedMinor} />
        <FigureRow label={t("totals.refunds")} amountMinor={-reconciliation.refundMinor} />
        {openDayCount > 0 && (
          <FigureRow
            label={t("settlement.openDayChange")}
            amountMinor={reconciliation.openDayChangeMinor}
          />
        )}
        <FigureRow
          label={t("settlement.closing")}
          amountMinor={reconciliation.closingBalanceMinor}
          isTotal
        />
      </Panel>
      <Panel title={t("settlement.now")} hasRows>
        <FigureRow label={t("settlement.expired")} amountMinor={expiredBalanceMinor} />
        <FigureRow label={t("settlement.negative")} amountMinor={negativeBalanceMinor} />
      </Panel>
    </>
  );
}
