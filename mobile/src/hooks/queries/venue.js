import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";

export function useVenueUpdate() {
  const { services, offlineClient } = useRuntime();
  return useAction(async (settings) => {
    const { venue } = await services.venueApi.updateVenue(settings);
    // A sync renews the card cache when cardCacheId changes, so only a sync may change it.
    offlineClient.updateProfile(({ venue: { cardCacheId } }) => ({
      venue: { ...venue, cardCacheId },
    }));
  });
}
