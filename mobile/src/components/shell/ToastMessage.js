import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../../constants/theme.js";
import { useOverlay } from "../../hooks/useOverlay.js";
import Notice from "../ui/Notice.js";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

/**
 * Covers the title, where no screen has a field or its main action. A toast belongs to the screen
 * that is current when it is first rendered, so a form can show one as it navigates back.
 */
export default function ToastMessage() {
  const toast = useOverlay((overlay) => overlay.toast);
  const hideToast = useOverlay((overlay) => overlay.hideToast);
  const setToastHeight = useOverlay((overlay) => overlay.setToastHeight);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.tone === "danger" ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  useEffect(() => {
    if (!toast) return undefined;
    const routeKey = navigation.getCurrentRoute()?.key;
    return navigation.addListener("state", () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) hideToast();
    });
  }, [toast, navigation, hideToast]);

  // Locking or signing out replaces the navigation container, which unmounts this component.
  useEffect(() => hideToast, [hideToast]);

  if (!toast) return null;
  return (
    <View
      style={[styles.toast, { top: insets.top }]}
      onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
    >
      <Notice tone={toast.tone} message={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    width: "100%",
    paddingTop: theme.spacing.tight,
    // The menu or back button stays visible.
    paddingStart: theme.sizes.touchTarget + 4,
    paddingEnd: theme.spacing.tight,
    paddingBottom: 4,
    pointerEvents: "none",
  },
});
