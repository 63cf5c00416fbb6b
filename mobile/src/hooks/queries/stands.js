import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";
import { useStableId } from "../useStableId.js";
import { queryKeys } from "./queryKeys.js";

export function useStands() {
  const { standApi } = useRuntime().services;
  return useQuery({
    queryKey: queryKeys.stands,
    queryFn: standApi.listStands,
    select: ({ stands }) => stands,
  });
}

export function useEntranceCreation() {
  const { standApi } = useRuntime().services;
  const getId = useStableId();
  return useAction(
    ({ name, staffName, pin }) =>
      standApi.createStand({
        id: getId(),
        name,
        kind: "entrance",
        firstStaff: { name: staffName, pin },
      }),
    { invalidates: [queryKeys.stands, queryKeys.staff, queryKeys.drawers] },
  );
}

export function useStandUpdate(standId) {
  const { standApi } = useRuntime().services;
  return useAction((settings) => standApi.updateStand(standId, settings), {
    invalidates: [queryKeys.stands, queryKeys.dashboard, queryKeys.days],
  });
}
