import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";
import { buildCard, createTestLedger } from "./support/testLedger.js";

const QUEUED = { isQueued: true };
const amounts = fc.integer({ min: 1, max: 500_000 });
const delays = fc.oneof(fc.nat(200_000), fc.constantFrom(60_000, 60_001));

function createChargedLedger(amountMinor) {
  const ledger = createTestLedger();
  ledger.submitTopup(500_000);
  return { ledger, charge: ledger.submitCharge(amountMinor).movement };
}

test("top-ups add exactly their amounts", () => {
  assertProperty(
    fc.property(amounts, amounts, (firstMinor, secondMinor) => {
      const ledger = createTestLedger();

      ledger.submitTopup(firstMinor);
      ledger.submitTopup(secondMinor);

      assert.equal(ledger.card.balanceMinor, firstMinor + secondMinor);
    }),
  );
});

test("an online charge debits its whole amount or nothing", () => {
  assertProperty(
    fc.property(amounts, amounts, (balanceMinor, amountMinor) => {
      const ledger = createTestLedger([buildCard({ balanceMinor })]);

      ledger.submitCharge(amountMinor);

      const expectedDebitMinor = amountMinor <= balanceMinor ? amountMinor : 0;
      assert.equal(ledger.card.balanceMinor, balanceMinor - expectedDebitMinor);
    }),
  );
});

test("a queued charge is always booked, and reviewed exactly when it overdraws", () => {
  assertProperty(
    fc.property(amounts, amounts, (balanceMinor, amountMinor) => {
      const ledger = createTestLedger([buildCard({ balanceMinor })]);

      const { movement } = ledger.submitCharge(amountMinor, QUEUED);

      assert.equal(ledger.card.balanceMinor, balanceMinor - amountMinor);
      assert.equal(movement.review, amountMinor > balanceMinor ? "pending" : "none");
    }),
  );
});

test("an online undo succeeds exactly within 60 s", () => {
  assertProperty(
    fc.property(delays, (delayMs) => {
      const { ledger, charge } = createChargedLedger(3500);
      ledger.clock.advanceTime(delayMs);

      const { code } = ledger.submitUndo(charge);

      assert.equal(code, delayMs <= 60_000 ? undefined : "undo_expired");
    }),
  );
});

test("a queued undo restores the balance after any delay", () => {
  assertProperty(
    fc.property(amounts, fc.nat(), (amountMinor, delayMs) => {
      const { ledger, charge } = createChargedLedger(amountMinor);
      ledger.clock.advanceTime(delayMs);

      ledger.submitUndo(charge, QUEUED);

      assert.equal(ledger.card.balanceMinor, 500_000);
    }),
  );
});

test("any number of online and queued undos credit a charge once", () => {
  const undoOptions = fc.array(fc.record({ isQueued: fc.boolean() }), { minLength: 1 });
  assertProperty(
    fc.property(amounts, undoOptions, (amountMinor, optionsList) => {
      const { ledger, charge } = createChargedLedger(amountMinor);

      for (const options of optionsList) ledger.submitUndo(charge, options);

      assert.equal(ledger.card.balanceMinor, 500_000);
    }),
  );
});

test("a replacement moves any balance, positive or negative, to the new card", () => {
  assertProperty(
    fc.property(fc.integer(), (balanceMinor) => {
      const spareCard = buildCard({ id: "spare", uid: "spare", status: "spare" });
      const ledger = createTestLedger([buildCard({ balanceMinor }), spareCard]);

      ledger.submitReplacement("card", "spare");

      assert.deepEqual([ledger.card.balanceMinor, spareCard.balanceMinor], [0, balanceMinor]);
    }),
  );
});
