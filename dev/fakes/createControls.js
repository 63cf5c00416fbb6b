import { bytesToHex } from "@naqra/domain/bytes";
import { createStore } from "zustand/vanilla";

const DEFAULT_SETTINGS = {
  networkMode: "online",
  nfcStatus: "ready",
  requiresSession: false,
  bluetoothStatus: "on",
  isReaderLost: false,
  leavesCard: false,
  isDiskFull: false,
  isSystemPickerEnabled: false,
  newCardUid: null,
};

function generateHex(byteCount) {
  const bytes = Uint8Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256));
  return bytesToHex(bytes).toUpperCase();
}

/** One interface to all the fakes, for the control panel and for tests. */
export function createControls(
  { cardReader, network, fileStorage, documentPicker, restartApp },
  initialSettings,
) {
  const store = createStore(() => ({ ...DEFAULT_SETTINGS, ...initialSettings }));

  function applySettings(settings) {
    const { nfcStatus, requiresSession, bluetoothStatus, isReaderLost } = settings;
    network.setMode(settings.networkMode);
    cardReader.setHardwareState({ nfcStatus, requiresSession, bluetoothStatus, isReaderLost });
    if (!settings.leavesCard) cardReader.liftCard();
    fileStorage.setDiskFull(settings.isDiskFull);
    documentPicker.setSystemPickerEnabled(settings.isSystemPickerEnabled);
  }

  /** While `leavesCard` is set, the card stays on the reader after its tap. */
  function tapCard(uid) {
    return store.getState().leavesCard ? cardReader.leaveCard(uid) : cardReader.tapCard(uid);
  }

  function tapNewCard() {
    const newCardUid = `04${generateHex(6)}`;
    store.setState({ newCardUid });
    return tapCard(newCardUid);
  }

  function tapNewCardAgain() {
    const { newCardUid } = store.getState();
    return newCardUid ? tapCard(newCardUid) : tapNewCard();
  }

  /** Discards everything that is not flushed, and restarts the app. */
  function cutPower() {
    fileStorage.cutPower();
    return restartApp();
  }

  applySettings(store.getState());
  store.subscribe(applySettings);

  return {
    tapCard,
    tapCardOnPhone: cardReader.tapCardOnPhone,
    tapCardOnReader: cardReader.tapCardOnReader,
    tapNewCard,
    tapNewCardAgain,
    tapBankCard: () => tapCard(`08${generateHex(3)}`),
    tapUnreadableCard: () => tapCard(null),

    getSessionMessage: cardReader.getSessionMessage,
    getSessionResult: cardReader.getSessionResult,
    subscribeToSession: cardReader.subscribeToSession,
    endSession: cardReader.endSession,

    cutPower,

    getSettings: store.getState,
    subscribeToSettings: store.subscribe,
    setNetworkMode: (networkMode) => store.setState({ networkMode }),
    setNfcStatus: (nfcStatus) => store.setState({ nfcStatus }),
    setRequiresSession: (requiresSession) => store.setState({ requiresSession }),
    setBluetoothStatus: (bluetoothStatus) => store.setState({ bluetoothStatus }),
    setReaderLost: (isReaderLost) => store.setState({ isReaderLost }),
    setLeavesCard: (leavesCard) => store.setState({ leavesCard }),
    setDiskFull: (isDiskFull) => store.setState({ isDiskFull }),
    setSystemPickerEnabled: (isSystemPickerEnabled) => store.setState({ isSystemPickerEnabled }),
    setPickedFile: documentPicker.setPickedFile,
  };
}
