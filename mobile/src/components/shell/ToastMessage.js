import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../../constants/theme.js";
import { useOverlay } from "../../hooks/useOverlay.js";
import Notice from "../ui/Notice.js";

const TITLE_BAR_CLEARANCE = 68;
const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

export default function ToastMessage() {
  const toast = useOverlay((overlay) => overlay.toast);
  const hideToast = useOverlay((overlay) => overlay.hideToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.tone === "danger" ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + TITLE_BAR_CLEARANCE }]}>
      <Notice tone={toast.tone} message={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    width: "100%",
    paddingHorizontal: theme.spacing.screen,
    pointerEvents: "none",
  },
});
