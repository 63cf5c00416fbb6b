import { isDeviceSynced } from "@naqra/domain/dayClosing";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { listActiveDevices } from "../devices/repository.js";

/** Returns the stand and entrance devices that may still hold operations of `day`. */
export async function listUnsyncedDevices(database, { venue, day, nowMs }) {
  const devices = await listActiveDevices(database, venue.id);
  const getBusinessDate = (timeMs) => getVenueBusinessDate(venue, timeMs);
  return devices
    .filter((device) => !isDeviceSynced(device, { day, nowMs, getBusinessDate }))
    .map(({ id, label, standName, lastSyncAt, queuedOperationCount }) => ({
      id,
      label,
      standName,
      lastSyncAt,
      queuedOperationCount,
    }));
}
