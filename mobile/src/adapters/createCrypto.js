import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

export function createCrypto() {
  return {
    sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
    createUuid: () => randomUUID(),
  };
}
