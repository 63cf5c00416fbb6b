import { CURRENCIES } from "@naqra/domain/amount";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";
import { countUntypedCharacters } from "../../utils/amountInput.js";
import Amount from "./Amount.js";
import Panel from "./Panel.js";

/** Shows the amount that is being entered. `amountText` is the typed part. */
export default function AmountDisplay({ amountMinor, amountText, size = "hero", style, children }) {
  const { colors } = useTheme();
  const { fractionDigits } = CURRENCIES[useVenue().currency];
  const untypedCount = amountText ? countUntypedCharacters(amountText, fractionDigits) : 0;
  return (
    <Panel style={[styles.panel, style]}>
      <View style={styles.amount} aria-live="polite">
        <Amount
          amountMinor={amountMinor}
          size={size}
          color={amountMinor === 0 && !amountText ? colors.secondary : colors.text}
          untypedCount={untypedCount}
        />
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0.25,
    justifyContent: "center",
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: 0,
  },
  amount: { alignItems: "center", paddingTop: 4 },
});
