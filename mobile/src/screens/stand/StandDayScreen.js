import ClockIcon from "lucide-react-native/icons/clock";
import SalesHeadline from "../../components/dashboard/SalesHeadline.js";
import MovementsPanel from "../../components/movements/MovementsPanel.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import ListPlaceholder from "../../components/skeletons/ListPlaceholder.js";
import Notice from "../../components/ui/Notice.js";
import QueryError from "../../components/ui/QueryError.js";
import { useStandDay } from "../../hooks/queries/standDay.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useStand } from "../../hooks/useStand.js";

const MOVEMENT_COUNT = 20;

export default function StandDayScreen() {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const stand = useStand();
  const { query, serverDay, queuedMovements, queuedTotals } = useStandDay();

  function renderContent() {
    if (!serverDay && queuedMovements.length === 0) {
      return query.isError ? (
        <QueryError query={query} />
      ) : (
        <ListPlaceholder heights={[112, 280]} />
      );
    }
    const movements = [...queuedMovements, ...(serverDay?.movements ?? [])].slice(
      0,
      MOVEMENT_COUNT,
    );
    return (
      <>
        <SalesHeadline
          title={serverDay ? undefined : t("movements.badges.waiting")}
          chargedMinor={(serverDay?.chargedMinor ?? 0) + queuedTotals.chargedMinor}
          chargeCount={(serverDay?.chargeCount ?? 0) + queuedTotals.chargeCount}
          cashPartMinor={(serverDay?.cashPartMinor ?? 0) + queuedTotals.cashPartMinor}
        />
        {!serverDay && <Notice tone="warning" message={t("standDay.waitingOnly")} />}
        {serverDay && queuedMovements.length > 0 && (
          <Notice
            icon={ClockIcon}
            message={t("standDay.includesWaiting", {
              amount: formatAmountWithSymbol(queuedTotals.chargedMinor),
            })}
          />
        )}
        <MovementsPanel movements={movements} isStandView />
      </>
    );
  }

  return (
    <ScreenLayout title={t("standDay.title")} subtitle={stand.name} onRefresh={query.refetch}>
      {renderContent()}
    </ScreenLayout>
  );
}
