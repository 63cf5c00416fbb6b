import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useAdapters } from "./useAdapters.js";
import { useOverlay } from "./useOverlay.js";

/**
 * Calls `onRead(read)` for each tap while `isEnabled` is true, the screen is focused and no
 * confirmation dialog is open. Returns whether it is subscribed.
 */
export function useReads(onRead, isEnabled = true) {
  const { cardReader } = useAdapters();
  const isFocused = useIsFocused();
  const isConfirming = useOverlay((overlay) => overlay.confirmation !== null);
  const isSubscribed = isEnabled && isFocused && !isConfirming;
  const handleRead = useEffectEvent(onRead);

  useEffect(() => {
    if (!isSubscribed) return undefined;
    return cardReader.subscribeToReads((read) => handleRead(read));
  }, [cardReader, isSubscribed]);

  return isSubscribed;
}
