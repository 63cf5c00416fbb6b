import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useTheme } from "../../hooks/useTheme.js";
import { selectStyles } from "./selectStyles.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

/** Each of `options` is `{ value, label, icon }`. */
export default function SegmentedControl({ label, options, value, isDisabled, onChange }) {
  const { colors, styles } = useTheme(createStyles);
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.track} role="radiogroup" aria-label={label}>
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.primary : colors.secondaryStrong;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={selectStyles(styles, "segment", { selected: isSelected })}
          >
            {Icon && <Icon size={18} color={color} />}
            <Typography
              variant={isCompact ? "badge" : "strong"}
              color={color}
              isCentered
              isControl
              style={styles.label}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      borderRadius: theme.radii.round,
      backgroundColor: colors.muted,
    },
    segment: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: theme.spacing.tight,
      minHeight: theme.sizes.touchTarget,
      paddingHorizontal: 4,
      borderWidth: 1,
      borderColor: colors.muted,
      borderRadius: theme.radii.round,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.panel },
    label: { flexShrink: 1 },
  });
