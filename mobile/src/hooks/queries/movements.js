import { useQuery } from "@tanstack/react-query";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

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
