import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import InfoIcon from "lucide-react-native/icons/info";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import Chevron from "./Chevron.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

const ICONS_BY_TONE = {
  primary: CircleCheckIcon,
  neutral: InfoIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};

export default function Notice({
  message,
  tone = "neutral",
  icon: Icon = ICONS_BY_TONE[tone],
  onPress,
}) {
  const { tones } = useTheme();
  const { background, border, foreground } = tones[tone];
  const style = [styles.notice, { backgroundColor: background, borderColor: border }];
  const content = (
    <>
      <Icon size={18} color={foreground} />
      <Typography variant="badge" color={foreground} style={styles.message}>
        {message}
      </Typography>
    </>
  );
  if (!onPress) {
    return (
      <View style={style} role={tone === "danger" ? "alert" : undefined} aria-live="polite">
        {content}
      </View>
    );
  }
  return (
    <Touchable label={message} onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <Chevron color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.tight,
    minHeight: theme.sizes.touchTarget,
    paddingVertical: theme.spacing.tight,
    paddingHorizontal: theme.spacing.gap,
    borderWidth: 1,
    borderRadius: theme.radii.notice,
  },
  // Only a notice that can be pressed has the shape of a button.
  pressable: { borderRadius: theme.radii.panel },
  message: { flex: 1 },
});
