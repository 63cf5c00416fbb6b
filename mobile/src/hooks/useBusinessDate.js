import { useRuntime } from "./useRuntime.js";
import { useVenue } from "./useVenue.js";

export function useBusinessDate() {
  const { serverClock } = useRuntime().offlineClient;
  return serverClock.getBusinessDate(useVenue(), serverClock.getTimeMs());
}
