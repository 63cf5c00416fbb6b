import { Pressable, StyleSheet } from "react-native";
import { useGuardedPress } from "../../hooks/useGuardedPress.js";
import { selectStyles } from "./selectStyles.js";

/**
 * The base of every control: it applies the press guard and shows the pressed and disabled states.
 *
 * - `onPress` receives no event.
 * - `actionKey` changes when a press starts to have a different effect. It defaults to `label`.
 * - `isBusy` blocks presses without dimming the control.
 * - `isSurface` is for a backdrop or a whole screen, which has no role and is never dimmed.
 */
export default function Touchable({
  label,
  actionKey = label,
  onPress,
  isDisabled,
  isBusy,
  isSurface,
  style,
  children,
  ...pressableProps
}) {
  const handlePress = useGuardedPress(onPress, actionKey);
  return (
    <Pressable
      accessible={!isSurface}
      role={isSurface ? undefined : "button"}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        !isSurface && selectStyles(styles, { pressed, disabled: isDisabled && !isBusy }),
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
