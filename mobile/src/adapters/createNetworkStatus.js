import NetInfo from "@react-native-community/netinfo";

/** Reports whether a network link exists. API responses determine server reachability. */
export function createNetworkStatus() {
  // configure() discards existing listeners, so it precedes every subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // Before detection completes, isConnected is null, or false with the type "unknown".
        const isUnknown = typeof isConnected !== "boolean" || (type === "unknown" && !isConnected);
        if (!isUnknown) {
          listener(isConnected);
        }
      });
    },
  };
}
