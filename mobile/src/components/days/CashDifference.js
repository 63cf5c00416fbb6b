import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import TrendingDownIcon from "lucide-react-native/icons/trending-down";
import TrendingUpIcon from "lucide-react-native/icons/trending-up";
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";

const APPEARANCE_BY_SIGN = {
  [-1]: { key: "shortage", tone: "danger", icon: TrendingDownIcon },
  0: { key: "balanced", tone: "primary", icon: CircleCheckIcon },
  1: { key: "surplus", tone: "warning", icon: TrendingUpIcon },
};

export default function CashDifference({ cashExpectedMinor, cashCountedMinor }) {
  const { tones } = useTheme();
  const { t } = useLocale();
  const differenceMinor = cashCountedMinor - cashExpectedMinor;
  const { key, tone, icon: Icon } = APPEARANCE_BY_SIGN[Math.sign(differenceMinor)];
  const { background, border, foreground } = tones[tone];
  return (
    <Panel style={[styles.row, { backgroundColor: background, borderColor: border }]}>
      <Icon size={20} color={foreground} />
      <Typography variant="strong" color={foreground} style={styles.label}>
        {t(`day.differences.${key}`)}
      </Typography>
      <Amount amountMinor={Math.abs(differenceMinor)} size="metric" color={foreground} hasSymbol />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  label: { flexGrow: 1 },
});
