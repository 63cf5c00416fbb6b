import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import Typography from "./Typography.js";

export default function StatusPill({ label, icon: Icon, tone = "primary" }) {
  const { tones } = useTheme();
  const { background, border, foreground } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background, borderColor: border }]}>
      {Icon && <Icon size={14} color={foreground} />}
      <Typography variant="badge" color={foreground} style={styles.label}>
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
  label: { flexShrink: 1 },
});
