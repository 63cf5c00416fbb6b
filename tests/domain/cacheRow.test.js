import assert from "node:assert/strict";
import { test } from "node:test";
import { CACHE_ROW_FIELDS, fromCacheRow } from "@naqra/domain/cacheRow";
import { assertFields } from "../support/server/assertFields.js";

test("isDepositDue is the last field of a cache row", () => {
  assert.equal(CACHE_ROW_FIELDS.at(-1), "isDepositDue");
});

test("a format version 1 row of a spare has its deposit due", () => {
  assertFields(fromCacheRow(["hash", "spare", 0, null, 1]), {
    termsAnswer: "none",
    isDepositDue: true,
  });
});

test("a format version 1 row of a spent card has no deposit due", () => {
  assertFields(fromCacheRow(["hash", "active", 0, "2027-02-06", 1]), {
    termsAnswer: "accepted",
    promoMinor: 0,
    isDepositDue: false,
  });
});
