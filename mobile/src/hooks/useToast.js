import { useOverlay } from "./useOverlay.js";

/** Returns `showToast(message, tone)`. */
export function useToast() {
  return useOverlay((overlay) => overlay.showToast);
}
