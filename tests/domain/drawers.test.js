import assert from "node:assert/strict";
import { test } from "node:test";
import { getDrawer } from "@naqra/domain/drawers";

const STAFF = [
  { id: "cashier", role: "entrance" },
  { id: "manager", role: "manager" },
];

function buildTopup(sequence, amountMinor, fields) {
  const owner = { staffId: "cashier", reportingStaffId: "cashier" };
  const id = `movement-${sequence}`;
  return { ...owner, id, sequence, type: "topup", method: "cash", amountMinor, ...fields };
}

function buildCount(sequence, countedMinor) {
  return { id: `count-${sequence}`, sequence, staffId: "cashier", countedMinor };
}

function getCashierDrawer(movements, counts = [], lateMovements = []) {
  const dayCash = { groups: movements, movements, counts, entries: [], lateMovements };
  return getDrawer(dayCash, { staffId: "cashier", staff: STAFF });
}

test("a void and a top-up with correctedMovementId both count in their target's shift", () => {
  const target = buildTopup(2, 100_000);
  const movements = [
    target,
    buildTopup(4, 100_000, { type: "topup_void", staffId: "manager", refMovementId: target.id }),
    buildTopup(5, 10_000, { correctedMovementId: target.id }),
  ];

  const { shifts, expectedMinor } = getCashierDrawer(movements, [
    buildCount(1, 0),
    buildCount(3, 10_000),
  ]);

  assert.deepEqual([...shifts.map((shift) => shift.expectedMinor), expectedMinor], [0, 10_000, 0]);
});

test("a manager's void of a closed day's cash leaves today's ended shift balanced", () => {
  const count = { ...buildCount(1, 6500), createdAt: "2027-01-08T09:00:00.000Z" };
  const queuedTopup = buildTopup(2, 6500, {
    offline: true,
    occurredAt: "2027-01-08T08:00:00.000Z",
  });
  const lateTopup = buildTopup(3, 250, {
    offline: true,
    occurredAt: "2027-01-07T12:00:00.000Z",
    isReceivedAfterClose: true,
  });
  const voidFields = { type: "topup_void", staffId: "manager", refMovementId: lateTopup.id };
  const movements = [queuedTopup, lateTopup, buildTopup(4, 250, voidFields)];
  const lateMovements = [{ ...lateTopup, unexplainedMinor: 0, officeMinor: 0 }];

  const { shifts, expectedMinor } = getCashierDrawer(movements, [count], lateMovements);

  assert.deepEqual([shifts[0].expectedMinor, expectedMinor], [6500, -250]);
});

test("a bank transfer has its own total and is not cash", () => {
  const { totals } = getCashierDrawer([buildTopup(1, 7000, { method: "bank_transfer" })]);

  assert.deepEqual([totals.bankTransferMinor, totals.cashExpectedMinor], [7000, 0]);
});
