import NfcManager from "react-native-nfc-manager";
import { createIosNfcSession } from "./createIosNfcSession.js";

async function startNfcManager() {
  if (!(await NfcManager.isSupported())) {
    return "unsupported";
  }
  await NfcManager.start();
  return "ready";
}

/** Serialises sessions: Core NFC allows one, and can hang when the next begins too early. */
export function createIosNfcReader({ onUid, onStatusChange }) {
  let latestSession = null;
  let sessionQueue = Promise.resolve();

  return {
    async start() {
      onStatusChange(await startNfcManager().catch(() => "unsupported"));
    },

    startSession({ message, isContinuous = false }) {
      latestSession?.cancel();
      const session = createIosNfcSession({ message, isContinuous, onUid });
      latestSession = session;
      const outcome = sessionQueue.then(session.readCards);
      sessionQueue = outcome.then(session.closeSheet);
      return outcome;
    },

    setSessionMessage: (message) => latestSession?.setMessage(message),
    stopSession: () => latestSession?.cancel(),
    // iOS has no NFC switch.
    async openNfcSettings() {},
  };
}
