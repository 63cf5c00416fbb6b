import ClosedDay from "../../../components/days/ClosedDay.js";
import OpenDay from "../../../components/days/OpenDay.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ListPlaceholder from "../../../components/skeletons/ListPlaceholder.js";
import QueryError from "../../../components/ui/QueryError.js";
import { useDayDetails } from "../../../hooks/queries/days.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useMountTimestamp } from "../../../hooks/useMountTimestamp.js";

export default function DayScreen({ route }) {
  const { t } = useLocale();
  const syncedSince = useMountTimestamp();
  const query = useDayDetails(route.params.dayId, syncedSince);
  const details = query.data;

  if (details?.day.status === "open") {
    return <OpenDay details={details} syncedSince={syncedSince} onRefresh={query.refetch} />;
  }
  if (details) return <ClosedDay details={details} />;
  return (
    <ScreenLayout title={t("days.title")}>
      {query.isError ? <QueryError query={query} /> : <ListPlaceholder heights={[112, 148, 72]} />}
    </ScreenLayout>
  );
}
