import LockIcon from "lucide-react-native/icons/lock";
import Share2Icon from "lucide-react-native/icons/share-2";
import { useDayReportSharing } from "../../hooks/queries/days.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ShiftCountsPanel from "../cash/ShiftCountsPanel.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import DeviceRow from "../team/DeviceRow.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import CashDifference from "./CashDifference.js";
import DayBreakdown from "./DayBreakdown.js";
import ExpectedCashPanel from "./ExpectedCashPanel.js";

export default function ClosedDay({ details }) {
  const { day, totals } = details;
  const { t } = useLocale();
  const { formatDay, formatTime } = useFormatters();
  const sharing = useDayReportSharing();

  return (
    <ScreenLayout
      title={t("day.closed")}
      subtitle={formatDay(day.date)}
      footer={
        <PillButton
          icon={Share2Icon}
          label={t("common.shareCsv")}
          isLoading={sharing.isPending}
          onPress={() => sharing.runAction(day)}
        />
      }
    >
      <Notice
        icon={LockIcon}
        message={t("day.closedBy", { name: day.closedByName, time: formatTime(day.closedAt) })}
      />
      <ExpectedCashPanel day={day} totals={totals} />
      <CashDifference
        cashExpectedMinor={day.cashExpectedMinor}
        cashCountedMinor={day.cashCountedMinor}
      />
      <ShiftCountsPanel dayId={day.id} />
      {day.skippedDevices.length > 0 && (
        <Panel title={t("day.skippedDevices")} hasRows>
          {day.skippedDevices.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </Panel>
      )}
      <DayBreakdown details={details} />
    </ScreenLayout>
  );
}
