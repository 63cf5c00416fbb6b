import { randomUUID } from "node:crypto";
import { hashStaffPin } from "../staff/pinHash.js";
import {
  findIdenticalStaffMember,
  insertStaffMember,
  listDeviceStaff,
} from "../staff/repository.js";
import { findStand } from "../stands/repository.js";

async function toStaffFields({ id: standId, venueId }, { name, pin }) {
  return { venueId, standId, name, pinHash: await hashStaffPin({ venueId, standId, pin }) };
}

/** Adds `firstStaff` to an entrance that another device created after this one's lookup. */
export async function addEntranceStaff(client, entrance, firstStaff) {
  const staffFields = await toStaffFields(entrance, firstStaff);
  if (await findIdenticalStaffMember(client, staffFields)) return;
  await insertStaffMember(client, { ...staffFields, id: randomUUID(), role: "entrance" });
}

/**
 * Returns `firstStaffId` when the device's stand has the values of `newStand`. Otherwise the request
 * repeats one with other values, and `earlierSetup` has the names that apply.
 */
export async function describeAppliedSetup(client, device, newStand) {
  if (!newStand) return {};
  const stand = await findStand(client, device.venueId, device.standId);
  const staffFields = await toStaffFields(stand, newStand.firstStaff);
  const staffMember = await findIdenticalStaffMember(client, staffFields);
  const isStandEdited =
    stand.id === newStand.id && (stand.name !== newStand.name || stand.kind !== newStand.kind);
  if (staffMember && !isStandEdited) return { firstStaffId: staffMember.id };

  const staff = await listDeviceStaff(client, device);
  return { earlierSetup: { standName: stand.name, staffName: staff.at(-1)?.name ?? null } };
}
