import { takeWhile } from "es-toolkit";

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch fits the body limit of 1 MiB.
const MAX_BATCH_JSON_LENGTH = 300_000;

function countQueuedOrInFlight({ listQueuedEntries, pendingSubmission }) {
  return listQueuedEntries().length + (pendingSubmission.isInFlight() ? 1 : 0);
}

/** Returns the oldest queued operations that fit in one request, and at least one. */
function selectBatch({ listQueuedEntries, syncLimits }) {
  const entries = listQueuedEntries().slice(0, syncLimits.getOperationLimit());
  const operations = entries.map((entry) => entry.operation);
  let jsonLength = 0;
  return takeWhile(operations, (operation) => {
    jsonLength += JSON.stringify(operation).length;
    return operation === operations[0] || jsonLength <= MAX_BATCH_JSON_LENGTH;
  });
}

function buildSyncRequest(state) {
  const operations = selectBatch(state);
  const profile = state.profile.getValue();
  const remainingOperationCount = countQueuedOrInFlight(state) - operations.length;
  return {
    operations,
    remainingOperationCount,
    // Without a profile, a cursor is left over from an interrupted clearVenueData.
    cardCursor: profile ? state.cardCache.getCheckpoint().cursor : null,
    cardLimit: state.syncLimits.getCardLimit(),
    profileHash: profile?.profileHash,
    // The server may already have booked a remaining operation, so its stand day is not requested.
    standDayHash: remainingOperationCount === 0 ? state.standDay.getRecord().hash : undefined,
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
 * nor their effect in the cache, and the device would approve a second charge against the same balance.
 */
function saveCardsAndDequeue({ cardCache, pendingSubmission, queue }, operations, response) {
  const lastOperationId = operations.at(-1)?.id ?? cardCache.getCheckpoint().lastOperationId;
  cardCache.saveRows(response.cards, { cursor: response.cardCursor, lastOperationId });
  pendingSubmission.moveEntryToQueue();
  queue.deleteOldestEntries(operations.length);
}

/**
 * Sends the oldest queued operations and receives one page of changed cards.
 * Returns true when another sync must follow at once.
 */
export async function syncOnce(state, { syncApi, appVersion, getDeviceId }) {
  const { queue, cardCache, profile, standDay, serverClock, connectivity } = state;
  const deviceId = getDeviceId();
  const request = buildSyncRequest(state);
  const standDayRecord = standDay.getRecord();
  const response = await sendTimedSync(state, syncApi, { ...request, appVersion });
  // The response belongs to a binding that ended while the request was in flight.
  if (getDeviceId() !== deviceId) return false;

  serverClock.saveServerTime(response);
  // Only a sync without operations can overlap an online request. Its cards may include that
  // request's effect, which the queue would apply again, so a later sync delivers them instead.
  const areCardsUsable = request.operations.length > 0 || countQueuedOrInFlight(state) === 0;
  // The server's stand day may also lack a sale that was booked while the sync was in flight.
  if (response.standDayHash && areCardsUsable && standDay.getRecord() === standDayRecord) {
    standDay.saveServerCopy(response, request.operations);
  } else {
    standDay.addSyncedOperations(request.operations);
  }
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
