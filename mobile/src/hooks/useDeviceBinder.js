import { AppError } from "../lib/errors.js";
import { useRuntime } from "./useRuntime.js";

/**
 * Returns `bindDevice(target, requestBinding)`. `target` is `{ venueId, standId, label, newDeviceId }`.
 * `requestBinding` resolves with the server's response, or with null to leave the device unbound.
 */
export function useDeviceBinder() {
  const { adapters, sessionStore, offlineClient } = useRuntime();

  return async function bindDevice({ venueId, standId, label, newDeviceId }, requestBinding) {
    const { binding, saveBinding } = sessionStore.getState();
    // The same stand keeps its device id, so that the queue can still be sent.
    const isSameStand = binding?.venueId === venueId && binding.standId === standId;
    if (!isSameStand && offlineClient.hasQueuedOperations()) {
      throw new AppError("queue_not_empty");
    }

    const response = await requestBinding({
      deviceId: isSameStand ? binding.deviceId : newDeviceId,
      label: adapters.deviceName ?? label,
      appVersion: adapters.appVersion,
    });
    if (!response) return;
    const { token, device, firstStaffId } = response;
    if (!isSameStand) offlineClient.clearVenueData();
    await saveBinding({ token, standId: device.standId, staffId: firstStaffId });
  };
}
