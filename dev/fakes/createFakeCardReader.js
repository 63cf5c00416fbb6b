import { reverseUidBytes } from "@naqra/domain/uid";
import { createStore } from "zustand/vanilla";
import { createCardReader } from "../../mobile/src/adapters/cardReader/createCardReader.js";
import { createSessionQueue } from "../../mobile/src/adapters/cardReader/nfc/createSessionQueue.js";
import { createFakeNfcSheet } from "./createFakeNfcSheet.js";

/** The readers that a scan finds. `reversed` reports each UID in reverse byte order. */
export const FAKE_READERS = {
  standard: { profile: "acr1555u", id: "fake-reader-1", name: "ACR1555U-A1 000412" },
  reversed: { profile: "nordic_uart", id: "fake-reader-2", name: "UART reader (reversed)" },
};

/** The interval at which a card that is left on a reader is detected. */
const DETECTION_INTERVAL_MS = 250;

const ERROR_CODE_BY_BLUETOOTH_STATUS = { off: "bluetooth_off", denied: "bluetooth_denied" };

function getConnectionStatus({ bluetoothStatus, isReaderLost }) {
  return ERROR_CODE_BY_BLUETOOTH_STATUS[bluetoothStatus] ?? (isReaderLost ? "lost" : "ready");
}

/** The app's own CardReader on fake drivers, plus methods that script the hardware. */
export function createFakeCardReader() {
  const hardwareStore = createStore(() => ({
    nfcStatus: "ready",
    requiresSession: false,
    bluetoothStatus: "on",
    isReaderLost: false,
  }));
  const sheet = createFakeNfcSheet();
  const openedSettings = [];
  let phoneTracker;
  let connection = null;
  let restingCardTimer;

  function createNfcReader({ presenceTracker, onStateChange }) {
    phoneTracker = presenceTracker;
    hardwareStore.subscribe(({ nfcStatus, requiresSession }, previous) => {
      if (nfcStatus !== previous.nfcStatus) presenceTracker.reportPollingResumed();
      onStateChange({ nfcStatus, requiresSession });
    });
    return {
      ...createSessionQueue({ createSheet: sheet.createSheet, presenceTracker }),
      async start() {},
      async openNfcSettings() {
        openedSettings.push("nfc");
      },
    };
  }

  function maintainReaderConnection({ reader, presenceTracker, onStatusChange }) {
    connection = { reader, presenceTracker };
    onStatusChange(getConnectionStatus(hardwareStore.getState()));
    return hardwareStore.subscribe((hardware, previous) => {
      const status = getConnectionStatus(hardware);
      if (status !== getConnectionStatus(previous)) onStatusChange(status);
    });
  }

  function scanForReaders({ onReader, onError }) {
    const timer = setTimeout(() => {
      const errorCode = ERROR_CODE_BY_BLUETOOTH_STATUS[hardwareStore.getState().bluetoothStatus];
      if (errorCode) onError(errorCode);
      else Object.values(FAKE_READERS).forEach((reader) => onReader(reader));
    }, 0);
    return () => clearTimeout(timer);
  }

  const cardReader = createCardReader({
    createNfcReader,
    maintainReaderConnection,
    scanForReaders,
    subscribeToForeground() {},
    async openAppSettings() {
      openedSettings.push("app");
    },
  });

  /**
   * `isNewTap` reports an empty field first, so that a script need not wait for the absence timeout
   * between two taps of a card. A keyboard reader has no way to report that.
   */
  function detectOnReader(uid, { isNewTap }) {
    const { externalStatus, isKeyboardMode } = cardReader.getState();
    if (externalStatus !== "ready") return false;
    if (isKeyboardMode) {
      cardReader.submitKeyboardInput(uid ?? "?");
      return true;
    }
    const { reader, presenceTracker } = connection;
    const isReversed = reader.id === FAKE_READERS.reversed.id;
    if (isNewTap) presenceTracker.reportEmptyField();
    presenceTracker.reportDetection(uid && isReversed ? reverseUidBytes(uid) : uid);
    return true;
  }

  function detectOnPhone(uid, { isNewTap, chip }) {
    const { nfcStatus, requiresSession } = cardReader.getState();
    if (nfcStatus !== "ready") return false;
    if (isNewTap) phoneTracker.reportEmptyField();
    if (requiresSession) return sheet.presentCard(uid, chip);
    phoneTracker.reportDetection(uid, chip);
    return true;
  }

  function detectCard(uid, options) {
    return detectOnReader(uid, options) || detectOnPhone(uid, options);
  }

  function liftCard() {
    clearInterval(restingCardTimer);
  }

  return {
    ...cardReader,

    /**
     * Taps on the external reader if one is ready, otherwise on the phone. Returns false when
     * neither can read. A null `uid` is an unreadable card.
     */
    tapCard: (uid) => detectCard(uid, { isNewTap: true }),
    /** `chip` is an optional `{ isIsoDep }`. */
    tapCardOnPhone: (uid, chip) => detectOnPhone(uid, { isNewTap: true, chip }),
    tapCardOnReader: (uid) => detectOnReader(uid, { isNewTap: true }),
    /** As `tapCard`, but the card stays in the field until `liftCard`. */
    leaveCard(uid, { isNewTap = true } = {}) {
      liftCard();
      restingCardTimer = setInterval(detectCard, DETECTION_INTERVAL_MS, uid, { isNewTap: false });
      return detectCard(uid, { isNewTap });
    },
    liftCard,
    /** Takes `nfcStatus`, `requiresSession`, `bluetoothStatus` and `isReaderLost`. */
    setHardwareState: hardwareStore.setState,
    getSessionMessage: sheet.getMessage,
    getSessionResult: sheet.getResult,
    subscribeToSession: sheet.subscribe,
    endSession: sheet.endSession,
    openedSettings,
  };
}
