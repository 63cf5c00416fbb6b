import { useLocale } from "../../hooks/useLocale.js";
import Panel from "../ui/Panel.js";
import ValueRow from "../ui/ValueRow.js";

export default function Reconciliation({ settlement }) {
  const { t } = useLocale();
  const { reconciliation, openDayCount, expiredBalanceMinor, negativeBalanceMinor } = settlement;
  return (
    <>
      <Panel title={t("settlement.reconciliation")} hasRows>
        <ValueRow
          label={t("settlement.opening")}
          amountMinor={reconciliation.openingBalanceMinor}
        />
        <ValueRow label={t("settlement.topups")} amountMinor={reconciliation.topupMinor} />
        <ValueRow label={t("settlement.charges")} amountMinor={-reconciliation.chargedMinor} />
        <ValueRow label={t("totals.refunds")} amountMinor={-reconciliation.refundMinor} />
        {openDayCount > 0 && (
          <ValueRow
            label={t("settlement.openDayChange")}
            amountMinor={reconciliation.openDayChangeMinor}
          />
        )}
        <ValueRow
          label={t("settlement.closing")}
          amountMinor={reconciliation.closingBalanceMinor}
          isTotal
        />
      </Panel>
      <Panel title={t("settlement.now")} hasRows>
        <ValueRow label={t("settlement.expired")} amountMinor={expiredBalanceMinor} />
        <ValueRow label={t("settlement.negative")} amountMinor={negativeBalanceMinor} />
      </Panel>
    </>
  );
}
