import { isStandNameTaken } from "@naqra/domain/standNames";
import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { AppError } from "../../lib/errors.js";
import { listSelectableStands } from "../../utils/selectableStands.js";
import { useAction } from "../useAction.js";
import { useDeviceBinder } from "../useDeviceBinder.js";
import { useRuntime } from "../useRuntime.js";
import { useSession } from "../useSession.js";
import { useStableId } from "../useStableId.js";
import { useVenue } from "../useVenue.js";
import { queryKeys } from "./queryKeys.js";

export function useSignIn() {
  const { accountServices, sessionStore } = useRuntime();
  return useAction(
    async (credentials) => {
      const { token } = await accountServices.authApi.signIn(credentials);
      sessionStore.getState().setAccountToken(token);
      const { venue } = await accountServices.venueApi.getVenue();
      sessionStore.getState().beginSetup(venue);
    },
    { isErrorInline: true },
  );
}

/** Returns a query for the stands and staff that a signed-in account chooses from. */
export function useSetupOptions() {
  const { standApi, staffApi } = useRuntime().accountServices;
  const hasAccountToken = useSession((session) => session.accountToken !== null);
  return useQuery({
    queryKey: queryKeys.setupOptions,
    async queryFn() {
      const [{ stands }, { staff }] = await Promise.all([
        standApi.listStands(),
        staffApi.listStaff(),
      ]);
      return { stands: listSelectableStands(stands), staff };
    },
    enabled: hasAccountToken,
    gcTime: 0,
  });
}

/**
 * Binds this device with the account token. The input is `{ role, label, standId }`, with
 * `firstStaff` to create a staff member first, or `newStand` to create a stand as well.
 */
export function useAccountBinding() {
  const { standApi, staffApi, deviceApi } = useRuntime().accountServices;
  const binding = useSession((session) => session.binding);
  const newStandIdRef = useRef(null);
  const venue = useVenue();
  const bindDevice = useDeviceBinder();
  const getId = useStableId();

  function createFirstStaff({ role, standId, newStand, firstStaff }) {
    if (newStand) return standApi.createStand({ ...newStand, id: standId, firstStaff });
    const staffRole = role === "stand" ? "seller" : role;
    return staffApi.createStaffMember({
      ...firstStaff,
      id: getId("staff"),
      role: staffRole,
      standId,
    });
  }

  /** A stand that a restored backup lacks is created under its old id, so its queue can be sent. */
  async function getNewStandId({ role, newStand }) {
    const { stands } = await standApi.listStands();
    const isLostStand =
      binding?.venueId === venue.id &&
      binding.role === role &&
      !stands.some(({ id }) => id === binding.standId);
    newStandIdRef.current ??= isLostStand ? binding.standId : getId("stand");
    const standId = newStandIdRef.current;
    if (isStandNameTaken(stands, { id: standId, name: newStand.name })) {
      throw new AppError("duplicate_stand");
    }
    return standId;
  }

  return useAction(
    async ({ label, ...setup }) => {
      const standId = setup.newStand ? await getNewStandId(setup) : setup.standId;
      const target = { venueId: venue.id, standId, label, newDeviceId: getId("device", standId) };
      return bindDevice(target, async (device) => {
        const created = setup.firstStaff && (await createFirstStaff({ ...setup, standId }));
        const response = await deviceApi.bindDevice({ ...device, role: setup.role, standId });
        return { ...response, firstStaffId: created?.staffMember.id };
      });
    },
    { invalidates: [queryKeys.setupOptions] },
  );
}
