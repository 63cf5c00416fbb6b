import { reverseUidBytes } from "@naqra/domain/uid";
import { Linking, Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import { ignoreError } from "../ignoreError.js";
import { maintainReaderConnection } from "./bluetooth/maintainReaderConnection.js";
import { scanForReaders } from "./bluetooth/scanForReaders.js";
import { createReadDispatcher } from "./createReadDispatcher.js";
import { decodeKeyboardUid } from "./decodeKeyboardUid.js";
import { createAndroidNfcReader } from "./nfc/createAndroidNfcReader.js";
import { createIosNfcReader } from "./nfc/createIosNfcReader.js";

/**
 * @typedef {object} CardReaderState
 * @property {"ready" | "off" | "unsupported"} nfcStatus Independent of `externalStatus`.
 * @property {boolean} requiresSession True on iOS, where NFC reads only during `startSession`.
 * @property {"none" | "connecting" | "ready" | "lost" | "bluetooth_off" | "bluetooth_denied"}
 *   externalStatus "lost" lasts through reconnect attempts. A keyboard reader is always "ready".
 * @property {boolean} isKeyboardMode True while the app must capture a reader's keystrokes.
 *
 * @typedef {object} ExternalReader
 * @property {"nordic_uart" | "acr1555u" | "keyboard"} profile
 * @property {string} id
 * @property {string} name
 * @property {boolean} [isByteOrderReversed]
 *
 * @typedef {object} CardRead Has either `uid` or `errorCode`.
 * @property {string} [uid] Normalized, and identical on every platform and reader. May be random.
 * @property {"unreadable_card"} [errorCode]
 * @property {boolean} isExternal False for phone NFC.
 *
 * @typedef {"completed" | "cancelled" | "timeout" | "busy" | "failed"} SessionOutcome
 * @typedef {"bluetooth_denied" | "bluetooth_off" | "bluetooth_unsupported" | "location_off" |
 *   "scan_failed"} ScanErrorCode
 *
 * @typedef {object} CardReader
 * @property {() => Promise<void>} start Call once at launch. Never rejects.
 * @property {() => CardReaderState} getState Returns the same object until a field changes.
 * @property {(listener: (state: CardReaderState) => void) => () => void} subscribeToState
 * @property {(listener: (read: CardRead) => void) => () => void} subscribeToReads Reads without a
 *   subscriber are dropped. Repeats of a delivered read are debounced.
 * @property {(options: { message: string, isContinuous?: boolean }) => Promise<SessionOutcome>}
 *   startSession Opens the iOS sheet, cancelling any earlier session. Reads arrive through
 *   `subscribeToReads`. A continuous session lasts until it is cancelled or times out. On Android
 *   it resolves to "completed" and has no effect.
 * @property {(message: string) => void} setSessionMessage No effect without a session.
 * @property {() => void} stopSession No effect without a session.
 * @property {() => Promise<void>} openNfcSettings No effect on iOS.
 * @property {() => Promise<void>} openAppSettings
 * @property {(callbacks: { onReader: (reader: ExternalReader) => void,
 *   onError: (code: ScanErrorCode) => void }) => () => void} scanForReaders Returns `stopScan`.
 *   An error ends the scan. The only method that requests Bluetooth permission.
 * @property {(reader: ExternalReader | null) => void} setExternalReader Connects, and reconnects
 *   with backoff; null disconnects. The same `profile` and `id` keep the current connection.
 * @property {(text: string) => void} submitKeyboardInput Takes one line from a keyboard reader.
 */

// An ISO 15693 UID has 8 bytes and starts with E0.
const REVERSED_ISO_15693_UID_PATTERN = /^(?!E0).{14}E0$/;

/** A reader's byte order can differ by card type, so ISO 15693 UIDs are ordered by their prefix. */
function correctByteOrder(uid, isByteOrderReversed) {
  const orderedUid = isByteOrderReversed ? reverseUidBytes(uid) : uid;
  return REVERSED_ISO_15693_UID_PATTERN.test(orderedUid) ? reverseUidBytes(orderedUid) : orderedUid;
}

/** @returns {CardReader} */
export function createCardReader() {
  const requiresSession = Platform.OS === "ios";
  const store = createStore(() => ({
    nfcStatus: "ready",
    requiresSession,
    externalStatus: "none",
    isKeyboardMode: false,
  }));
  const dispatcher = createReadDispatcher();
  const nfcReader = requiresSession
    ? createIosNfcReader({ onUid: dispatcher.dispatchRead, onStatusChange: setNfcStatus })
    : createAndroidNfcReader({
        onUid: dispatcher.dispatchDebouncedRead,
        onStatusChange: setNfcStatus,
      });
  let externalReader = null;
  let disconnectReader = null;

  function setStateField(field, value) {
    if (store.getState()[field] !== value) store.setState({ [field]: value });
  }

  function setNfcStatus(nfcStatus) {
    setStateField("nfcStatus", nfcStatus);
  }

  function setExternalStatus(externalStatus) {
    setStateField("externalStatus", externalStatus);
  }

  function dispatchExternalRead(uid) {
    const orderedUid = uid && correctByteOrder(uid, externalReader?.isByteOrderReversed);
    dispatcher.dispatchDebouncedRead(orderedUid, { isExternal: true });
  }

  function setExternalReader(reader) {
    const isSameReader =
      reader?.profile === externalReader?.profile && reader?.id === externalReader?.id;
    externalReader = reader;
    if (isSameReader) {
      return;
    }

    disconnectReader?.();
    disconnectReader = null;
    setStateField("isKeyboardMode", reader?.profile === "keyboard");
    if (!reader) {
      setExternalStatus("none");
    } else if (reader.profile === "keyboard") {
      setExternalStatus("ready");
    } else {
      disconnectReader = maintainReaderConnection({
        reader,
        onUid: dispatchExternalRead,
        onStatusChange: setExternalStatus,
      });
    }
  }

  function submitKeyboardInput(text) {
    // A reader that terminates with CR LF submits an empty second line.
    if (text.trim() !== "") {
      dispatchExternalRead(decodeKeyboardUid(text));
    }
  }

  return {
    start: nfcReader.start,
    getState: store.getState,
    subscribeToState: store.subscribe,
    subscribeToReads: dispatcher.subscribeToReads,
    startSession: nfcReader.startSession,
    setSessionMessage: nfcReader.setSessionMessage,
    stopSession: nfcReader.stopSession,
    openNfcSettings: nfcReader.openNfcSettings,
    openAppSettings: () => Linking.openSettings().catch(ignoreError),
    scanForReaders,
    setExternalReader,
    submitKeyboardInput,
  };
}
