import { StyleSheet, Switch, View } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";
import ListRow from "../lists/ListRow.js";
import Touchable from "../ui/Touchable.js";

/** The whole row is the touch target. */
export default function SwitchRow({ title, subtitle, value, onChange }) {
  const { colors } = useTheme();
  const { accent, control, onAccent } = colors;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={title}
      actionKey={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        endElement={
          <View style={styles.indicator} aria-hidden>
            <Switch
              value={value}
              trackColor={{ true: accent, false: control }}
              thumbColor={onAccent}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
