import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../ui/ListRow.js";
import StatusPill from "../ui/StatusPill.js";

export default function DeviceRow({ device, endElement, onPress }) {
  const { t } = useLocale();
  const { formatDeviceNumber, formatStandName, formatTime, joinParts } = useFormatters();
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

  return (
    <ListRow
      icon={SmartphoneIcon}
      tone={revokedText ? "danger" : "neutral"}
      title={joinParts(formatDeviceNumber(device.number), standName)}
      subtitle={[detailText, staffText, syncText, revokedText].filter(Boolean).join("\n")}
      badge={
        queuedOperationCount > 0 && (
          <StatusPill tone="warning" label={t("team.queued", { total: queuedOperationCount })} />
        )
      }
      endElement={endElement}
      onPress={onPress}
    />
  );
}
