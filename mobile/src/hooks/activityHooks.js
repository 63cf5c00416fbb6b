import { usePagedQuery } from "./usePagedQuery.js";
import { useRuntime } from "./useRuntime.js";

export function useActivityEntries() {
  const { activityApi } = useRuntime().services;
  return usePagedQuery({ recordsKey: "entries", fetchPage: activityApi.listEntries });
}

export function useStaffCorrections() {
  const { activityApi } = useRuntime().services;
  return usePagedQuery({ recordsKey: "corrections", fetchPage: activityApi.listCorrections });
}
