import { useQuery } from "@tanstack/react-query";
import { useFileSharing } from "../useFileSharing.js";
import { useIdempotentAction } from "../useIdempotentAction.js";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

const OPEN_DAY_REFETCH_INTERVAL_MS = 2000;
const CLOSING_QUERY_KEYS = [
  queryKeys.activity,
  queryKeys.dashboard,
  queryKeys.days,
  queryKeys.movements,
  queryKeys.settlement,
];

export function useDays() {
  const { dayApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.days,
    recordsKey: "days",
    fetchPage: dayApi.listDays,
  });
}

/** Returns a query for the day's own record. It is idle without a `dayId`. */
export function useDay(dayId) {
  const { dayApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.days, dayId],
    queryFn: () => dayApi.getDay(dayId, {}),
    select: ({ day }) => day,
    enabled: Boolean(dayId),
  });
}

/** A device counts as synced when its last sync is not before the timestamp `syncedSince`. */
export function useDayDetails(dayId, syncedSince) {
  const { dayApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.days, dayId, syncedSince],
    queryFn: () => dayApi.getDay(dayId, { syncedSince }),
    refetchInterval: ({ state }) =>
      state.data?.day.status === "open" && OPEN_DAY_REFETCH_INTERVAL_MS,
  });
}

export function useDayClosing(dayId) {
  const { dayApi } = useRuntime().services;
  return useIdempotentAction((closing) => dayApi.closeDay(dayId, closing), CLOSING_QUERY_KEYS);
}

export function useEarlierDays(syncedSince) {
  const { dayApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.days, "earlier", syncedSince],
    queryFn: () => dayApi.getEarlierDays({ syncedSince }),
    refetchInterval: OPEN_DAY_REFETCH_INTERVAL_MS,
  });
}

export function useEarlierDaysClosing() {
  return useIdempotentAction(useRuntime().services.dayApi.closeEarlierDays, CLOSING_QUERY_KEYS);
}

export function useDayReportSharing() {
  const { dayApi } = useRuntime().services;
  return useFileSharing((day) => ({
    fileName: `naqra-day-${day.date}.csv`,
    download: (options) => dayApi.downloadDayReport(day.id, options),
  }));
}
