import { useState } from "react";
import { useRuntime } from "./useRuntime.js";

/** Returns the server's time at which the component mounted, as an ISO 8601 timestamp. */
export function useMountTimestamp() {
  const { serverClock } = useRuntime().offlineClient;
  const [timestamp] = useState(() => new Date(serverClock.getTimeMs()).toISOString());
  return timestamp;
}
