import { APPROVED } from "@naqra/domain/cardChecks";
import { isUndoExpired } from "@naqra/domain/operations";
import { RequestError } from "../lib/errors.js";
import { createCancelDecision, createFinalDecision, createQueuedDecision } from "./decisions.js";
import {
  applyEntryToCard,
  evaluateEntry,
  findLocalCard,
  isEntryWithinAllowance,
  prepareCardCaching,
} from "./localCard.js";

/** Returns the decision for the server's response, or null without a response. */
async function decideOnline(state, movementApi, submission) {
  const cacheResponseCard = prepareCardCaching(state);
  try {
    const { card } = await movementApi.postOperation(submission.operation);
    cacheResponseCard(card);
    state.standDay.addBookedEntry(submission, card);
    return createFinalDecision(submission, { card });
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    if (!error.isRefusal) return null;
    if (error.card) cacheResponseCard(error.card);
    return createFinalDecision(submission, { errorCode: error.code, card: error.card });
  }
}

function decideOffline(state, submission, { card, isWithinAllowance, wasSent }) {
  // A sent undo or void may have been booked and cannot be cancelled, so it always succeeds.
  const outcome = wasSent && submission.target ? APPROVED : evaluateEntry(state, card, submission);
  if (outcome === APPROVED || (submission.usesAllowance && isWithinAllowance)) {
    return createQueuedDecision(submission, card && applyEntryToCard(state, card, submission));
  }
  const refusal = { errorCode: outcome, card, isOffline: true, isWithinAllowance };
  return wasSent
    ? createCancelDecision(submission, refusal)
    : createFinalDecision(submission, refusal);
}

function createStorageFailure(submission) {
  return createFinalDecision(submission, { errorCode: "storage_failed" }).result;
}

function submitOffline(state, submission, cacheSnapshot) {
  const decision = decideOffline(state, submission, { ...cacheSnapshot, wasSent: false });
  const isSaved = state.pendingSubmission.saveDecidedSubmission(submission, decision);
  return isSaved ? decision.result : createStorageFailure(submission);
}

/** The submission is saved before its request, so that a restart can cancel it. */
async function submitOnline(state, movementApi, { submission, cacheSnapshot }) {
  const { pendingSubmission, connectivity } = state;
  if (!pendingSubmission.saveSubmission(submission)) return createStorageFailure(submission);
  try {
    const onlineDecision = await decideOnline(state, movementApi, submission);
    if (!onlineDecision) connectivity.markUnreachable();
    const decision =
      onlineDecision ?? decideOffline(state, submission, { ...cacheSnapshot, wasSent: true });
    return pendingSubmission.saveDecision(decision);
  } catch (error) {
    // The server may have booked the operation, and the caller receives no result.
    pendingSubmission.interruptSubmission("interrupted");
    throw error;
  }
}

/** Sends the submission unless the device is offline, and returns its result once it is flushed. */
export async function processSubmission(state, movementApi, { submission, cardKey }) {
  // The server books a queued undo or void whatever its age, so the device enforces the window.
  if (submission.target && isUndoExpired(submission)) {
    state.pendingSubmission.dismissResult(submission.target.id);
    return createFinalDecision(submission, { errorCode: "undo_expired" }).result;
  }
  // Read before sending: a lookup during the request could cache the effect of this operation.
  const card = findLocalCard(state, cardKey);
  const cacheSnapshot = {
    card,
    isWithinAllowance: isEntryWithinAllowance(state, card, submission),
  };
  return state.connectivity.isOffline()
    ? submitOffline(state, submission, cacheSnapshot)
    : submitOnline(state, movementApi, { submission, cacheSnapshot });
}
