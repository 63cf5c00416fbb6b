import { useVenue } from "./profileHooks.js";
import { useRuntime } from "./useRuntime.js";

export function useBusinessDate() {
  const { serverClock } = useRuntime().offlineClient;
  return serverClock.getBusinessDate(useVenue(), serverClock.getTimeMs());
}
