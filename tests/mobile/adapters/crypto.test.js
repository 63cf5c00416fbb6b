import { createHash } from "node:crypto";
import { bytesToHex, encodeAscii } from "@naqra/domain/bytes";
import { createCrypto } from "../../../mobile/src/adapters/createCrypto.js";

const mockCreateHash = createHash;

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: jest.requireActual("expo-crypto").CryptoDigestAlgorithm,
  // The library resolves to an ArrayBuffer, not to a typed array.
  digest: async (algorithm, bytes) =>
    Uint8Array.from(mockCreateHash(algorithm).update(bytes).digest()).buffer,
  randomUUID: () => "3b241101-e2bb-4255-8caf-4136c566a962",
}));

test("sha256 resolves to the digest bytes", async () => {
  const digest = await createCrypto().sha256(encodeAscii("abc"));

  expect(bytesToHex(digest)).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("createUuid returns the native UUID synchronously", () => {
  expect(createCrypto().createUuid()).toBe("3b241101-e2bb-4255-8caf-4136c566a962");
});
