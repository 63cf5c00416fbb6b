import { StyleSheet, Text, View } from "react-native";
import { DEMO_EMAILS, DEMO_PASSWORD, DEMO_PINS } from "../demoData.js";
import { panelColors } from "./panelColors.js";
import PanelSection from "./PanelSection.js";

const LOGIN_ROWS = [
  { label: "Market, JOD", value: DEMO_EMAILS.market },
  { label: "Night venue, ILS", value: DEMO_EMAILS.night },
  { label: "Both passwords", value: DEMO_PASSWORD },
  { label: "Staff PINs", value: `${DEMO_PINS.first} and ${DEMO_PINS.second}` },
];

export default function LoginSection() {
  return (
    <PanelSection title="Test logins">
      <View style={styles.table}>
        {LOGIN_ROWS.map(({ label, value }) => (
          <View key={label} style={styles.row}>
            <Text style={styles.label}>{label}</Text>
            <Text selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: 6,
    padding: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: panelColors.control,
  },
  row: { flexDirection: "row", justifyContent: "space-between", gap: 12 },
  label: { fontSize: 13, color: panelColors.secondaryText },
  value: { fontSize: 13, fontWeight: "600", color: panelColors.text },
});
