import { registerRootComponent } from "expo";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import App from "../mobile/src/App.js";
import { getDirection } from "../mobile/src/utils/language.js";
import PreviewLayout from "./panel/PreviewLayout.js";
import { createBrowserDevice } from "./platform/createBrowserDevice.js";
import { createNativeDevice } from "./platform/createNativeDevice.js";

const createDevice = Platform.OS === "web" ? createBrowserDevice : createNativeDevice;
const { adapters, controls, isPanelVisible, onFrameChange } = createDevice({
  apiPort: process.env.EXPO_PUBLIC_API_PORT ?? 3000,
});

// For browser tests and the debugger console.
globalThis.naqraControls = controls;

function DirectionalApp() {
  const [language, setLanguage] = useState("ar");

  // react-native-web resolves start and end styles from the nearest `dir` prop.
  return (
    <View dir={getDirection(language)} lang={language} style={styles.app}>
      <App adapters={adapters} onLanguageChange={setLanguage} />
    </View>
  );
}

function Root() {
  if (!isPanelVisible) return <DirectionalApp />;

  return (
    <PreviewLayout controls={controls} onFrameChange={onFrameChange}>
      <DirectionalApp />
    </PreviewLayout>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
});

registerRootComponent(Root);
