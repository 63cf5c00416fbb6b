import { useState } from "react";
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { panelColors } from "./panelColors.js";

const EXPANDED_HEIGHT_RATIO = 0.25;

export default function CollapsibleStrip({ title, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.strip, { paddingBottom: insets.bottom }]}>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <Text style={styles.title}>{title}</Text>
        <Text style={styles.action}>{isExpanded ? "Hide" : "Show"}</Text>
      </Pressable>
      {isExpanded && <View style={{ height: height * EXPANDED_HEIGHT_RATIO }}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: panelColors.surface },
  header: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 16,
  },
  pressed: { backgroundColor: panelColors.control },
  title: { fontSize: 14, fontWeight: "700", color: panelColors.text },
  action: { fontSize: 13, color: panelColors.secondaryText },
});
