import configPlugins from "expo/config-plugins.js";

const { withAndroidManifest } = configPlugins;

const OPTIONAL_FEATURES = [
  "android.hardware.bluetooth",
  "android.hardware.bluetooth_le",
  "android.hardware.location",
  "android.hardware.nfc",
];

/**
 * Google Play infers required hardware from permissions. A device needs NFC or Bluetooth, not both,
 * so each feature is declared with `android:required="false"`.
 */
export default function withOptionalReaderHardware(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherFeatures = (manifest["uses-feature"] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$["android:name"]),
    );
    const optionalFeatures = OPTIONAL_FEATURES.map((name) => ({
      $: { "android:name": name, "android:required": "false" },
    }));
    manifest["uses-feature"] = [...otherFeatures, ...optionalFeatures];
    return manifestConfig;
  });
}
