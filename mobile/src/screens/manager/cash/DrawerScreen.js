import CashEntryButtons from "../../../components/cash/CashEntryButtons.js";
import DrawerDetails from "../../../components/cash/DrawerDetails.js";
import OfficeDetails from "../../../components/cash/OfficeDetails.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import Notice from "../../../components/ui/Notice.js";
import PillButton from "../../../components/ui/PillButton.js";
import QueryView from "../../../components/ui/QueryView.js";
import { useDrawers } from "../../../hooks/queries/cash.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";

/** Shows one staff member's drawer, or the office when `staffId` is null. */
export default function DrawerScreen({ navigation, route }) {
  const { dayId, staffId } = route.params;
  const { t } = useLocale();
  const { formatDay, joinParts, formatStandName } = useFormatters();
  const query = useDrawers(dayId);
  const day = query.data?.day;
  const drawer = query.data?.drawers.find((candidate) => candidate.staffId === staffId);
  const isDayOpen = day?.status === "open";

  function openCount(fields) {
    navigation.navigate("CashCount", { dayId: day.id, staffId, staffName: drawer.name, ...fields });
  }

  function renderDetails({ office }) {
    if (staffId === null) return <OfficeDetails office={office} />;
    if (!drawer) return <Notice message={t("errors.not_found")} />;
    const openRecount = (count) => openCount({ replacesCountId: count.id });
    return <DrawerDetails drawer={drawer} onRecount={isDayOpen ? openRecount : undefined} />;
  }

  const footer = isDayOpen && (
    <>
      <CashEntryButtons dayId={day.id} staffId={staffId} />
      {drawer?.isShiftOpen && (
        <PillButton
          label={t("shift.countAndEnd")}
          onPress={() => openCount({ shiftIndex: drawer.shifts.length })}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      title={staffId === null ? t("drawers.office") : (drawer?.name ?? t("cashEntry.drawer"))}
      subtitle={day && joinParts(formatStandName(drawer?.standName), formatDay(day.date))}
      onRefresh={query.refetch}
      footer={footer}
    >
      <QueryView query={query}>{renderDetails}</QueryView>
    </ScreenLayout>
  );
}
