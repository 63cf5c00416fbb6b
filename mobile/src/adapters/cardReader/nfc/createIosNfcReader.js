import NfcManager from "react-native-nfc-manager";
import { handleNativeError } from "../../nativeErrors.js";
import { createIosNfcSheet } from "./createIosNfcSheet.js";
import { createSessionQueue } from "./createSessionQueue.js";

async function startNfcManager() {
  if (!(await NfcManager.isSupported())) {
    return "unsupported";
  }
  await NfcManager.start();
  return "ready";
}

export function createIosNfcReader({ presenceTracker, onStateChange }) {
  return {
    ...createSessionQueue({ createSheet: createIosNfcSheet, presenceTracker }),

    async start() {
      onStateChange({ requiresSession: true });
      const nfcStatus = await startNfcManager().catch(handleNativeError(() => "unsupported"));
      onStateChange({ nfcStatus });
    },

    // iOS has no NFC switch.
    async openNfcSettings() {},
  };
}
