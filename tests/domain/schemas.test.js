import assert from "node:assert/strict";
import { test } from "node:test";
import { emailSchema, labelSchema, pinSchema } from "@naqra/domain/schemas/fields";

for (const pin of ["12345", "1234567", "12345a", "123 56"]) {
  test(`pinSchema refuses "${pin}"`, () => {
    assert.equal(pinSchema.safeParse(pin).success, false);
  });
}

test("pinSchema converts Arabic-Indic digits and keeps a leading zero", () => {
  assert.equal(pinSchema.parse("٠١٢٣٤٥"), "012345");
});

test("emailSchema trims and converts to lower case", () => {
  assert.equal(emailSchema.parse(" Maha@Naqra.Test "), "maha@naqra.test");
});

test("labelSchema converts a blank label to null", () => {
  assert.equal(labelSchema.parse("  "), null);
});
