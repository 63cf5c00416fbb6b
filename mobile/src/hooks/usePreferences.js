import { useStore } from "zustand";
import { useRuntime } from "./useRuntime.js";

export function usePreferences(selector) {
  return useStore(useRuntime().preferencesStore, selector);
}
