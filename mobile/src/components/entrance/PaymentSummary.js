import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIsShortScreen } from "../../hooks/useIsShortScreen.js";
import { useTheme } from "../../hooks/useTheme.js";
import AmountDisplay from "../ui/AmountDisplay.js";
import Typography from "../ui/Typography.js";

/**
 * Shows the amount, `refusalText` or else `detailText`, and `slipField` in one area. The amount
 * shrinks to make room for the other two, so that no control below moves into another's position.
 * Without either text it shows `guestText`, rotated to read upright across the counter.
 */
export default function PaymentSummary({
  amountMinor,
  amountText,
  refusalText,
  detailText,
  guestText,
  slipField,
}) {
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  const message = refusalText ?? detailText;

  function getAmountSize() {
    if (isShortScreen && slipField) return "metric";
    return isShortScreen && (message || guestText) ? "headline" : "hero";
  }

  return (
    <View style={[styles.summary, isShortScreen ? styles.row : styles.column]}>
      <View style={isShortScreen ? styles.cell : styles.amount}>
        <AmountDisplay
          amountMinor={amountMinor}
          amountText={amountText}
          size={getAmountSize()}
          style={styles.amount}
        >
          {message && (
            <Typography
              variant="badge"
              role={refusalText ? "alert" : undefined}
              aria-live="polite"
              color={refusalText ? colors.danger : colors.secondaryStrong}
              isCentered
              isControl
              style={styles.message}
            >
              {message}
            </Typography>
          )}
          {!message && guestText && (
            <View style={[styles.guestNote, { backgroundColor: colors.tint }]}>
              <Typography variant="badge" color={colors.primary} isCentered isControl>
                {guestText}
              </Typography>
            </View>
          )}
        </AmountDisplay>
      </View>
      {slipField && <View style={isShortScreen && styles.cell}>{slipField}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: theme.spacing.tight },
  column: { minHeight: 176 },
  row: { flexDirection: "row", minHeight: 80 },
  cell: { flex: 1 },
  amount: { flexGrow: 1 },
  guestNote: {
    alignSelf: "center",
    marginBottom: 4,
    paddingHorizontal: theme.spacing.gap,
    borderRadius: theme.radii.notice,
    transform: [{ rotate: "180deg" }],
  },
  message: { paddingHorizontal: 4, paddingBottom: 4 },
});
