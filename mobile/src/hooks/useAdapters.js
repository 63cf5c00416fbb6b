import { useRuntime } from "./useRuntime.js";

export function useAdapters() {
  return useRuntime().adapters;
}
