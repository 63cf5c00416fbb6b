import { ApiError, requireRecord } from "../../errors.js";
import { findStand } from "./repository.js";

/**
 * Returns the stand that a request body names, or null for no stand. Throws unless the stand is in
 * the venue and `role` equals `getRole(stand)`.
 */
export async function requireStandOfRole(database, { venueId, standId, role }, getRole) {
  const stand = standId ? requireRecord(await findStand(database, venueId, standId)) : null;
  if (role !== getRole(stand)) {
    const message = `role must be ${getRole(stand)} for standId ${standId}, received ${role}`;
    throw new ApiError("invalid_input", { message });
  }
  return stand;
}
