import { useState, useSyncExternalStore } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import CardSection from "./CardSection.js";
import DeviceSection from "./DeviceSection.js";
import LoginSection from "./LoginSection.js";
import PanelButton from "./PanelButton.js";
import { panelColors } from "./panelColors.js";

function getStatusText({ sessionMessage, sessionResult, lastTap }) {
  if (sessionMessage !== null) return `iPhone scan sheet: ${sessionMessage}`;
  if (!lastTap) return "Press a card to hold it to the reader.";
  if (lastTap.isRead && sessionResult) {
    const mark = sessionResult.isSuccess ? "checkmark" : "error mark";
    return `The last iPhone scan sheet closed with the ${mark}: ${sessionResult.message}`;
  }
  if (lastTap.isRead) return `Last read: ${lastTap.title}.`;
  return "Not read: NFC is unavailable, or no scan sheet is open.";
}

export default function ControlPanel({ controls }) {
  const [lastTap, setLastTap] = useState(null);
  const sessionMessage = useSyncExternalStore(
    controls.subscribeToSession,
    controls.getSessionMessage,
  );
  const sessionResult = useSyncExternalStore(
    controls.subscribeToSession,
    controls.getSessionResult,
  );
  const isHighlighted = sessionMessage !== null || lastTap?.isRead === false;

  return (
    <View style={styles.panel}>
      <View style={styles.statusRow}>
        <Text aria-live="polite" style={[styles.status, isHighlighted && styles.highlighted]}>
          {getStatusText({ sessionMessage, sessionResult, lastTap })}
        </Text>
        {sessionMessage !== null && (
          <PanelButton title="Dismiss sheet" onPress={() => controls.endSession("cancelled")} />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.sections} keyboardShouldPersistTaps="always">
        <CardSection controls={controls} onTap={setLastTap} />
        <LoginSection />
        <DeviceSection controls={controls} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  statusRow: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
  },
  status: { flex: 1, fontSize: 13, color: panelColors.secondaryText },
  highlighted: { color: panelColors.warning },
  sections: { gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
});
