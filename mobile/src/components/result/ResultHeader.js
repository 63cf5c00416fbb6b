import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Typography from "../ui/Typography.js";

/** Names a result's card and time. `children` is Undo, far from the press for the next sale. */
export default function ResultHeader({ cardName, timestamp, isOtherStaff, color, children }) {
  const { t } = useLocale();
  const { formatTime, joinParts } = useFormatters();
  return (
    <View style={styles.header}>
      <View accessible style={styles.texts}>
        <Typography variant="strong" color={color} isControl numberOfLines={2}>
          {t("card.name", { name: cardName })}
        </Typography>
        <Typography variant="caption" color={color} isControl>
          {joinParts(formatTime(timestamp), isOtherStaff && t("result.byOtherStaff"))}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.gap,
    minHeight: theme.sizes.touchTarget,
    marginTop: theme.spacing.tight,
    paddingHorizontal: theme.spacing.screen,
  },
  texts: { flex: 1 },
});
