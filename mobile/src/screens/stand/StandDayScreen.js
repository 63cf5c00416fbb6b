import { sumBy } from "es-toolkit";
import ClockIcon from "lucide-react-native/icons/clock";
import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import SalesHeadline from "../../components/dashboard/SalesHeadline.js";
import ListRow from "../../components/lists/ListRow.js";
import StandDayRow from "../../components/sale/StandDayRow.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Amount from "../../components/ui/Amount.js";
import Notice from "../../components/ui/Notice.js";
import Panel from "../../components/ui/Panel.js";
import Typography from "../../components/ui/Typography.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useStand } from "../../hooks/useStand.js";
import { useStandDay } from "../../hooks/useStandDay.js";

/** Omits the total of split cash, because End shift takes a count before it shows that figure. */
export default function StandDayScreen() {
  const { t } = useLocale();
  const { formatAmountWithSymbol, formatTime } = useFormatters();
  const stand = useStand();
  const { day, isOffline, refreshDay } = useStandDay();
  const { chargedMinor, chargeCount, queuedMinor, movements, syncedAt } = day;
  const undoneIds = new Set(movements.map((movement) => movement.refMovementId));
  const unlistedMinor = chargedMinor - sumBy(movements, (movement) => movement.chargedMinor);
  const time = syncedAt && formatTime(syncedAt);

  return (
    <ScreenLayout title={t("standDay.title")} subtitle={stand.name} onRefresh={refreshDay}>
      <SalesHeadline chargedMinor={chargedMinor} chargeCount={chargeCount} tipMinor={day.tipMinor}>
        <Typography variant="caption">
          {syncedAt
            ? t(isOffline ? "standDay.updatedBeforeOffline" : "standDay.updated", { time })
            : t("standDay.neverUpdated")}
        </Typography>
      </SalesHeadline>
      {queuedMinor !== 0 && (
        <Notice
          icon={ClockIcon}
          message={t("standDay.includesQueued", { amount: formatAmountWithSymbol(queuedMinor) })}
        />
      )}
      <Panel title={t("movements.latest")} hasRows={movements.length > 0}>
        {movements.length === 0 && (
          <Typography variant="caption">{t("movements.empty")}</Typography>
        )}
        {movements.map((movement) => (
          <StandDayRow
            key={movement.id}
            movement={movement}
            isUndone={undoneIds.has(movement.id)}
          />
        ))}
        {unlistedMinor !== 0 && (
          <ListRow
            icon={ReceiptTextIcon}
            tone="neutral"
            title={t("standDay.earlierSales")}
            endElement={<Amount amountMinor={unlistedMinor} />}
          />
        )}
      </Panel>
    </ScreenLayout>
  );
}
