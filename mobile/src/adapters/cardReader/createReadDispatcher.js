export const DEBOUNCE_INTERVAL_MS = 1500;

/** Delivers reads to subscribers. A null `uid` is delivered as the "unreadable_card" error. */
export function createReadDispatcher() {
  const listeners = new Set();
  const lastReadTimeByUid = new Map();

  function subscribeToReads(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  function dispatchRead(uid, { isExternal = false } = {}) {
    const read = uid ? { uid, isExternal } : { errorCode: "unreadable_card", isExternal };
    // Iterate over a copy, so that a listener added during dispatch does not receive this read.
    [...listeners].forEach((listener) => listener(read));
  }

  /**
   * Only a delivered read starts a debounce interval. Each repeat extends it, so a card left on
   * the reader after one charge does not pay for the next.
   */
  function dispatchDebouncedRead(uid, options) {
    const nowMs = performance.now();
    lastReadTimeByUid.forEach((readTimeMs, readUid) => {
      if (nowMs - readTimeMs >= DEBOUNCE_INTERVAL_MS) {
        lastReadTimeByUid.delete(readUid);
      }
    });

    if (lastReadTimeByUid.has(uid)) {
      lastReadTimeByUid.set(uid, nowMs);
    } else if (listeners.size > 0) {
      lastReadTimeByUid.set(uid, nowMs);
      dispatchRead(uid, options);
    }
  }

  return { subscribeToReads, dispatchRead, dispatchDebouncedRead };
}
