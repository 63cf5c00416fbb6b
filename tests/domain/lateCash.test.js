import assert from "node:assert/strict";
import { test } from "node:test";
import { explainLateCash } from "@naqra/domain/explainLateCash";

/** A negative amount in `lateRecords` is a void. */
function explainRecords(differenceMinor, lateRecords, shiftDifferencesByStaffId = {}) {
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
  const shiftSummaries = Object.entries(shiftDifferencesByStaffId).map(([staffId, shiftMinor]) => ({
    staffId,
    differenceMinor: shiftMinor,
    lastEndedAt: closedDay.closedAt,
  }));
  return explainLateCash(records, () => shiftSummaries);
}

function listUnexplainedAmounts(...args) {
  return explainRecords(...args).map(({ unexplainedMinor }) => unexplainedMinor);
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

for (const [description, differenceMinor, shiftDifferences, expectedMinor] of [
  ["without shift counts", 0, {}, 0],
  ["when its own shift balanced", 0, { "staff-0": 0 }, 0],
  ["when only a colleague's shift was over", 0, { "staff-0": 0, colleague: 50 }, 0],
  ["when its own shift was 50 over", 0, { "staff-0": 50 }, 50],
  ["when its own shift was 48 over", 0, { "staff-0": 48 }, 48],
  ["when only a colleague's shift was counted, 50 short", 0, { colleague: -50 }, 50],
  ["when its own shift was 50 over and the close not counted", null, { "staff-0": 50 }, 50],
  ["when a colleague's shift was short and the close not counted", null, { colleague: -50 }, 0],
]) {
  test(`the office gets ${expectedMinor} of an unexplained 50 ${description}`, () => {
    const [movement] = explainRecords(differenceMinor, [{ amountMinor: 50 }], shiftDifferences);

    assert.deepEqual([movement.unexplainedMinor, movement.officeMinor], [50, expectedMinor]);
  });
}
