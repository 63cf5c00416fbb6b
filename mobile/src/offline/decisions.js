// A submission is `{ operation, target, cancelId, usesAllowance }`. A decision is
// `{ result, queueEntry }`: what the screen shows, and what is enqueued so that the ledger agrees.
//
// A result is `{ operation, target, errorCode, card, isOffline }`. `errorCode` is null on success.
// A refusal can also have `isWithinAllowance`, when the charge succeeds with `usesAllowance`, and
// `isCancelQueued`, when the server may hold the operation until the next sync.

function createResult({ operation, target }, { card = null, ...otherFields }) {
  return { operation, target, errorCode: null, card, isOffline: false, ...otherFields };
}

/** The outcome is certain: the server responded, or nothing was sent. */
export function createFinalDecision(submission, resultFields) {
  return { result: createResult(submission, resultFields), queueEntry: null };
}

/** The operation keeps its id, so the server deduplicates it if its request arrived. */
export function createQueuedDecision(submission, card) {
  const { operation, target } = submission;
  return {
    result: createResult(submission, { card, isOffline: true }),
    queueEntry: { operation, target },
  };
}

/** The screen shows a refusal, and a cancel reverts the operation if its request arrived. */
export function createCancelDecision(submission, resultFields) {
  const { id: refMovementId, staffId, createdAtDevice, isClockSetBack } = submission.operation;
  // With its target's time, the cancel falls on the same side of a day's close as the target.
  const cancel = {
    id: submission.cancelId,
    type: "cancel",
    refMovementId,
    staffId,
    createdAtDevice,
    isClockSetBack,
  };
  return {
    result: createResult(submission, { ...resultFields, isOffline: true, isCancelQueued: true }),
    queueEntry: { operation: cancel, target: null },
  };
}

/** Decides a submission whose result was never saved. An undo or void cannot be cancelled. */
export function createInterruptedDecision(submission, errorCode) {
  return submission.target
    ? createQueuedDecision(submission, null)
    : createCancelDecision(submission, { errorCode });
}
