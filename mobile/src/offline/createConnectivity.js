/**
 * A device is offline after a request without a response, and while its queue is not empty, so
 * that no later operation overtakes a queued one. Only a sync brings it back online.
 */
export function createConnectivity(listUnsentEntries) {
  let isServerReachable = true;
  return {
    isOffline: () => !isServerReachable || listUnsentEntries().length > 0,
    markReachable() {
      isServerReachable = true;
    },
    markUnreachable() {
      isServerReachable = false;
    },
  };
}
