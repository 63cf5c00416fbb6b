import { Keyboard, StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import FieldLayout from "./FieldLayout.js";
import { selectStyles } from "./selectStyles.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

/** Looks like a text field, and opens a dialog. `children` shows the current value. */
export default function PickerField({
  label,
  valueText,
  isPlaceholder,
  icon: Icon,
  hint,
  errorText,
  onPress,
  children,
}) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldLayout label={label} hint={hint} errorText={errorText}>
      <Touchable
        label={`${label}: ${valueText}`}
        onPress={handlePress}
        style={selectStyles(styles, "frame", { invalid: errorText })}
      >
        <View style={styles.value}>
          {children ?? (
            <Typography
              color={isPlaceholder ? theme.colors.secondary : undefined}
              numberOfLines={2}
            >
              {valueText}
            </Typography>
          )}
        </View>
        <Icon size={18} color={theme.colors.accent} />
      </Touchable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: theme.sizes.touchTarget,
    paddingVertical: theme.spacing.tight,
    paddingHorizontal: theme.spacing.screen,
    borderWidth: 1,
    borderColor: theme.colors.control,
    borderRadius: theme.radii.panel,
    backgroundColor: theme.colors.panel,
  },
  invalid: {
    borderColor: theme.colors.danger,
    boxShadow: `0 0 0 2px ${theme.tones.danger.border}`,
  },
  value: { flex: 1 },
});
