import { verifyPin } from "@naqra/domain/pin";
import { without } from "es-toolkit";
import { usePreferences } from "./usePreferences.js";
import { useRuntime } from "./useRuntime.js";

const MAX_FAILURE_COUNT = 5;
export const PIN_LOCKOUT_MS = 60_000;

/**
 * Checks PINs on the device. The failure count is per device and survives a restart. A correct PIN
 * clears only the failures of its own staff member.
 */
export function usePinLock() {
  const { adapters, preferencesStore, sessionStore } = useRuntime();
  const lockedUntilMs = usePreferences((preferences) => preferences.pinLockedUntilMs);
  const savePreferences = usePreferences((preferences) => preferences.savePreferences);

  function clearLockout() {
    savePreferences({ pinFailureStaffIds: [], pinLockedUntilMs: null });
  }

  async function isPinCorrect(pinHash, pin) {
    try {
      return await verifyPin({ pin, pinHash, sha256: adapters.crypto.sha256 });
    } catch (error) {
      adapters.crashReporter.captureException(error);
      return false;
    }
  }

  /** Unlocks the device and returns true when `pin` is correct. */
  async function submitPin({ id, pinHash }, pin) {
    const isCorrect = await isPinCorrect(pinHash, pin);
    const { pinFailureStaffIds } = preferencesStore.getState();
    if (isCorrect) {
      savePreferences({ pinFailureStaffIds: without(pinFailureStaffIds, id) });
      sessionStore.getState().unlockDevice(id);
    } else {
      const isLocked = pinFailureStaffIds.length + 1 >= MAX_FAILURE_COUNT;
      savePreferences({
        pinFailureStaffIds: [...pinFailureStaffIds, id],
        pinLockedUntilMs: isLocked ? adapters.clock.now() + PIN_LOCKOUT_MS : null,
      });
      adapters.haptics.vibrate("error");
    }
    return isCorrect;
  }

  return { submitPin, lockedUntilMs, clearLockout };
}
