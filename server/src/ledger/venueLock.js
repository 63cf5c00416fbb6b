import { queryRow, runTransaction } from "../database/query.js";

export const VENUE_CHANNEL = "venue_changed";

/**
 * Runs `callback(client, venue)` in a transaction that holds the venue's row lock. Every write to
 * a venue's cards, movements or days runs here, so they are serialized across all processes.
 * PostgreSQL delivers the notification on VENUE_CHANNEL only if the transaction commits.
 */
export function runWithVenueLock(pool, venueId, callback) {
  return runTransaction(pool, async (client) => {
    const [venue] = await Promise.all([
      queryRow(client, "SELECT * FROM venues WHERE id = $1 FOR NO KEY UPDATE", [venueId]),
      queryRow(client, "SELECT pg_notify($1, $2)", [VENUE_CHANNEL, venueId]),
    ]);
    return callback(client, venue);
  });
}
