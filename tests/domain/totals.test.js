import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sumExpectedCash } from "@naqra/domain/dayClosing";
import { sumDayTotals } from "@naqra/domain/dayTotals";
import { getBalanceChangeMinor, MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { getCommissionMinor, settleStandDay } from "@naqra/domain/settlement";
import fc from "fast-check";
import { assertFields } from "../support/server/assertFields.js";
import { assertProperty } from "./support/property.js";

function buildGroup(type, method, amountMinor, fields) {
  return { type, method, amountMinor, movementCount: 1, isReceivedAfterClose: false, ...fields };
}

const GROUPS = [
  buildGroup("charge", "card", 9000, { movementCount: 5 }),
  buildGroup("undo", "card", 700),
  buildGroup("reversal", "card", 300),
  buildGroup("topup", "cash", 50_000),
  buildGroup("topup_void", "cash", 5000),
  buildGroup("topup", "terminal", 20_000),
  buildGroup("topup_void", "terminal", 2000),
  buildGroup("refund", "cash", 4000),
  buildGroup("refund_void", "cash", 1000),
  buildGroup("refund", "terminal", 600),
  buildGroup("cash_part", "cash", 250),
  buildGroup("cash_part_void", "cash", 50),
  buildGroup("transfer_out", null, 77),
  buildGroup("transfer_in", null, 77),
];

for (const [changeMinor, expectedTypes] of [
  [
    5,
    [
      "debt_write_off",
      "deposit_return",
      "deposit_void",
      "promo_grant",
      "refund_void",
      "reversal",
      "tip_void",
      "topup",
      "transfer_in",
      "undo",
    ],
  ],
  [
    -5,
    [
      "charge",
      "deposit",
      "deposit_return_void",
      "promo_revoke",
      "refund",
      "tip",
      "topup_void",
      "transfer_out",
      "write_off",
    ],
  ],
  [0, ["cash_part", "cash_part_void", "deposit_forfeit"]],
]) {
  test(`an amount of 5 changes the balance by ${changeMinor} for ${expectedTypes.join(", ")}`, () => {
    const types = MOVEMENT_TYPES.filter(
      (type) => getBalanceChangeMinor({ type, amountMinor: 5 }) === changeMinor,
    );

    assert.deepEqual(types.sort(), expectedTypes);
  });
}

describe("day totals", () => {
  test("are net of compensation", () => {
    assert.deepEqual(sumDayTotals(GROUPS), {
      chargedMinor: 8000,
      chargeCount: 3,
      cashTopupMinor: 45_000,
      terminalTopupMinor: 18_000,
      cashRefundMinor: 3000,
      terminalRefundMinor: 600,
      cashPartMinor: 200,
      tipMinor: 0,
      promoMinor: 0,
      depositMinor: 0,
      reversedMinor: 300,
      lateCashMinor: 0,
      lateTerminalMinor: 0,
      bankTransferTopupMinor: 0,
      bankTransferRefundMinor: 0,
      lateBankTransferMinor: 0,
    });
  });

  test("expect cash top-ups minus cash refunds, without split cash", () => {
    assert.equal(sumExpectedCash({ groups: GROUPS }), 42_000);
  });

  test("keep late cash on its own line, and late charges in the charged total", () => {
    const lateGroups = GROUPS.map((group) => ({ ...group, isReceivedAfterClose: true }));

    assertFields(sumDayTotals(lateGroups), { lateCashMinor: 42_000, chargedMinor: 8000 });
    assert.equal(sumExpectedCash({ groups: lateGroups }), 0);
  });
});

describe("commission", () => {
  const sales = fc.record({
    chargedMinor: fc.maxSafeInteger(),
    commissionBasisPoints: fc.nat(10_000),
  });

  for (const [chargedMinor, commissionBasisPoints, expectedMinor] of [
    [10_000, 1250, 1250],
    [104, 1000, 10],
    [105, 1000, 11],
    [-105, 1000, -11],
    [-4, 1000, 0],
    [999, 0, 0],
    [999, 10_000, 999],
  ]) {
    test(`of ${commissionBasisPoints} basis points on ${chargedMinor} is ${expectedMinor}`, () => {
      assert.equal(getCommissionMinor({ chargedMinor, commissionBasisPoints }), expectedMinor);
    });
  }

  test("is within half a minor unit of the exact product", () => {
    assertProperty(
      fc.property(sales, (sale) => {
        const exactProduct = BigInt(sale.chargedMinor) * BigInt(sale.commissionBasisPoints);

        const roundingError = BigInt(getCommissionMinor(sale)) * 10_000n - exactProduct;

        assert.ok(roundingError >= -5000n && roundingError <= 5000n);
      }),
    );
  });

  test("is deducted from net card sales, and split cash is left out", () => {
    const settlement = settleStandDay({ groups: GROUPS, commissionBasisPoints: 1000 });

    assertFields(settlement, { commissionMinor: 800, payableMinor: 7200, cashPartMinor: 200 });
  });
});
