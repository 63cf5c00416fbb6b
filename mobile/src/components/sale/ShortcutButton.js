import { ActivityIndicator, StyleSheet } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import Touchable from "../ui/Touchable.js";
import SlotText from "./SlotText.js";

/** A button of Keypad's top row, whose slots cannot grow. `variant` is "outline" or "tint". */
export default function ShortcutButton({
  label,
  variant = "outline",
  actionKey,
  isLoading,
  isDisabled,
  onPress,
}) {
  const { colors, styles } = useTheme(createStyles);
  // Automatic wrapping would leave the separator at the end of a line.
  const text = label.replace(" · ", "\n");
  const color = variant === "tint" ? colors.primary : colors.text;
  return (
    <Touchable
      label={label}
      actionKey={actionKey}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        <SlotText color={color} maxFontSizeMultiplier={1}>
          {text}
        </SlotText>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      minHeight: theme.sizes.touchTarget,
      paddingHorizontal: 4,
      borderWidth: 1,
      borderRadius: theme.radii.round,
    },
    outline: { borderColor: colors.border, backgroundColor: colors.panel },
    tint: { borderColor: colors.tintBorder, backgroundColor: colors.tint },
  });
