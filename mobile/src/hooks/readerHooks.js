import { isRandomUid } from "@naqra/domain/uid";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { useOverlay } from "./storeHooks.js";
import { useLocale } from "./useLocale.js";
import { useAdapters } from "./useRuntime.js";

const PROBLEM_BY_NFC_STATUS = { off: "nfc_off", unsupported: "nfc_unsupported" };

export function useReaderState() {
  const { cardReader } = useAdapters();
  return useSyncExternalStore(cardReader.subscribeToState, cardReader.getState);
}

/**
 * `status` is "ready" or the reason why the preferred reader cannot read.
 * `needsSession` is true when cards are read through the iPhone's system sheet.
 */
export function useReaderStatus() {
  const { nfcStatus, externalStatus, requiresSession } = useReaderState();
  const nfcProblem = PROBLEM_BY_NFC_STATUS[nfcStatus];
  return {
    status: externalStatus === "none" ? (nfcProblem ?? "ready") : externalStatus,
    canRead: !nfcProblem || externalStatus === "ready",
    needsSession: requiresSession && !nfcProblem && externalStatus !== "ready",
  };
}

/** Calls `onRead(read)` for each read while the screen is focused and asks no question. */
export function useReads(onRead, isEnabled = true) {
  const { cardReader } = useAdapters();
  const isFocused = useIsFocused();
  const isConfirming = useOverlay((overlay) => overlay.confirmation !== null);
  const isWaiting = isEnabled && isFocused && !isConfirming;
  const handleRead = useEffectEvent(onRead);

  useEffect(() => {
    if (!isWaiting) return undefined;
    const unsubscribe = cardReader.subscribeToReads((read) => handleRead(read));
    return () => {
      unsubscribe();
      cardReader.stopSession();
    };
  }, [cardReader, isWaiting]);
}

/** Waits for a venue card. `errorText` describes the last read or session that gave no UID. */
export function useCardTaps({
  onCard,
  onReadError,
  isEnabled,
  sessionMessage,
  startsSession,
  isContinuous,
}) {
  const { t } = useLocale();
  const { cardReader, haptics } = useAdapters();
  const { needsSession } = useReaderStatus();
  const [errorCode, setErrorCode] = useState(null);

  useReads((read) => {
    const readErrorCode = read.errorCode ?? (isRandomUid(read.uid) ? "random_uid" : null);
    setErrorCode(readErrorCode);
    if (readErrorCode) {
      haptics.vibrate("error");
      onReadError?.();
    } else {
      onCard(read.uid);
    }
  }, isEnabled);

  function startSession() {
    cardReader.startSession({ message: sessionMessage, isContinuous }).then((outcome) => {
      if (outcome === "completed" || outcome === "cancelled") return;
      // iOS ends every session after 60 s, which is the normal end of a continuous one.
      if (isContinuous && outcome === "timeout") return;
      setErrorCode(outcome);
      onReadError?.();
    });
  }

  const startInitialSession = useEffectEvent(() => {
    if (startsSession && needsSession) startSession();
  });
  useEffect(() => startInitialSession(), []);

  function restartSession() {
    setErrorCode(null);
    startSession();
  }

  const errorText = errorCode && t(`reader.readErrors.${errorCode}`);
  // The sheet of a continuous session stays open and covers the screen's own messages.
  useEffect(() => {
    if (isContinuous) cardReader.setSessionMessage(errorText ?? sessionMessage);
  }, [cardReader, isContinuous, errorText, sessionMessage]);

  return { errorText, needsSession, restartSession };
}
