// A request is `{ operation, target, cancelId }`. A decision is `{ result, queueEntry }`: what the
// screen shows, and what is enqueued so that the ledger agrees with it.
//
// A result is `{ operation, target, errorCode, card, isOffline }`. `errorCode` is null on success.

function createResult({ operation, target }, { errorCode = null, card = null, isOffline = false }) {
  return { operation, target, errorCode, card, isOffline };
}

/** The outcome is certain: the server responded, or nothing was sent. */
export function createFinalDecision(request, resultFields) {
  return { result: createResult(request, resultFields), queueEntry: null };
}

/** The operation keeps its id, so the server deduplicates it if the request did arrive. */
export function createQueuedDecision(request, card) {
  const { operation, target } = request;
  return {
    result: createResult(request, { card, isOffline: true }),
    queueEntry: { operation, target },
  };
}

/** The screen shows a refusal, and a cancel reverts the operation if the request did arrive. */
export function createCancelDecision(request, { errorCode, card }) {
  const { id: refMovementId, staffId, createdAtDevice } = request.operation;
  // With its target's time, the cancel falls on the same side of a day's close as the target.
  const cancel = { id: request.cancelId, type: "cancel", refMovementId, staffId, createdAtDevice };
  return {
    result: createResult(request, { errorCode, card, isOffline: true }),
    queueEntry: { operation: cancel, target: null },
  };
}

/** Decides a request whose result was never saved. An undo or void cannot be cancelled. */
export function createInterruptedDecision(request, errorCode) {
  return request.target
    ? createQueuedDecision(request, null)
    : createCancelDecision(request, { errorCode });
}
