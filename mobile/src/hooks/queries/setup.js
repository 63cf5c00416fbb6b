import { isStandNameTaken } from "@naqra/domain/standNames";
import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { AppError } from "../../lib/errors.js";
import { listSelectableStands } from "../../utils/selectableStands.js";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";
import { useSession } from "../useSession.js";
import { useStableId } from "../useStableId.js";
import { useVenue } from "../useVenue.js";
import { queryKeys } from "./queryKeys.js";

/** Returns `bindDevice(target, requestBinding)`, where `target` is `{ venueId, standId, label }`. */
function useDeviceBinder() {
  const { adapters, sessionStore, offlineClient } = useRuntime();
  const getId = useStableId();

  return async function bindDevice({ venueId, standId, label }, requestBinding) {
    const { binding, saveBinding } = sessionStore.getState();
    // The same stand keeps its device id, so that the queue can still be sent.
    const isSameStand = binding?.venueId === venueId && binding.standId === standId;
    if (!isSameStand && offlineClient.hasQueuedOperations()) {
      throw new AppError("queue_not_empty");
    }

    const { token, firstStaffId } = await requestBinding({
      deviceId: isSameStand ? binding.deviceId : getId(venueId, standId),
      label: adapters.deviceName ?? label,
      appVersion: adapters.appVersion,
    });
    if (!isSameStand) offlineClient.clearVenueData();
    await saveBinding({ token, standId, staffId: firstStaffId });
  };
}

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
      return bindDevice({ venueId: venue.id, standId, label }, async (device) => {
        const created = setup.firstStaff && (await createFirstStaff({ ...setup, standId }));
        const { token } = await deviceApi.bindDevice({ ...device, role: setup.role, standId });
        return { token, firstStaffId: created?.staffMember.id };
      });
    },
    { invalidates: [queryKeys.setupOptions] },
  );
}

/** Binds this device with a code for an existing stand. Resolves with what the code grants. */
export function usePairingCodeEntry() {
  const {
    accountServices: { pairingApi },
    sessionStore,
  } = useRuntime();
  const bindDevice = useDeviceBinder();
  // A redeemed code cannot be looked up again, so a retry after a lost response skips the lookup.
  const grantsByCodeRef = useRef(new Map());

  return useAction(
    async (code) => {
      const grant = grantsByCodeRef.current.get(code) ?? (await pairingApi.lookUpPairingCode(code));
      grantsByCodeRef.current.set(code, grant);
      const { venue, stand } = grant;
      if (stand) {
        await bindDevice({ venueId: venue.id, standId: stand.id, label: stand.name }, (device) =>
          pairingApi.redeemPairingCode({ ...device, code }),
        );
      } else {
        sessionStore.getState().beginSetup(venue);
      }
      return grant;
    },
    { isErrorInline: true },
  );
}

/** Creates a stand and binds this device with a code for a new stand. */
export function useNewStandPairing(code) {
  const { pairingApi } = useRuntime().accountServices;
  const venue = useVenue();
  const bindDevice = useDeviceBinder();
  const getId = useStableId();

  return useAction(({ label, newStand, firstStaff }) => {
    const standId = getId("stand");
    return bindDevice({ venueId: venue.id, standId, label }, (device) =>
      pairingApi.redeemPairingCode({
        ...device,
        code,
        newStand: { ...newStand, id: standId, firstStaff },
      }),
    );
  });
}
