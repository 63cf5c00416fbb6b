import { useNavigation } from "@react-navigation/native";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { useLocale } from "../../hooks/useLocale.js";
import SwitchRow from "../fields/SwitchRow.js";
import ListRow from "../lists/ListRow.js";
import Panel from "../ui/Panel.js";
import StatusPill from "../ui/StatusPill.js";
import DevicesPanel from "./DevicesPanel.js";

/** `checks` is the result of `useClosingChecks(readiness)`. */
export default function CloseReadiness({ readiness, checks }) {
  const { unsyncedDevices, syncedDeviceCount, pendingReviewCount } = readiness;
  const { t } = useLocale();
  const navigation = useNavigation();
  const hints = [
    unsyncedDevices.some(({ revokedAt }) => !revokedAt) && t("day.unsyncedHint"),
    unsyncedDevices.some(({ revokedAt }) => revokedAt) && t("day.revokedHint"),
  ];

  return (
    <>
      <Panel hasRows>
        {unsyncedDevices.length === 0 ? (
          <ListRow icon={CircleCheckIcon} title={t("day.allSynced")} />
        ) : (
          <ListRow
            icon={TriangleAlertIcon}
            tone="warning"
            title={t("day.unsynced", { count: unsyncedDevices.length })}
            subtitle={hints.filter(Boolean).join(" ")}
            badge={
              syncedDeviceCount > 0 && (
                <StatusPill label={t("day.syncedCount", { total: syncedDeviceCount })} />
              )
            }
          />
        )}
        {unsyncedDevices.length > 0 && (
          <SwitchRow
            title={t("day.override")}
            subtitle={checks.isOverrideOutdated ? t("day.overrideOutdated") : t("day.overrideHint")}
            value={checks.isOverride}
            onChange={checks.setIsOverride}
          />
        )}
        {pendingReviewCount === 0 ? (
          <ListRow icon={CircleCheckIcon} title={t("review.empty")} />
        ) : (
          <ListRow
            icon={TriangleAlertIcon}
            tone="warning"
            title={t("review.pendingCount", { count: pendingReviewCount })}
            subtitle={t("day.reviewFirst")}
            onPress={() => navigation.navigate("OfflineReview")}
          />
        )}
      </Panel>
      <DevicesPanel title={t("day.unsyncedDevices")} devices={unsyncedDevices} />
    </>
  );
}
