import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useCardCounts } from "../../hooks/queries/cardInventory.js";
import { useLocale } from "../../hooks/useLocale.js";
import StatusPill from "../ui/StatusPill.js";
import { TONES_BY_CARD_STATE } from "./CardStatusPill.js";

/** The number of the venue's cards in each state that has any. */
export default function CardCounts() {
  const { t } = useLocale();
  const { data: countsByState = {} } = useCardCounts();
  const entries = Object.entries(countsByState).filter(([, cardCount]) => cardCount > 0);
  return (
    <View style={styles.counts}>
      {entries.map(([state, cardCount]) => (
        <StatusPill
          key={state}
          tone={TONES_BY_CARD_STATE[state]}
          label={t(`cards.counts.${state}`, { cardCount })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: theme.spacing.tight,
    paddingBottom: theme.spacing.gap,
  },
});
