import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { emailSchema, labelSchema, pinSchema } from "@naqra/domain/schemas/fields";
import { operationSchema, serializeOperation } from "@naqra/domain/schemas/operation";

const CHARGE = {
  id: randomUUID(),
  type: "charge",
  staffId: randomUUID(),
  createdAtDevice: "2027-01-07T12:00:00.000Z",
  cardUid: "04C7D91A5B6E81",
  amountMinor: 3500,
};
const TERMINAL_TOPUP = { type: "topup", method: "terminal" };
const REVERSAL = { type: "reversal", refMovementId: randomUUID() };

for (const [description, fields, expectedPath] of [
  ["an amount of 0", { amountMinor: 0 }, "amountMinor"],
  ["a negative amount", { amountMinor: -1 }, "amountMinor"],
  ["a fractional amount", { amountMinor: 1.5 }, "amountMinor"],
  ["an amount as a string", { amountMinor: "5" }, "amountMinor"],
  ["an amount of 9 digits", { amountMinor: 100_000_000 }, "amountMinor"],
  ["a cash part of 0", { cashPart: { id: randomUUID(), amountMinor: 0 } }, "cashPart.amountMinor"],
  ["a type that only the server books", { type: "transfer_in" }, "type"],
  ["the year 0000", { createdAtDevice: "0000-01-01T00:00:00Z" }, "createdAtDevice"],
  ["a time without an offset", { createdAtDevice: "2027-01-07T12:00:00" }, "createdAtDevice"],
  ["a NUL character", { note: "a\0b" }, "note"],
  ["a lone surrogate", { note: "a\uD83D" }, "note"],
  ["a top-up by card", { type: "topup", method: "card" }, "method"],
  ["a terminal top-up without slipRef", TERMINAL_TOPUP, "slipRef"],
  ["a terminal top-up with a blank slipRef", { ...TERMINAL_TOPUP, slipRef: " " }, "slipRef"],
  ["a terminal refund without slipRef", { ...TERMINAL_TOPUP, type: "refund" }, "slipRef"],
  ["a reversal without a reason", REVERSAL, "reason"],
  ["a reason of 2 characters after trimming", { ...REVERSAL, reason: " ab " }, "reason"],
  ["a reason of 201 characters", { ...REVERSAL, reason: "a".repeat(201) }, "reason"],
]) {
  test(`operationSchema refuses ${description}`, () => {
    const { error } = operationSchema.safeParse({ ...CHARGE, ...fields });

    assert.equal(error.issues[0].path.join("."), expectedPath);
  });
}

for (const [description, fields] of [
  ["a note with Arabic and an emoji", { note: "سحلب 🎄" }],
  ["a device clock at 1970", { createdAtDevice: "1970-01-01T00:00:00Z" }],
  ["a reason of 3 characters", { ...REVERSAL, reason: "abc" }],
  ["a reason of 200 characters", { ...REVERSAL, reason: "a".repeat(200) }],
]) {
  test(`operationSchema accepts ${description}`, () => {
    assert.equal(operationSchema.safeParse({ ...CHARGE, ...fields }).error, undefined);
  });
}

test("operationSchema gives ids, UIDs and times one spelling", () => {
  const operation = operationSchema.parse({
    ...CHARGE,
    id: CHARGE.id.toUpperCase(),
    cardUid: "04:c7:d9:1a:5b:6e:81",
    createdAtDevice: "2027-01-07T15:00:00+03:00",
  });

  assert.deepEqual(operation, CHARGE);
});

test("serializeOperation distinguishes every submitted field", () => {
  const textFields =
    "type staffId createdAtDevice cardUid method slipRef note refMovementId reason";
  const changes = [
    {},
    { amountMinor: 1 },
    { cashPart: { id: "changed" } },
    { cashPart: { amountMinor: 1 } },
    ...textFields.split(" ").map((field) => ({ [field]: "changed" })),
  ];

  const texts = changes.map((fields) => serializeOperation({ ...CHARGE, ...fields }, "device"));

  assert.equal(new Set(texts).size, changes.length);
});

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
