import { getStaffRole } from "@naqra/domain/roles";
import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";
import { useStableId } from "../useStableId.js";
import { queryKeys } from "./queryKeys.js";

export function useStaff() {
  const { staffApi } = useRuntime().services;
  return useQuery({
    queryKey: queryKeys.staff,
    queryFn: staffApi.listStaff,
    select: ({ staff }) => staff,
  });
}

// Each write ends with a sync, which brings a manager's new name or PIN to this device.

/** The input's `assignment` is the id of one of `stands`; any other value creates a manager. */
export function useStaffCreation(stands) {
  const { services, offlineClient } = useRuntime();
  const getId = useStableId();
  return useAction(
    async ({ name, pin, assignment }) => {
      const stand = stands.find(({ id }) => id === assignment);
      await services.staffApi.createStaffMember({
        id: getId(),
        name,
        pin,
        role: getStaffRole(stand),
        standId: stand?.id ?? null,
      });
      await offlineClient.requestSync();
    },
    { invalidates: [queryKeys.staff] },
  );
}

export function useStaffUpdate(staffId) {
  const { services, offlineClient } = useRuntime();
  return useAction(
    async (changes) => {
      await services.staffApi.updateStaffMember(staffId, changes);
      await offlineClient.requestSync();
    },
    { invalidates: [queryKeys.staff] },
  );
}
