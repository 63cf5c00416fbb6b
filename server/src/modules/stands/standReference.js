import { randomUUID } from "node:crypto";
import { ApiError, requireRecord } from "../../errors.js";
import { findFirstEntrance, findStand, insertStand } from "./repository.js";

const DEFAULT_ENTRANCE = { name: "المدخل", kind: "entrance" };

/**
 * Returns the stand that a request body names, or null for no stand. Throws unless the stand is in
 * the venue and `role` equals `getRole(stand)`.
 */
export async function requireStandOfRole(database, { venueId, standId, role }, getRole) {
  const stand = standId
    ? requireRecord(await findStand(database, venueId, standId), "stand", standId)
    : null;
  if (role !== getRole(stand)) {
    const message = `role must be ${getRole(stand)} for standId ${standId}, received ${role}`;
    throw new ApiError("invalid_input", { message });
  }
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
    (await insertStand(client, { ...DEFAULT_ENTRANCE, id: randomUUID(), venueId, timeMs }));
  return entrance.id;
}
