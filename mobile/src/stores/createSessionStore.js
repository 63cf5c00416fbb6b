import { jwtDecode } from "jwt-decode";
import { createStore } from "zustand";
import { openStoredValue } from "../offline/openStoredValue.js";

const DEVICE_TOKEN_KEY = "naqra.deviceToken";

export function createSessionStore({ fileStorage, secureStorage, crashReporter }) {
  const storedBinding = openStoredValue(fileStorage, "binding");

  return createStore((set, get) => ({
    isRestored: false,
    /** `{ deviceId, venueId, role, standId }`. It outlives a revoked token, as the queue does. */
    binding: storedBinding.getValue(),
    deviceToken: null,
    /** Null at every cold start, which shows PIN lock. */
    staffId: null,
    // These three exist only in memory, and only during setup.
    accountToken: null,
    setupVenue: null,
    setupDraft: null,

    async restoreSession() {
      try {
        const token = await secureStorage.getItem(DEVICE_TOKEN_KEY);
        // The iOS keychain survives a reinstall, but the binding and the queue do not.
        const isCurrent = token !== null && jwtDecode(token).deviceId === get().binding?.deviceId;
        if (isCurrent) set({ deviceToken: token });
      } catch (error) {
        crashReporter.captureException(error);
      }
      set({ isRestored: true });
    },

    setAccountToken: (accountToken) => set({ accountToken }),
    beginSetup: (setupVenue) => set({ setupVenue }),
    endSetup: () => set({ accountToken: null, setupVenue: null }),
    saveSetupDraft: (setupDraft) => set({ setupDraft }),

    /** Removes the draft, and returns its route params when it belongs to `setupVenue`. */
    takeSetupDraft() {
      const { setupDraft, setupVenue } = get();
      set({ setupDraft: null });
      return setupDraft?.venueId === setupVenue.id ? setupDraft.params : null;
    },

    /** `staffId` skips PIN lock for the staff member who has just chosen a PIN. */
    async saveBinding({ token, standId, staffId = null }) {
      const { deviceId, venueId, role } = jwtDecode(token);
      const binding = { deviceId, venueId, role, standId };
      storedBinding.saveValue(binding);
      await secureStorage.setItem(DEVICE_TOKEN_KEY, token);
      set({
        binding,
        deviceToken: token,
        staffId,
        accountToken: null,
        setupVenue: null,
        setupDraft: null,
      });
    },

    /** Ignores a `token` that a later binding has replaced. */
    discardDeviceToken(token) {
      if (token !== get().deviceToken) return;
      set({ deviceToken: null, staffId: null });
      secureStorage.deleteItem(DEVICE_TOKEN_KEY).catch(crashReporter.captureException);
    },

    clearBinding() {
      get().discardDeviceToken(get().deviceToken);
      storedBinding.clearValue();
      set({ binding: null });
    },

    unlockDevice: (staffId) => set({ staffId }),
    lockDevice: () => set({ staffId: null }),
  }));
}
