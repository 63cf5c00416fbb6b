import axios from "axios";
import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import * as SplashScreen from "expo-splash-screen";
import { Appearance } from "react-native";
import { createNativeCardReader } from "./cardReader/createNativeCardReader.js";
import { createCrashReporter } from "./crashReporter/createCrashReporter.js";
import { createCrypto } from "./createCrypto.js";
import { createDocumentPicker } from "./createDocumentPicker.js";
import { createFileStorage } from "./createFileStorage.js";
import { createHaptics } from "./createHaptics.js";
import { createKeepAwake } from "./createKeepAwake.js";
import { createNetworkStatus } from "./createNetworkStatus.js";
import { createSecureStorage } from "./createSecureStorage.js";
import { createSharing } from "./createSharing.js";
import { createSounds } from "./createSounds.js";
import { createWebSocket } from "./createWebSocket.js";
import { setLayoutDirection } from "./setLayoutDirection.js";

/** Returns the `adapters` prop of App for Android and iOS. */
export function createNativeAdapters() {
  return {
    // Created first, so that it reports an exception thrown by another factory.
    crashReporter: createCrashReporter({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      appConfig: Constants.expoConfig,
    }),
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    appVersion: Constants.expoConfig.version,
    deviceName: Constants.deviceName || null,
    clock: { now: () => Date.now() },
    uptimeClock: { now: () => performance.now() },
    createHttpClient: (config) => axios.create(config),
    createWebSocket,
    cardReader: createNativeCardReader(),
    crypto: createCrypto(),
    documentPicker: createDocumentPicker(),
    fileStorage: createFileStorage(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    networkStatus: createNetworkStatus(),
    secureStorage: createSecureStorage(),
    setColorScheme: Appearance.setColorScheme,
    setLayoutDirection,
    sharing: createSharing(),
    sounds: createSounds(),
    splashScreen: { hide: () => SplashScreen.hide() },
    restartApp: () => reloadAppAsync(),
  };
}
