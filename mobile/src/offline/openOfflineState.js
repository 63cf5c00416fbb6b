import { createConnectivity } from "./createConnectivity.js";
import { createSyncLimits } from "./createSyncLimits.js";
import { openCardCache } from "./openCardCache.js";
import { getEntryCardUid, openOperationQueue } from "./openOperationQueue.js";
import { openPendingSubmission } from "./openPendingSubmission.js";
import { openServerClock } from "./openServerClock.js";
import { openStandDay } from "./openStandDay.js";
import { openStoredValue } from "./openStoredValue.js";

/** Opens the device's stored state, and completes the writes that were interrupted. */
export function openOfflineState(adapters) {
  const { fileStorage } = adapters;
  const queue = openOperationQueue(fileStorage);
  const pendingSubmission = openPendingSubmission(fileStorage, queue);
  const cardCache = openCardCache(fileStorage);
  const profile = openStoredValue(fileStorage, "profile");

  // An acknowledged entry that stayed in the queue would be applied to its cached card twice.
  const { lastOperationId } = cardCache.getCheckpoint();
  if (lastOperationId) queue.deleteEntriesThrough(lastOperationId);

  /** The pending record holds the newest entry while its queue file cannot be written. */
  function listEntriesWithoutFile() {
    const entry = pendingSubmission.getQueueEntry();
    return entry ? [entry] : [];
  }

  /** Returns every entry that the server has not acknowledged, oldest first. */
  function listQueuedEntries() {
    return [...queue.listEntries(), ...listEntriesWithoutFile()];
  }

  function listQueuedCardEntries(uid) {
    return [
      ...queue.listCardEntries(uid),
      ...listEntriesWithoutFile().filter((entry) => getEntryCardUid(entry) === uid),
    ];
  }

  const serverClock = openServerClock(adapters, { profile, queuedEntries: listQueuedEntries() });

  return {
    queue,
    pendingSubmission,
    cardCache,
    listQueuedEntries,
    listQueuedCardEntries,
    serverClock,
    /** The venue, stand, staff and other profile fields of the last sync. */
    profile,
    standDay: openStandDay(fileStorage, { serverClock, profile, listQueuedEntries }),
    syncLimits: createSyncLimits(),
    connectivity: createConnectivity(listQueuedEntries),
  };
}
