import { toCacheRow } from "@naqra/domain/cacheRow";
import { APPROVED } from "@naqra/domain/cardChecks";
import { UNDO_WINDOW_MS } from "@naqra/domain/movementTypes";
import { createCancelDecision, createFinalDecision, createQueuedDecision } from "./decisions.js";
import { applyEntryToCard, evaluateLocally, findLocalCard } from "./localCard.js";

/** Caches a card from a response. After a failed write, the next sync delivers the card again. */
export function cacheCard({ cardCache }, card) {
  try {
    cardCache.saveRows([toCacheRow(card)]);
  } catch {
    // The response's result stands without the cache.
  }
}

/** Returns the decision that the server's response dictates, or null without a response. */
async function decideOnline(state, movementApi, request) {
  try {
    const { card } = await movementApi.postOperation(request.operation);
    cacheCard(state, card);
    return createFinalDecision(request, { card });
  } catch (error) {
    if (!error.isRefusal) return null;
    if (error.card) cacheCard(state, error.card);
    return createFinalDecision(request, { errorCode: error.code, card: error.card });
  }
}

function decideOffline(state, request, { card, wasSent }) {
  // A sent undo or void may have been booked and cannot be cancelled, so it always succeeds.
  const outcome = wasSent && request.target ? APPROVED : evaluateLocally(state, card, request);
  if (outcome === APPROVED) {
    return createQueuedDecision(request, card && applyEntryToCard(state, card, request));
  }
  return wasSent
    ? createCancelDecision(request, { errorCode: outcome, card })
    : createFinalDecision(request, { errorCode: outcome, card, isOffline: true });
}

/** The server books a queued undo or void whatever its age, so the device enforces the window. */
function isUndoExpired({ operation, target }) {
  const delayMs = Date.parse(operation.createdAtDevice) - Date.parse(target.createdAtDevice);
  return Math.abs(delayMs) > UNDO_WINDOW_MS;
}

/** Saves the request, sends it unless the device is offline, and returns the result to show. */
export async function submitRequest(state, movementApi, { request, cardKey }) {
  const { pendingRequest, connectivity } = state;
  if (request.target && isUndoExpired(request)) {
    pendingRequest.dismissResult(request.target.id);
    return createFinalDecision(request, { errorCode: "undo_expired" }).result;
  }
  if (!pendingRequest.saveRequest(request)) {
    return createFinalDecision(request, { errorCode: "storage_failed" }).result;
  }
  // Read before sending: a lookup during the request could cache the effect of this operation.
  const card = findLocalCard(state, cardKey);
  if (connectivity.isOffline()) {
    return pendingRequest.saveDecision(decideOffline(state, request, { card, wasSent: false }));
  }

  const onlineDecision = await decideOnline(state, movementApi, request);
  if (onlineDecision) return pendingRequest.saveDecision(onlineDecision);
  connectivity.markUnreachable();
  return pendingRequest.saveDecision(decideOffline(state, request, { card, wasSent: true }));
}
