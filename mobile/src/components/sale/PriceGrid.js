import { ScrollView, StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useSale } from "../../hooks/useSale.js";
import { countItems } from "../../utils/saleDraft.js";
import PriceButton from "./PriceButton.js";

/** Scrolls by itself, so that the amount above it stays visible. */
export default function PriceGrid({ prices }) {
  const items = useSale((sale) => sale.draft.items);
  const addItem = useSale((sale) => sale.addItem);
  return (
    <View style={styles.frame}>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.grid}
      >
        {prices.map((price, index) => (
          <PriceButton
            key={index}
            price={price}
            quantity={countItems(items, price.name)}
            onAdd={addItem}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 4 * theme.sizes.key + 3 * theme.spacing.tight },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.tight },
});
