import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import Typography from "./Typography.js";

export default function ProgressBar({ label, value, max }) {
  const { styles } = useTheme(createStyles);
  return (
    <View
      style={styles.progress}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      <Typography variant="caption" isCentered>
        {label}
      </Typography>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * value) / max}%` }]} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    progress: { gap: 4 },
    track: {
      overflow: "hidden",
      borderRadius: theme.radii.round,
      backgroundColor: colors.border,
    },
    fill: { height: 8, backgroundColor: colors.accent },
  });
