import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { formatPercent } from "../../utils/percent.js";
import Typography from "../ui/Typography.js";

export default function SettingChange({ field, oldValue, newValue }) {
  const { styles } = useTheme(createStyles);
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();

  function formatValue(value) {
    if (value === null) return t("activity.noValue");
    if (typeof value === "boolean") return value ? t("common.on") : t("common.off");
    if (field === "type") return t(`venueTypes.${value}`);
    if (field.endsWith("Minor")) return formatAmountWithSymbol(value);
    if (field.endsWith("BasisPoints")) return formatPercent(value);
    return String(value);
  }

  return (
    <View style={styles.change}>
      <Typography variant="badge">{t(`settingNames.${field}`)}</Typography>
      <Typography variant="caption">
        {t("activity.before", { value: formatValue(oldValue) })}
      </Typography>
      <Typography variant="caption">
        {t("activity.after", { value: formatValue(newValue) })}
      </Typography>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    change: {
      paddingVertical: theme.spacing.tight,
      borderTopWidth: 1,
      borderColor: colors.muted,
    },
  });
