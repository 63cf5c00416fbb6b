import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import Amount from "./Amount.js";
import IconSquare from "./IconSquare.js";
import Panel from "./Panel.js";
import Typography from "./Typography.js";

export default function MetricTile({ icon, tone, label, amountMinor }) {
  return (
    <Panel style={styles.tile}>
      <View style={styles.header}>
        <IconSquare icon={icon} tone={tone} />
        <Typography variant="label" style={styles.label} maxFontSizeMultiplier={1.1}>
          {label}
        </Typography>
      </View>
      <Amount amountMinor={amountMinor} size="metric" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "space-between",
    paddingVertical: theme.spacing.gap,
    paddingHorizontal: theme.spacing.gap,
    borderRadius: theme.radii.tile,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: theme.spacing.tight,
  },
  // On a 320-point screen, the label wraps below the icon instead of overflowing.
  label: { flexGrow: 1, flexBasis: 80 },
});
