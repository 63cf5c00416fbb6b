function countUnsettledOperations({ listUnsentEntries, pendingRequest }) {
  return listUnsentEntries().length + (pendingRequest.isInFlight() ? 1 : 0);
}

function buildSyncRequest(state) {
  const entries = state.listUnsentEntries().slice(0, state.syncLimits.getOperationLimit());
  const profile = state.profile.getValue();
  return {
    operations: entries.map((entry) => entry.operation),
    remainingOperationCount: countUnsettledOperations(state) - entries.length,
    // Without a profile, a cursor is left over from an interrupted clearVenueData.
    cardCursor: profile ? state.cardCache.getCheckpoint().cursor : null,
    cardLimit: state.syncLimits.getCardLimit(),
    profileHash: profile?.profileHash,
  };
}

async function sendTimedSync({ syncLimits, serverClock }, syncApi, request) {
  const startTimeMs = serverClock.getTimeMs();
  try {
    return await syncApi.postSync(request);
  } finally {
    syncLimits.recordDuration(serverClock.getTimeMs() - startTimeMs);
  }
}

/** True after the server was restored from a backup, which lacks the newest cached cards. */
function isCardCacheObsolete({ profile }, { venue }) {
  const knownVenue = profile.getValue()?.venue;
  return Boolean(venue && knownVenue) && venue.cardCacheId !== knownVenue.cardCacheId;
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
  const response = await sendTimedSync(state, syncApi, { ...request, appVersion });
  // The response belongs to a binding that ended while the request was in flight.
  if (getDeviceId() !== deviceId) return false;

  serverClock.saveServerTime(response);
  // Only a sync without operations can overlap an online request. Its cards may include that
  // request's effect, which the queue would apply again, so a later sync delivers them instead.
  const areCardsUsable = request.operations.length > 0 || countUnsettledOperations(state) === 0;
  if (areCardsUsable) saveCardsAndDequeue(state, request.operations, response);

  const needsAllCards = isCardCacheObsolete(state, response);
  if (needsAllCards) cardCache.clearCache();

  const { venue, stand, staff, profileHash } = response;
  if (venue) profile.saveValue({ venue, stand, staff, profileHash });
  connectivity.markReachable();
  cardCache.compactSegments();
  const hasMoreCards = needsAllCards || (areCardsUsable && response.hasMoreCards);
  return hasMoreCards || queue.listEntries().length > 0;
}
