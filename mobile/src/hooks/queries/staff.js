import { getPinSaltHex, hashPin } from "@naqra/domain/pin";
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

/** Returns `cacheManager(staffMember, pin)`, which applies a saved manager to this device's PIN lock. */
export function useManagerCaching() {
  const { adapters, offlineClient } = useRuntime();
  const { sha256 } = adapters.crypto;

  return async function cacheManager(staffMember, pin) {
    if (staffMember.role !== "manager") return;
    const newPinHash = pin && (await hashPin({ pin, saltHex: getPinSaltHex(staffMember), sha256 }));
    offlineClient.updateProfile(({ staff }) => {
      const otherStaff = staff.filter(({ id }) => id !== staffMember.id);
      // The hash of a manager who is enabled without a new PIN arrives only with a sync.
      const pinHash = newPinHash ?? staff.find(({ id }) => id === staffMember.id)?.pinHash;
      const canUnlock = staffMember.active && pinHash;
      return { staff: canUnlock ? [...otherStaff, { ...staffMember, pinHash }] : otherStaff };
    });
  };
}

/** The input's `assignment` is the id of one of `stands`; any other value creates a manager. */
export function useStaffCreation(stands) {
  const { services } = useRuntime();
  const cacheManager = useManagerCaching();
  const getId = useStableId();
  return useAction(
    async ({ name, pin, assignment }) => {
      const stand = stands.find(({ id }) => id === assignment);
      const { staffMember } = await services.staffApi.createStaffMember({
        id: getId(),
        name,
        pin,
        role: getStaffRole(stand),
        standId: stand?.id ?? null,
      });
      await cacheManager(staffMember, pin);
    },
    { invalidates: [queryKeys.staff] },
  );
}

export function useStaffUpdate(staffId) {
  const { services } = useRuntime();
  const cacheManager = useManagerCaching();
  return useAction(
    async (changes) => {
      const { staffMember } = await services.staffApi.updateStaffMember(staffId, changes);
      await cacheManager(staffMember, changes.pin);
    },
    { invalidates: [queryKeys.staff] },
  );
}
