import { reverseUidBytes } from "@naqra/domain/uid";
import { createStore } from "zustand/vanilla";
import { createReadDispatcher } from "../../mobile/src/adapters/cardReader/createReadDispatcher.js";
import { decodeKeyboardUid } from "../../mobile/src/adapters/cardReader/decodeKeyboardUid.js";
import { createFakeNfcSession } from "./createFakeNfcSession.js";

/** The readers that a scan finds. `reversed` reports each UID in reverse byte order. */
export const FAKE_READERS = {
  standard: { profile: "acr1555u", id: "fake-reader-1", name: "ACR1555U-A1 000412" },
  reversed: { profile: "nordic_uart", id: "fake-reader-2", name: "UART reader (reversed)" },
};

const ERROR_CODE_BY_BLUETOOTH_STATUS = { off: "bluetooth_off", denied: "bluetooth_denied" };

/**
 * The CardReader interface, plus methods that script the hardware. Reads are not debounced, so
 * each call of `tapCard` is a separate tap.
 */
export function createFakeCardReader() {
  const store = createStore(() => ({
    nfcStatus: "ready",
    requiresSession: false,
    externalStatus: "none",
    isKeyboardMode: false,
  }));
  const dispatcher = createReadDispatcher();
  const session = createFakeNfcSession();
  const openedSettings = [];
  let externalReader = null;
  let bluetoothErrorCode = null;
  let isReaderLost = false;

  function setStateField(field, value) {
    if (store.getState()[field] !== value) store.setState({ [field]: value });
  }

  function getExternalStatus() {
    if (!externalReader) return "none";
    if (externalReader.profile === "keyboard") return "ready";
    return bluetoothErrorCode ?? (isReaderLost ? "lost" : "ready");
  }

  function dispatchExternalRead(uid) {
    dispatcher.dispatchRead(
      uid && externalReader?.isByteOrderReversed ? reverseUidBytes(uid) : uid,
      { isExternal: true },
    );
  }

  function tapCardOnReader(uid) {
    if (getExternalStatus() !== "ready") return false;
    const isReversed = externalReader.id === FAKE_READERS.reversed.id;
    dispatchExternalRead(uid && isReversed ? reverseUidBytes(uid) : uid);
    return true;
  }

  function tapCardOnPhone(uid) {
    const state = store.getState();
    if (state.nfcStatus !== "ready") return false;
    if (state.requiresSession) return session.readCard(() => dispatcher.dispatchRead(uid));
    dispatcher.dispatchRead(uid);
    return true;
  }

  function scanForReaders({ onReader, onError }) {
    const timer = setTimeout(() => {
      if (bluetoothErrorCode) onError(bluetoothErrorCode);
      else Object.values(FAKE_READERS).forEach((reader) => onReader(reader));
    }, 0);
    return () => clearTimeout(timer);
  }

  return {
    async start() {},
    getState: store.getState,
    subscribeToState: store.subscribe,
    subscribeToReads: dispatcher.subscribeToReads,
    async startSession(options) {
      return store.getState().requiresSession ? session.start(options) : "completed";
    },
    setSessionMessage: session.setMessage,
    stopSession: () => session.end("cancelled"),
    async openNfcSettings() {
      openedSettings.push("nfc");
    },
    async openAppSettings() {
      openedSettings.push("app");
    },
    scanForReaders,
    setExternalReader(reader) {
      externalReader = reader;
      setStateField("isKeyboardMode", reader?.profile === "keyboard");
      setStateField("externalStatus", getExternalStatus());
    },
    submitKeyboardInput(text) {
      if (text.trim() !== "") dispatchExternalRead(decodeKeyboardUid(text));
    },

    /**
     * Taps on the external reader if one is ready, otherwise on the phone. Returns false when
     * neither can read. A null `uid` is an unreadable card.
     */
    tapCard: (uid) => tapCardOnReader(uid) || tapCardOnPhone(uid),
    tapCardOnPhone,
    tapCardOnReader,
    setNfcStatus: (nfcStatus) => setStateField("nfcStatus", nfcStatus),
    setRequiresSession: (value) => setStateField("requiresSession", value),
    /** `status` is "on", "off" or "denied". */
    setBluetoothStatus(status) {
      bluetoothErrorCode = ERROR_CODE_BY_BLUETOOTH_STATUS[status];
      setStateField("externalStatus", getExternalStatus());
    },
    setReaderLost(value) {
      isReaderLost = value;
      setStateField("externalStatus", getExternalStatus());
    },
    getSessionMessage: session.getMessage,
    subscribeToSession: session.subscribe,
    endSession: session.end,
    openedSettings,
  };
}
