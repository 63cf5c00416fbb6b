import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";

export default function IconSquare({ icon: Icon, tone = "primary" }) {
  const { tones } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.square, { backgroundColor: background }]}>
      <Icon size={18} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: "center",
    justifyContent: "center",
    width: 36,
    height: 36,
    borderRadius: theme.radii.iconSquare,
  },
});
