import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useTheme } from "../../hooks/useTheme.js";
import Typography from "./Typography.js";

const FONT_SIZES = { row: 16, total: 22, metric: 22, headline: 36, hero: 56 };
const SYMBOL_SIZES = { row: 13, total: 14, metric: 14, headline: 18, hero: 22 };
const MAX_FONT_SCALES = { row: theme.maxFontScale, total: theme.maxControlFontScale };

// The number of characters that fit at full size on a 360-point screen. Longer amounts shrink.
const MAX_CHARACTER_COUNTS = { row: 20, total: 20, metric: 10, headline: 12, hero: 8 };

const REFERENCE_WINDOW_WIDTH = 360;
// The padding and the currency symbol, which do not shrink with the window.
const FIXED_WIDTH = 100;

function getFontSize(size, characterCount, windowWidth) {
  const widthRatio = Math.min(
    1,
    (windowWidth - FIXED_WIDTH) / (REFERENCE_WINDOW_WIDTH - FIXED_WIDTH),
  );
  const maxCharacterCount = MAX_CHARACTER_COUNTS[size] * widthRatio;
  return Math.floor(FONT_SIZES[size] * Math.min(1, maxCharacterCount / characterCount));
}

/**
 * Shows an amount in the venue's currency. `text` replaces the formatted `amountMinor`, and
 * `untypedCount` trailing characters are dimmed while the amount is being typed.
 */
export default function Amount({
  amountMinor,
  text,
  size = "row",
  color,
  hasSymbol = size === "headline" || size === "hero",
  untypedCount = 0,
}) {
  const { colors, styles } = useTheme(createStyles);
  const { formatNumber, currencySymbol } = useFormatters();
  const amountText = text ?? formatNumber(amountMinor);
  const typedLength = amountText.length - untypedCount;
  const fontSize = getFontSize(size, amountText.length, useWindowDimensions().width);
  // Independent of the shrunken fontSize, so the keys below do not move during typing.
  const lineHeight = Math.round(FONT_SIZES[size] * 1.2);
  const symbolSize = SYMBOL_SIZES[size];
  const maxFontScale = MAX_FONT_SCALES[size] ?? 1;

  return (
    <View style={styles.row} accessible>
      {/* Android takes the side of a sign from the layout direction, not writingDirection. */}
      <View style={{ direction: "ltr" }}>
        <Text
          maxFontSizeMultiplier={maxFontScale}
          style={[styles.digits, { color: color ?? colors.text, fontSize, lineHeight }]}
        >
          {amountText.slice(0, typedLength)}
          {untypedCount > 0 && <Text style={styles.untyped}>{amountText.slice(typedLength)}</Text>}
        </Text>
      </View>
      {hasSymbol && (
        <Typography
          variant="strong"
          color={color}
          maxFontSizeMultiplier={maxFontScale}
          style={{ fontSize: symbolSize, lineHeight: Math.round(symbolSize * 1.5) }}
        >
          {currencySymbol}
        </Typography>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "baseline", gap: 4 },
    digits: { fontFamily: theme.fonts.latin.display, writingDirection: "ltr" },
    untyped: { color: colors.secondary },
  });
