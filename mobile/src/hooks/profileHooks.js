import { useQueueStatus, useSession } from "./storeHooks.js";

/** Returns the venue that is being set up or that the device is bound to; undefined without one. */
export function useVenue() {
  const setupVenue = useSession((session) => session.setupVenue);
  const boundVenue = useQueueStatus((status) => status.profile?.venue);
  return setupVenue ?? boundVenue;
}

export function useStand() {
  return useQueueStatus((status) => status.profile?.stand);
}

/** Returns null while the device has no valid token. */
export function useDeviceRole() {
  return useSession((session) => (session.deviceToken ? session.binding.role : null));
}

export function useSignedInStaff() {
  const staffId = useSession((session) => session.staffId);
  return useQueueStatus((status) => status.profile?.staff.find(({ id }) => id === staffId));
}
