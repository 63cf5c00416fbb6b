import { jwtDecode } from "jwt-decode";
import { useRef } from "react";
import { AppError, ignoreAppError } from "../../lib/errors.js";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";
import { useManagerCaching } from "./staff.js";

/**
 * Returns `runWithAccount(credentials, callback)`. It checks that `credentials` are those of this
 * device's venue, and holds the account token only while `callback` runs.
 */
function useVenueAccount() {
  const { accountServices, sessionStore } = useRuntime();
  return async function runWithAccount({ email, password }, callback) {
    const { binding, setAccountToken, endSetup } = sessionStore.getState();
    const { token } = await accountServices.authApi.signIn({ email, password });
    if (jwtDecode(token).venueId !== binding.venueId) throw new AppError("invalid_credentials");
    setAccountToken(token);
    try {
      return await callback(accountServices);
    } finally {
      endSetup();
    }
  };
}

export function useManagerPinReset(staffId) {
  const runWithAccount = useVenueAccount();
  const cacheManager = useManagerCaching();
  return useAction(
    async ({ pin, ...credentials }) => {
      const { staffMember } = await runWithAccount(credentials, ({ staffApi }) =>
        staffApi.updateStaffMember(staffId, { pin }),
      );
      await cacheManager(staffMember, pin);
    },
    { isErrorInline: true },
  );
}

export function usePasswordChange() {
  const runWithAccount = useVenueAccount();
  const sentPasswordRef = useRef(null);

  function sendChange({ email, password, newPassword }) {
    return runWithAccount({ email, password }, ({ authApi }) => {
      sentPasswordRef.current = newPassword;
      return authApi.changePassword({ currentPassword: password, newPassword });
    });
  }

  async function changePassword(values) {
    try {
      await sendChange(values);
    } catch (error) {
      if (error.code !== "invalid_credentials" || !sentPasswordRef.current) throw error;
      // An earlier attempt without a response may have set its password.
      await sendChange({ ...values, password: sentPasswordRef.current });
    }
  }

  return useAction(changePassword, { invalidates: [queryKeys.activity], isErrorInline: true });
}

/** The input is the venue's credentials on a locked device, and nothing on an unlocked one. */
export function useSignOut() {
  const { services, sessionStore, offlineClient } = useRuntime();
  const runWithAccount = useVenueAccount();
  return useAction(
    async (credentials) => {
      if (offlineClient.hasQueuedOperations()) throw new AppError("queue_not_empty");
      if (credentials) {
        const { deviceId } = sessionStore.getState().binding;
        await runWithAccount(credentials, ({ deviceApi }) => deviceApi.signOutDevice(deviceId));
      } else {
        // Offline, the device signs out anyway and stays in the manager's list until it is revoked.
        await services.authApi.signOut().catch(ignoreAppError);
      }
      sessionStore.getState().clearBinding();
      offlineClient.clearVenueData();
    },
    { isErrorInline: true },
  );
}

export function useSyncRequest() {
  return useRuntime().offlineClient.requestSync;
}
