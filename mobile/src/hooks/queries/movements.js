import { MANAGER_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";
import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { useAction } from "../useAction.js";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { LEDGER_QUERY_KEYS, queryKeys } from "./queryKeys.js";

export function useMovements(filters) {
  const { movementApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.movements,
    recordsKey: "movements",
    fetchPage: movementApi.listMovements,
    params: filters,
  });
}

export function useMovement(movementId) {
  const { movementApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.movements, movementId],
    queryFn: () => movementApi.getMovement(movementId),
    select: ({ movement }) => movement,
  });
}

export function useMovementReversal(movement) {
  const { services, offlineClient, sessionStore } = useRuntime();
  // A retry sends the same operation, so the server answers a repeat with the stored reversal.
  const operationRef = useRef(null);

  return useAction(
    ({ reason }) => {
      if (operationRef.current?.reason !== reason) {
        operationRef.current = offlineClient.createOperation({
          type: MANAGER_COMPENSATION_TYPES[movement.type],
          refMovementId: movement.id,
          staffId: sessionStore.getState().staffId,
          reason,
        });
      }
      return services.movementApi.postOperation(operationRef.current).catch((error) => {
        // A refused id stays refused.
        if (error.isRefusal) operationRef.current = null;
        throw error;
      });
    },
    { invalidates: LEDGER_QUERY_KEYS },
  );
}
