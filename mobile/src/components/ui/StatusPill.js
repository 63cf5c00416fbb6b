import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import Typography from "./Typography.js";

/** With `isLabelHidden`, only a screen reader gets the label. */
export default function StatusPill({ label, isLabelHidden, icon: Icon, tone = "primary" }) {
  const { tones } = useTheme();
  const { background, border, foreground } = tones[tone];
  const style = [styles.pill, { backgroundColor: background, borderColor: border }];
  if (isLabelHidden) {
    return (
      <View style={[style, styles.iconPill]} accessible role="img" aria-label={label}>
        <Icon size={16} color={foreground} />
      </View>
    );
  }
  return (
    <View style={style}>
      {Icon && <Icon size={14} color={foreground} />}
      <Typography variant="badge" color={foreground} isControl style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 4,
    paddingVertical: 2,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: theme.radii.round,
  },
  iconPill: { paddingVertical: 6, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
