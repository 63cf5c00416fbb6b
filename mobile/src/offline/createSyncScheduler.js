import { getRetryDelayMs } from "../utils/retryDelay.js";

export const SYNC_INTERVAL_MS = 15_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs `runSync` every SYNC_INTERVAL_MS, one call at a time, with backoff after a failure.
 * `runSync` resolves with true when it must run again at once.
 */
export function createSyncScheduler({ runSync, onFailure, timers }) {
  let isStarted = false;
  let isSyncRequested = false;
  let canSyncEarly = true;
  let activeRun = null;
  let failureCount = 0;
  let timer = null;

  function getDelayMs() {
    if (failureCount === 0) return SYNC_INTERVAL_MS;
    return getRetryDelayMs({
      failureCount,
      baseDelayMs: SYNC_INTERVAL_MS,
      maxDelayMs: MAX_RETRY_DELAY_MS,
    });
  }

  async function runRequestedSyncs() {
    while (isStarted && isSyncRequested) {
      isSyncRequested = false;
      try {
        if (await runSync()) isSyncRequested = true;
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        onFailure(error);
      }
    }
    activeRun = null;
    if (isStarted) timer = timers.setTimeout(runScheduledSync, getDelayMs());
  }

  function runScheduledSync() {
    canSyncEarly = true;
    return requestSync();
  }

  /** Resolves, and never rejects, once a sync that started after this call has ended. */
  async function requestSync() {
    if (!isStarted) return;
    timers.clearTimeout(timer);
    isSyncRequested = true;
    activeRun ??= runRequestedSyncs();
    await activeRun;
  }

  return {
    requestSync,
    /**
     * As `requestSync`, but only once between two scheduled syncs. A reconnection refetches every
     * query, so one route that keeps failing would otherwise cause a request loop.
     */
    requestEarlySync() {
      if (canSyncEarly) requestSync();
      canSyncEarly = false;
    },
    startSync() {
      isStarted = true;
      return requestSync();
    },
    stopSync() {
      isStarted = false;
      timers.clearTimeout(timer);
    },
  };
}
