import axios from "axios";
import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { Fragment } from "react";
import { Appearance, Platform } from "react-native";
import { createCrypto } from "../../mobile/src/adapters/createCrypto.js";
import { createDocumentPicker } from "../../mobile/src/adapters/createDocumentPicker.js";
import { createFileStorage } from "../../mobile/src/adapters/createFileStorage.js";
import { createHaptics } from "../../mobile/src/adapters/createHaptics.js";
import { createKeepAwake } from "../../mobile/src/adapters/createKeepAwake.js";
import { createSecureStorage } from "../../mobile/src/adapters/createSecureStorage.js";
import { createSharing } from "../../mobile/src/adapters/createSharing.js";
import { createSounds } from "../../mobile/src/adapters/createSounds.js";
import { createWebSocket } from "../../mobile/src/adapters/createWebSocket.js";
import { setLayoutDirection } from "../../mobile/src/adapters/setLayoutDirection.js";
import { createFakeAdapters } from "../fakes/createFakeAdapters.js";

/** A development build fakes the card reader and the network, and keeps the native storage. */
export function createNativeDevice({ apiPort }) {
  // The server runs on the host that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

  const { adapters, controls } = createFakeAdapters({
    apiUrl: `http://${hostname}:${apiPort}`,
    createHttpClient: (config) => axios.create(config),
    createWebSocket,
    systemPicker: createDocumentPicker(),
    settings: { requiresSession: Platform.OS === "ios" },
    appVersion: Constants.expoConfig.version,
    deviceName: Constants.deviceName || null,
    crypto: createCrypto(),
    fileStorage: createFileStorage(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    secureStorage: createSecureStorage(),
    setColorScheme: Appearance.setColorScheme,
    setLayoutDirection,
    sharing: createSharing(),
    sounds: createSounds(),
    restartApp: () => reloadAppAsync(),
  });
  return { adapters, controls, isPanelVisible: true, AppFrame: Fragment };
}
