import { StyleSheet, Switch, View } from "react-native";
import { theme } from "../../constants/theme.js";
import ListRow from "./ListRow.js";
import Touchable from "./Touchable.js";

/** The whole row is the touch target. */
export default function SwitchRow({ title, subtitle, value, onChange }) {
  const { accent, control, inverse } = theme.colors;
  return (
    <Touchable role="switch" aria-checked={value} label={title} onPress={() => onChange(!value)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        endElement={
          <View style={styles.indicator} aria-hidden>
            <Switch
              value={value}
              trackColor={{ true: accent, false: control }}
              thumbColor={inverse}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
