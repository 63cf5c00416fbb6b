import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

// Replaces only the native module of react-native-nfc-manager, following NfcManager.java and
// RNNfcManager.swift. The library's JavaScript runs unmodified.

export const IOS_ERROR_CODES = { userCancel: 200, timeout: 201, unexpected: 202, systemBusy: 203 };

export const nfcMock = {
  reset() {
    Object.assign(nfcMock, {
      isSupported: true,
      // Android
      isEnabled: true,
      hasActivity: true,
      hasStateReceiver: false,
      readerModeOptions: null,
      settingsOpenCount: 0,
      // iOS
      session: null,
      sessionCount: 0,
      closedSheet: null,
      ignoresInvalidation: false,
    });
  },

  tapTag(tag) {
    if (nfcMock.session?.requestCallback) {
      const { requestCallback } = nfcMock.session;
      Object.assign(nfcMock.session, { tag, requestCallback: null });
      requestCallback(null, "mifare");
    } else if (nfcMock.readerModeOptions) {
      DeviceEventEmitter.emit("NfcManagerDiscoverTag", tag);
    }
  },

  setEnabled(isEnabled) {
    Object.assign(nfcMock, { isEnabled, readerModeOptions: null });
    if (nfcMock.hasStateReceiver) {
      DeviceEventEmitter.emit("NfcManagerStateChanged", { state: isEnabled ? "on" : "off" });
    }
  },

  recreateActivity() {
    Object.assign(nfcMock, { hasActivity: true, hasStateReceiver: false, readerModeOptions: null });
  },

  invalidateSession(errorCode) {
    const { requestCallback } = nfcMock.session;
    nfcMock.session = null;
    requestCallback?.(`NFCError:${errorCode}`);
  },
};

function closeSheet(closedSheet, callback) {
  if (!nfcMock.session) {
    callback("Not even registered");
  } else if (!nfcMock.ignoresInvalidation) {
    nfcMock.closedSheet = closedSheet;
    nfcMock.invalidateSession(IOS_ERROR_CODES.userCancel);
    callback();
  }
}

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},

  isSupported(_technology, callback) {
    if (Platform.OS === "android" && !nfcMock.hasActivity) {
      callback("fail to get current activity");
    } else {
      callback(null, nfcMock.isSupported);
    }
  },

  start(callback) {
    nfcMock.hasStateReceiver = nfcMock.isSupported;
    callback(nfcMock.isSupported ? null : "no nfc support");
  },

  isEnabled: (callback) => callback(null, nfcMock.isEnabled),

  registerTagEvent(options, callback) {
    nfcMock.readerModeOptions = nfcMock.isEnabled ? options : null;
    callback();
  },

  goToNfcSetting(callback) {
    nfcMock.settingsOpenCount += 1;
    callback(null, true);
  },

  requestTechnology(technologies, { alertMessage }, requestCallback) {
    if (nfcMock.session) {
      requestCallback("Duplicated registration");
    } else {
      nfcMock.session = { technologies, alertMessage, requestCallback, tag: {} };
      nfcMock.sessionCount += 1;
    }
  },

  restartTechnologyRequest(requestCallback) {
    if (nfcMock.session) {
      Object.assign(nfcMock.session, { requestCallback, tag: {} });
    } else {
      requestCallback("No active registration");
    }
  },

  getTag(_readNdef, callback) {
    callback(nfcMock.session ? null : "No session available", nfcMock.session?.tag);
  },

  setAlertMessage(alertMessage, callback) {
    if (nfcMock.session) {
      nfcMock.session.alertMessage = alertMessage;
    }
    callback(nfcMock.session ? null : "Not even registered");
  },

  cancelTechnologyRequest(callback) {
    closeSheet({ mark: "success", message: nfcMock.session?.alertMessage }, callback);
  },

  invalidateSessionWithError(message, callback) {
    closeSheet({ mark: "error", message }, callback);
  },
};
