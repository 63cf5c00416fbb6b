import { hashUid } from "@naqra/domain/uid";
import { AppError, RequestError, StorageError } from "../lib/errors.js";
import { createSyncScheduler } from "./createSyncScheduler.js";
import { cacheCard, findLocalCard, prepareCardCaching, toQueuedMovements } from "./localCard.js";
import { openCardChanges } from "./openCardChanges.js";
import { openOfflineState } from "./openOfflineState.js";
import { getEntryCardUid } from "./openOperationQueue.js";
import { processSubmission } from "./processSubmission.js";
import { syncOnce } from "./syncOnce.js";
import { tryWrite } from "./tryWrite.js";
import { filterByUndoWindow } from "./undoableOperations.js";

/**
 * The interface to the operation queue, the card cache and the sync. `onChange(status)` receives
 * the result of `getStatus` after each change. `timers` provides `setTimeout` and `clearTimeout`.
 */
export function createOfflineClient({
  adapters,
  services,
  getDeviceId,
  onChange,
  timers = globalThis,
}) {
  const { crypto, appVersion, crashReporter, fileStorage } = adapters;
  const { cardApi, movementApi, syncApi } = services;
  const state = openOfflineState(adapters);
  const { pendingSubmission, cardCache, serverClock, profile, connectivity } = state;
  const cardChanges = openCardChanges(state, {
    fileStorage,
    cardApi,
    submitOperation,
    onChange: () => onChange(getStatus()),
  });
  let isSubmitting = false;
  let isStorageFull = false;

  function getStatus() {
    return {
      isOffline: connectivity.isOffline(),
      isStorageFull,
      queuedOperationCount: state.listQueuedEntries().length,
      profile: profile.getValue(),
      undoableOperations: pendingSubmission.getUndoableOperations(),
      cardChanges: cardChanges.listChanges(),
    };
  }

  function markOffline() {
    connectivity.markUnreachable();
    onChange(getStatus());
  }

  /**
   * Merges `getChanges(profile)` into the stored profile after the server has saved those changes,
   * so that they show without a sync. The null hash makes the next sync return the whole profile.
   */
  function updateProfile(getChanges) {
    const currentProfile = profile.getValue();
    if (!currentProfile) return;
    tryWrite(() =>
      profile.saveValue({ ...currentProfile, ...getChanges(currentProfile), profileHash: null }),
    );
    onChange(getStatus());
    syncScheduler.requestSync();
  }

  async function getCardKey(uid) {
    const venueId = profile.getValue().venue.id;
    return { uid, uidHash: await hashUid({ venueId, uid, sha256: crypto.sha256 }) };
  }

  function getTimestamp() {
    return new Date(serverClock.getTimeMs()).toISOString();
  }

  /** Adds `id`, `createdAtDevice`, `earliestAt` and, when it is true, `isClockSetBack` to `fields`. */
  function createOperation(fields) {
    const { timeMs, minTimeMs, isClockSetBack } = serverClock.readTime();
    const operation = {
      ...fields,
      id: crypto.createUuid(),
      createdAtDevice: new Date(timeMs).toISOString(),
      earliestAt: new Date(minTimeMs).toISOString(),
    };
    return isClockSetBack ? { ...operation, isClockSetBack } : operation;
  }

  /**
   * Resolves with the result. `target` is the operation that an undo or void compensates. With
   * `usesAllowance`, an offline charge may use the venue's `offlineAllowanceMinor`.
   */
  async function submitOperation(operation, target = null, { usesAllowance } = {}) {
    if (isSubmitting) throw new Error("submitOperation was called during another submission");
    isSubmitting = true;
    try {
      const submission = { operation, target, cancelId: crypto.createUuid(), usesAllowance };
      const cardKey = await getCardKey(getEntryCardUid(submission));
      return await processSubmission(state, movementApi, { submission, cardKey });
    } finally {
      isSubmitting = false;
      onChange(getStatus());
    }
  }

  async function lookUpLocalCard(uid) {
    const card = findLocalCard(state, await getCardKey(uid));
    if (!card) throw new AppError("card_not_cached");
    const movements = toQueuedMovements(state, state.listQueuedCardEntries(uid));
    return { card, movements, isOffline: true };
  }

  async function lookUpCard(uid) {
    if (connectivity.isOffline()) return lookUpLocalCard(uid);
    const cacheResponseCard = prepareCardCaching(state);
    try {
      const response = await cardApi.lookUpCard(uid);
      const { card, replacementName, movements, paymentTotals } = response;
      if (!card) throw new RequestError("no_connection");
      serverClock.recordResponseTime(response);
      cacheResponseCard(card);
      return { card, replacementName, movements, paymentTotals, isOffline: false };
    } catch (error) {
      if (!(error instanceof RequestError) || error.isRefusal) throw error;
      markOffline();
      return lookUpLocalCard(uid);
    }
  }

  /** A submission in flight counts, because it may still be enqueued. */
  function hasQueuedOperations() {
    return isSubmitting || state.listQueuedEntries().length > 0;
  }

  /** Deletes the venue's data from the device. */
  function clearVenueData() {
    if (hasQueuedOperations()) throw new AppError("queue_not_empty");
    pendingSubmission.clearRecord();
    state.standDay.clearRecord();
    cardChanges.clearChanges();
    // The profile is deleted first: without it, a sync ignores the cursor of a partly deleted cache.
    profile.clearValue();
    cardCache.clearCache();
    onChange(getStatus());
  }

  const syncScheduler = createSyncScheduler({
    timers,
    async runSync() {
      const hasMore = await syncOnce(state, { syncApi, appVersion, getDeviceId });
      isStorageFull = false;
      onChange(getStatus());
      return hasMore;
    },
    onFailure(error) {
      if (!(error instanceof RequestError)) crashReporter.captureException(error);
      isStorageFull = error instanceof StorageError;
      markOffline();
    },
  });

  return {
    ...syncScheduler,
    serverClock,
    cardChanges,
    getStatus,
    markOffline,
    updateProfile,
    createOperation,
    submitOperation,
    lookUpCard,
    hasQueuedOperations,
    clearVenueData,
    getPendingResult: pendingSubmission.getResult,
    dismissResult: pendingSubmission.dismissResult,
    getStandDay: state.standDay.getCurrentDay,
    cacheCard: (card) => cacheCard(state, card),
    /** Returns the status's `undoableOperations` whose undo window is still open. */
    listUndoableOperations: () =>
      filterByUndoWindow(pendingSubmission.getUndoableOperations(), getTimestamp()),
  };
}
