import { ActivityIndicator, StyleSheet } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useTheme } from "../../hooks/useTheme.js";
import { selectStyles } from "./selectStyles.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

const { sizes } = theme;

function getVariantPalettes({ colors, tones }) {
  return {
    primary: { background: colors.primary, border: colors.primary, foreground: colors.inverse },
    danger: { background: colors.danger, border: colors.danger, foreground: colors.inverse },
    outline: { background: colors.panel, border: colors.border, foreground: colors.text },
    dangerOutline: {
      background: colors.panel,
      border: tones.danger.border,
      foreground: colors.danger,
    },
    tint: tones.primary,
  };
}

/** `palette` is `{ background, border, foreground }` and replaces the variant's colours. */
export default function PillButton({
  label,
  actionKey,
  icon: Icon,
  variant = "primary",
  palette,
  isLarge = variant === "primary" || variant === "danger",
  isLoading,
  isDisabled,
  onPress,
  style,
}) {
  const appearance = useTheme();
  const { background, border, foreground } = palette ?? getVariantPalettes(appearance)[variant];
  const isCompact = useIsCompactScreen();
  // Two small buttons must fit side by side.
  const hasIcon = Boolean(Icon) && (isLarge || !isCompact);
  const smallTextVariant = hasIcon || isCompact ? "badge" : "strong";
  return (
    <Touchable
      label={label}
      actionKey={actionKey}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        selectStyles(styles, "button", { padded: Icon || !isCompact, large: isLarge }),
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={foreground} />}
      {!isLoading && hasIcon && <Icon size={isLarge ? 20 : 18} color={foreground} />}
      <Typography
        variant={isLarge ? "lead" : smallTextVariant}
        color={foreground}
        isCentered
        isControl
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.tight,
    minWidth: 64,
    minHeight: sizes.touchTarget,
    paddingVertical: 4,
    paddingHorizontal: theme.spacing.tight,
    borderWidth: 1,
    borderRadius: theme.radii.round,
  },
  padded: { paddingHorizontal: theme.spacing.gap },
  large: { minHeight: sizes.mainAction, paddingHorizontal: theme.spacing.screen },
  label: { flexShrink: 1 },
});
