import { useRuntime } from "./useRuntime.js";

/**
 * Returns `playFeedback(kind)`, which vibrates and, unless the device is muted, plays a sound.
 * `kind` is "success", "warning" or "error".
 */
export function useFeedback() {
  const { adapters, preferencesStore } = useRuntime();

  return function playFeedback(kind) {
    adapters.haptics.vibrate(kind);
    if (preferencesStore.getState().isMuted) return;
    adapters.sounds.playSound(kind === "success" ? "success" : "refusal");
  };
}
