import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { cloneDeep, difference, uniq } from "es-toolkit";
import {
  assertActAttributed,
  assertNothingOwed,
  assertShortagesAttributed,
  compareWorkbook,
} from "./event/checks.js";
import { SMALL_SIZE } from "./event/parameters.js";
import { runEvent } from "./event/runEvent.js";

const REQUIRED_CASES = [
  "bank payment refunded in cash",
  "free credit",
  "lost card replaced",
  "payout by bank transfer",
  "payout from the day's cash",
  "power cut during a submission",
  "sale offline",
  "sale on the offline allowance",
  "sale reversed",
  "sale undone",
  "top-up corrected",
  "top-up offline",
  "top-up undone",
];

const honestOutcome = await runEvent({ seed: 1, size: SMALL_SIZE });
const dishonestOutcome = await runEvent({
  seed: 1,
  size: { ...SMALL_SIZE, dayCount: 2, guestsPerDay: 8 },
  hasDishonestActs: true,
});

describe("a small honest market", () => {
  test("reaches every required case", () => {
    assert.deepEqual(difference(REQUIRED_CASES, honestOutcome.caseNames), []);
  });

  test("has a workbook that agrees with the model", () => {
    assert.deepEqual(compareWorkbook(honestOutcome).differences, []);
  });

  test("owes every stand 0", () => {
    assertNothingOwed(honestOutcome);
  });

  test("passes verify-ledger", () => {
    assert.deepEqual(honestOutcome.ledgerProblems, []);
  });

  test("raises an alert only for the refund of a replacement card and a mistyped slip", () => {
    const alertTypes = uniq(honestOutcome.alerts.map(({ type }) => type)).sort();

    assert.deepEqual(alertTypes, ["refund_after_replacement", "slip_voided"]);
  });
});

describe("the comparison fails when the model has one fils more in", () => {
  const CHANGES = {
    "a drawer": ({ cashDays }) => {
      cashDays[0].drawersByName.get("Cashier 1 (early)").countedMinor += 1;
    },
    "the office's cash": ({ cashDays }) => {
      cashDays[0].office.cashMinor += 1;
    },
    "a bank receipt": ({ bankReceipts }) => {
      bankReceipts[0].amountMinor += 1;
    },
    "a guest's top-up": ({ guests }) => {
      guests[0].receipts[0].changeMinor += 1;
    },
    "a vendor's sale": ({ vendors }) => {
      vendors[0].sales[0].amountMinor += 1;
    },
    "a vendor's payout": ({ vendors }) => {
      vendors[0].payouts[0].amountMinor += 1;
    },
  };

  for (const [name, changeModel] of Object.entries(CHANGES)) {
    test(name, () => {
      const model = cloneDeep(honestOutcome.model);
      changeModel(model);

      const { differences } = compareWorkbook({ ...honestOutcome, model });

      assert.deepEqual(uniq(differences.map(({ expected, actual }) => expected - actual)), [1]);
    });
  }
});

describe("a small market with dishonest cashiers", () => {
  for (const act of dishonestOutcome.acts) {
    test(`names the cashier of ${act.name}`, () => {
      assertActAttributed(dishonestOutcome, act);
    });
  }

  test("shows each stolen amount as a shortage of the thief's drawer alone", () => {
    assertShortagesAttributed(dishonestOutcome);
  });

  test("passes verify-ledger", () => {
    assert.deepEqual(dishonestOutcome.ledgerProblems, []);
  });
});
