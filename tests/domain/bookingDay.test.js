import assert from "node:assert/strict";
import { test } from "node:test";
import { sumDayTotals } from "@naqra/domain/dayTotals";
import { createTestLedger } from "./support/testLedger.js";

test("cash totals are 0 when an operation received after a close is cancelled", () => {
  const ledger = createTestLedger();
  ledger.submitTopup(10_000);
  const refundFields = { type: "refund", cardUid: "card", method: "cash", amountMinor: 4000 };
  const refund = ledger.buildOperation("entrance", refundFields);
  const cancel = ledger.buildOperation("entrance", { type: "cancel", refMovementId: refund.id });
  ledger.clock.advanceTime(1000);
  Object.assign(ledger.state.days[0], { status: "closed", closedAt: ledger.clock.getTimestamp() });

  const { movement: refundMovement } = ledger.submitOperation(refund);
  const { movement: voidMovement } = ledger.submitOperation(cancel, { isQueued: true });

  const { cashRefundMinor, lateCashMinor } = sumDayTotals([refundMovement, voidMovement]);
  assert.deepEqual({ cashRefundMinor, lateCashMinor }, { cashRefundMinor: 0, lateCashMinor: 0 });
});
