import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";

export function useVenueUpdate() {
  const { services, offlineClient } = useRuntime();
  return useAction(async (settings) => {
    await services.venueApi.updateVenue(settings);
    await offlineClient.requestSync();
  });
}
