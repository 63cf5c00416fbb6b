import { useStore } from "zustand";
import { useRuntime } from "./useRuntime.js";

export function useSale(selector) {
  return useStore(useRuntime().saleStore, selector);
}
