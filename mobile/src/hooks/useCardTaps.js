import { isRandomUid } from "@naqra/domain/uid";
import { useEffect, useEffectEvent, useState } from "react";
import { useAdapters } from "./useAdapters.js";
import { useLocale } from "./useLocale.js";
import { useReaderStatus } from "./useReaderStatus.js";
import { useReads } from "./useReads.js";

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
