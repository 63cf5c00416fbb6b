import { hashPin } from "@naqra/domain/pin";
import { computeSha256 } from "../../lib/sha256.js";

/**
 * The salt is the stand's id, or the venue's id for a manager. Equal PINs within a stand therefore
 * have equal hashes, and a unique index refuses them.
 */
export function hashStaffPin({ venueId, standId, pin }) {
  const saltHex = (standId ?? venueId).replaceAll("-", "");
  return hashPin({ pin, saltHex, sha256: computeSha256 });
}
