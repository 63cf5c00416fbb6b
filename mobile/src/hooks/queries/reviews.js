import { useAction } from "../useAction.js";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { LEDGER_QUERY_KEYS, queryKeys } from "./queryKeys.js";

const REVIEW_REFETCH_INTERVAL_MS = 10_000;

export function usePendingReviews() {
  const { movementApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.movements,
    recordsKey: "movements",
    fetchPage: movementApi.listMovements,
    params: { review: "pending" },
    refetchInterval: REVIEW_REFETCH_INTERVAL_MS,
  });
}

export function useMovementAcceptance() {
  return useAction(useRuntime().services.movementApi.acceptMovement, {
    invalidates: LEDGER_QUERY_KEYS,
  });
}

export function useSyncFailures() {
  const { syncApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.syncFailures,
    recordsKey: "syncFailures",
    fetchPage: syncApi.listSyncFailures,
  });
}

export function useSyncFailureDismissal() {
  return useAction(useRuntime().services.syncApi.dismissSyncFailure, {
    invalidates: [queryKeys.syncFailures, queryKeys.dashboard],
  });
}
