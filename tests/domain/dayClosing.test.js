import assert from "node:assert/strict";
import { test } from "node:test";
import { evaluateDayClosing, isDeviceSynced } from "@naqra/domain/dayClosing";

const CLOSABLE_DAY = {
  day: { status: "open" },
  closing: { cashExpectedMinor: 5000 },
  groups: [{ type: "topup", method: "cash", amountMinor: 5000 }],
  pendingReviewCount: 0,
  unsyncedDeviceCount: 0,
};
const OVERRIDE = { closing: { cashExpectedMinor: 5000, overrideUnsynced: true } };

for (const [description, fields, expectedOutcome] of [
  ["an open day", {}, "approved"],
  ["a closed day", { day: { status: "closed" } }, "day_closed"],
  [
    "a pending review, even with the override",
    { ...OVERRIDE, pendingReviewCount: 1 },
    "pending_reviews",
  ],
  ["an unsynced device", { unsyncedDeviceCount: 1 }, "devices_unsynced"],
  ["an unsynced device with the override", { ...OVERRIDE, unsyncedDeviceCount: 1 }, "approved"],
  ["outdated expected cash", { closing: { cashExpectedMinor: 4000 } }, "totals_changed"],
]) {
  test(`evaluateDayClosing returns ${expectedOutcome} for ${description}`, () => {
    assert.equal(evaluateDayClosing({ ...CLOSABLE_DAY, ...fields }), expectedOutcome);
  });
}

for (const [description, fields, date, expectedResult] of [
  ["a sync 59 s ago", { lastSyncAt: "2027-01-08T11:59:01Z" }, "2027-01-08", true],
  ["a sync 60 s ago", { lastSyncAt: "2027-01-08T11:59:00Z" }, "2027-01-08", false],
  ["a sync after the day's date", { lastSyncAt: "2027-01-08T07:00:00Z" }, "2027-01-07", true],
  ["a queued operation", { queuedOperationCount: 1 }, "2027-01-07", false],
  ["no sync", { lastSyncAt: null }, "2027-01-07", false],
  ["a manager device without a sync", { role: "manager", lastSyncAt: null }, "2027-01-07", true],
]) {
  test(`isDeviceSynced returns ${expectedResult} for ${description}`, () => {
    const now = "2027-01-08T12:00:00Z";
    const device = { role: "stand", queuedOperationCount: 0, lastSyncAt: now, ...fields };
    const getBusinessDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);

    const result = isDeviceSynced(device, {
      day: { date },
      nowMs: Date.parse(now),
      getBusinessDate,
    });

    assert.equal(result, expectedResult);
  });
}
