import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { LEDGER_QUERY_KEYS, queryKeys } from "./queryKeys.js";

const REVIEW_REFETCH_INTERVAL_MS = 10_000;
const SYNC_FAILURE_QUERY_KEYS = [queryKeys.syncFailures, queryKeys.dashboard];

export function useReviewGroups() {
  const { movementApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.movements, "reviewGroups"],
    queryFn: movementApi.listReviewGroups,
    select: ({ reviewGroups }) => reviewGroups,
    refetchInterval: REVIEW_REFETCH_INTERVAL_MS,
  });
}

export function usePendingReviews(filters, queryOptions) {
  const { movementApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.movements,
    recordsKey: "movements",
    fetchPage: movementApi.listMovements,
    params: { ...filters, review: "pending" },
    refetchInterval: REVIEW_REFETCH_INTERVAL_MS,
    ...queryOptions,
  });
}

export function useMovementAcceptance() {
  const { movementApi } = useRuntime().services;
  return useAction(movementApi.acceptMovement, { invalidates: LEDGER_QUERY_KEYS });
}

export function useReviewGroupAcceptance() {
  const { movementApi } = useRuntime().services;
  return useAction(movementApi.acceptReviewGroup, {
    invalidates: [...LEDGER_QUERY_KEYS, queryKeys.activity],
  });
}

export function useSyncFailures(queryOptions) {
  const { syncApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.syncFailures,
    recordsKey: "syncFailures",
    fetchPage: syncApi.listSyncFailures,
    ...queryOptions,
  });
}

/** Returns the number of listed and omitted sync failures, or 0 until the list has loaded. */
export function useSyncFailureCount() {
  return useSyncFailures({ select: ({ pages }) => pages[0].totalCount }).data ?? 0;
}

export function useSyncFailureDismissal() {
  const { syncApi } = useRuntime().services;
  return useAction(syncApi.dismissSyncFailure, { invalidates: SYNC_FAILURE_QUERY_KEYS });
}

export function useSyncFailureBulkDismissal() {
  const { syncApi } = useRuntime().services;
  return useAction(syncApi.dismissSyncFailures, { invalidates: SYNC_FAILURE_QUERY_KEYS });
}
