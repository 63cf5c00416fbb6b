import { randomUUID } from "node:crypto";
import { DEFAULT_ENTRANCE_NAMES, isStandNameTaken } from "@naqra/domain/standNames";
import { ApiError, requireRecord } from "../../errors.js";
import { findFirstEntrance, findStand, insertStand, listStands } from "./repository.js";

async function insertDefaultEntrance(client, { venueId, timeMs }) {
  const stands = await listStands(client, venueId);
  let name = DEFAULT_ENTRANCE_NAMES.ar;
  for (let number = 2; isStandNameTaken(stands, { name }); number += 1) {
    name = `${DEFAULT_ENTRANCE_NAMES.ar} ${number}`;
  }
  return insertStand(client, { id: randomUUID(), venueId, name, kind: "entrance", timeMs });
}

export async function requireAccessibleStand(database, caller, standId) {
  const stand = requireRecord(await findStand(database, caller.venueId, standId), "stand", standId);
  if (caller.role !== "manager" && caller.device.standId !== standId) {
    throw new ApiError("wrong_stand");
  }
  return stand;
}

/**
 * Returns the stand that a request body names, or null for no stand. Throws unless the stand is in
 * the venue, it is not archived, and `role` equals `getRole(stand)`.
 */
export async function requireStandOfRole(database, { venueId, standId, role }, getRole) {
  const stand = standId
    ? requireRecord(await findStand(database, venueId, standId), "stand", standId)
    : null;
  if (role !== getRole(stand)) {
    const message = `role must be ${getRole(stand)} for standId ${standId}, received ${role}`;
    throw new ApiError("invalid_input", { message });
  }
  if (stand?.archived) throw new ApiError("stand_archived");
  return stand;
}

/**
 * Returns `standId`, or the id of the venue's first entrance for the entrance role without one.
 * It creates that entrance if necessary, so the caller holds the venue lock.
 */
export async function resolveStandId(client, { venueId, standId, role, timeMs }) {
  if (standId || role !== "entrance") return standId;
  const entrance =
    (await findFirstEntrance(client, venueId)) ??
    (await insertDefaultEntrance(client, { venueId, timeMs }));
  return entrance.id;
}
