import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

export function useActivityEntries(filters) {
  const { activityApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.activity,
    recordsKey: "entries",
    fetchPage: activityApi.listEntries,
    params: filters,
  });
}

export function useStaffCorrections() {
  const { activityApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.activity,
    recordsKey: "corrections",
    fetchPage: activityApi.listCorrections,
  });
}
