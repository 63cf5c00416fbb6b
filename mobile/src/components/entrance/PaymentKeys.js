import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIsShortScreen } from "../../hooks/useIsShortScreen.js";
import { useKeyGap } from "../../hooks/useKeyGap.js";
import ButtonRow from "../ui/ButtonRow.js";
import NumberPad from "../ui/NumberPad.js";
import PillButton from "../ui/PillButton.js";

/**
 * The number pad and `presets`, each of which has a `label`. `onPreset` receives an index. On a
 * short screen, several presets form a column beside the pad, which leaves room for the offline bar.
 */
export default function PaymentKeys({ presets, presetIndex, isDisabled, onPreset, onKey }) {
  const isShortScreen = useIsShortScreen();
  const keyGap = useKeyGap();
  const numberPad = <NumberPad isDisabled={isDisabled} onKey={onKey} />;
  const presetButtons = presets.map(({ label }, index) => (
    <PillButton
      key={index}
      variant={index === presetIndex ? "tint" : "outline"}
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPreset(index)}
      style={styles.preset}
    />
  ));

  if (isShortScreen && presets.length > 1) {
    return (
      <View style={styles.columns}>
        <View style={styles.padColumn}>{numberPad}</View>
        <View style={{ gap: keyGap }}>{presetButtons}</View>
      </View>
    );
  }
  return (
    <>
      <ButtonRow>{presetButtons}</ButtonRow>
      {numberPad}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: "row", gap: theme.spacing.gap },
  padColumn: { flex: 1 },
  preset: { flexGrow: 1 },
});
