import { normalizeUid } from "@naqra/domain/uid";
import NfcManager, { NfcError, NfcTech } from "react-native-nfc-manager";
import { ignoreError } from "../../ignoreError.js";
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

/** One Core NFC session. Call `readCards`, then `closeSheet` with its outcome. Neither rejects. */
export function createIosNfcSession({ message, isContinuous, onUid }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const cancellation = new Promise((resolve) => signal.addEventListener("abort", resolve));
  let alertMessage = message;
  let isSheetOpen = false;

  function throwIfAborted() {
    if (signal.aborted) {
      throw new NfcError.UserCancel();
    }
  }

  function requestTag() {
    if (isSheetOpen) {
      return NfcManager.restartTechnologyRequestIOS();
    }
    isSheetOpen = true;
    return NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage });
  }

  async function readNextUid() {
    throwIfAborted();
    const tagRequest = requestTag().then(() => NfcManager.getTag({ readNdef: false }));
    const tag = await applyTimeout(Promise.race([tagRequest, cancellation]), WATCHDOG_TIMEOUT_MS);
    throwIfAborted();
    return normalizeUid(tag.id ?? "");
  }

  async function readCards() {
    let previousUid;
    try {
      do {
        const uid = await readNextUid();
        // Restarted polling detects the previous card again until it leaves the field.
        if (uid !== previousUid) {
          previousUid = uid;
          onUid(uid);
        }
      } while (isContinuous);
      return "completed";
    } catch (error) {
      return getErrorOutcome(error);
    }
  }

  /** Resolves when the next session may begin. */
  async function closeSheet(outcome) {
    if (!isSheetOpen) {
      return;
    }
    isSheetOpen = false;
    await applyTimeout(NfcManager.cancelTechnologyRequest(), CLOSE_TIMEOUT_MS).catch(ignoreError);
    await waitForDelay(outcome === "busy" ? BUSY_REOPEN_DELAY_MS : REOPEN_DELAY_MS);
  }

  function setMessage(nextMessage) {
    alertMessage = nextMessage;
    if (isSheetOpen) {
      NfcManager.setAlertMessageIOS(nextMessage).catch(ignoreError);
    }
  }

  return { readCards, closeSheet, setMessage, cancel: () => abortController.abort() };
}
