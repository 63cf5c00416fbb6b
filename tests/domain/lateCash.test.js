import assert from "node:assert/strict";
import { test } from "node:test";
import { explainLateCash } from "@naqra/domain/lateCash";

/** Returns the unexplained part of each late movement. A negative amount is a void. */
function listUnexplainedAmounts(differenceMinor, lateRecords, shiftDifferencesByStaffId = {}) {
  const closedDay = {
    id: "closed",
    date: "2027-01-07",
    status: "closed",
    closedAt: "2027-01-07T20:00:00.000Z",
    cashExpectedMinor: 100,
    cashCountedMinor: differenceMinor === null ? null : 100 + differenceMinor,
  };
  const movements = lateRecords.map(({ amountMinor, ...fields }, index) => ({
    id: `movement-${index}`,
    dayId: "open",
    type: amountMinor > 0 ? "topup" : "topup_void",
    amountMinor: Math.abs(amountMinor),
    method: "cash",
    reportingStaffId: `staff-${index}`,
    occurredAt: "2027-01-07T12:00:00.000Z",
    isReceivedAfterClose: true,
    ...fields,
  }));
  const records = {
    movements,
    days: [
      closedDay,
      { id: "open", date: "2027-01-08", status: "open" },
      { id: "nextOpen", date: "2027-01-09", status: "open" },
    ],
    getBusinessDate: (timeMs) => new Date(timeMs).toISOString().slice(0, 10),
  };
  const getShiftSummary = (dayId, staffId) => ({
    differenceMinor: shiftDifferencesByStaffId[staffId] ?? 0,
  });
  return explainLateCash(records, getShiftSummary).map(({ unexplainedMinor }) => unexplainedMinor);
}

for (const [differenceMinor, amountMinor, expectedMinor] of [
  [50, 50, 0],
  [48, 50, 2],
  [0, 600, 600],
  [-5, 600, 600],
  [null, 600, 600],
  [-10, -10, 0],
  [10, -10, -10],
]) {
  test(`a difference of ${differenceMinor} leaves ${expectedMinor} of ${amountMinor} unexplained`, () => {
    assert.deepEqual(listUnexplainedAmounts(differenceMinor, [{ amountMinor }]), [expectedMinor]);
  });
}

test("late cash is netted across cashiers before the difference applies", () => {
  const amounts = listUnexplainedAmounts(40, [{ amountMinor: 50 }, { amountMinor: -10 }]);

  assert.deepEqual(amounts, [0, 0]);
});

test("the unexplained rest goes to the cashier with the most late cash", () => {
  const amounts = listUnexplainedAmounts(50, [{ amountMinor: 600 }, { amountMinor: 50 }]);

  assert.deepEqual(amounts, [600, 0]);
});

test("the unexplained rest goes first to a cashier whose clock was set back", () => {
  const lateRecords = [{ amountMinor: 600 }, { amountMinor: 50, isClockSetBack: true }];

  assert.deepEqual(listUnexplainedAmounts(600, lateRecords), [0, 50]);
});

test("the unexplained rest goes last to a cashier whose shift count shows their late cash", () => {
  const lateRecords = [{ amountMinor: 600 }, { amountMinor: 50 }];

  assert.deepEqual(listUnexplainedAmounts(600, lateRecords, { "staff-0": 600 }), [0, 50]);
});

test("late cash is netted across the open days that received it", () => {
  const lateRecords = [{ amountMinor: 50 }, { amountMinor: -10, dayId: "nextOpen" }];

  assert.deepEqual(listUnexplainedAmounts(40, lateRecords), [0, 0]);
});
