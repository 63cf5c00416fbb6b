/**
 * A device is offline after a request without a response, and while its queue is not empty, so
 * that the server receives operations in their order. Only a successful sync ends the state.
 */
export function createConnectivity(listQueuedEntries) {
  let isServerReachable = true;
  return {
    isOffline: () => !isServerReachable || listQueuedEntries().length > 0,
    markReachable() {
      isServerReachable = true;
    },
    markUnreachable() {
      isServerReachable = false;
    },
  };
}
