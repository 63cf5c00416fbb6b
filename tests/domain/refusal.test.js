import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestLedger } from "./support/testLedger.js";

test("a refusal's card is unchanged by a later top-up in the same batch", () => {
  const ledger = createTestLedger();
  const { code, card } = ledger.submitCharge(5000);

  ledger.submitTopup(10_000);

  assert.deepEqual([code, card.balanceMinor], ["short_balance", 0]);
});
