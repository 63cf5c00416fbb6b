import { useNavigation } from "@react-navigation/native";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { useLocale } from "../../hooks/useLocale.js";
import DeviceRow from "../team/DeviceRow.js";
import ListRow from "../ui/ListRow.js";
import Panel from "../ui/Panel.js";
import SwitchRow from "../ui/SwitchRow.js";

export default function CloseReadiness({
  unsyncedDevices,
  pendingReviewCount,
  isOverride,
  onOverrideChange,
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Panel hasRows>
      {unsyncedDevices.length === 0 && (
        <ListRow icon={CircleCheckIcon} title={t("day.allSynced")} />
      )}
      {unsyncedDevices.length > 0 && (
        <ListRow
          icon={TriangleAlertIcon}
          tone="warning"
          title={t("day.unsynced", { count: unsyncedDevices.length })}
          subtitle={t("day.unsyncedHint")}
        />
      )}
      {unsyncedDevices.map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
      {unsyncedDevices.length > 0 && (
        <SwitchRow
          title={t("day.override")}
          subtitle={t("day.overrideHint")}
          value={isOverride}
          onChange={onOverrideChange}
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
  );
}
