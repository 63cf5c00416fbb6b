import { useStore } from "zustand";
import { useRuntime } from "./useRuntime.js";

export function useSession(selector) {
  return useStore(useRuntime().sessionStore, selector);
}

export function usePreferences(selector) {
  return useStore(useRuntime().preferencesStore, selector);
}

export function useQueueStatus(selector) {
  return useStore(useRuntime().queueStore, selector);
}

export function useSale(selector) {
  return useStore(useRuntime().saleStore, selector);
}

export function useOverlay(selector) {
  return useStore(useRuntime().overlayStore, selector);
}

/** Returns `showToast(message, tone)`. */
export function useToast() {
  return useOverlay((overlay) => overlay.showToast);
}

/** Returns a function that shows a confirmation dialog and resolves with the user's answer. */
export function useConfirmation() {
  return useOverlay((overlay) => overlay.requestConfirmation);
}
