import { MAX_CASH_INTEGER_DIGITS } from "@naqra/domain/schemas/cash";
import { useDayClosing } from "../../hooks/queries/days.js";
import { useClosingChecks } from "../../hooks/useClosingChecks.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useDayName } from "../../hooks/useDayName.js";
import { useFormGuard } from "../../hooks/useFormGuard.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import AddedCashPrompt from "../cash/AddedCashPrompt.js";
import ShiftCountsPanel from "../cash/ShiftCountsPanel.js";
import AlertsPanel from "../dashboard/AlertsPanel.js";
import AmountField from "../fields/AmountField.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import BankComparisons from "./BankComparisons.js";
import CashDifference from "./CashDifference.js";
import CloseReadiness from "./CloseReadiness.js";
import ClosingFooter from "./ClosingFooter.js";
import CommissionReminder from "./CommissionReminder.js";
import DayBreakdown from "./DayBreakdown.js";
import ExpectedCashPanel from "./ExpectedCashPanel.js";

/** `form` is the result of `useClosingForm`. */
export default function OpenDay({ details, form, syncedSince, onRefresh }) {
  const { day, totals } = details;
  const { t } = useLocale();
  const { formatDay, formatAmountWithSymbol, joinParts } = useFormatters();
  const requestConfirmation = useConfirmation();
  const closing = useDayClosing(day.id);
  const { cashCountedMinor, bankReports, differenceTexts } = form;
  const checks = useClosingChecks(details);
  const { numberText } = useDayName(day);
  const { cashExpectedMinor } = day;
  useFormGuard(form.hasUnsavedValues, closing);

  async function confirmClosing() {
    const cashText = t("day.confirmMessage", {
      expected: formatAmountWithSymbol(cashExpectedMinor),
      counted: formatAmountWithSymbol(cashCountedMinor),
      difference: formatAmountWithSymbol(cashCountedMinor - cashExpectedMinor),
    });
    const isConfirmed = await requestConfirmation({
      title: t("day.confirmTitle", { date: formatDay(day.date) }),
      message: checks.addOverrideWarning([...differenceTexts, cashText].join("\n\n")),
      confirmLabel: t("day.confirm"),
    });
    if (isConfirmed) {
      closing.runAction({
        cashExpectedMinor,
        cashCountedMinor,
        bankReports,
        syncedSince,
        ...checks.override,
      });
    }
  }

  const footer = (
    <ClosingFooter
      label={t("day.close")}
      blockingText={checks.blockingText ?? (cashCountedMinor === null ? t("day.enterCount") : null)}
      closing={closing}
      onPress={confirmClosing}
    />
  );

  return (
    <ScreenLayout
      title={t("day.close")}
      subtitle={joinParts(formatDay(day.date), numberText)}
      onRefresh={onRefresh}
      footer={footer}
    >
      <AddedCashPrompt day={day} />
      <ExpectedCashPanel day={day} totals={totals} />
      <AmountField
        label={t("day.countedCash")}
        size="headline"
        maxIntegerDigits={MAX_CASH_INTEGER_DIGITS}
        amountMinor={cashCountedMinor}
        onChange={form.setCashCountedMinor}
      />
      {cashCountedMinor !== null && (
        <CashDifference cashExpectedMinor={cashExpectedMinor} cashCountedMinor={cashCountedMinor} />
      )}
      <BankComparisons
        details={details}
        bankReports={bankReports}
        onReport={form.setReportedMinor}
      />
      <CloseReadiness readiness={details} checks={checks} />
      <AlertsPanel alerts={details.alerts} />
      <ShiftCountsPanel dayId={day.id} />
      <CommissionReminder standTotals={details.stands} />
      <DayBreakdown details={details} />
    </ScreenLayout>
  );
}
