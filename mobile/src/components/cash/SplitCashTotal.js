import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import ValueRow from "../lists/ValueRow.js";
import Typography from "../ui/Typography.js";

export default function SplitCashTotal({ amountMinor }) {
  const { t } = useLocale();
  return (
    <View style={styles.total}>
      <ValueRow label={t("day.splitCash")} amountMinor={amountMinor} isTotal />
      <Typography variant="caption">{t("drawers.splitTotalHint")}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({ total: { paddingBottom: theme.spacing.tight } });
