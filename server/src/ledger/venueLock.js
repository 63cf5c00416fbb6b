import { prepareStatement, queryRow, runTransaction } from "../database/query.js";

export const VENUE_CHANNEL = "venue_changed";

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

/** Runs `callback(client, venue)` in a transaction that holds the venue lock. */
export function runWithVenueLock(pool, venueId, callback) {
  return runTransaction(pool, async (client) => callback(client, await lockVenue(client, venueId)));
}
