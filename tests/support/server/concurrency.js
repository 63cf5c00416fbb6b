import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 15_000;

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil(getValue) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within ${TIMEOUT_MS} ms: ${getValue}`);
}

/** Starts `count` calls of `runTask(index)` at once. */
export function runConcurrently(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

/** Blocks a venue's writes until `release()`, so that a test controls the order of a race. */
export async function holdVenueLock({ pool }, venue) {
  const client = await pool.connect();
  await client.query("BEGIN");
  await client.query("SELECT FROM venues WHERE id = $1 FOR NO KEY UPDATE", [venue.id]);

  async function countBlockedTransactions() {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  return {
    waitForBlockedTransactions: (count) =>
      waitUntil(async () => (await countBlockedTransactions()) >= count).catch((error) => {
        client.release(true);
        throw error;
      }),
    /** Closing the connection rolls the transaction back. */
    release: () => client.release(true),
  };
}

/** Puts two requests in flight together. The first one gets the venue lock first. */
export async function raceRequests(server, venue, [sendFirst, sendSecond]) {
  const lock = await holdVenueLock(server, venue);
  const firstResponse = sendFirst();
  await lock.waitForBlockedTransactions(1);
  const secondResponse = sendSecond();
  await lock.waitForBlockedTransactions(2);
  lock.release();
  return Promise.all([firstResponse, secondResponse]);
}

/** Returns how often each status occurs, such as `{ 201: 10, 409: 90 }`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
