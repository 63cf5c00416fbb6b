import assert from "node:assert/strict";
import { test } from "node:test";
import { findBankReportMismatches, findLateCashMismatches } from "@naqra/server/admin/verifyCash";

/** A late top-up of 50 follows a close with a surplus of 48. */
function buildCash(unexplainedMinor, unexplainedLateCash = { topup: unexplainedMinor }) {
  const closing = { status: "closed", cashExpectedMinor: 0, cashCountedMinor: 48 };
  const topup = { id: "topup", type: "topup", amountMinor: 50, unexplainedMinor, officeMinor: 0 };
  return {
    days: [
      { ...closing, id: "first", unexplainedLateCash: {} },
      { ...closing, id: "second", unexplainedLateCash },
    ],
    lateMovements: [{ ...topup, dayId: "second", closedDayId: "first" }],
  };
}

test("reports a difference that explains more than itself", () => {
  assert.deepEqual(findLateCashMismatches(buildCash(0)), [
    "Day first: its difference of 48 explains 50 of late cash",
  ]);
});

test("reports an unexplained part that exceeds its movement", () => {
  assert.deepEqual(findLateCashMismatches(buildCash(60)), [
    "Movement topup: its unexplained late cash of 60 is not part of its amount",
  ]);
});

test("reports an office's part that exceeds the unexplained part", () => {
  const cash = buildCash(2);
  cash.lateMovements[0].officeMinor = 3;

  assert.deepEqual(findLateCashMismatches(cash), [
    "Movement topup: the office's 3 is not part of its unexplained late cash",
  ]);
});

test("accepts any late cash in a day that release 1.0 closed", () => {
  assert.deepEqual(findLateCashMismatches(buildCash(0, null)), []);
});

test("reports a bank report whose expectedMinor differs from its movements", () => {
  const day = { id: "first", bankReports: [{ method: "terminal", expectedMinor: 40 }] };
  const groups = [{ type: "topup", method: "terminal", amountMinor: 50 }];

  assert.deepEqual(findBankReportMismatches(day, groups), [
    "Day first: its terminal report expects 40, its movements give 50",
  ]);
});
