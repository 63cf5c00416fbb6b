import { getDeviceRole } from "@naqra/domain/roles";
import { ApiError } from "../../errors.js";
import { insertActivityEntry } from "../activity/repository.js";
import { requireStandOfRole } from "../stands/standReference.js";
import { findVenue } from "../venues/repository.js";
import { findDevice, upsertDevice } from "./repository.js";

/** A suspended venue's own devices can still be rebound, so that it can refund and close. */
async function assertDeviceAccepted(client, { venueId, id }) {
  const { isSuspended } = await findVenue(client, venueId);
  if (isSuspended && !(await findDevice(client, venueId, id))) {
    throw new ApiError("venue_suspended");
  }
}

/** Binds or rebinds a device in the caller's transaction, and logs it as `action`. */
export async function saveDeviceBinding(client, binding, action) {
  await assertDeviceAccepted(client, binding);
  const stand = await requireStandOfRole(client, binding, getDeviceRole);
  const device = await upsertDevice(client, binding);
  if (!device) throw new ApiError("id_conflict");
  const details = {
    name: device.label,
    deviceNumber: device.number,
    role: device.role,
    standName: stand?.name ?? null,
  };
  await insertActivityEntry(
    client,
    { venueId: binding.venueId, staffId: null },
    { action, details, timeMs: binding.timeMs },
  );
  return device;
}
