import { Pressable, StyleSheet, Text } from "react-native";
import { panelColors } from "./panelColors.js";

/** A radio button when `isSelected` is given, otherwise a plain button. */
export default function PanelButton({ title, detail, isSelected, onPress, style }) {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
        style,
      ]}
    >
      <Text style={styles.title}>{title}</Text>
      {detail && <Text style={styles.detail}>{detail}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 10,
    backgroundColor: panelColors.control,
  },
  selected: { backgroundColor: panelColors.selected },
  pressed: { backgroundColor: panelColors.pressed },
  title: { textAlign: "center", fontSize: 12, fontWeight: "600", color: panelColors.text },
  detail: { textAlign: "center", fontSize: 11, color: panelColors.secondaryText },
});
