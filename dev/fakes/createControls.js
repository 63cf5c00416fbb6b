import { bytesToHex } from "@naqra/domain/bytes";
import { createStore } from "zustand/vanilla";

const DEFAULT_SETTINGS = {
  networkMode: "online",
  nfcStatus: "ready",
  requiresSession: false,
  bluetoothStatus: "on",
  isReaderLost: false,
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
  { cardReader, network, fileStorage, documentPicker },
  initialSettings,
) {
  const store = createStore(() => ({ ...DEFAULT_SETTINGS, ...initialSettings }));

  function applySettings(settings) {
    network.setMode(settings.networkMode);
    cardReader.setNfcStatus(settings.nfcStatus);
    cardReader.setRequiresSession(settings.requiresSession);
    cardReader.setBluetoothStatus(settings.bluetoothStatus);
    cardReader.setReaderLost(settings.isReaderLost);
    fileStorage.setDiskFull(settings.isDiskFull);
    documentPicker.setSystemPickerEnabled(settings.isSystemPickerEnabled);
  }

  function tapNewCard() {
    const newCardUid = `04${generateHex(6)}`;
    store.setState({ newCardUid });
    return cardReader.tapCard(newCardUid);
  }

  function tapNewCardAgain() {
    const { newCardUid } = store.getState();
    return newCardUid ? cardReader.tapCard(newCardUid) : tapNewCard();
  }

  applySettings(store.getState());
  store.subscribe(applySettings);

  return {
    tapCard: cardReader.tapCard,
    tapCardOnPhone: cardReader.tapCardOnPhone,
    tapCardOnReader: cardReader.tapCardOnReader,
    tapNewCard,
    tapNewCardAgain,
    tapBankCard: () => cardReader.tapCard(`08${generateHex(3)}`),
    tapUnreadableCard: () => cardReader.tapCard(null),

    getSessionMessage: cardReader.getSessionMessage,
    subscribeToSession: cardReader.subscribeToSession,
    endSession: cardReader.endSession,

    getSettings: store.getState,
    subscribeToSettings: store.subscribe,
    setNetworkMode: (networkMode) => store.setState({ networkMode }),
    setNfcStatus: (nfcStatus) => store.setState({ nfcStatus }),
    setRequiresSession: (requiresSession) => store.setState({ requiresSession }),
    setBluetoothStatus: (bluetoothStatus) => store.setState({ bluetoothStatus }),
    setReaderLost: (isReaderLost) => store.setState({ isReaderLost }),
    setDiskFull: (isDiskFull) => store.setState({ isDiskFull }),
    setSystemPickerEnabled: (isSystemPickerEnabled) => store.setState({ isSystemPickerEnabled }),
    setPickedFile: documentPicker.setPickedFile,
  };
}
