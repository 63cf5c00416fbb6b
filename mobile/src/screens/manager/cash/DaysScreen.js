import CalendarIcon from "lucide-react-native/icons/calendar";
import DayRow from "../../../components/days/DayRow.js";
import RecordList from "../../../components/lists/RecordList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useDashboard } from "../../../hooks/queries/dashboard.js";
import { useDayReportSharing, useDays } from "../../../hooks/queries/days.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function DaysScreen({ navigation }) {
  const { t } = useLocale();
  const query = useDays();
  const sharing = useDayReportSharing();
  // The dashboard has every open day, including those beyond the loaded pages.
  const { data: dashboard } = useDashboard();
  const hasEarlierOpenDay = dashboard?.openDays.some(({ date }) => date < dashboard.businessDate);

  const footer = hasEarlierOpenDay && (
    <PillButton
      variant="outline"
      label={t("earlierDays.open")}
      onPress={() => navigation.navigate("EarlierDays")}
    />
  );

  return (
    <ScreenLayout title={t("days.title")} hasList footer={footer}>
      <RecordList
        query={query}
        renderRecord={(day) => <DayRow day={day} sharing={sharing} />}
        emptyProps={{ icon: CalendarIcon, title: t("days.empty"), message: t("days.emptyHint") }}
      />
    </ScreenLayout>
  );
}
