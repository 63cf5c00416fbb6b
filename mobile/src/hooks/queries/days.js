import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

const OPEN_DAY_REFETCH_INTERVAL_MS = 5000;

export function useDays() {
  const { dayApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.days,
    recordsKey: "days",
    fetchPage: dayApi.listDays,
  });
}

export function useDayDetails(dayId) {
  const { dayApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.days, dayId],
    queryFn: () => dayApi.getDay(dayId),
    refetchInterval: ({ state }) =>
      state.data?.day.status === "open" && OPEN_DAY_REFETCH_INTERVAL_MS,
  });
}

export function useDayClosing(dayId) {
  const { dayApi } = useRuntime().services;
  return useAction((closing) => dayApi.closeDay(dayId, closing), {
    invalidates: [queryKeys.dashboard, queryKeys.days, queryKeys.movements, queryKeys.settlement],
  });
}

export function useDayReportSharing() {
  const { services, adapters } = useRuntime();
  return useAction(async (day) => {
    const text = await services.dayApi.getDayCsv(day.id);
    await adapters.sharing.shareCsv({ fileName: `naqra-day-${day.date}.csv`, text });
  });
}
