import { useEffect, useId } from "react";
import { useOverlay } from "./useOverlay.js";

/**
 * Returns a function that shows a confirmation dialog and resolves with the user's answer. The
 * dialog closes with the answer false when the calling component unmounts.
 */
export function useConfirmation() {
  const ownerId = useId();
  const requestConfirmation = useOverlay((overlay) => overlay.requestConfirmation);
  const cancelConfirmation = useOverlay((overlay) => overlay.cancelConfirmation);
  useEffect(() => () => cancelConfirmation(ownerId), [cancelConfirmation, ownerId]);
  return (options) => requestConfirmation({ ...options, ownerId });
}
