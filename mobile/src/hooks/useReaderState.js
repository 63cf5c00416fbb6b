import { useSyncExternalStore } from "react";
import { useAdapters } from "./useAdapters.js";

export function useReaderState() {
  const { cardReader } = useAdapters();
  return useSyncExternalStore(cardReader.subscribeToState, cardReader.getState);
}
