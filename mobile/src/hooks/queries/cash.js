import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { useQueueStatus } from "../useQueueStatus.js";
import { useRuntime } from "../useRuntime.js";
import { useSession } from "../useSession.js";
import { useStableId } from "../useStableId.js";
import { queryKeys } from "./queryKeys.js";

const REFETCH_INTERVAL_MS = 5000;

/** Without `dayId`, returns the drawers of today's open day. */
export function useDrawers(dayId) {
  const { cashApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.drawers, dayId],
    queryFn: () => cashApi.getDrawers({ dayId }),
    refetchInterval: ({ state }) => state.data?.day.status !== "closed" && REFETCH_INTERVAL_MS,
  });
}

/** Returns the signed-in staff member's shifts. It waits until the queue has reached the server. */
export function useOwnShifts() {
  const { cashApi } = useRuntime().services;
  const staffId = useSession((session) => session.staffId);
  const isSynced = useQueueStatus(
    (status) => !status.isOffline && status.queuedOperationCount === 0,
  );
  return useQuery({
    queryKey: [...queryKeys.shifts, staffId],
    queryFn: cashApi.getOwnShifts,
    enabled: isSynced,
    // Any payment can open a shift, so an earlier response is never reused.
    staleTime: 0,
    gcTime: 0,
  });
}

// A form keeps one id whatever its values, so an edited retry cannot add a second record.

export function useCashEntryCreation() {
  const { cashApi } = useRuntime().services;
  const getId = useStableId();
  return useAction((fields) => cashApi.createCashEntry({ ...fields, id: getId() }), {
    invalidates: [queryKeys.days, queryKeys.dashboard],
    isErrorInline: true,
  });
}

/** The action resolves with the count. */
export function useCashCountCreation() {
  const { cashApi } = useRuntime().services;
  const getId = useStableId();
  return useAction(
    async (fields) => (await cashApi.createCashCount({ ...fields, id: getId() })).cashCount,
    { invalidates: [queryKeys.days, queryKeys.shifts], isErrorInline: true },
  );
}
