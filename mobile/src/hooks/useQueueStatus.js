import { useStore } from "zustand";
import { useRuntime } from "./useRuntime.js";

export function useQueueStatus(selector) {
  return useStore(useRuntime().queueStore, selector);
}
