import { bytesToHex, encodeAscii, hexToBytes } from "./bytes.js";

export const PIN_LENGTH = 6;

const HASH_VERSION = "v1";
const ROUND_COUNT = 5000;

/**
 * Returns "v1$<roundCount>$<saltHex>$<digestHex>". The digest is iterated SHA-256, because
 * expo-crypto has no key derivation function.
 */
export async function hashPin({ pin, saltHex, sha256, roundCount = ROUND_COUNT }) {
  let digest = Uint8Array.of(...hexToBytes(saltHex), ...encodeAscii(pin));
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    digest = await sha256(digest);
  }
  return [HASH_VERSION, roundCount, saltHex, bytesToHex(digest)].join("$");
}

export async function verifyPin({ pin, pinHash, sha256 }) {
  const [, roundCount, saltHex] = pinHash.split("$");
  return pinHash === (await hashPin({ pin, saltHex, sha256, roundCount: Number(roundCount) }));
}

/**
 * The salt is the stand's id, or the venue's id for a manager. Equal PINs within a stand therefore
 * have equal hashes, and a unique index refuses them.
 */
export function getPinSaltHex({ venueId, standId }) {
  return (standId ?? venueId).replaceAll("-", "");
}
