import { MAX_CARDS_PER_SYNC } from "@naqra/domain/limits";
import { pick } from "es-toolkit";
import { selectBatch, sendBatch } from "./syncBatch.js";

const PROFILE_KEYS = [
  "venue",
  "stand",
  "staff",
  "device",
  "utcOffsetTransitions",
  "minimumAppVersion",
  "hasBalancePage",
  "profileHash",
];

function countQueuedOrInFlight({ listQueuedEntries, pendingSubmission }) {
  return listQueuedEntries().length + (pendingSubmission.isInFlight() ? 1 : 0);
}

function buildSyncRequest(state) {
  const operations = selectBatch(state);
  const profile = state.profile.getValue();
  const remainingOperationCount = countQueuedOrInFlight(state) - operations.length;
  return {
    operations,
    remainingOperationCount,
    // The server compares it with its own time, which reveals a step that the device missed.
    deviceTimeMs: state.serverClock.getQueueTimeMs(),
    // A step back may have corrected a clock that was ahead when it dated `operations`.
    isClockSetBack: state.serverClock.readTime().isClockSetBack,
    // Without a profile, a cursor is left over from an interrupted clearVenueData.
    cardCursor: profile ? state.cardCache.getCheckpoint().cursor : null,
    cardLimit: state.syncLimits.getCardLimit(),
    profileHash: profile?.profileHash,
    // The server may already have booked a remaining operation, so its stand day is not requested.
    standDayHash: remainingOperationCount === 0 ? state.standDay.getRecord().hash : undefined,
  };
}

/** True when the cache may hold a card that the server lacks, after a restore or a deletion. */
function isCardCacheObsolete({ profile, cardCache }, { venue }) {
  const knownVenue = profile.getValue()?.venue;
  // An interrupted first sync saved its cards without the profile that holds their cardCacheId.
  if (!knownVenue) return cardCache.getCheckpoint().cursor !== null;
  return Boolean(venue) && venue.cardCacheId !== knownVenue.cardCacheId;
}

/**
 * The cards are saved first. Otherwise a restart could find neither the operations in the queue
 * nor their effect in the cache, and the device would approve a second charge against the same balance.
 */
function saveCardsAndDequeue({ cardCache, pendingSubmission, queue }, operations, response) {
  const lastOperationId = operations.at(-1)?.id ?? cardCache.getCheckpoint().lastOperationId;
  cardCache.saveRows(response.cards, { cursor: response.cardCursor, lastOperationId });
  pendingSubmission.releaseQueueEntry();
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
  const response = await sendBatch(state, syncApi, { ...request, appVersion });
  // The response belongs to a binding that ended while the request was in flight.
  if (getDeviceId() !== deviceId) return false;
  if (!response) return true;

  serverClock.saveServerTime(response, {
    hasRemainingOperations: request.remainingOperationCount > 0,
  });
  // Only a sync without operations can overlap an online request. Its cards may include that
  // request's effect, which the queue would apply again, so a later sync delivers them instead.
  const areCardsUsable = request.operations.length > 0 || countQueuedOrInFlight(state) === 0;
  // The server's stand day may also lack a sale that was booked while the sync was in flight.
  if (response.standDayHash && areCardsUsable && standDay.getRecord() === standDayRecord) {
    standDay.saveServerCopy(response, request.operations);
  } else {
    standDay.addSyncedOperations(request.operations);
  }
  const needsAllCards = isCardCacheObsolete(state, response);
  if (areCardsUsable) saveCardsAndDequeue(state, request.operations, response);
  if (needsAllCards) cardCache.clearCache();

  if (response.venue) profile.saveValue(pick(response, PROFILE_KEYS));
  connectivity.markReachable();
  // A full page and a compaction in one task would block the thread for too long.
  if (response.cards.length < MAX_CARDS_PER_SYNC) cardCache.compactSegments();
  const hasMoreCards = needsAllCards || (areCardsUsable && response.hasMoreCards);
  return hasMoreCards || queue.listEntries().length > 0;
}
