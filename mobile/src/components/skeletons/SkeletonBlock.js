import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { theme } from "../../constants/theme.js";
import { usePulseStyle } from "../../hooks/usePulseStyle.js";

export default function SkeletonBlock({ height }) {
  const pulseStyle = usePulseStyle();
  return <Animated.View style={[styles.block, { height }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: theme.radii.tile, backgroundColor: theme.colors.border },
});
