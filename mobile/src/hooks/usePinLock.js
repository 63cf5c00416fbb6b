import { verifyPin } from "@naqra/domain/pin";
import { usePreferences } from "./usePreferences.js";
import { useRuntime } from "./useRuntime.js";

const MAX_FAILURE_COUNT = 5;
export const PIN_LOCKOUT_MS = 60_000;

/** Checks PINs on the device. The failure count is per device and survives a restart. */
export function usePinLock() {
  const { adapters, preferencesStore, sessionStore } = useRuntime();
  const lockedUntilMs = usePreferences((preferences) => preferences.pinLockedUntilMs);
  const savePreferences = usePreferences((preferences) => preferences.savePreferences);

  function clearLockout() {
    savePreferences({ pinFailureCount: 0, pinLockedUntilMs: null });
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
    if (isCorrect) {
      clearLockout();
      sessionStore.getState().unlockDevice(id);
    } else {
      const pinFailureCount = preferencesStore.getState().pinFailureCount + 1;
      const isLocked = pinFailureCount >= MAX_FAILURE_COUNT;
      savePreferences({
        pinFailureCount,
        pinLockedUntilMs: isLocked ? adapters.clock.now() + PIN_LOCKOUT_MS : null,
      });
      adapters.haptics.vibrate("error");
    }
    return isCorrect;
  }

  return { submitPin, lockedUntilMs, clearLockout };
}
