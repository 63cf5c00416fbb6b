import assert from "node:assert/strict";
import { test } from "node:test";
import {
  listVoidFindings,
  MAX_TYPO_COUNT,
  REENTRY_WINDOW_MS,
} from "@naqra/domain/alerts/voidAlerts";
import { range } from "es-toolkit";

const VOIDED_TOPUP = [
  ["topup", 50],
  ["topup_void", 50, { refMovementId: 0 }],
];
const UNDONE_SPLIT = [
  ["charge", 2, { method: "card" }],
  ["cash_part", 50, { parentMovementId: 0 }],
  ["cash_part_void", 50, { refMovementId: 1 }],
];

/** Each of `rows` is `[type, amountMinor, fields]`, and its index is its id. */
function listFindingAmounts(rows) {
  const movements = rows.map(([type, amountMinor, { timeMs = 0, ...fields } = {}], index) => ({
    id: index,
    sequence: index,
    dayId: "today",
    cardId: "card",
    deviceId: "device",
    reportingStaffId: "cashier",
    method: "cash",
    createdAtDevice: new Date(timeMs).toISOString(),
    type,
    amountMinor,
    ...fields,
  }));
  const findings = listVoidFindings(movements, { isInDay: ({ dayId }) => dayId === "today" });
  return findings.map(({ amountMinor }) => amountMinor);
}

function buildTypos(typoCount) {
  return range(typoCount).flatMap((index) => [
    ["topup", 50],
    ["topup_void", 50, { refMovementId: index * 3 }],
    ["topup", 5],
  ]);
}

for (const [description, nextRow, expectedAmounts] of [
  ["a larger top-up is not reported", ["topup", 60], []],
  ["a top-up of another card is reported", ["topup", 50, { cardId: "other" }], [50]],
  ["a top-up on another device is reported", ["topup", 50, { deviceId: "other" }], [50]],
  ["a top-up after the window is reported", ["topup", 50, { timeMs: REENTRY_WINDOW_MS + 1 }], [50]],
  ["a top-up dated before the void is reported", ["topup", 50, { timeMs: -1 }], [50]],
  ["a top-up after the close is reported", ["topup", 50, { dayId: "tomorrow" }], [50]],
]) {
  test(`a void followed by ${description}`, () => {
    assert.deepEqual(listFindingAmounts([...VOIDED_TOPUP, nextRow]), expectedAmounts);
  });
}

test("a void of the re-entry is reported", () => {
  const rows = [...VOIDED_TOPUP, ["topup", 50], ["topup_void", 50, { refMovementId: 2 }]];

  assert.deepEqual(listFindingAmounts(rows), [50]);
});

test("50 re-entered as 5 is not reported up to MAX_TYPO_COUNT times", () => {
  assert.deepEqual(listFindingAmounts(buildTypos(MAX_TYPO_COUNT)), []);
});

test("one more lowered re-entry reports the difference of each", () => {
  assert.deepEqual(listFindingAmounts(buildTypos(MAX_TYPO_COUNT + 1)), [45, 45, 45]);
});

test("an undone split that is charged again is not reported", () => {
  assert.deepEqual(listFindingAmounts([...UNDONE_SPLIT, ["charge", 1, { method: "card" }]]), []);
});
