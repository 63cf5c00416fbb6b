import { StyleSheet, View } from "react-native";
import PanelButton from "./PanelButton.js";
import PanelSection from "./PanelSection.js";

export default function OptionGroup({ title, options, value, onChange }) {
  return (
    <PanelSection role="radiogroup" title={title} style={styles.flexible}>
      <View style={styles.row}>
        {options.map((option) => (
          <PanelButton
            key={option.title}
            title={option.title}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.flexible}
          />
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  flexible: { minWidth: 64, flexGrow: 1, flexShrink: 1 },
});
