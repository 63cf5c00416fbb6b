import { useSession } from "./useSession.js";

/** Returns null while the device has no valid token. */
export function useDeviceRole() {
  return useSession((session) => (session.deviceToken ? session.binding.role : null));
}
