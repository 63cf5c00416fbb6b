import { useCallback } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useOverlay } from "../../hooks/useOverlay.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import { useSale } from "../../hooks/useSale.js";
import { useVenue } from "../../hooks/useVenue.js";
import { getItemQuantity } from "../../utils/saleDraft.js";
import PriceButton from "./PriceButton.js";

/** Scrolls by itself, so that the amount above it stays visible. */
export default function PriceGrid({ prices, isBusy }) {
  const items = useSale((sale) => sale.draft.items);
  const addItem = useSale((sale) => sale.addItem);
  const armSale = useSale((sale) => sale.armSale);
  const isQuickSale = usePreferences((preferences) => preferences.isQuickSale);
  const hideToast = useOverlay((overlay) => overlay.hideToast);
  const { currency } = useVenue();

  const handlePrice = useCallback(
    (price) => {
      addItem(price);
      if (!isQuickSale) return;
      // A "Not charged" toast would contradict the prompt.
      hideToast();
      armSale(currency, { isQuickArmed: true });
    },
    [addItem, armSale, currency, hideToast, isQuickSale],
  );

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
            quantity={getItemQuantity(items, price.name)}
            isBusy={isBusy}
            onAdd={handlePrice}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 2 * theme.sizes.key },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.tight },
});
