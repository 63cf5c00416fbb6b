import { getBankTotals } from "@naqra/domain/bankReports";
import { MAX_CASH_INTEGER_DIGITS } from "@naqra/domain/schemas/cash";
import { useLocale } from "../../hooks/useLocale.js";
import AmountField from "../fields/AmountField.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import BankDrawersPanel from "./BankDrawersPanel.js";
import CashDifference from "./CashDifference.js";

const TEXT_KEYS_BY_METHOD = {
  terminal: {
    title: "bankReport.terminal.title",
    topups: "totals.terminalTopups",
    refunds: "totals.terminalRefunds",
    total: "totals.terminalTotal",
  },
  bank_transfer: {
    title: "bankTransfer.title",
    topups: "bankTransfer.topups",
    refunds: "bankTransfer.refunds",
    total: "bankTransfer.total",
  },
};

/**
 * Compares a day's total of `method` with the bank's `reportedMinor`, which is optional. A closed
 * day has no `onChange`. Renders nothing for a day without such payments.
 */
export default function BankComparison({ details, method, reportedMinor = null, onChange }) {
  const { t } = useLocale();
  const { topupMinor, refundMinor, lateMinor, expectedMinor } = getBankTotals(
    details.totals,
    method,
  );
  const keys = TEXT_KEYS_BY_METHOD[method];
  const isReported = reportedMinor !== null;
  const reportLabel = t(`bankReport.${method}.reported`);
  if (!isReported && [topupMinor, refundMinor, lateMinor].every((minor) => minor === 0)) {
    return null;
  }

  return (
    <>
      <Panel title={t(keys.title)} hasRows>
        <ValueRow label={t(keys.topups)} amountMinor={topupMinor} />
        <ValueRow label={t(keys.refunds)} amountMinor={-refundMinor} />
        {renderNonZeroRow(t("totals.lateTerminal"), -lateMinor)}
        <ValueRow label={t(keys.total)} amountMinor={expectedMinor} isTotal />
        {!onChange && (
          <ValueRow
            label={reportLabel}
            amountMinor={reportedMinor}
            value={isReported ? undefined : t("bankReport.notChecked")}
            isTotal
          />
        )}
      </Panel>
      {onChange && (
        <AmountField
          label={reportLabel}
          hint={t("bankReport.hint")}
          maxIntegerDigits={MAX_CASH_INTEGER_DIGITS}
          amountMinor={reportedMinor}
          // The keypad has no minus key, and refunds can exceed payments.
          onChange={(amountMinor) => onChange(expectedMinor < 0 ? 0 - amountMinor : amountMinor)}
        />
      )}
      {isReported && (
        <CashDifference cashExpectedMinor={expectedMinor} cashCountedMinor={reportedMinor} />
      )}
      {isReported && onChange && (
        <PillButton
          variant="outline"
          label={t("bankReport.remove")}
          onPress={() => onChange(null)}
        />
      )}
      {isReported && reportedMinor !== expectedMinor && (
        <BankDrawersPanel dayId={details.day.id} method={method} />
      )}
    </>
  );
}
