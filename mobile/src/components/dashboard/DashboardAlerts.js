import { useNavigation } from "@react-navigation/native";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import ClockIcon from "lucide-react-native/icons/clock";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import SuspensionNotice from "../shell/SuspensionNotice.js";
import Notice from "../ui/Notice.js";
import DayNotices from "./DayNotices.js";

export default function DashboardAlerts({ dashboard }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const navigation = useNavigation();
  const { pendingReviewCount, syncFailureCount, lateMovementCount, totals } = dashboard;

  return (
    <>
      <SuspensionNotice />
      {pendingReviewCount > 0 && (
        <Notice
          tone="warning"
          message={t("review.pendingCount", { count: pendingReviewCount })}
          onPress={() => navigation.navigate("OfflineReview")}
        />
      )}
      {syncFailureCount > 0 && (
        <Notice
          tone="warning"
          icon={CircleAlertIcon}
          message={t("review.failureCount", { count: syncFailureCount })}
          onPress={() => navigation.navigate("OfflineReview", { tab: "failures" })}
        />
      )}
      <DayNotices dashboard={dashboard} />
      {lateMovementCount > 0 && (
        <Notice
          icon={ClockIcon}
          message={t("dashboard.late", {
            total: lateMovementCount,
            counted: formatAmountWithSymbol(totals.lateCashMinor),
            expected: formatAmountWithSymbol(totals.unexplainedLateCashMinor),
          })}
        />
      )}
    </>
  );
}
