import { getPinSaltHex, hashPin } from "@naqra/domain/pin";
import { computeSha256 } from "../../lib/sha256.js";

export function hashStaffPin({ venueId, standId, pin }) {
  return hashPin({ pin, saltHex: getPinSaltHex({ venueId, standId }), sha256: computeSha256 });
}
