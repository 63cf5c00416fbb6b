import assert from "node:assert/strict";
import { test } from "node:test";
import { listUnexplainedCashByStaff } from "@naqra/domain/lateCash";

test("lists no cashier whose unexplained late cash adds up to zero", () => {
  const lateMovements = [
    { id: "a", type: "topup", reportingStaffId: "first", unexplainedMinor: 2000 },
    { id: "b", type: "topup_void", reportingStaffId: "first", unexplainedMinor: -2000 },
    { id: "c", type: "topup", reportingStaffId: "second", unexplainedMinor: 500 },
  ].map((movement) => ({ ...movement, officeMinor: 0 }));

  assert.deepEqual(listUnexplainedCashByStaff(lateMovements), [
    { staffId: "second", amountMinor: 500, movementIds: ["c"] },
  ]);
});
