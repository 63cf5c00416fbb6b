import { useSyncExternalStore } from "react";
import { Platform, StyleSheet, View } from "react-native";
import OptionGroup from "./OptionGroup.js";
import PanelButton from "./PanelButton.js";
import PanelSection from "./PanelSection.js";

const NETWORK_OPTIONS = [
  { value: "online", title: "Online" },
  { value: "airplane", title: "Airplane mode" },
  { value: "internet_down", title: "Internet down" },
  { value: "server_down", title: "Server down" },
  { value: "responses_lost", title: "Responses lost" },
];
const CARD_OPTIONS = [
  { value: false, title: "Lifted" },
  { value: true, title: "Left on the reader" },
];
const NFC_OPTIONS = [
  { value: "ready", title: "On" },
  { value: "off", title: "Off" },
  { value: "unsupported", title: "Unsupported" },
];
const SESSION_OPTIONS = [
  { value: false, title: "Android" },
  { value: true, title: "iPhone" },
];
const BLUETOOTH_OPTIONS = [
  { value: "on", title: "On" },
  { value: "off", title: "Off" },
  { value: "denied", title: "Not permitted" },
];
const READER_OPTIONS = [
  { value: false, title: "In range" },
  { value: true, title: "Lost" },
];
const PICKER_OPTIONS = [
  { value: false, title: "Demo supplier list" },
  { value: true, title: "System picker" },
];
const STORAGE_OPTIONS = [
  { value: false, title: "Free" },
  { value: true, title: "Full" },
];

export default function DeviceSection({ controls }) {
  const settings = useSyncExternalStore(controls.subscribeToSettings, controls.getSettings);

  return (
    <View style={styles.groups}>
      <OptionGroup
        title="Network"
        options={NETWORK_OPTIONS}
        value={settings.networkMode}
        onChange={controls.setNetworkMode}
      />
      <OptionGroup
        title="Card after its tap"
        options={CARD_OPTIONS}
        value={settings.leavesCard}
        onChange={controls.setLeavesCard}
      />
      <OptionGroup
        title="Phone NFC"
        options={NFC_OPTIONS}
        value={settings.nfcStatus}
        onChange={controls.setNfcStatus}
      />
      <OptionGroup
        title="NFC behaviour"
        options={SESSION_OPTIONS}
        value={settings.requiresSession}
        onChange={controls.setRequiresSession}
      />
      <OptionGroup
        title="Bluetooth"
        options={BLUETOOTH_OPTIONS}
        value={settings.bluetoothStatus}
        onChange={controls.setBluetoothStatus}
      />
      <OptionGroup
        title="Paired reader"
        options={READER_OPTIONS}
        value={settings.isReaderLost}
        onChange={controls.setReaderLost}
      />
      <OptionGroup
        title="File picker"
        options={PICKER_OPTIONS}
        value={settings.isSystemPickerEnabled}
        onChange={controls.setSystemPickerEnabled}
      />
      {/* A development build uses the native file storage, which cannot be scripted. */}
      {Platform.OS === "web" && (
        <>
          <OptionGroup
            title="Storage"
            options={STORAGE_OPTIONS}
            value={settings.isDiskFull}
            onChange={controls.setDiskFull}
          />
          <PanelSection title="Power">
            <PanelButton title="Cut the power" onPress={controls.cutPower} />
          </PanelSection>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: "row", flexWrap: "wrap", gap: 16 },
});
