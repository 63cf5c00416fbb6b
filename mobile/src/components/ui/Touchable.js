import { Pressable, StyleSheet } from "react-native";
import { selectStyles } from "./selectStyles.js";

/**
 * A button that shows its pressed and disabled states. `isBusy` blocks presses without dimming it.
 * `onPress` receives no event.
 */
export default function Touchable({
  label,
  onPress,
  isDisabled,
  isBusy,
  style,
  children,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        selectStyles(styles, { pressed, disabled: isDisabled && !isBusy }),
      ]}
      {...pressableProps}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
