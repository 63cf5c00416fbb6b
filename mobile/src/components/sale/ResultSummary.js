import { StyleSheet, useWindowDimensions, View } from "react-native";
import { theme } from "../../constants/theme.js";
import Amount from "../ui/Amount.js";
import Typography from "../ui/Typography.js";

/** `description` comes from `describeResult`. */
export default function ResultSummary({ description }) {
  const {
    tone,
    icon: Icon,
    word,
    amountLabel,
    amountMinor,
    figures,
    nextStep,
    warning,
  } = description;
  const { background, foreground, panel } = theme.results[tone];
  const { height } = useWindowDimensions();
  const iconSize = Math.min(64, Math.round(height / 15));

  return (
    <View style={styles.summary}>
      <View style={[styles.iconCircle, { padding: iconSize * 0.4, backgroundColor: foreground }]}>
        <Icon size={iconSize} strokeWidth={2.5} color={background} />
      </View>
      <Typography variant="result" role="heading" color={foreground} isCentered>
        {word}
      </Typography>
      <View style={styles.amount}>
        {amountLabel && (
          <Typography variant="lead" color={foreground} isCentered>
            {amountLabel}
          </Typography>
        )}
        <Amount amountMinor={amountMinor} size="hero" color={foreground} />
      </View>
      {figures.length > 0 && (
        <View style={[styles.figures, { backgroundColor: panel }]}>
          {figures.map((figure) => (
            <View
              key={figure.label}
              accessible
              style={figures.length === 1 ? styles.amount : styles.figureRow}
            >
              <Typography color={foreground} style={styles.figureLabel}>
                {figure.label}
              </Typography>
              <Amount
                amountMinor={figure.amountMinor}
                size={figures.length === 1 ? "headline" : "metric"}
                color={foreground}
                hasSymbol
              />
            </View>
          ))}
        </View>
      )}
      <Typography variant="lead" color={foreground} isCentered>
        {nextStep}
      </Typography>
      {warning && (
        <Typography color={foreground} isCentered>
          {warning}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: theme.spacing.gap },
  iconCircle: { borderRadius: theme.radii.round },
  amount: { alignItems: "center" },
  figures: {
    alignSelf: "stretch",
    gap: 4,
    paddingVertical: theme.spacing.gap,
    paddingHorizontal: theme.spacing.screen,
    borderRadius: theme.radii.panel,
  },
  figureRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.gap,
  },
  figureLabel: { flexShrink: 1 },
});
