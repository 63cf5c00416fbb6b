import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";

/** Places two fields side by side, with equal widths. */
export default function FieldRow({ children: [firstField, secondField] }) {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{firstField}</View>
      <View style={styles.cell}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: theme.spacing.tight },
  cell: { flex: 1 },
});
