import assert from "node:assert/strict";
import { test } from "node:test";
import { sumDayTotals } from "@naqra/domain/dayTotals";
import {
  ACCOUNTS,
  DEVICE_COMPENSATION_TYPES,
  formatMovementAmount,
  getBalanceChangeMinor,
  getMovementType,
  getReportAmountMinor,
  MANAGER_COMPENSATION_TYPES,
  MOVEMENT_TYPES,
} from "@naqra/domain/movementTypes";
import { RECONCILIATION_SIGN_BY_TERM } from "@naqra/domain/settlement";

const UNKNOWN_MOVEMENT = { type: "voucher", amountMinor: 3500 };

function listAccounts(type) {
  const { from, to } = getMovementType(type);
  return [from, to];
}

test("getBalanceChangeMinor throws for an unknown type", () => {
  assert.throws(() => getBalanceChangeMinor(UNKNOWN_MOVEMENT), /received voucher/);
});

test("sumDayTotals throws for an unknown type", () => {
  assert.throws(() => sumDayTotals([UNKNOWN_MOVEMENT]), /received voucher/);
});

test("formatMovementAmount signs an unknown type by its balanceChangeMinor", () => {
  const movement = { ...UNKNOWN_MOVEMENT, balanceChangeMinor: -3500 };

  assert.equal(formatMovementAmount(movement, "JOD"), "−3.500");
});

test("the table uses exactly the declared accounts", () => {
  assert.deepEqual(new Set(MOVEMENT_TYPES.flatMap(listAccounts)), new Set(ACCOUNTS));
});

test("every type that changes the sum of card balances has a reconciliation term", () => {
  const terms = MOVEMENT_TYPES.filter(
    (type) => listAccounts(type).includes("card") && !listAccounts(type).includes("transfer"),
  ).map((type) => getMovementType(type).reconciliationTerm);

  assert.deepEqual(new Set(terms), new Set(Object.keys(RECONCILIATION_SIGN_BY_TERM)));
});

test("a device can compensate a top-up, a refund and a charge", () => {
  assert.deepEqual(DEVICE_COMPENSATION_TYPES, {
    topup: "topup_void",
    refund: "refund_void",
    charge: "undo",
  });
});

test("a manager can compensate a top-up and a charge", () => {
  assert.deepEqual(MANAGER_COMPENSATION_TYPES, { topup: "topup_void", charge: "reversal" });
});

for (const [expectedMinor, types] of [
  [5, ["topup", "charge", "cash_part", "tip", "transfer_in", "refund_void"]],
  [-5, ["topup_void", "undo", "reversal", "cash_part_void", "tip_void", "transfer_out", "refund"]],
  [5, ["deposit", "deposit_return_void", "deposit_forfeit", "promo_revoke", "write_off"]],
  [-5, ["deposit_void", "deposit_return", "promo_grant", "debt_write_off"]],
]) {
  for (const type of types) {
    test(`getReportAmountMinor returns ${expectedMinor} for a ${type} of 5`, () => {
      assert.equal(getReportAmountMinor({ type, amountMinor: 5 }), expectedMinor);
    });
  }
}
