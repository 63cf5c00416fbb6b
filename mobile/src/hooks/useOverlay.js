import { useStore } from "zustand";
import { useRuntime } from "./useRuntime.js";

export function useOverlay(selector) {
  return useStore(useRuntime().overlayStore, selector);
}
