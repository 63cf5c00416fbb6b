import { normalizeUid, reverseUidBytes } from "@naqra/domain/uid";
import { AppState } from "react-native";
import NfcManager, { NfcAdapter, NfcEvents } from "react-native-nfc-manager";
import { handleNativeError, ignoreNativeError } from "../../nativeErrors.js";

const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
    // The system sound also plays for a refused charge, where it would suggest success.
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};

function getTagUid({ id, techTypes }) {
  const uid = normalizeUid(id ?? "");
  // Android reports an ISO 15693 UID least significant byte first, the reverse of iOS.
  return uid && techTypes?.includes("android.nfc.tech.NfcV") ? reverseUidBytes(uid) : uid;
}

/** Keeps reader mode registered permanently, so that Android never routes a tap to another app. */
export function createAndroidNfcReader({ presenceTracker, onStateChange }) {
  async function registerReaderMode() {
    if (!(await NfcManager.isSupported())) {
      return "unsupported";
    }
    await NfcManager.start();
    await NfcManager.registerTagEvent(READER_MODE_OPTIONS);
    return (await NfcManager.isEnabled()) ? "ready" : "off";
  }

  async function refreshRegistration() {
    // Registration rejects while no activity is attached. The next foreground event retries it.
    onStateChange({ nfcStatus: await registerReaderMode().catch(handleNativeError(() => "off")) });
  }

  function handleAdapterStateChange({ state }) {
    if (state === "on") {
      // Android discovers a resting card again.
      presenceTracker.reportPollingResumed();
      refreshRegistration();
    } else {
      onStateChange({ nfcStatus: "off" });
    }
  }

  // Destroying the activity drops the registration and the adapter state receiver.
  function handleAppStateChange(appState) {
    if (appState === "active") {
      refreshRegistration();
    }
  }

  return {
    async start() {
      NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) =>
        presenceTracker.reportDetection(getTagUid(tag), {
          isIsoDep: tag.techTypes?.includes("android.nfc.tech.IsoDep"),
        }),
      );
      NfcManager.setEventListener(NfcEvents.StateChanged, handleAdapterStateChange);
      AppState.addEventListener("change", handleAppStateChange);
      await refreshRegistration();
    },
    openNfcSettings: () => NfcManager.goToNfcSetting().catch(ignoreNativeError),
    startSession: async () => "completed",
    setSessionMessage() {},
    stopSession() {},
    finishSession() {},
  };
}
