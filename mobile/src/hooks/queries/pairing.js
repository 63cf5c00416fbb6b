import { useAction } from "../useAction.js";
import { useConfirmation } from "../useConfirmation.js";
import { useDeviceBinder } from "../useDeviceBinder.js";
import { useLocale } from "../useLocale.js";
import { useRuntime } from "../useRuntime.js";
import { useVenue } from "../useVenue.js";

// A used code accepts only the device id that redeemed it, and cannot be looked up again. So the
// attempt `{ code, grant, standId, newDeviceId }` is stored until the device is bound.
const ATTEMPT_KEY = "naqra.pairingAttempt";

async function loadAttempt(secureStorage, code) {
  const attempt = JSON.parse(await secureStorage.getItem(ATTEMPT_KEY));
  return attempt?.code === code ? attempt : null;
}

function useCodeRedemption() {
  const { accountServices, adapters } = useRuntime();
  const { crypto, secureStorage } = adapters;
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  const bindDevice = useDeviceBinder();

  /** Resolves with null when an earlier attempt's values apply and the user goes back. */
  async function sendRedemption(redemption) {
    const response = await accountServices.pairingApi.redeemPairingCode(redemption);
    if (!response.earlierSetup) return response;
    const isConfirmed = await requestConfirmation({
      title: t("standSetup.earlierTitle"),
      message: t("standSetup.earlierMessage", response.earlierSetup),
      confirmLabel: t("standSetup.continue"),
    });
    return isConfirmed ? response : null;
  }

  return async function redeemCode({ code, grant, label, newStand }) {
    const attempt = (await loadAttempt(secureStorage, code)) ?? {
      code,
      grant,
      standId: grant.stand?.id ?? crypto.createUuid(),
      newDeviceId: crypto.createUuid(),
    };
    await secureStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
    const { standId, newDeviceId } = attempt;
    await bindDevice({ venueId: grant.venue.id, standId, label, newDeviceId }, (device) =>
      sendRedemption({ ...device, code, newStand: newStand && { ...newStand, id: standId } }),
    );
    await secureStorage.deleteItem(ATTEMPT_KEY);
  };
}

/** Binds this device with a code for an existing stand. Resolves with what the code grants. */
export function usePairingCodeEntry() {
  const { accountServices, adapters, sessionStore } = useRuntime();
  const redeemCode = useCodeRedemption();

  return useAction(
    async (code) => {
      const attempt = await loadAttempt(adapters.secureStorage, code);
      const grant = attempt?.grant ?? (await accountServices.pairingApi.lookUpPairingCode(code));
      if (grant.stand) await redeemCode({ code, grant, label: grant.stand.name });
      else sessionStore.getState().beginSetup(grant.venue);
      return grant;
    },
    { isErrorInline: true },
  );
}

/** Creates a stand and binds this device with a code for a new stand. */
export function useNewStandPairing(code) {
  const venue = useVenue();
  const redeemCode = useCodeRedemption();
  return useAction(({ role, label, newStand, firstStaff }) =>
    redeemCode({
      code,
      grant: { role, venue, stand: null },
      label,
      newStand: { ...newStand, firstStaff },
    }),
  );
}
