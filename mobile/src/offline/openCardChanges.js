import { AppError, RequestError, StorageError } from "../lib/errors.js";
import { cacheCard } from "./localCard.js";
import { openStoredValue } from "./openStoredValue.js";
import { tryWrite } from "./tryWrite.js";

// A card change is `{ id, type, card, newCard, outcome }`, with `type` "replacement" or "return".
// `outcome` is null while the result is unknown, and then `{ errorCode, card }`.

/** A refund without a saved success is cancelled, so its card must not be returned. */
function restoreChanges(storedChanges, pendingResult) {
  const bookedRefundId = pendingResult?.errorCode === null ? pendingResult.operation.id : null;
  return storedChanges
    .filter(({ id, isRefundPending }) => !isRefundPending || id === bookedRefundId)
    .map((change) => ({ ...change, isRefundPending: false }));
}

/**
 * Opens the card changes whose outcome no staff member has seen. Each is saved before its request,
 * which is safe to repeat. `state` is the return value of openOfflineState.
 */
export function openCardChanges(state, { fileStorage, cardApi, submitOperation, onChange }) {
  const storedValue = openStoredValue(fileStorage, "card-changes");
  const storedChanges = storedValue.getValue()?.changes ?? [];
  let changes = restoreChanges(storedChanges, state.pendingSubmission.getResult());
  let inFlightChange = null;

  /** Returns false when the write fails. */
  function saveChanges() {
    const allChanges = inFlightChange ? [...changes, inFlightChange] : changes;
    if (allChanges.length === 0) return tryWrite(storedValue.clearValue);
    return tryWrite(() => storedValue.saveValue({ changes: allChanges }));
  }

  function setChanges(newChanges) {
    changes = newChanges;
    saveChanges();
    onChange();
  }

  /** Resolves with the outcome, or null when it is unknown. */
  async function sendChange({ type, card, newCard }, { isRetry }) {
    try {
      const response = await (type === "return"
        ? cardApi.returnCard(card.id)
        : cardApi.replaceCard(card.id, newCard.uid));
      state.serverClock.recordResponseTime(response);
      if (response.oldCard) cacheCard(state, response.oldCard);
      cacheCard(state, response.card);
      return { errorCode: null, card: response.card };
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      // A refusal without a card concerns the caller, and says nothing about an earlier attempt.
      const isFinal = error.isRefusal && (!isRetry || error.card);
      return isFinal ? { errorCode: error.code, card: null } : null;
    }
  }

  /**
   * Resolves with `{ refundResult, outcome }`. A return's `refund` operation has the id of `change`
   * and is booked first. The change stays listed when it has a refund or no outcome.
   */
  async function submitChange(change, refund = null) {
    if (state.connectivity.isOffline()) throw new AppError("no_connection");
    inFlightChange = { ...change, outcome: null, isRefundPending: refund !== null };
    try {
      if (!saveChanges()) throw new StorageError();
      const refundResult = refund && (await submitOperation(refund));
      if (refundResult?.errorCode) return { refundResult };
      // An undo would tell the cashier to pay back a top-up that the return has settled.
      if (change.type === "return") {
        state.pendingSubmission.removeUndoableOperations(change.card.uid);
      }
      const outcome = await sendChange(change, { isRetry: false });
      if (refund || !outcome) changes = [...changes, { ...change, outcome }];
      return { refundResult, outcome };
    } finally {
      inFlightChange = null;
      setChanges(changes);
    }
  }

  /** Repeats each change without an outcome. A lookup could miss a request that is still delayed. */
  async function retryChanges() {
    for (const unknownChange of changes.filter(({ outcome }) => !outcome)) {
      const outcome = await sendChange(unknownChange, { isRetry: true });
      if (!outcome) return;
      setChanges(
        changes.map((change) => (change === unknownChange ? { ...change, outcome } : change)),
      );
    }
  }

  if (storedChanges.some(({ isRefundPending }) => isRefundPending)) saveChanges();

  return {
    submitChange,
    retryChanges,
    listChanges: () => changes,
    clearChanges: () => setChanges([]),
    /** A change without an outcome stays listed. */
    dismissChange: (changeId) =>
      setChanges(changes.filter(({ id, outcome }) => id !== changeId || !outcome)),
  };
}
