import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { operationSchema, serializeOperation } from "@naqra/domain/schemas/operation";

const COMMON_FIELDS = {
  id: randomUUID(),
  staffId: randomUUID(),
  createdAtDevice: "2027-01-07T12:00:00.000Z",
};
const CHARGE = { ...COMMON_FIELDS, type: "charge", cardUid: "04C7D91A5B6E81", amountMinor: 3500 };
const TEA = { name: "Tea", amountMinor: 500, quantity: 1 };
const TERMINAL_TOPUP = { type: "topup", method: "terminal" };
const REVERSAL = { type: "reversal", refMovementId: randomUUID() };

/** `fields` overrides a charge, unless it describes a compensation. */
function parseOperation(fields) {
  return operationSchema.safeParse({
    ...(fields.refMovementId ? COMMON_FIELDS : CHARGE),
    ...fields,
  });
}

function buildItems(itemCount, fields) {
  return { items: Array(itemCount).fill({ ...TEA, ...fields }) };
}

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
  ["an unknown field", { discountMinor: 100 }, ""],
  ["a field of another type", { type: "topup", method: "cash", note: "Tea" }, ""],
  [
    "an unknown field of a cash part",
    { cashPart: { id: randomUUID(), amountMinor: 1, method: "cash" } },
    "cashPart",
  ],
  ["an unknown field of an item", buildItems(1, { size: "large" }), "items.0"],
  ["items that exceed the sale", buildItems(1, { quantity: 8 }), "items"],
  ["51 items", buildItems(51, { amountMinor: 1 }), "items"],
  ["a quantity of 0", buildItems(1, { quantity: 0 }), "items.0.quantity"],
  ["a quantity of 1000", buildItems(1, { amountMinor: 1, quantity: 1000 }), "items.0.quantity"],
  ["an item without a name", buildItems(1, { name: " " }), "items.0.name"],
  ["an item that is null", { items: [null] }, "items.0"],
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
    const { error } = parseOperation(fields);

    assert.equal(error.issues[0].path.join("."), expectedPath);
  });
}

for (const [description, fields] of [
  ["a note with Arabic and an emoji", { note: "سحلب 🎄" }],
  ["items that equal the sale", buildItems(1, { quantity: 7 })],
  ["50 items", buildItems(50, { amountMinor: 1 })],
  [
    "items that equal a split's total",
    { ...buildItems(8), cashPart: { id: randomUUID(), amountMinor: 500 } },
  ],
  ["a device clock at 1970", { createdAtDevice: "1970-01-01T00:00:00Z" }],
  ["a reason of 3 characters", { ...REVERSAL, reason: "abc" }],
  ["a reason of 200 characters", { ...REVERSAL, reason: "a".repeat(200) }],
]) {
  test(`operationSchema accepts ${description}`, () => {
    assert.equal(parseOperation(fields).error, undefined);
  });
}

test("operationSchema normalizes ids, UIDs and times", () => {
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
    buildItems(1),
    buildItems(1, { quantity: 2 }),
    { cashPart: { id: "changed" } },
    { cashPart: { amountMinor: 1 } },
    ...textFields.split(" ").map((field) => ({ [field]: "changed" })),
  ];

  const texts = changes.map((fields) => serializeOperation({ ...CHARGE, ...fields }, "device"));

  assert.equal(new Set(texts).size, changes.length);
});

function serializeBody(body) {
  return serializeOperation(operationSchema.parse(body), "device");
}

test("serializeOperation keeps the stored format, with the direction mark of a note", () => {
  const text = serializeBody({ ...CHARGE, note: " \u200Fشاي " });

  assert.equal(
    text,
    `["device","charge","${CHARGE.staffId}","2027-01-07T12:00:00.000Z","04C7D91A5B6E81",3500,` +
      `null,null,"\u200Fشاي",null,null,null,null]`,
  );
});

test("serializeOperation converts the digits of a slipRef and keeps its direction mark", () => {
  const text = serializeBody({ ...CHARGE, ...TERMINAL_TOPUP, slipRef: "\u200F١٢" });

  assert.match(text, /"terminal","\u200F12",null/);
});

test("serializeOperation treats a null field as an absent one", () => {
  assert.equal(serializeBody({ ...CHARGE, items: null, note: null }), serializeBody(CHARGE));
});

test("serializeOperation ignores the order of named fields", () => {
  const firstText = serializeOperation({ ...CHARGE, first: 1, second: 2 }, "device");
  const secondText = serializeOperation({ ...CHARGE, second: 2, first: 1 }, "device");

  assert.equal(firstText, secondText);
});
