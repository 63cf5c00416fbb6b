import { useIsFocused } from "@react-navigation/native";
import WifiIcon from "lucide-react-native/icons/wifi";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useIosAnnouncement } from "../../hooks/useIosAnnouncement.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useTheme } from "../../hooks/useTheme.js";
import Typography from "../ui/Typography.js";

const BACK_ONLINE_DURATION_MS = 3000;

function getOfflineMessage(t, { role, queuedOperationCount, isCompact }) {
  if (role === "manager") return t("connectivity.manager");
  if (queuedOperationCount === 0) {
    return role === "entrance" ? t("connectivity.entrance") : t("connectivity.offline");
  }
  // On a compact screen, the full text wraps and moves the keys below it.
  return isCompact
    ? t("connectivity.waitingShort", { total: queuedOperationCount })
    : t("connectivity.waiting", { count: queuedOperationCount });
}

/** `offlineMessage` replaces the message of the device's role. */
export default function ConnectivityBar({ offlineMessage }) {
  const { tones } = useTheme();
  const { t } = useLocale();
  const role = useDeviceRole();
  const isCompact = useIsCompactScreen();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const isStorageFull = useQueueStatus((status) => status.isStorageFull);
  const queuedOperationCount = useQueueStatus((status) => status.queuedOperationCount);
  const [isVisible, setIsVisible] = useState(false);
  if (isOffline && !isVisible) setIsVisible(true);

  const isFocused = useIsFocused();
  const message = isStorageFull
    ? t("errors.storage_failed")
    : (offlineMessage ?? getOfflineMessage(t, { role, queuedOperationCount, isCompact }));
  useIosAnnouncement(role && isOffline && isFocused && message);

  useEffect(() => {
    if (isOffline || !isVisible) return undefined;
    const timer = setTimeout(() => setIsVisible(false), BACK_ONLINE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOffline, isVisible]);

  if (!role || !isVisible) return null;
  const { background, foreground } = isOffline ? tones.warning : tones.primary;
  const Icon = isOffline ? WifiOffIcon : WifiIcon;
  // A manager device has no queue, so a change that failed offline has not been sent.
  const onlineKey = role === "manager" ? "connectivity.managerOnline" : "connectivity.online";
  return (
    <View style={[styles.bar, { backgroundColor: background }]} aria-live="polite">
      <Icon size={16} color={foreground} />
      <Typography variant="badge" color={foreground} isControl style={styles.message}>
        {isOffline ? message : t(onlineKey)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.tight,
    paddingVertical: 4,
    paddingHorizontal: theme.spacing.screen,
  },
  message: { flex: 1 },
});
