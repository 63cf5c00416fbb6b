import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import XIcon from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { isolateText } from "../../utils/language.js";
import IconButton from "./IconButton.js";
import { selectStyles } from "./selectStyles.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

/** Opens a filter's picker. With a `valueText`, the filter is active and can be cleared. */
export default function FilterChip({ label, valueText, onPress, onClear }) {
  const { colors, styles } = useTheme(createStyles);
  const { t, language } = useLocale();
  const fullLabel = `${label}: ${valueText ? isolateText(valueText, language) : t("common.all")}`;
  return (
    <View style={selectStyles(styles, "chip", { activeChip: valueText })}>
      <Touchable
        label={fullLabel}
        onPress={onPress}
        style={selectStyles(styles, "button", { activeButton: valueText })}
      >
        <Typography
          variant="badge"
          isControl
          color={valueText ? colors.primary : colors.text}
          style={styles.text}
        >
          {valueText ? fullLabel : label}
        </Typography>
        {!valueText && <ChevronDownIcon size={14} color={colors.accent} />}
      </Touchable>
      {Boolean(valueText) && (
        <IconButton
          icon={XIcon}
          color={colors.primary}
          label={t("filters.clear", { name: label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      flexDirection: "row",
      alignItems: "center",
      maxWidth: "100%",
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: theme.radii.round,
      backgroundColor: colors.panel,
    },
    activeChip: { borderColor: colors.tintBorder, backgroundColor: colors.tint },
    button: {
      flexShrink: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: 2,
      minHeight: theme.sizes.touchTarget,
      paddingStart: theme.spacing.gap,
      paddingEnd: theme.spacing.tight,
    },
    activeButton: { paddingEnd: 0 },
    text: { flexShrink: 1 },
  });
