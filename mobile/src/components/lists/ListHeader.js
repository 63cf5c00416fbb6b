import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";

/** Spaces the parts of a RecordList's `listHeader`. */
export default function ListHeader({ children }) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: theme.spacing.gap, paddingBottom: theme.spacing.gap },
});
