import { MAX_CASH_INTEGER_DIGITS } from "@naqra/domain/schemas/cash";
import LockIcon from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useDayClosing } from "../../hooks/queries/days.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import AddedCashPrompt from "../cash/AddedCashPrompt.js";
import ShiftCountsPanel from "../cash/ShiftCountsPanel.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import AmountField from "../ui/AmountField.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";
import CashDifference from "./CashDifference.js";
import CloseReadiness from "./CloseReadiness.js";
import CommissionReminder from "./CommissionReminder.js";
import DayBreakdown from "./DayBreakdown.js";
import ExpectedCashPanel from "./ExpectedCashPanel.js";

export default function OpenDay({ details, onRefresh }) {
  const { day, totals, unsyncedDevices, pendingReviewCount } = details;
  const { t } = useLocale();
  const { formatDay, formatAmountWithSymbol } = useFormatters();
  const requestConfirmation = useConfirmation();
  const closing = useDayClosing(day.id);
  const [cashCountedMinor, setCashCountedMinor] = useState(null);
  const [isOverride, setIsOverride] = useState(false);
  const { cashExpectedMinor } = day;

  function getBlockingText() {
    if (pendingReviewCount > 0) return t("errors.pending_reviews");
    if (unsyncedDevices.length > 0 && !isOverride) return t("errors.devices_unsynced");
    return cashCountedMinor === null ? t("day.enterCount") : null;
  }

  async function confirmClosing() {
    const isConfirmed = await requestConfirmation({
      title: t("day.confirmTitle", { date: formatDay(day.date) }),
      message: t("day.confirmMessage", {
        expected: formatAmountWithSymbol(cashExpectedMinor),
        counted: formatAmountWithSymbol(cashCountedMinor),
        difference: formatAmountWithSymbol(cashCountedMinor - cashExpectedMinor),
      }),
      confirmLabel: t("day.confirm"),
    });
    if (isConfirmed) {
      closing.runAction({ cashExpectedMinor, cashCountedMinor, overrideUnsynced: isOverride });
    }
  }

  const blockingText = getBlockingText();
  const footer = (
    <>
      <Typography variant="caption" isCentered>
        {blockingText ?? t("day.finalNotice")}
      </Typography>
      <PillButton
        icon={LockIcon}
        label={t("day.close")}
        isDisabled={Boolean(blockingText)}
        isLoading={closing.isPending}
        onPress={confirmClosing}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t("day.close")}
      subtitle={formatDay(day.date)}
      onRefresh={onRefresh}
      footer={footer}
    >
      <AddedCashPrompt day={day} />
      <CloseReadiness
        unsyncedDevices={unsyncedDevices}
        pendingReviewCount={pendingReviewCount}
        isOverride={isOverride}
        onOverrideChange={setIsOverride}
      />
      <ExpectedCashPanel day={day} totals={totals} />
      <AmountField
        label={t("day.countedCash")}
        size="headline"
        maxIntegerDigits={MAX_CASH_INTEGER_DIGITS}
        amountMinor={cashCountedMinor}
        onChange={setCashCountedMinor}
      />
      {cashCountedMinor !== null && (
        <CashDifference cashExpectedMinor={cashExpectedMinor} cashCountedMinor={cashCountedMinor} />
      )}
      <ShiftCountsPanel dayId={day.id} />
      <CommissionReminder standTotals={details.stands} />
      <DayBreakdown details={details} />
    </ScreenLayout>
  );
}
