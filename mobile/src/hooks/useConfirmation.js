import { useOverlay } from "./useOverlay.js";

/** Returns a function that shows a confirmation dialog and resolves with the user's answer. */
export function useConfirmation() {
  return useOverlay((overlay) => overlay.requestConfirmation);
}
