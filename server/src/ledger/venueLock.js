import pLimit from "p-limit";
import { prepareStatement, queryRow, runTransaction } from "../database/query.js";
import { ApiError } from "../errors.js";

export const VENUE_CHANNEL = "venue_changed";

const MAX_CONNECTIONS_PER_VENUE = 2;
const MAX_WAITING_TRANSACTION_COUNT = 1000;
const limitersByVenueId = new Map();

const LOCK_VENUE = prepareStatement(`
  SELECT venues.* FROM venues, pg_notify('${VENUE_CHANNEL}', id::text)
  WHERE id = $1 FOR NO KEY UPDATE OF venues`);

/**
 * Takes the venue's row lock for the rest of the transaction, and returns the venue. Every write
 * to a venue's cards, movements or days holds it, so they are serialized across all processes.
 * PostgreSQL delivers the notification on VENUE_CHANNEL only if the transaction commits.
 */
export function lockVenue(client, venueId) {
  return queryRow(client, LOCK_VENUE, [venueId]);
}

/**
 * Runs `callback(client, venue)` in a transaction that holds the venue lock. A venue's calls wait
 * in the process, so one locked venue cannot occupy every connection of the pool.
 */
export async function runWithVenueLock(pool, venueId, callback) {
  if (!limitersByVenueId.has(venueId)) {
    limitersByVenueId.set(venueId, pLimit(MAX_CONNECTIONS_PER_VENUE));
  }
  const limitConcurrency = limitersByVenueId.get(venueId);
  if (limitConcurrency.pendingCount >= MAX_WAITING_TRANSACTION_COUNT) {
    throw new ApiError("write_queue_full");
  }
  return limitConcurrency(() =>
    runTransaction(pool, async (client) => callback(client, await lockVenue(client, venueId))),
  );
}
