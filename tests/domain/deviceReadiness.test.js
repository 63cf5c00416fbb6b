import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeviceSynced } from "@naqra/domain/deviceReadiness";

const NOW = "2027-01-08T12:00:00Z";
const DEVICE = {
  role: "stand",
  firstBoundAt: "2027-01-01T12:00:00Z",
  lastSyncAt: NOW,
  queuedOperationCount: 0,
  revokedAt: null,
  isSignedOut: false,
};
const CONTEXT = {
  day: { date: "2027-01-08" },
  nowMs: Date.parse(NOW),
  getBusinessDate: (timeMs) => new Date(timeMs).toISOString().slice(0, 10),
};
const PREVIOUS_DAY = { day: { date: "2027-01-07" } };
const REVOKED = { lastSyncAt: "2027-01-07T10:00:00Z", revokedAt: "2027-01-07T11:00:00Z" };

for (const [description, fields, context, expectedResult] of [
  ["a sync 59 s ago", { lastSyncAt: "2027-01-08T11:59:01Z" }, {}, true],
  ["a sync 60 s ago", { lastSyncAt: "2027-01-08T11:59:00Z" }, {}, false],
  [
    "a sync 1 s before syncedSince",
    { lastSyncAt: "2027-01-08T11:59:59Z" },
    { syncedSince: NOW },
    false,
  ],
  ["a sync at syncedSince", {}, { syncedSince: NOW }, true],
  [
    "a sync after the day's date",
    { lastSyncAt: "2027-01-08T07:00:00Z" },
    { ...PREVIOUS_DAY, syncedSince: NOW },
    true,
  ],
  ["a queued operation", { queuedOperationCount: 1 }, PREVIOUS_DAY, false],
  ["no sync", { lastSyncAt: null }, PREVIOUS_DAY, false],
  [
    "a first binding after the day's date",
    { firstBoundAt: NOW, lastSyncAt: null },
    PREVIOUS_DAY,
    true,
  ],
  ["a manager device without a sync", { role: "manager", lastSyncAt: null }, {}, true],
  ["a revocation on the day's date", REVOKED, PREVIOUS_DAY, false],
  ["a revocation after the day's date", { ...REVOKED, revokedAt: NOW }, PREVIOUS_DAY, false],
  ["a revocation before the day's date", REVOKED, {}, true],
  ["a sign-out on the day's date", { ...REVOKED, isSignedOut: true }, PREVIOUS_DAY, true],
]) {
  test(`isDeviceSynced returns ${expectedResult} for ${description}`, () => {
    assert.equal(
      isDeviceSynced({ ...DEVICE, ...fields }, { ...CONTEXT, ...context }),
      expectedResult,
    );
  });
}
