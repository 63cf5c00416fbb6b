import { useStore } from "zustand";
import { useRuntime } from "./useRuntime.js";

export function useSession(selector) {
  return useStore(useRuntime().sessionStore, selector);
}
