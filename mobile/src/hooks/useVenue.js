import { useQueueStatus } from "./useQueueStatus.js";
import { useSession } from "./useSession.js";

/** Returns the venue that is being set up or that the device is bound to; undefined without one. */
export function useVenue() {
  const setupVenue = useSession((session) => session.setupVenue);
  const boundVenue = useQueueStatus((status) => status.profile?.venue);
  return setupVenue ?? boundVenue;
}
