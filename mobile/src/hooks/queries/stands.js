import { useQuery } from "@tanstack/react-query";
import { listSelectableStands } from "../../utils/selectableStands.js";
import { useAction } from "../useAction.js";
import { useFormatters } from "../useFormatters.js";
import { useRuntime } from "../useRuntime.js";
import { useStableId } from "../useStableId.js";
import { queryKeys } from "./queryKeys.js";

const STAND_QUERY_KEYS = [
  queryKeys.stands,
  queryKeys.dashboard,
  queryKeys.days,
  queryKeys.settlement,
];

/** Passes `selectStands` the stands with their names in the current language. */
function useStandList(selectStands) {
  const { standApi } = useRuntime().services;
  const { formatStandName } = useFormatters();

  function translateStand({ name, displayName, ...stand }) {
    return { ...stand, name: formatStandName(name), displayName: formatStandName(displayName) };
  }

  return useQuery({
    queryKey: queryKeys.stands,
    queryFn: standApi.listStands,
    select: ({ stands }) => selectStands(stands.map(translateStand)),
  });
}

/** Returns the stands that a picker offers. */
export function useStands() {
  return useStandList(listSelectableStands);
}

/** Includes the archived stands. */
export function useAllStands() {
  return useStandList((stands) => stands);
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
    invalidates: STAND_QUERY_KEYS,
  });
}

export function useStandArchiving() {
  return useAction(useRuntime().services.standApi.archiveStands, { invalidates: STAND_QUERY_KEYS });
}
