import assert from "node:assert/strict";
import { test } from "node:test";
import { evaluateDayClosing } from "@naqra/domain/dayClosing";

const CLOSABLE_DAY = {
  day: { status: "open" },
  closing: { cashExpectedMinor: 5000 },
  dayCash: { groups: [{ type: "topup", method: "cash", amountMinor: 5000 }] },
  pendingReviewCount: 0,
  unsyncedDevices: [],
};
const OVERRIDE = { closing: { cashExpectedMinor: 5000, overrideUnsynced: true } };
const UNSYNCED = { unsyncedDevices: [{ id: "first" }, { id: "second" }] };

for (const [description, fields, expectedOutcome] of [
  ["an open day", {}, "approved"],
  ["a closed day", { day: { status: "closed" } }, "day_closed"],
  [
    "a pending review, even with the override",
    { ...OVERRIDE, pendingReviewCount: 1 },
    "pending_reviews",
  ],
  ["an unsynced device", UNSYNCED, "devices_unsynced"],
  ["an unsynced device with the override", { ...OVERRIDE, ...UNSYNCED }, "approved"],
  [
    "an unsynced device outside overriddenDeviceIds",
    { ...UNSYNCED, closing: { ...OVERRIDE.closing, overriddenDeviceIds: ["first"] } },
    "devices_unsynced",
  ],
  ["outdated expected cash", { closing: { cashExpectedMinor: 4000 } }, "totals_changed"],
]) {
  test(`evaluateDayClosing returns ${expectedOutcome} for ${description}`, () => {
    assert.equal(evaluateDayClosing({ ...CLOSABLE_DAY, ...fields }), expectedOutcome);
  });
}
