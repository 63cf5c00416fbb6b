import { createConnectivity } from "./createConnectivity.js";
import { createSyncLimits } from "./createSyncLimits.js";
import { openCardCache } from "./openCardCache.js";
import { openOperationQueue } from "./openOperationQueue.js";
import { openPendingRequest } from "./openPendingRequest.js";
import { openServerClock } from "./openServerClock.js";
import { openStoredValue } from "./openStoredValue.js";

/** Opens everything that the device stores, and completes the steps that a kill interrupted. */
export function openOfflineState({ fileStorage, clock }) {
  const queue = openOperationQueue(fileStorage);
  const pendingRequest = openPendingRequest(fileStorage, queue);
  const cardCache = openCardCache(fileStorage);

  // An acknowledged entry that stayed in the queue would be applied to its cached card twice.
  const { lastOperationId } = cardCache.getCheckpoint();
  if (lastOperationId) queue.deleteEntriesThrough(lastOperationId);

  /** Returns every entry that the server has not acknowledged, oldest first. */
  function listUnsentEntries() {
    const unflushedEntry = pendingRequest.getUnflushedEntry();
    return unflushedEntry ? [...queue.listEntries(), unflushedEntry] : queue.listEntries();
  }

  return {
    queue,
    pendingRequest,
    cardCache,
    listUnsentEntries,
    serverClock: openServerClock(fileStorage, clock),
    /** `{ venue, stand, staff, profileHash }` from the last sync. */
    profile: openStoredValue(fileStorage, "profile"),
    syncLimits: createSyncLimits(),
    connectivity: createConnectivity(listUnsentEntries),
  };
}
