import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { theme } from "../../constants/theme.js";
import { usePulseStyle } from "../../hooks/usePulseStyle.js";
import { useTheme } from "../../hooks/useTheme.js";

export default function SkeletonBlock({ height, style }) {
  const { styles } = useTheme(createStyles);
  const pulseStyle = usePulseStyle();
  return <Animated.View style={[styles.block, { height }, style, pulseStyle]} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    block: { borderRadius: theme.radii.tile, backgroundColor: colors.border },
  });
