import { useEffect } from "react";
import { useQueueStatus } from "./useQueueStatus.js";
import { useRuntime } from "./useRuntime.js";

/** Returns the stand's day as this device knows it, and starts a sync to refresh it. */
export function useStandDay() {
  const { offlineClient } = useRuntime();
  // The status is replaced after each sync attempt and each submission.
  const { isOffline } = useQueueStatus((status) => status);

  useEffect(() => {
    offlineClient.requestSync();
  }, [offlineClient]);

  return { day: offlineClient.getStandDay(), isOffline, refreshDay: offlineClient.requestSync };
}
