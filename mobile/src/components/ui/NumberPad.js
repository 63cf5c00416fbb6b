import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyGap } from "../../hooks/useKeyGap.js";
import { BACKSPACE_KEY, DECIMAL_KEY } from "../../utils/amountInput.js";
import NumberKey from "./NumberKey.js";

const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  [DECIMAL_KEY, "0", BACKSPACE_KEY],
];

/** Left to right in every language. With a stable `onKey`, a key press re-renders no key. */
function NumberPad({ onKey, hasDecimalKey = true, isDisabled }) {
  const gap = useKeyGap();
  return (
    <View style={[styles.pad, { gap, direction: "ltr" }]}>
      {KEY_ROWS.map((row) => (
        <View key={row[0]} style={[styles.row, { gap }]}>
          {row.map((value) => (
            <View key={value} style={styles.cell}>
              {(hasDecimalKey || value !== DECIMAL_KEY) && (
                <NumberKey value={value} onKey={onKey} isDisabled={isDisabled} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export default memo(NumberPad);

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: "row" },
  cell: { flex: 1 },
});
