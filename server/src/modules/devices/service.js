import { requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { insertActivityEntry } from "../activity/repository.js";
import { resolveStandId } from "../stands/standReference.js";
import { saveDeviceBinding } from "./deviceBinding.js";
import { findDevice, markDeviceRevoked } from "./repository.js";

// The venue lock's notification makes every process recheck its open WebSockets.

export function bindDevice({ pool, clock }, { venueId }, fields) {
  return runWithVenueLock(pool, venueId, async (client) => {
    const binding = { ...fields, venueId, timeMs: clock.now() };
    const standId = await resolveStandId(client, binding);
    return saveDeviceBinding(client, { ...binding, standId }, "device_bound");
  });
}

export function revokeDevice({ pool, clock }, caller, deviceId) {
  return runWithVenueLock(pool, caller.venueId, async (client) => {
    const device = requireRecord(
      await findDevice(client, caller.venueId, deviceId),
      "device",
      deviceId,
    );
    if (device.revokedAt) return;
    const isSignedOut = deviceId === caller.device.id;
    await markDeviceRevoked(client, deviceId, { timeMs: clock.now(), isSignedOut });
    await insertActivityEntry(client, caller, {
      action: isSignedOut ? "device_signed_out" : "device_revoked",
      details: { name: device.label },
      timeMs: clock.now(),
    });
  });
}
