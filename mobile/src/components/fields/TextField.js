import { StyleSheet, TextInput, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFieldFocus } from "../../hooks/useFieldFocus.js";
import { useKeyboardReaderCapture } from "../../hooks/useKeyboardReaderCapture.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { hasArabicLetters } from "../../utils/language.js";
import FallbackKeysButton from "../reader/FallbackKeysButton.js";
import { selectStyles } from "../ui/selectStyles.js";
import FieldLayout from "./FieldLayout.js";

/**
 * `isLtr` is for content that never reads right to left, such as an email address or a UID.
 * `hasFallbackKeys` is for a reference that staff must be able to type without a system keyboard.
 */
export default function TextField({
  label,
  isLabelHidden,
  errorText,
  hint,
  isLtr,
  endElement,
  hasFallbackKeys,
  onBlur,
  ...inputProps
}) {
  const { colors, name: appearanceName, styles } = useTheme(createStyles);
  const { isRtl } = useLocale();
  const { isFocused, handleFocus, handleBlur } = useFieldFocus();
  const capturingInputProps = useKeyboardReaderCapture(inputProps);
  const { value, maxLength, multiline, onChangeText } = inputProps;
  const isArabic = !isLtr && (value ? hasArabicLetters(value) : isRtl);
  const inputStyle = {
    fontFamily: theme.fonts[isArabic ? "arabic" : "latin"].regular,
    // Unlike Text, TextInput aligns to the physical side.
    textAlign: !isLtr && (isRtl || isArabic) ? "right" : "left",
    writingDirection: isArabic ? "rtl" : "ltr",
  };

  return (
    <FieldLayout label={label} isLabelHidden={isLabelHidden} hint={hint} errorText={errorText}>
      <View style={selectStyles(styles, "frame", { focused: isFocused, invalid: errorText })}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={theme.maxFontScale}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={appearanceName}
          onFocus={handleFocus}
          onBlur={() => {
            handleBlur();
            onBlur?.();
          }}
          {...capturingInputProps}
          style={[selectStyles(styles, "input", { multiline }), inputStyle]}
        />
        {hasFallbackKeys && inputProps.editable !== false && (
          <FallbackKeysButton
            fieldLabel={label}
            value={value}
            maxLength={maxLength}
            onChangeText={onChangeText}
          />
        )}
        {endElement}
      </View>
    </FieldLayout>
  );
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    frame: {
      flexDirection: "row",
      alignItems: "center",
      borderWidth: 1,
      borderColor: colors.control,
      borderRadius: theme.radii.panel + 1,
      backgroundColor: colors.panel,
    },
    focused: {
      borderColor: colors.accent,
      boxShadow: `0 0 0 2px ${tones.primary.border}`,
    },
    invalid: {
      borderColor: colors.danger,
      boxShadow: `0 0 0 2px ${tones.danger.border}`,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: theme.sizes.touchTarget,
      paddingVertical: theme.spacing.tight,
      paddingHorizontal: theme.spacing.screen,
      color: colors.text,
      fontSize: 16,
    },
    multiline: { minHeight: 144, paddingVertical: theme.spacing.gap, verticalAlign: "top" },
  });
