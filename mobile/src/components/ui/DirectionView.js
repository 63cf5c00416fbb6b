import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";

/** Lays its children out in the current language's direction, without a restart. */
export default function DirectionView({ style, children }) {
  const { direction } = useLocale();
  return <View style={[styles.view, style, { direction }]}>{children}</View>;
}

const styles = StyleSheet.create({ view: { flex: 1 } });
