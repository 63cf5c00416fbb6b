import { sumItemsMinor } from "@naqra/domain/saleItems";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { isolateText } from "../../utils/language.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";

/** Lists a sale's `items`, and the rest of `totalMinor` as one more line, so the lines add up. */
export default function ItemList({ items, totalMinor, title }) {
  const { t, language } = useLocale();
  const lines = [
    ...items.map((item) => ({
      label: `${isolateText(item.name, language)} ×${item.quantity}`,
      amountMinor: sumItemsMinor([item]),
    })),
    { label: t("order.otherAmount"), amountMinor: totalMinor - sumItemsMinor(items) },
  ].filter(({ amountMinor }) => amountMinor > 0);

  return (
    <Panel title={title} style={styles.panel}>
      {lines.map(({ label, amountMinor }, index) => (
        <View key={index} accessible style={styles.line}>
          <Typography style={styles.label}>{label}</Typography>
          <Amount amountMinor={amountMinor} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingVertical: theme.spacing.gap },
  line: { flexDirection: "row", alignItems: "center", gap: theme.spacing.gap },
  label: { flex: 1 },
});
