import { MAX_OPERATIONS_PER_SYNC } from "@naqra/domain/limits";

/**
 * Sends the oldest queued operations and receives one page of changed cards.
 * Returns true when more operations or cards remain.
 */
export async function syncOnce(state, { syncApi, appVersion, getDeviceId }) {
  const { queue, cardCache, pendingRequest, profile, serverClock, connectivity } = state;
  pendingRequest.flushQueueEntry();
  const deviceId = getDeviceId();
  const operations = queue.listEntries(MAX_OPERATIONS_PER_SYNC).map((entry) => entry.operation);
  const pendingCount = pendingRequest.isUnresolved() ? 1 : 0;

  const response = await syncApi.postSync({
    operations,
    remainingOperationCount: queue.getEntryCount() - operations.length + pendingCount,
    cardCursor: cardCache.getCursor(),
    profileHash: profile.getValue()?.profileHash,
    appVersion,
  });
  // The response belongs to a binding that ended while the request was in flight.
  if (getDeviceId() !== deviceId) return false;

  // The cards are saved first. Otherwise a restart could find neither the operations in the queue
  // nor their effect in the cache, and the device would accept the same money twice.
  cardCache.saveRows(response.cards, response.cardCursor);
  queue.deleteOldestEntries(operations.length);

  const { venue, stand, staff, profileHash } = response;
  serverClock.saveServerTime(response);
  if (venue) profile.saveValue({ venue, stand, staff, profileHash });
  connectivity.markReachable();
  cardCache.compactSegments();
  return response.hasMoreCards || queue.getEntryCount() > 0;
}
