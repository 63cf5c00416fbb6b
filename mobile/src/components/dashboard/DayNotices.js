import { useNavigation } from "@react-navigation/native";
import CalendarIcon from "lucide-react-native/icons/calendar";
import LockIcon from "lucide-react-native/icons/lock";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Notice from "../ui/Notice.js";

/** Reports a close of the current date, and the open days of earlier dates. */
export default function DayNotices({ dashboard: { businessDate, openDays, closedDays } }) {
  const { t } = useLocale();
  const { formatDay, formatTime } = useFormatters();
  const navigation = useNavigation();
  const closedDay = closedDays.at(-1);
  const isReopened = openDays.some(({ date }) => date === businessDate);
  const earlierDays = openDays.filter(({ date }) => date < businessDate);

  return (
    <>
      {closedDay && (
        <Notice
          icon={LockIcon}
          message={t(isReopened ? "dashboard.reopened" : "dashboard.closed", {
            time: formatTime(closedDay.closedAt),
          })}
          onPress={() => navigation.navigate("Day", { dayId: closedDay.id })}
        />
      )}
      {earlierDays.length === 1 && (
        <Notice
          tone="warning"
          icon={CalendarIcon}
          message={t("dashboard.earlierDayOpen", { date: formatDay(earlierDays[0].date) })}
          onPress={() => navigation.navigate("Day", { dayId: earlierDays[0].id })}
        />
      )}
      {earlierDays.length > 1 && (
        <Notice
          tone="warning"
          icon={CalendarIcon}
          message={t("dashboard.earlierDaysOpen", { total: earlierDays.length })}
          onPress={() => navigation.navigate("Days")}
        />
      )}
    </>
  );
}
