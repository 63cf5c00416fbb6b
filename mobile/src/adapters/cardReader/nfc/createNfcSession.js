/** Longer than a payment can take. The sheet blocks the app, so it must close without a result. */
export const RESULT_TIMEOUT_MS = 20_000;

/**
 * One session of the iOS scan sheet. Call `readCards`, then `closeSheet`. A session with a
 * `pendingMessage` is a payment: it skips a resting card, and after the tap it shows that message
 * until `setResult`, because closing the sheet without an error draws a checkmark.
 */
export function createNfcSession({
  sheet,
  presenceTracker,
  message,
  isContinuous,
  pendingMessage,
}) {
  const isPayment = pendingMessage !== undefined;
  const abortController = new AbortController();
  const { signal } = abortController;
  const cancellation = new Promise((resolve) => signal.addEventListener("abort", resolve));
  let pendingResult = null;
  let resolveResult = null;
  let resultTimer;

  sheet.setMessage(message);

  function setResult(result) {
    clearTimeout(resultTimer);
    resolveResult?.(result);
  }

  function setUnknownResult() {
    setResult({ isSuccess: false, message: pendingMessage });
  }

  function startWaitingForResult() {
    sheet.setMessage(pendingMessage);
    resultTimer = setTimeout(setUnknownResult, RESULT_TIMEOUT_MS);
    pendingResult = new Promise((resolve) => {
      resolveResult = resolve;
    });
  }

  async function readCards() {
    if (signal.aborted) return "cancelled";
    if (isPayment) presenceTracker.reportPollingResumed();
    // Outside a payment, the user opens the sheet to read whichever card is in the field.
    let acceptsRestingCard = !isPayment;

    while (!signal.aborted) {
      const detection = await Promise.race([sheet.detectCard(), cancellation]);
      if (signal.aborted) break;
      if (detection.outcome) return detection.outcome;

      if (acceptsRestingCard) presenceTracker.reportEmptyField();
      acceptsRestingCard = false;
      const isTap = presenceTracker.reportDetection(detection.uid, {
        isIsoDep: detection.isIsoDep,
      });
      if (isTap && !isContinuous) {
        if (isPayment) startWaitingForResult();
        return "completed";
      }
    }
    return "cancelled";
  }

  /** Resolves when the next session may begin. */
  async function closeSheet() {
    const unpaidResult = isPayment ? { isSuccess: false, message } : null;
    await sheet.close(await (pendingResult ?? unpaidResult));
  }

  return {
    readCards,
    closeSheet,
    setResult,
    setMessage(nextMessage) {
      if (!pendingResult) sheet.setMessage(nextMessage);
    },
    stopReading: () => abortController.abort(),
    abort() {
      abortController.abort();
      setUnknownResult();
    },
  };
}
