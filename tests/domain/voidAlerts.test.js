import assert from "node:assert/strict";
import { test } from "node:test";
import { listVoidFindings, REENTRY_WINDOW_MS } from "@naqra/domain/alerts/voidAlerts";

const VOIDED_TOPUP = [
  ["topup", 50],
  ["topup_void", 50, { refMovementId: 0 }],
];
const TERMINAL = { method: "terminal" };
const VOIDED_SLIP = [
  ["topup", 50, TERMINAL],
  ["topup_void", 50, { ...TERMINAL, refMovementId: 0 }],
];
const CORRECTED_TOPUP = [
  ["topup", 50],
  ["topup_void", 50, { refMovementId: 0, deviceId: "office", staffId: "manager" }],
  ["topup", 5, { correctedMovementId: 0, deviceId: "office" }],
];
const COLLEAGUE_REFUND = ["refund", 2, { staffId: "colleague" }];
const UNDONE_SPLIT = [
  ["charge", 2, { method: "card" }],
  ["cash_part", 50, { parentMovementId: 0 }],
  ["cash_part_void", 50, { refMovementId: 1 }],
];

/** Each of `rows` is `[type, amountMinor, fields]`, and its index is its id. */
function listFindings(rows, drawers, days) {
  const movements = rows.map(([type, amountMinor, { timeMs = 0, ...fields } = {}], index) => ({
    id: index,
    sequence: index,
    dayId: "today",
    cardId: "card",
    deviceId: "device",
    staffId: "cashier",
    reportingStaffId: "cashier",
    method: "cash",
    createdAtDevice: new Date(timeMs).toISOString(),
    type,
    amountMinor,
    ...fields,
  }));
  return listVoidFindings(movements, { isInDay: ({ dayId }) => dayId === "today", drawers, days });
}

function listFindingAmounts(rows) {
  return listFindings(rows).map(({ amountMinor }) => amountMinor);
}

for (const [description, nextRow, expectedAmounts] of [
  ["a larger top-up is not reported", ["topup", 60], []],
  ["a smaller top-up reports the difference", ["topup", 5], [45]],
  ["a terminal top-up is reported", ["topup", 50, { method: "terminal" }], [50]],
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

for (const [description, nextRow, expectedAmounts] of [
  ["the same amount in cash is not reported", ["topup", 50], []],
  ["a smaller slip reports the difference", ["topup", 5, TERMINAL], [45]],
  ["a slip of another card is reported", ["topup", 50, { ...TERMINAL, cardId: "other" }], [50]],
]) {
  test(`a voided slip followed by ${description}`, () => {
    assert.deepEqual(listFindingAmounts([...VOIDED_SLIP, nextRow]), expectedAmounts);
  });
}

test("a second person is present with a colleague's refund of a halved slip", () => {
  const [finding] = listFindings([...VOIDED_SLIP, ["topup", 25, TERMINAL], COLLEAGUE_REFUND]);

  assert.equal(finding.unconfirmedMinor === 0, true);
});

test("a void of the re-entry is reported", () => {
  const rows = [...VOIDED_TOPUP, ["topup", 50], ["topup_void", 50, { refMovementId: 2 }]];

  assert.deepEqual(listFindingAmounts(rows), [50]);
});

for (const [description, nextRows, isExpected] of [
  ["a colleague's refund of a halved top-up", [["topup", 25], COLLEAGUE_REFUND], true],
  ["a colleague's refund after a smaller loss", [["topup", 26], COLLEAGUE_REFUND], false],
  ["a colleague's refund without a re-entry", [COLLEAGUE_REFUND], false],
  ["a colleague's refund before the re-entry", [COLLEAGUE_REFUND, ["topup", 5]], false],
  [
    "the cashier's own refund",
    [
      ["topup", 5],
      ["refund", 2],
    ],
    false,
  ],
  [
    "a cancelled refund",
    [["topup", 5], COLLEAGUE_REFUND, ["refund_void", 2, { refMovementId: 3 }]],
    false,
  ],
  [
    "a refund after the close",
    [
      ["topup", 5],
      ["refund", 2, { staffId: "colleague", dayId: "tomorrow" }],
    ],
    false,
  ],
]) {
  test(`a second person is ${isExpected ? "present" : "absent"} with ${description}`, () => {
    const [finding] = listFindings([...VOIDED_TOPUP, ...nextRows]);

    assert.equal(finding.unconfirmedMinor === 0, isExpected);
  });
}

test("a correction reports its difference for the manager", () => {
  const [{ staffId, amountMinor }] = listFindings(CORRECTED_TOPUP);

  assert.deepEqual([staffId, amountMinor], ["manager", 45]);
});

/** Returns a drawer with one ended shift, which expects 5. */
function buildDrawer({ staffId = "cashier", countedMinor = 5, ...countFields } = {}) {
  const counts = [{ createdBy: "cashier", sequence: 3, ...countFields }];
  return { dayId: "today", staffId, shifts: [{ expectedMinor: 5, countedMinor, counts }] };
}

for (const [description, drawerFields, isExpected] of [
  ["its manager's count of that drawer", { createdBy: "manager" }, false],
  ["another manager's count", { createdBy: "owner" }, true],
  ["its manager's count of another drawer", { createdBy: "manager", staffId: "colleague" }, true],
  ["its manager's count before the top-up", { createdBy: "manager", sequence: -1 }, true],
  ["a surplus in its cashier's count", { countedMinor: 6 }, false],
  ["a shortage in its cashier's count", { countedMinor: 4 }, true],
]) {
  test(`a second person is ${isExpected ? "present" : "absent"} for a correction with ${description}`, () => {
    const [finding] = listFindings(CORRECTED_TOPUP, [buildDrawer(drawerFields)]);

    assert.equal(finding.unconfirmedMinor === 0, isExpected);
  });
}

const REVERSED_SPLIT = [
  ...UNDONE_SPLIT.slice(0, 2),
  ["cash_part_void", 50, { refMovementId: 1, deviceId: "office", staffId: "manager" }],
];

for (const [description, rows, drawers, closedBy, isExpected] of [
  ["a correction that only its manager's close counts", CORRECTED_TOPUP, [], "manager", false],
  ["a correction that another manager's close counts", CORRECTED_TOPUP, [], "owner", true],
  ["a correction that its cashier counted", CORRECTED_TOPUP, [buildDrawer()], "manager", true],
  ["a reversed split, which no close counts", REVERSED_SPLIT, [], "manager", true],
]) {
  test(`a second person is ${isExpected ? "present" : "absent"} after the close for ${description}`, () => {
    const [finding] = listFindings(rows, drawers, [{ id: "today", closedBy, cashCountedMinor: 5 }]);

    assert.equal(finding.unconfirmedMinor === 0, isExpected);
  });
}

test("an undone split that is charged again without cash is reported", () => {
  assert.deepEqual(listFindingAmounts([...UNDONE_SPLIT, ["charge", 1, { method: "card" }]]), [50]);
});

test("an undone split that is entered again with the same cash is not reported", () => {
  const reentryRows = [
    ["charge", 2, { method: "card" }],
    ["cash_part", 50, { parentMovementId: 3 }],
  ];

  assert.deepEqual(listFindingAmounts([...UNDONE_SPLIT, ...reentryRows]), []);
});
