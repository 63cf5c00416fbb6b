import { MAX_OPERATIONS_PER_SYNC } from "@naqra/domain/limits";

function countUnsettledOperations({ listUnsentEntries, pendingRequest }) {
  return listUnsentEntries().length + (pendingRequest.isInFlight() ? 1 : 0);
}

function buildSyncRequest(state) {
  const entries = state.listUnsentEntries().slice(0, MAX_OPERATIONS_PER_SYNC);
  const profile = state.profile.getValue();
  return {
    operations: entries.map((entry) => entry.operation),
    remainingOperationCount: countUnsettledOperations(state) - entries.length,
    // Without a profile, a cursor is left over from an interrupted clearVenueData.
    cardCursor: profile ? state.cardCache.getCheckpoint().cursor : null,
    profileHash: profile?.profileHash,
  };
}

/**
 * The cards are saved first. Otherwise a restart could find neither the operations in the queue
 * nor their effect in the cache, and the device would accept the same money twice.
 */
function saveCardsAndDequeue({ cardCache, pendingRequest, queue }, operations, response) {
  const lastOperationId = operations.at(-1)?.id ?? cardCache.getCheckpoint().lastOperationId;
  cardCache.saveRows(response.cards, { cursor: response.cardCursor, lastOperationId });
  pendingRequest.flushQueueEntry();
  queue.deleteOldestEntries(operations.length);
}

/**
 * Sends the oldest queued operations and receives one page of changed cards.
 * Returns true when another sync must follow at once.
 */
export async function syncOnce(state, { syncApi, appVersion, getDeviceId }) {
  const { queue, cardCache, profile, serverClock, connectivity } = state;
  const deviceId = getDeviceId();
  const request = buildSyncRequest(state);
  const response = await syncApi.postSync({ ...request, appVersion });
  // The response belongs to a binding that ended while the request was in flight.
  if (getDeviceId() !== deviceId) return false;

  serverClock.saveServerTime(response);
  // Only a sync without operations can overlap an online request. Its cards may include that
  // request's effect, which the queue would apply again, so a later sync delivers them instead.
  const areCardsUsable = request.operations.length > 0 || countUnsettledOperations(state) === 0;
  if (areCardsUsable) saveCardsAndDequeue(state, request.operations, response);

  const { venue, stand, staff, profileHash } = response;
  if (venue) profile.saveValue({ venue, stand, staff, profileHash });
  connectivity.markReachable();
  cardCache.compactSegments();
  return (areCardsUsable && response.hasMoreCards) || queue.listEntries().length > 0;
}
