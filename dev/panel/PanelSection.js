import { StyleSheet, Text, View } from "react-native";
import { panelColors } from "./panelColors.js";

export default function PanelSection({ title, role = "group", style, children }) {
  return (
    <View role={role} aria-label={title} style={[styles.section, style]}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: {
    fontSize: 11,
    fontWeight: "700",
    letterSpacing: 0.8,
    textTransform: "uppercase",
    color: panelColors.secondaryText,
  },
});
