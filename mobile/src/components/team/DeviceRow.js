import { isAppOutdated } from "@naqra/domain/appVersion";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import ListRow from "../lists/ListRow.js";
import StatusPill from "../ui/StatusPill.js";

/** A device is outdated when it is older than the server's minimum or than this app. */
function useIsOutdated({ appVersion, revokedAt }) {
  const { appVersion: ownAppVersion } = useAdapters();
  const minimumAppVersion = useQueueStatus((status) => status.profile?.minimumAppVersion);
  if (!appVersion || revokedAt) return false;
  return isAppOutdated(appVersion, ownAppVersion) || isAppOutdated(appVersion, minimumAppVersion);
}

/** Returns a function that gives the text by which a search finds a device. */
export function useDeviceSearchText() {
  const { formatDeviceNumber, formatStandName } = useFormatters();
  return ({ number, standName, label, lastStaffName }) =>
    [formatDeviceNumber(number), formatStandName(standName), label, lastStaffName].join(" ");
}

export default function DeviceRow({ device, isOwnDevice, onPress }) {
  const { t } = useLocale();
  const { formatDeviceNumber, formatStandName, formatTime, joinParts } = useFormatters();
  const isOutdated = useIsOutdated(device);
  const { role, label, lastStaffName, lastSyncAt, queuedOperationCount, appVersion } = device;
  const standName = formatStandName(device.standName) ?? t("deviceRoles.manager");
  const roleName = role && t(`deviceRoles.${role}`);
  const syncText = lastSyncAt
    ? t("team.lastSync", { time: formatTime(lastSyncAt) })
    : t("team.neverSynced");
  const revokedText = device.revokedAt && t("day.revoked", { time: formatTime(device.revokedAt) });
  const staffText = lastStaffName && t("team.lastStaff", { name: lastStaffName });
  const detailText = joinParts(
    roleName !== standName && roleName,
    formatStandName(label) !== standName && label,
    appVersion && t("team.appVersion", { version: appVersion }),
  );
  const warningText = joinParts(
    queuedOperationCount > 0 && t("team.queued", { total: queuedOperationCount }),
    isOutdated && t("update.outdated"),
  );
  const badgeText = isOwnDevice ? joinParts(t("team.thisDevice"), warningText) : warningText;

  return (
    <ListRow
      icon={SmartphoneIcon}
      tone={revokedText ? "danger" : "neutral"}
      title={joinParts(formatDeviceNumber(device.number), standName)}
      subtitle={[detailText, staffText, syncText, revokedText].filter(Boolean).join("\n")}
      badge={
        badgeText ? (
          <StatusPill tone={warningText ? "warning" : "primary"} label={badgeText} />
        ) : null
      }
      onPress={onPress}
    />
  );
}
