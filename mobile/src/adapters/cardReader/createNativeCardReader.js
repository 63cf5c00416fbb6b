import { AppState, Linking, Platform } from "react-native";
import { ignoreNativeError } from "../nativeErrors.js";
import { maintainReaderConnection } from "./bluetooth/maintainReaderConnection.js";
import { scanForReaders } from "./bluetooth/scanForReaders.js";
import { createCardReader } from "./createCardReader.js";
import { createAndroidNfcReader } from "./nfc/createAndroidNfcReader.js";
import { createIosNfcReader } from "./nfc/createIosNfcReader.js";

function subscribeToForeground(listener) {
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") listener();
  });
}

/** Returns a CardReader on the NFC and Bluetooth drivers of Android or iOS. */
export function createNativeCardReader() {
  return createCardReader({
    createNfcReader: Platform.OS === "ios" ? createIosNfcReader : createAndroidNfcReader,
    maintainReaderConnection,
    scanForReaders,
    subscribeToForeground,
    openAppSettings: () => Linking.openSettings().catch(ignoreNativeError),
  });
}
