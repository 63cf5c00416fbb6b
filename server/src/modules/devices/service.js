import { requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { insertActivityEntry } from "../activity/repository.js";
import { resolveStandId } from "../stands/standReference.js";
import { saveDeviceBinding } from "./deviceBinding.js";
import { findDevice, markDeviceRevoked, updateDeviceLabel } from "./repository.js";

async function requireDevice(database, venueId, deviceId) {
  return requireRecord(await findDevice(database, venueId, deviceId), "device", deviceId);
}

// The venue lock's notification makes every process recheck its open WebSockets.

export function bindDevice({ pool, clock }, { venueId }, fields) {
  return runWithVenueLock(pool, venueId, async (client) => {
    const binding = { ...fields, venueId, timeMs: clock.now() };
    const standId = await resolveStandId(client, binding);
    return saveDeviceBinding(client, { ...binding, standId }, "device_bound");
  });
}

export function renameDevice({ pool, clock }, caller, deviceId, label) {
  return runWithVenueLock(pool, caller.venueId, async (client) => {
    const device = await requireDevice(client, caller.venueId, deviceId);
    if (device.label === label) return device;
    await insertActivityEntry(client, caller, {
      action: "device_renamed",
      details: { name: label, oldName: device.label, deviceNumber: device.number },
      timeMs: clock.now(),
    });
    return updateDeviceLabel(client, deviceId, label);
  });
}

export function revokeDevice({ pool, clock }, caller, deviceId) {
  return runWithVenueLock(pool, caller.venueId, async (client) => {
    const device = await requireDevice(client, caller.venueId, deviceId);
    if (device.revokedAt) return;
    const isSignedOut = caller.role === "account" || deviceId === caller.device.id;
    await markDeviceRevoked(client, deviceId, { timeMs: clock.now(), isSignedOut });
    await insertActivityEntry(client, caller, {
      action: isSignedOut ? "device_signed_out" : "device_revoked",
      details: { name: device.label, deviceNumber: device.number },
      timeMs: clock.now(),
    });
  });
}
