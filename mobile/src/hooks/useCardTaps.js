import { isPossibleBankCard, isRandomUid } from "@naqra/domain/uid";
import { useEffect, useEffectEvent, useState } from "react";
import { useAdapters } from "./useAdapters.js";
import { useFeedback } from "./useFeedback.js";
import { useLocale } from "./useLocale.js";
import { useReaderState } from "./useReaderState.js";
import { useReaderStatus } from "./useReaderStatus.js";
import { useReads } from "./useReads.js";

function getReadErrorCode(read, { isRegistration }) {
  if (read.errorCode) return read.errorCode;
  if (isRegistration && isPossibleBankCard(read)) return "unregistrable_card";
  return isRandomUid(read.uid) ? "random_uid" : null;
}

/**
 * Waits for a venue card. `errorText` describes the last read or session that gave no UID, or a
 * resting card that must be lifted. With `isPayment`, the iOS sheet stays open after `onCard` until
 * `cardReader.finishSession`.
 */
export function useCardTaps({
  onCard,
  onReadError,
  isEnabled,
  isPayment,
  isRegistration,
  sessionMessage,
  startsSession,
  isContinuous,
}) {
  const { t } = useLocale();
  const { cardReader } = useAdapters();
  const playFeedback = useFeedback();
  const { needsSession } = useReaderStatus();
  const { restingUid } = useReaderState();
  const [lastAttempt, setLastAttempt] = useState({});

  const isSubscribed = useReads((read) => {
    const errorCode = getReadErrorCode(read, { isRegistration });
    setLastAttempt({ uid: read.uid, errorCode });
    if (errorCode) {
      playFeedback("error");
      onReadError?.();
    } else {
      onCard?.(read.uid);
    }
  }, isEnabled);

  function handleSessionOutcome(outcome) {
    if (outcome === "completed" || outcome === "cancelled") return;
    // iOS ends every session after 60 s, which is the normal end of a continuous one.
    if (isContinuous && outcome === "timeout") return;
    setLastAttempt({ errorCode: outcome });
    onReadError?.();
  }

  function startSession() {
    const pendingMessage = isPayment ? t("reader.pendingMessage") : undefined;
    cardReader
      .startSession({ message: sessionMessage, isContinuous, pendingMessage })
      .then(handleSessionOutcome);
  }

  function restartSession() {
    setLastAttempt({});
    startSession();
  }

  const startInitialSession = useEffectEvent(() => {
    if (startsSession && needsSession) startSession();
  });
  useEffect(() => startInitialSession(), []);
  useEffect(() => (isSubscribed ? cardReader.stopSession : undefined), [cardReader, isSubscribed]);

  // Outside a payment, the card that was just read may stay on the reader.
  const mustLiftCard = restingUid !== null && (isPayment || restingUid !== lastAttempt.uid);
  const attemptErrorText = lastAttempt.errorCode && t(`reader.readErrors.${lastAttempt.errorCode}`);
  const errorText =
    attemptErrorText ?? (isSubscribed && mustLiftCard ? t("reader.liftCard") : null);

  // The sheet covers the screen's own messages.
  useEffect(() => {
    if (isSubscribed) cardReader.setSessionMessage(errorText ?? sessionMessage);
  }, [cardReader, isSubscribed, errorText, sessionMessage]);

  // A failed read starts no payment, so no result would close the sheet.
  useEffect(() => {
    if (attemptErrorText) cardReader.finishSession({ isSuccess: false, message: attemptErrorText });
  }, [cardReader, attemptErrorText]);

  return { errorText, needsSession, restartSession };
}
