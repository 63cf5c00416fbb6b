import { createStore } from "zustand";
import { openStoredValue } from "../offline/openStoredValue.js";

const DEFAULT_PREFERENCES = {
  language: "ar",
  // "light" or "dark"; null follows the venue type.
  appearance: null,
  isMuted: false,
  isQuickSale: false,
  externalReader: null,
  // One staff id for each wrong PIN.
  pinFailureStaffIds: [],
  pinLockedUntilMs: null,
};

/** Holds the device's own settings, which survive a restart and a sign-out. */
export function createPreferencesStore({ fileStorage, crashReporter }) {
  const storedPreferences = openStoredValue(fileStorage, "preferences");
  return createStore((set, get) => ({
    ...DEFAULT_PREFERENCES,
    ...storedPreferences.getValue(),

    savePreferences(changes) {
      set(changes);
      const { savePreferences, ...preferences } = get();
      try {
        storedPreferences.saveValue(preferences);
      } catch (error) {
        // A full disk must not block PIN lock. The change lasts until the app restarts.
        crashReporter.captureException(error);
      }
    },
  }));
}
