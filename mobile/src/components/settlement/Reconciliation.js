import { useLocale } from "../../hooks/useLocale.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";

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
        {renderNonZeroRow(t("settlement.freeCredit"), reconciliation.promoMinor)}
        <ValueRow label={t("settlement.charges")} amountMinor={-reconciliation.chargedMinor} />
        {renderNonZeroRow(t("settlement.tips"), -reconciliation.tipMinor)}
        {renderNonZeroRow(t("settlement.deposits"), -reconciliation.depositMinor)}
        <ValueRow label={t("totals.refunds")} amountMinor={-reconciliation.refundMinor} />
        {renderNonZeroRow(t("settlement.writeOffs"), -reconciliation.writeOffMinor)}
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
      {reconciliation.forfeitedDepositMinor > 0 && (
        <Panel hasRows>
          <ValueRow
            label={t("settlement.forfeitedDeposits")}
            amountMinor={reconciliation.forfeitedDepositMinor}
          />
        </Panel>
      )}
      <Panel title={t("settlement.now")} hasRows>
        <ValueRow label={t("settlement.expired")} amountMinor={expiredBalanceMinor} />
        <ValueRow label={t("settlement.negative")} amountMinor={negativeBalanceMinor} />
      </Panel>
    </>
  );
}
