import configPlugins from "expo/config-plugins.js";

const { AndroidConfig, withAndroidManifest } = configPlugins;

/**
 * Connecting a keyboard-mode reader changes Android's `navigation` configuration, which recreates
 * the activity unless `android:configChanges` lists it.
 */
export default function withKeyboardReaderSupport(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const configChanges = new Set(activity.$["android:configChanges"].split("|"));
    configChanges.add("navigation");
    activity.$["android:configChanges"] = [...configChanges].join("|");
    return manifestConfig;
  });
}
