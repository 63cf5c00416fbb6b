import { StyleSheet, Text } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { hasArabicLetters } from "../../utils/language.js";

const VARIANTS = {
  label: { fontSize: 12, weight: "bold", colorName: "secondary" },
  caption: { fontSize: 13, weight: "regular", colorName: "secondary" },
  badge: { fontSize: 13, weight: "bold" },
  body: { fontSize: 15, weight: "regular" },
  strong: { fontSize: 15, weight: "bold" },
  lead: { fontSize: 17, weight: "bold" },
  heading: { fontSize: 19, weight: "display" },
  title: { fontSize: 26, weight: "display", maxFontScale: 1.15 },
  result: { fontSize: 40, weight: "display", maxFontScale: 1 },
};

/** `isControl` is for the text of a bar or a control, which grows less than the content. */
export default function Typography({
  variant = "body",
  color,
  isCentered,
  isControl,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const { direction, isRtl } = useLocale();
  const { fontSize, weight, colorName = "text", maxFontScale } = VARIANTS[variant];
  const isArabic = typeof children === "string" ? hasArabicLetters(children) : isRtl;
  // An Arabic name on an English screen keeps its own word order, and is truncated at its own end.
  const startsInArabic = typeof children === "string" && hasArabicLetters(children.charAt(0));
  // Chivo has no glyph for ₪.
  const hasShekelSign = typeof children === "string" && children.includes("₪");
  const availableWeight = weight === "display" && hasShekelSign ? "bold" : weight;
  const textStyle = {
    color: color ?? colors[colorName],
    fontFamily: theme.fonts[isArabic ? "arabic" : "latin"][availableWeight],
    fontSize,
    lineHeight: Math.round(fontSize * (isArabic ? 1.5 : 1.35)),
    // React Native treats "left" as the start side, and iOS mirrors only an explicit value.
    textAlign: isCentered ? "center" : "left",
    writingDirection: startsInArabic ? "rtl" : direction,
  };
  // Arabic has no upper case, and letter spacing breaks its joining.
  const isLatinLabel = variant === "label" && !isArabic;

  return (
    <Text
      maxFontSizeMultiplier={
        maxFontScale ?? (isControl ? theme.maxControlFontScale : theme.maxFontScale)
      }
      {...textProps}
      style={[textStyle, isLatinLabel && styles.latinLabel, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  latinLabel: { letterSpacing: 0.8, textTransform: "uppercase" },
});
