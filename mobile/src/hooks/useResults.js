import { useStore } from "zustand";
import { useRuntime } from "./useRuntime.js";

export function useResults(selector) {
  return useStore(useRuntime().resultStore, selector);
}
