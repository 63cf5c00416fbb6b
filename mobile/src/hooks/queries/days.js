import { getDayFileName } from "@naqra/domain/reportFileNames";
import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { useFileSharing } from "../useFileSharing.js";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

const OPEN_DAY_REFETCH_INTERVAL_MS = 2000;
const MAX_SYNC_AGE_MS = 15 * 60_000;
const CLOSING_QUERY_KEYS = [
  queryKeys.activity,
  queryKeys.dashboard,
  queryKeys.days,
  queryKeys.movements,
  queryKeys.settlement,
];
const CLOSING_OPTIONS = { invalidates: CLOSING_QUERY_KEYS, isUnknownResultInline: true };

/** Advances `request.syncedSince` on a screen that stayed open, since trade may have continued. */
function limitSyncAge({ serverClock }, request) {
  const earliestTimeMs = serverClock.getTimeMs() - MAX_SYNC_AGE_MS;
  const timeMs = Math.max(Date.parse(request.syncedSince), earliestTimeMs);
  return { ...request, syncedSince: new Date(timeMs).toISOString() };
}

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
  const { services, offlineClient } = useRuntime();
  return useQuery({
    queryKey: [...queryKeys.days, dayId, syncedSince],
    queryFn: () => services.dayApi.getDay(dayId, limitSyncAge(offlineClient, { syncedSince })),
    refetchInterval: ({ state }) =>
      state.data?.day.status === "open" && OPEN_DAY_REFETCH_INTERVAL_MS,
  });
}

/** Caches the closed day for `useDayDetails`, because the refetch that follows can fail. */
export function useDayClosing(dayId) {
  const { services, offlineClient, queryClient } = useRuntime();
  return useAction(async (closing) => {
    const { day } = await services.dayApi.closeDay(dayId, limitSyncAge(offlineClient, closing));
    const queryKey = [...queryKeys.days, dayId, closing.syncedSince];
    queryClient.setQueryData(queryKey, (details) => details && { ...details, day });
  }, CLOSING_OPTIONS);
}

export function useEarlierDays(syncedSince) {
  const { services, offlineClient } = useRuntime();
  return useQuery({
    queryKey: [...queryKeys.days, "earlier", syncedSince],
    queryFn: () => services.dayApi.getEarlierDays(limitSyncAge(offlineClient, { syncedSince })),
    refetchInterval: OPEN_DAY_REFETCH_INTERVAL_MS,
  });
}

export function useEarlierDaysClosing() {
  const { services, offlineClient } = useRuntime();
  return useAction(
    (closing) => services.dayApi.closeEarlierDays(limitSyncAge(offlineClient, closing)),
    CLOSING_OPTIONS,
  );
}

export function useDayReportSharing() {
  const { dayApi } = useRuntime().services;
  return useFileSharing((day) => ({
    fileName: getDayFileName(day),
    download: (options) => dayApi.downloadDayReport(day.id, options),
  }));
}
