import { reverseUidBytes } from "@naqra/domain/uid";
import { createStore } from "zustand/vanilla";
import { createPresenceTracker } from "./createPresenceTracker.js";
import { decodeKeyboardUid } from "./decodeKeyboardUid.js";

/**
 * @typedef {object} CardReaderState
 * @property {"ready" | "off" | "unsupported"} nfcStatus Independent of `externalStatus`.
 * @property {boolean} requiresSession True on iOS, where NFC reads only during `startSession`.
 * @property {"none" | "connecting" | "ready" | "lost" | "bluetooth_off" | "bluetooth_denied"}
 *   externalStatus "lost" lasts through reconnect attempts. A keyboard reader is always "ready".
 * @property {boolean} isKeyboardMode True while the app must capture a reader's keystrokes.
 * @property {string | null} restingUid The card that a reader keeps detecting after its tap.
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
 * @property {true} [isIsoDep] The chip supports ISO 14443-4. Only phone NFC reports it.
 *
 * @typedef {"completed" | "cancelled" | "timeout" | "busy" | "failed"} SessionOutcome
 * @typedef {"bluetooth_denied" | "bluetooth_off" | "bluetooth_unsupported" | "location_off" |
 *   "scan_failed"} ScanErrorCode
 *
 * @typedef {object} CardReader
 * @property {(options?: { lastUid?: string | null }) => Promise<void>} start Call once at launch,
 *   after `setExternalReader`. The card `lastUid` is presumed to be still on the reader. A hardware
 *   failure sets a status.
 * @property {() => CardReaderState} getState Returns the same object until a field changes.
 * @property {(listener: (state: CardReaderState) => void) => () => void} subscribeToState
 * @property {(listener: (read: CardRead) => void) => () => void} subscribeToReads Delivers one read
 *   for each tap, however long the card stays. Reads without a subscriber are dropped.
 * @property {(options: { message: string, isContinuous?: boolean, pendingMessage?: string }) =>
 *   Promise<SessionOutcome>} startSession Opens the iOS sheet, cancelling any earlier session.
 *   Reads arrive through `subscribeToReads`. A continuous session lasts until it is cancelled or
 *   times out. A payment passes `pendingMessage`, which the sheet shows from the tap until
 *   `finishSession`. On Android it resolves to "completed" and has no effect.
 * @property {(message: string) => void} setSessionMessage No effect unless a session is reading.
 * @property {() => void} stopSession No effect unless a session is reading.
 * @property {(result: { isSuccess: boolean, message: string }) => void} finishSession Closes the
 *   sheet of a completed payment session with the success or error mark. Otherwise no effect.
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

/**
 * The read handling that all readers share. `drivers` is the access to the hardware, which
 * createNativeCardReader.js lists.
 * @returns {CardReader}
 */
export function createCardReader(drivers) {
  const store = createStore(() => ({
    nfcStatus: "ready",
    requiresSession: false,
    externalStatus: "none",
    isKeyboardMode: false,
    restingUid: null,
  }));
  const readListeners = new Set();
  let externalReader = null;
  let disconnectReader = null;

  const phoneTracker = createPresenceTracker({
    onTap: (uid, chip) => dispatchRead(uid, { ...chip, isExternal: false }),
    onRestingChange: (uid) => updateState({ restingUid: uid }),
  });
  const externalTracker = createPresenceTracker({
    onTap: (uid) => dispatchRead(orderExternalUid(uid), { isExternal: true }),
    onRestingChange: (uid) => updateState({ restingUid: orderExternalUid(uid) }),
  });
  const nfcReader = drivers.createNfcReader({
    presenceTracker: phoneTracker,
    onStateChange: updateState,
  });

  function updateState(changes) {
    const state = store.getState();
    const isChanged = Object.entries(changes).some(([field, value]) => state[field] !== value);
    if (isChanged) store.setState(changes);
  }

  function orderExternalUid(uid) {
    return uid && correctByteOrder(uid, externalReader?.isByteOrderReversed);
  }

  function dispatchRead(uid, { isExternal, isIsoDep }) {
    const read = uid ? { uid, isExternal } : { errorCode: "unreadable_card", isExternal };
    if (isIsoDep) read.isIsoDep = true;
    // Iterate over a copy, so that a listener added during dispatch does not receive this read.
    [...readListeners].forEach((listener) => listener(read));
  }

  function subscribeToReads(listener) {
    readListeners.add(listener);
    return () => {
      readListeners.delete(listener);
    };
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
    const isKeyboardMode = reader?.profile === "keyboard";
    if (!reader || isKeyboardMode) {
      updateState({ isKeyboardMode, externalStatus: reader ? "ready" : "none" });
    } else {
      disconnectReader = drivers.maintainReaderConnection({
        reader,
        presenceTracker: externalTracker,
        onStatusChange: handleConnectionStatus,
      });
    }
  }

  function handleConnectionStatus(externalStatus) {
    if (externalStatus === "ready") externalTracker.reportPollingResumed();
    updateState({ isKeyboardMode: false, externalStatus });
  }

  function submitKeyboardInput(text) {
    // A reader that terminates with CR LF submits an empty second line.
    if (text.trim() !== "") {
      externalTracker.reportDetection(decodeKeyboardUid(text));
    }
  }

  function start({ lastUid = null } = {}) {
    phoneTracker.restoreLastCard(lastUid);
    // The external tracker holds UIDs in the reader's byte order.
    externalTracker.restoreLastCard(
      lastUid && externalReader?.isByteOrderReversed ? reverseUidBytes(lastUid) : lastUid,
    );
    // No reader reaches the app while it is in the background.
    drivers.subscribeToForeground(() => {
      phoneTracker.reportPollingResumed();
      externalTracker.reportPollingResumed();
    });
    return nfcReader.start();
  }

  return {
    start,
    getState: store.getState,
    subscribeToState: store.subscribe,
    subscribeToReads,
    startSession: nfcReader.startSession,
    setSessionMessage: nfcReader.setSessionMessage,
    stopSession: nfcReader.stopSession,
    finishSession: nfcReader.finishSession,
    openNfcSettings: nfcReader.openNfcSettings,
    openAppSettings: drivers.openAppSettings,
    scanForReaders: drivers.scanForReaders,
    setExternalReader,
    submitKeyboardInput,
  };
}
