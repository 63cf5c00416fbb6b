import ClosedDay from "../../../components/days/ClosedDay.js";
import OpenDay from "../../../components/days/OpenDay.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ListPlaceholder from "../../../components/skeletons/ListPlaceholder.js";
import QueryError from "../../../components/ui/QueryError.js";
import { useDayDetails } from "../../../hooks/queries/days.js";
import { useClosingForm } from "../../../hooks/useClosingForm.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useMountTimestamp } from "../../../hooks/useMountTimestamp.js";

function LoadedDay({ details, syncedSince, onRefresh }) {
  const form = useClosingForm(details);
  if (details.day.status === "closed") {
    return <ClosedDay details={details} hasUnsavedValues={form.hasUnsavedValues} />;
  }
  return <OpenDay details={details} form={form} syncedSince={syncedSince} onRefresh={onRefresh} />;
}

export default function DayScreen({ route }) {
  const { t } = useLocale();
  const syncedSince = useMountTimestamp();
  const query = useDayDetails(route.params.dayId, syncedSince);

  if (query.data) {
    return <LoadedDay details={query.data} syncedSince={syncedSince} onRefresh={query.refetch} />;
  }
  return (
    <ScreenLayout title={t("days.title")}>
      {query.isError ? <QueryError query={query} /> : <ListPlaceholder heights={[112, 148, 72]} />}
    </ScreenLayout>
  );
}
