import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const useDirectionStore = create(() => ({ direction: "rtl" }));

/** The browser's `setLayoutDirection` adapter. */
export function setLayoutDirection(direction) {
  useDirectionStore.setState({ direction });
}

/** react-native-web resolves start and end styles from the nearest `dir` prop. */
export default function BrowserAppFrame({ children }) {
  const { direction } = useDirectionStore();
  return (
    <View dir={direction} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
});
