import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestLedger } from "./support/testLedger.js";

test("a refusal keeps the balance that it saw when a top-up follows in the batch", () => {
  const ledger = createTestLedger();
  const { code, card } = ledger.submitCharge(5000);

  ledger.submitTopup(10_000);

  assert.deepEqual([code, card.balanceMinor], ["short_balance", 0]);
});
