import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useAdapters } from "./useAdapters.js";
import { useOverlay } from "./useOverlay.js";

/** Calls `onRead(read)` for each read while the screen is focused and asks no question. */
export function useReads(onRead, isEnabled = true) {
  const { cardReader } = useAdapters();
  const isFocused = useIsFocused();
  const isConfirming = useOverlay((overlay) => overlay.confirmation !== null);
  const isWaiting = isEnabled && isFocused && !isConfirming;
  const handleRead = useEffectEvent(onRead);

  useEffect(() => {
    if (!isWaiting) return undefined;
    const unsubscribe = cardReader.subscribeToReads((read) => handleRead(read));
    return () => {
      unsubscribe();
      cardReader.stopSession();
    };
  }, [cardReader, isWaiting]);
}
