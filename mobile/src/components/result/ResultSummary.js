import { StyleSheet, useWindowDimensions, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import Amount from "../ui/Amount.js";
import Typography from "../ui/Typography.js";

const TALL_SCREEN_HEIGHT = 780;

/** `description` comes from `describeResult`. */
export default function ResultSummary({ description }) {
  const {
    tone,
    icon: Icon,
    title,
    amountLabel,
    amountMinor,
    amountRows,
    nextStep,
    warning,
  } = description;
  const { background, foreground, panel } = theme.results[tone];
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactScreen();
  const iconSize = Math.min(64, Math.round(height / 18));
  const isCrowded = amountRows.length >= 2 && (warning || (isCompact && tone === "warning"));
  const hasRoomForIcon = height >= TALL_SCREEN_HEIGHT || !isCrowded;

  return (
    <View style={styles.summary}>
      {hasRoomForIcon && (
        <View style={[styles.iconCircle, { padding: iconSize * 0.4, backgroundColor: foreground }]}>
          <Icon size={iconSize} strokeWidth={2.5} color={background} />
        </View>
      )}
      <Typography
        variant={isCompact ? "title" : "result"}
        role="heading"
        color={foreground}
        isCentered
      >
        {title}
      </Typography>
      <View style={styles.amount}>
        {amountLabel && (
          <Typography variant="lead" color={foreground} isCentered isControl>
            {amountLabel}
          </Typography>
        )}
        {amountMinor !== undefined && (
          <Amount
            amountMinor={amountMinor}
            size={isCompact && warning ? "headline" : "hero"}
            color={foreground}
          />
        )}
      </View>
      {amountRows.length > 0 && (
        <View style={[styles.amountRows, { backgroundColor: panel }]}>
          {amountRows.map((row) => (
            <View
              key={row.label}
              accessible
              style={amountRows.length === 1 ? styles.amount : styles.amountRow}
            >
              <Typography color={foreground} isControl style={styles.rowLabel}>
                {row.label}
              </Typography>
              <Amount
                amountMinor={row.amountMinor}
                size={amountRows.length === 1 ? "headline" : "metric"}
                color={foreground}
                hasSymbol
              />
            </View>
          ))}
        </View>
      )}
      <Typography variant={isCompact ? "strong" : "lead"} color={foreground} isCentered>
        {nextStep}
      </Typography>
      {warning && (
        <Typography variant={isCompact ? "caption" : "body"} color={foreground} isCentered>
          {warning}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.tight,
  },
  iconCircle: { borderRadius: theme.radii.round },
  amount: { alignItems: "center" },
  amountRows: {
    alignSelf: "stretch",
    gap: 4,
    paddingVertical: theme.spacing.gap,
    paddingHorizontal: theme.spacing.screen,
    borderRadius: theme.radii.panel,
  },
  amountRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.gap,
  },
  rowLabel: { flexShrink: 1 },
});
