import { hashUid } from "@naqra/domain/uid";
import { AppError, RequestError } from "../lib/errors.js";
import { createSyncScheduler } from "./createSyncScheduler.js";
import { findLocalCard, listQueuedMovements } from "./localCard.js";
import { openOfflineState } from "./openOfflineState.js";
import { getEntryCardUid } from "./openOperationQueue.js";
import { cacheCard, submitRequest } from "./submitRequest.js";
import { syncOnce } from "./syncOnce.js";

/**
 * The app's interface to everything that works without a connection. `onChange(status)` receives
 * the result of `getStatus` after each change. `timers` provides `setTimeout` and `clearTimeout`.
 */
export function createOfflineClient({
  adapters,
  services,
  getDeviceId,
  onChange,
  timers = globalThis,
}) {
  const { crypto, appVersion, crashReporter } = adapters;
  const { cardApi, movementApi, syncApi } = services;
  const state = openOfflineState(adapters);
  const { pendingRequest, cardCache, serverClock, profile, connectivity } = state;
  let isSubmitting = false;

  function getStatus() {
    return {
      isOffline: connectivity.isOffline(),
      queuedOperationCount: state.listUnsentEntries().length,
      profile: profile.getValue(),
    };
  }

  function markOffline() {
    connectivity.markUnreachable();
    onChange(getStatus());
  }

  async function getCardKey(uid) {
    const venueId = profile.getValue().venue.id;
    return { uid, uidHash: await hashUid({ venueId, uid, sha256: crypto.sha256 }) };
  }

  /** Adds `id` and `createdAtDevice` to the fields of an operation. */
  function createOperation(fields) {
    const createdAtDevice = new Date(serverClock.getTimeMs()).toISOString();
    return { ...fields, id: crypto.createUuid(), createdAtDevice };
  }

  /** `target` is the operation that an undo or void compensates. Resolves with the result. */
  async function submitOperation(operation, target = null) {
    if (isSubmitting) throw new Error("submitOperation was called during another submission");
    isSubmitting = true;
    try {
      const request = { operation, target, cancelId: crypto.createUuid() };
      const cardKey = await getCardKey(getEntryCardUid(request));
      return await submitRequest(state, movementApi, { request, cardKey });
    } finally {
      isSubmitting = false;
      onChange(getStatus());
    }
  }

  async function lookUpLocalCard(uid) {
    const card = findLocalCard(state, await getCardKey(uid));
    if (!card) throw new AppError("card_not_cached");
    const movements = listQueuedMovements(state).filter((movement) => movement.cardUid === uid);
    return { card, movements, isOffline: true };
  }

  async function lookUpCard(uid) {
    if (connectivity.isOffline()) return lookUpLocalCard(uid);
    try {
      const { card, movements } = await cardApi.lookUpCard(uid);
      if (!card) throw new RequestError("no_connection");
      cacheCard(state, card);
      return { card, movements, isOffline: false };
    } catch (error) {
      if (error.isRefusal) throw error;
      markOffline();
      return lookUpLocalCard(uid);
    }
  }

  function hasUnsentOperations() {
    return isSubmitting || state.listUnsentEntries().length > 0;
  }

  /** Deletes the venue's data from the device. */
  function clearVenueData() {
    if (hasUnsentOperations()) throw new AppError("queue_not_empty");
    pendingRequest.dismissResult(pendingRequest.getResult()?.operation.id);
    // The profile is deleted first: without it, a sync ignores the cursor of a partly deleted cache.
    profile.clearValue();
    cardCache.clearCache();
    onChange(getStatus());
  }

  const syncScheduler = createSyncScheduler({
    timers,
    async runSync() {
      const hasMore = await syncOnce(state, { syncApi, appVersion, getDeviceId });
      onChange(getStatus());
      return hasMore;
    },
    onFailure(error) {
      if (!(error instanceof RequestError)) crashReporter.captureException(error);
      markOffline();
    },
  });

  return {
    ...syncScheduler,
    serverClock,
    getStatus,
    markOffline,
    createOperation,
    submitOperation,
    lookUpCard,
    hasUnsentOperations,
    clearVenueData,
    getPendingResult: pendingRequest.getResult,
    dismissResult: pendingRequest.dismissResult,
    cacheCard: (card) => cacheCard(state, card),
    listQueuedMovements: () => listQueuedMovements(state),
  };
}
