/** The crypto adapter over the global Web Crypto API. */
export function createFakeCrypto() {
  return {
    sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)),
    createUuid: () => crypto.randomUUID(),
  };
}
