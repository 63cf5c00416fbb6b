import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import Amount from "../ui/Amount.js";
import Typography from "../ui/Typography.js";

/** A label with an amount, or with a `value` text. */
export default function ValueRow({ label, amountMinor, value, isTotal }) {
  return (
    <View style={styles.row} accessible>
      <Typography
        variant={isTotal ? "strong" : "body"}
        style={[styles.label, value === undefined && styles.amountLabel]}
      >
        {label}
      </Typography>
      {value === undefined ? (
        <Amount amountMinor={amountMinor} size={isTotal ? "total" : "row"} />
      ) : (
        <Typography variant="strong" style={styles.value}>
          {value}
        </Typography>
      )}
    </View>
  );
}

/** A function, not a component, so that a Panel draws no separator for an omitted row. */
export function renderNonZeroRow(label, amountMinor) {
  return amountMinor ? <ValueRow key={label} label={label} amountMinor={amountMinor} /> : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: theme.spacing.gap,
    minHeight: 44,
    paddingVertical: theme.spacing.tight,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  amountLabel: { flexBasis: theme.sizes.minTextColumn },
  value: { flexShrink: 1 },
});
