import { useLocale } from "../../hooks/useLocale.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";

/** Shows nothing for a day without bank transfers. */
export default function BankTransferPanel({ totals }) {
  const {
    bankTransferTopupMinor: topupMinor,
    bankTransferRefundMinor: refundMinor,
    lateBankTransferMinor: lateMinor,
  } = totals;
  const { t } = useLocale();
  if (topupMinor === 0 && refundMinor === 0) return null;
  return (
    <Panel title={t("bankTransfer.title")} hasRows>
      <ValueRow label={t("bankTransfer.topups")} amountMinor={topupMinor} />
      <ValueRow label={t("bankTransfer.refunds")} amountMinor={-refundMinor} />
      {renderNonZeroRow(t("totals.lateTerminal"), -lateMinor)}
      <ValueRow
        label={t("bankTransfer.total")}
        amountMinor={topupMinor - refundMinor - lateMinor}
        isTotal
      />
    </Panel>
  );
}
