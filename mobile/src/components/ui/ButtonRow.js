import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";

/** Places its children side by side, each growing from its natural width. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  cell: { flexGrow: 1, flexShrink: 1 },
});
