import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { listActiveDevices } from "../devices/repository.js";

const MAX_SYNC_AGE_MS = 60_000;

function isDeviceSynced(device, { venue, day, nowMs }) {
  if (device.lastSyncAt === null || device.queuedOperationCount > 0) return false;
  const lastSyncMs = Date.parse(device.lastSyncAt);
  return nowMs - lastSyncMs < MAX_SYNC_AGE_MS || getVenueBusinessDate(venue, lastSyncMs) > day.date;
}

/** Returns the stand and entrance devices that may still hold operations of `day`. */
export async function listUnsyncedDevices(database, { venue, day, nowMs }) {
  const devices = await listActiveDevices(database, venue.id);
  return devices
    .filter((device) => device.role !== "manager" && !isDeviceSynced(device, { venue, day, nowMs }))
    .map(({ id, label, standName, lastSyncAt, queuedOperationCount }) => ({
      id,
      label,
      standName,
      lastSyncAt,
      queuedOperationCount,
    }));
}
