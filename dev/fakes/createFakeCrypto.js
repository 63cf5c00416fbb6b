/** The crypto adapter over a Web Crypto implementation, such as `webcrypto` of node:crypto. */
export function createFakeCrypto(webCrypto = globalThis.crypto) {
  return {
    sha256: async (bytes) => new Uint8Array(await webCrypto.subtle.digest("SHA-256", bytes)),
    createUuid: () => webCrypto.randomUUID(),
  };
}
