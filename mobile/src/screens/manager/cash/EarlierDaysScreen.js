import CalendarIcon from "lucide-react-native/icons/calendar";
import EarlierDays from "../../../components/days/EarlierDays.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ListPlaceholder from "../../../components/skeletons/ListPlaceholder.js";
import EmptyNotice from "../../../components/ui/EmptyNotice.js";
import QueryView from "../../../components/ui/QueryView.js";
import { useEarlierDays } from "../../../hooks/queries/days.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useMountTimestamp } from "../../../hooks/useMountTimestamp.js";

export default function EarlierDaysScreen() {
  const { t } = useLocale();
  const syncedSince = useMountTimestamp();
  const query = useEarlierDays(syncedSince);

  if (query.data?.dayCount > 0) {
    return <EarlierDays summary={query.data} syncedSince={syncedSince} onRefresh={query.refetch} />;
  }
  return (
    <ScreenLayout title={t("earlierDays.title")}>
      <QueryView query={query} skeleton={<ListPlaceholder heights={[220, 64, 112]} />}>
        {() => <EmptyNotice icon={CalendarIcon} title={t("earlierDays.empty")} />}
      </QueryView>
    </ScreenLayout>
  );
}
