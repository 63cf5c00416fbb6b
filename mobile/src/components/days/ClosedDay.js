import LockIcon from "lucide-react-native/icons/lock";
import Share2Icon from "lucide-react-native/icons/share-2";
import { useDayReportSharing } from "../../hooks/queries/days.js";
import { useDayName } from "../../hooks/useDayName.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ShiftCountsPanel from "../cash/ShiftCountsPanel.js";
import AlertsPanel from "../dashboard/AlertsPanel.js";
import SalesHeadline from "../dashboard/SalesHeadline.js";
import ValueRow from "../lists/ValueRow.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";
import BankComparisons from "./BankComparisons.js";
import CashDifference from "./CashDifference.js";
import DayBreakdown from "./DayBreakdown.js";
import DevicesPanel from "./DevicesPanel.js";
import ExpectedCashPanel from "./ExpectedCashPanel.js";

export default function ClosedDay({ details, hasUnsavedValues }) {
  const { day, totals } = details;
  const { t } = useLocale();
  const { formatTime, joinParts } = useFormatters();
  const { dateText, numberText } = useDayName(day);
  const sharing = useDayReportSharing();

  return (
    <ScreenLayout
      title={t("day.closed")}
      subtitle={dateText}
      footer={
        <PillButton
          icon={Share2Icon}
          label={t("common.shareCsv")}
          isLoading={sharing.isPending}
          onPress={() => sharing.runAction(day)}
        />
      }
    >
      {hasUnsavedValues && <Notice tone="warning" message={t("day.valuesNotSaved")} />}
      <Notice
        icon={LockIcon}
        message={joinParts(
          numberText,
          t("day.closedBy", { name: day.closedByName, time: formatTime(day.closedAt) }),
        )}
      />
      <SalesHeadline title={t("day.sales")} {...totals}>
        <ValueRow label={t("day.reversals")} amountMinor={totals.reversedMinor} />
      </SalesHeadline>
      <ExpectedCashPanel day={day} totals={totals} />
      {day.cashCountedMinor !== null && (
        <CashDifference
          cashExpectedMinor={day.cashExpectedMinor}
          cashCountedMinor={day.cashCountedMinor}
        />
      )}
      <BankComparisons details={details} bankReports={day.bankReports} />
      <AlertsPanel alerts={details.alerts} />
      <ShiftCountsPanel dayId={day.id} />
      <DevicesPanel title={t("day.skippedDevices")} devices={day.skippedDevices} />
      <DayBreakdown details={details} />
    </ScreenLayout>
  );
}
