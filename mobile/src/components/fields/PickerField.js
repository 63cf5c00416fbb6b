import { Keyboard, StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import { selectStyles } from "../ui/selectStyles.js";
import Touchable from "../ui/Touchable.js";
import Typography from "../ui/Typography.js";
import FieldLayout from "./FieldLayout.js";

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
  const { colors, styles } = useTheme(createStyles);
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
            <Typography color={isPlaceholder ? colors.secondary : undefined} numberOfLines={2}>
              {valueText}
            </Typography>
          )}
        </View>
        <Icon size={18} color={colors.accent} />
      </Touchable>
    </FieldLayout>
  );
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    frame: {
      flexDirection: "row",
      alignItems: "center",
      gap: 4,
      minHeight: theme.sizes.touchTarget,
      paddingVertical: theme.spacing.tight,
      paddingHorizontal: theme.spacing.screen,
      borderWidth: 1,
      borderColor: colors.control,
      borderRadius: theme.radii.panel,
      backgroundColor: colors.panel,
    },
    invalid: {
      borderColor: colors.danger,
      boxShadow: `0 0 0 2px ${tones.danger.border}`,
    },
    value: { flex: 1 },
  });
