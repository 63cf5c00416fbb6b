import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import Amount from "../ui/Amount.js";
import Typography from "../ui/Typography.js";

/** Each of `columns` is `{ label, amountMinor, isOptional }`. An optional 0 is left out. */
export default function AmountColumns({ columns }) {
  return (
    <View style={styles.row}>
      {columns
        .filter(({ amountMinor, isOptional }) => !isOptional || amountMinor !== 0)
        .map(({ label, amountMinor }) => (
          <View key={label} style={styles.column}>
            <Typography variant="caption">{label}</Typography>
            <Amount amountMinor={amountMinor} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: theme.spacing.tight,
    columnGap: theme.spacing.screen,
    paddingBottom: theme.spacing.tight,
  },
  column: { alignItems: "flex-start", minWidth: "28%" },
});
