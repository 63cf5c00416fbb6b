import { normalizeUid } from "@naqra/domain/uid";
import NfcManager, { NfcError, NfcTech } from "react-native-nfc-manager";
import { handleNativeError, ignoreNativeError } from "../../nativeErrors.js";
import { TimeoutError, applyTimeout, waitForDelay } from "../timers.js";

// iOS ends a session after 60 s. The watchdog covers a session that never calls back.
export const WATCHDOG_TIMEOUT_MS = 65_000;
export const CLOSE_TIMEOUT_MS = 5000;
export const REOPEN_DELAY_MS = 1000;
export const BUSY_REOPEN_DELAY_MS = 3000;

const TECHNOLOGIES = [NfcTech.MifareIOS, NfcTech.IsoDep, NfcTech.Iso15693IOS];

// The library has no error class for these native errors.
const OUTCOME_BY_ERROR_MESSAGE = {
  "Duplicated registration": "busy",
  // The sheet was dismissed between two calls.
  "No active registration": "cancelled",
  "No session available": "cancelled",
};

function getErrorOutcome(error) {
  if (error instanceof NfcError.UserCancel) {
    return "cancelled";
  }
  if (error instanceof NfcError.Timeout || error instanceof TimeoutError) {
    return "timeout";
  }
  if (error instanceof NfcError.SystemBusy) {
    return "busy";
  }
  return OUTCOME_BY_ERROR_MESSAGE[error.message] ?? "failed";
}

/** The Core NFC calls of one session. The first `detectCard` opens the sheet. */
export function createIosNfcSheet() {
  let alertMessage;
  let isOpen = false;
  let reopenDelayMs = REOPEN_DELAY_MS;

  function requestTag() {
    if (isOpen) {
      return NfcManager.restartTechnologyRequestIOS();
    }
    isOpen = true;
    return NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage });
  }

  async function readTag() {
    await requestTag();
    const tag = await NfcManager.getTag({ readNdef: false });
    return { uid: normalizeUid(tag.id ?? ""), isIsoDep: tag.tech === NfcTech.IsoDep };
  }

  function handleSessionEnd(error) {
    const outcome = getErrorOutcome(error);
    if (outcome === "busy") reopenDelayMs = BUSY_REOPEN_DELAY_MS;
    return { outcome };
  }

  /** Resolves to `{ uid, isIsoDep }`, or to `{ outcome }` when the session has ended. */
  function detectCard() {
    return applyTimeout(readTag(), WATCHDOG_TIMEOUT_MS).catch(handleNativeError(handleSessionEnd));
  }

  function setMessage(message) {
    alertMessage = message;
    if (isOpen) {
      NfcManager.setAlertMessageIOS(message).catch(ignoreNativeError);
    }
  }

  function invalidateSession(result) {
    if (result?.isSuccess === false) {
      return NfcManager.invalidateSessionWithErrorIOS(result.message);
    }
    if (result) setMessage(result.message);
    return NfcManager.cancelTechnologyRequest();
  }

  /** `result` is `{ isSuccess, message }` or null. Resolves when the next sheet may open. */
  async function close(result) {
    if (!isOpen) {
      return;
    }
    const invalidation = invalidateSession(result);
    isOpen = false;
    await applyTimeout(invalidation, CLOSE_TIMEOUT_MS).catch(ignoreNativeError);
    await waitForDelay(reopenDelayMs);
  }

  return { detectCard, setMessage, close };
}
