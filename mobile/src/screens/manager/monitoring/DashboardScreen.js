import { formatDayAndMonth } from "@naqra/domain/localeFormat";
import LockIcon from "lucide-react-native/icons/lock";
import WifiIcon from "lucide-react-native/icons/wifi";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import AlertsPanel from "../../../components/dashboard/AlertsPanel.js";
import DashboardAlerts from "../../../components/dashboard/DashboardAlerts.js";
import DashboardMetrics from "../../../components/dashboard/DashboardMetrics.js";
import FirstStepsPanel from "../../../components/dashboard/FirstStepsPanel.js";
import HourlyChart from "../../../components/dashboard/HourlyChart.js";
import ManagerLinks from "../../../components/dashboard/ManagerLinks.js";
import SalesHeadline from "../../../components/dashboard/SalesHeadline.js";
import StandTotalsPanel from "../../../components/dashboard/StandTotalsPanel.js";
import MovementsPanel from "../../../components/movements/MovementsPanel.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import DashboardPlaceholder from "../../../components/skeletons/DashboardPlaceholder.js";
import PillButton from "../../../components/ui/PillButton.js";
import QueryView from "../../../components/ui/QueryView.js";
import StatusPill from "../../../components/ui/StatusPill.js";
import { useDashboard, useLiveUpdates } from "../../../hooks/queries/dashboard.js";
import { useBusinessDate } from "../../../hooks/useBusinessDate.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useIsCompactScreen } from "../../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useVenue } from "../../../hooks/useVenue.js";

const MOVEMENT_COUNT = 8;

export default function DashboardScreen({ navigation }) {
  const { t, language } = useLocale();
  const { joinParts } = useFormatters();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const query = useDashboard();
  const isLive = useLiveUpdates();
  const isCompact = useIsCompactScreen();
  const currentDay = query.data?.openDays.find(({ date }) => date === query.data.businessDate);

  function renderTotals(dashboard) {
    return (
      <>
        <DashboardAlerts dashboard={dashboard} />
        {!dashboard.hasCharges && <FirstStepsPanel dashboard={dashboard} />}
        <SalesHeadline {...dashboard.totals}>
          {dashboard.hourlyCharges.length > 0 && (
            <HourlyChart hourlyCharges={dashboard.hourlyCharges} />
          )}
        </SalesHeadline>
        <AlertsPanel alerts={dashboard.alerts} />
        <DashboardMetrics totals={dashboard.totals} cardBalanceMinor={dashboard.cardBalanceMinor} />
        <StandTotalsPanel stands={dashboard.stands} />
        <MovementsPanel movements={dashboard.movements.slice(0, MOVEMENT_COUNT)} />
      </>
    );
  }

  const footer = currentDay && (
    <PillButton
      icon={LockIcon}
      label={t("day.close")}
      onPress={() => navigation.navigate("Day", { dayId: currentDay.id })}
    />
  );

  return (
    <ScreenLayout
      hasMenu
      title={venue.name}
      subtitle={joinParts(
        t("dashboard.day"),
        formatDayAndMonth(query.data?.businessDate ?? businessDate, language),
      )}
      headerEnd={
        <StatusPill
          icon={isLive ? WifiIcon : WifiOffIcon}
          tone={isLive ? "primary" : "warning"}
          label={isLive ? t("dashboard.live") : t("dashboard.connecting")}
          isLabelHidden={isCompact}
        />
      }
      onRefresh={query.refetch}
      footer={footer}
    >
      <QueryView query={query} skeleton={<DashboardPlaceholder />}>
        {renderTotals}
      </QueryView>
      <ManagerLinks />
    </ScreenLayout>
  );
}
