import NfcIcon from "lucide-react-native/icons/nfc";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { theme } from "../../constants/theme.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { usePulseStyle } from "../../hooks/usePulseStyle.js";
import { useTheme } from "../../hooks/useTheme.js";

export default function TapTarget({ isBusy }) {
  const { colors, styles } = useTheme(createStyles);
  const { height } = useWindowDimensions();
  const pulseStyle = usePulseStyle();
  const isCompact = useIsCompactScreen();
  const diameter = Math.min(232, Math.round(height * (isCompact ? 0.2 : 0.27)));

  return (
    <View style={[styles.target, { width: diameter, height: diameter }]} aria-hidden>
      <Animated.View style={[styles.circle, styles.outerRing, pulseStyle]} />
      <View style={[styles.circle, styles.innerRing]} />
      <View style={[styles.circle, styles.center]}>
        {isBusy ? (
          <ActivityIndicator size="large" color={colors.onAccent} />
        ) : (
          <NfcIcon size={diameter / 4} color={colors.onAccent} />
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
    circle: {
      position: "absolute",
      alignItems: "center",
      justifyContent: "center",
      borderRadius: theme.radii.round,
    },
    outerRing: { width: "100%", height: "100%", backgroundColor: colors.tint },
    innerRing: { width: "75%", height: "75%", backgroundColor: colors.tintBorder },
    center: { width: "50%", height: "50%", backgroundColor: colors.accent },
  });
