import { useStore } from "zustand";
import { useRuntime } from "./useRuntime.js";

export function useEntrance(selector) {
  return useStore(useRuntime().entranceStore, selector);
}
