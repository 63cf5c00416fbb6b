import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { describe, test } from "node:test";
import { fromCacheRow, toCacheRow } from "@naqra/domain/cacheRow";
import {
  formatPairingCode,
  normalizePairingCode,
  PAIRING_CODE_ALPHABET,
} from "@naqra/domain/pairingCode";
import { hashPin, verifyPin } from "@naqra/domain/pin";
import {
  formatCardName,
  hashUid,
  isRandomUid,
  normalizeUid,
  reverseUidBytes,
} from "@naqra/domain/uid";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";

const sha256 = (bytes) => hash("sha256", bytes, "buffer");
const toHex = (bytes) => Buffer.from(bytes).toString("hex").toUpperCase();
const uidBytes = fc
  .constantFrom(4, 7, 8, 10)
  .chain((length) => fc.uint8Array({ minLength: length, maxLength: length }));

describe("UID", () => {
  test("normalizes either case, a 0x prefix, and colons, dashes or spaces", () => {
    const spellings = fc.record({
      prefix: fc.constantFrom("", "0x", " 0X"),
      separator: fc.constantFrom("", ":", "-", " "),
      isLowerCase: fc.boolean(),
    });
    assertProperty(
      fc.property(uidBytes.map(toHex), spellings, (uid, { prefix, separator, isLowerCase }) => {
        const text = prefix + uid.match(/../g).join(separator);

        assert.equal(normalizeUid(isLowerCase ? text.toLowerCase() : text), uid);
      }),
    );
  });

  test("accepts only 4, 7, 8 or 10 bytes", () => {
    const digitCounts = [...Array(33).keys()].filter((count) => normalizeUid("A".repeat(count)));

    assert.deepEqual(digitCounts, [8, 14, 16, 20]);
  });

  for (const text of ["1A2B3C0G", "1A2B.C04", "4.12E+98"]) {
    test(`returns null for "${text}"`, () => {
      assert.equal(normalizeUid(text), null);
    });
  }

  test("treats only a 4-byte UID that starts with 08 as random", () => {
    const uids = ["08A1B2C3", "04A1B208", "08A1B2C3D4E580"];

    assert.deepEqual(uids.filter(isRandomUid), ["08A1B2C3"]);
  });

  test("reverses whole bytes", () => {
    assertProperty(
      fc.property(uidBytes, (bytes) => {
        assert.equal(reverseUidBytes(toHex(bytes)), toHex(bytes.toReversed()));
      }),
    );
  });

  test('hashes to the first 16 hex digits of SHA-256 of "<venueId>:<uid>"', async () => {
    await assertProperty(
      fc.asyncProperty(fc.uuid(), uidBytes.map(toHex), async (venueId, uid) => {
        const expectedHash = hash("sha256", `${venueId}:${uid}`).slice(0, 16);

        assert.equal(await hashUid({ venueId, uid, sha256 }), expectedHash);
      }),
    );
  });

  test("names a card by its label", () => {
    assert.equal(formatCardName({ label: "0101", uid: "04C7D91A5B6E81" }), "0101");
  });

  test("names a card without a label by its last 6 digits", () => {
    assert.equal(formatCardName({ label: null, uid: "04C7D91A5B6E81" }), "…5B6E81");
  });
});

describe("PIN", () => {
  const saltHex = "00112233445566778899aabbccddeeff";
  const digestHex = "a010bf895978046456f31ce7214056c745394b603fe7fc36fd338e1604ba681d";
  const pinHash = `v1$5000$${saltHex}$${digestHex}`;

  test("hashes to the reference vector, with its version, rounds and salt", async () => {
    assert.equal(await hashPin({ pin: "123456", saltHex, sha256 }), pinHash);
  });

  test("verifies the correct PIN with an asynchronous digest function", async () => {
    const sha256Async = async (bytes) => sha256(bytes);

    assert.equal(await verifyPin({ pin: "123456", pinHash, sha256: sha256Async }), true);
  });

  test("refuses another PIN", async () => {
    assert.equal(await verifyPin({ pin: "123457", pinHash, sha256 }), false);
  });

  test("verifies with the round count that the hash stores", async () => {
    const shortHash = await hashPin({ pin: "000000", saltHex, sha256, roundCount: 3 });

    assert.equal(await verifyPin({ pin: "000000", pinHash: shortHash, sha256 }), true);
  });
});

describe("pairing code", () => {
  test("has no ambiguous character", () => {
    assert.doesNotMatch(PAIRING_CODE_ALPHABET, /[01ILO]/);
  });

  test("ignores case, spaces, dashes, digit script and direction marks", () => {
    assert.equal(normalizePairingCode("\u200F ab-c٢ d3ef\u200E"), "ABC2D3EF");
  });

  test("displays in two groups of four", () => {
    assert.equal(formatPairingCode("ABC2D3EF"), "ABC2 D3EF");
  });
});

test("converts a cache row to a card and back", () => {
  const row = ["0123456789abcdef", "active", 6500, "2027-02-06", 12, "accepted", 500, false];

  assert.equal(fromCacheRow(row).balanceMinor, 6500);
  assert.deepEqual(toCacheRow(fromCacheRow(row)), row);
});
