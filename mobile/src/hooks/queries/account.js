import { jwtDecode } from "jwt-decode";
import { AppError, ignoreAppError } from "../../lib/errors.js";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";

export function useManagerPinReset(staffId) {
  const { accountServices, sessionStore, offlineClient } = useRuntime();
  return useAction(
    async ({ email, password, pin }) => {
      const { binding, setAccountToken, endSetup } = sessionStore.getState();
      const { token } = await accountServices.authApi.signIn({ email, password });
      if (jwtDecode(token).venueId !== binding.venueId) {
        throw new AppError("invalid_credentials");
      }
      setAccountToken(token);
      try {
        await accountServices.staffApi.updateStaffMember(staffId, { pin });
      } finally {
        endSetup();
      }
      await offlineClient.requestSync();
    },
    { isErrorInline: true },
  );
}

export function useSignOut() {
  const { services, sessionStore, offlineClient } = useRuntime();
  return useAction(async () => {
    if (offlineClient.hasQueuedOperations()) throw new AppError("queue_not_empty");
    // Offline, the device signs out anyway and stays in the manager's list until it is revoked.
    await services.authApi.signOut().catch(ignoreAppError);
    sessionStore.getState().clearBinding();
    offlineClient.clearVenueData();
  });
}

export function useSyncRequest() {
  return useRuntime().offlineClient.requestSync;
}
