import assert from "node:assert/strict";
import { test } from "node:test";
import { reconcileBalances } from "@naqra/domain/settlement";
import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { assertRecords } from "../support/server/assertFields.js";
import {
  ACTIONS,
  cardHistories,
  formatDayNumber,
  runCardHistory,
} from "./support/cardHistories.js";
import { getLastValidDay, isDepositDue } from "./support/cardModel.js";
import { assertProperty } from "./support/property.js";

function testInvariant(title, assertInvariant) {
  test(`after any card history, ${title}`, () => {
    assertProperty(
      fc.property(cardHistories, (history) => assertInvariant(runCardHistory(history))),
    );
  });
}

function sumAmounts(movements, types, field = "amountMinor") {
  return sumBy(movements, (movement) => (types.includes(movement.type) ? movement[field] : 0));
}

testInvariant("each step is booked, reviewed or refused as in the model", ({ outcomes }) => {
  assert.deepEqual(
    outcomes.filter(({ actual, expected }) => actual !== expected),
    [],
  );
});

testInvariant("each row has the model's status and funds", ({ cards, rows }) => {
  assertRecords(
    cards,
    rows.map(({ uid, status, paidMinor, freeMinor, depositMinor }) => ({
      uid,
      status,
      balanceMinor: paidMinor + freeMinor,
      promoMinor: freeMinor,
      depositMinor,
    })),
  );
});

testInvariant("each row in use has the model's validUntil and isDepositDue", ({ cards, rows }) => {
  const expectedCards = rows.map((row) => {
    if (row.replacement || row.returnedAtMs) return {};
    const day = getLastValidDay(row);
    return { validUntil: day && formatDayNumber(day), isDepositDue: isDepositDue(row) };
  });

  assertRecords(cards, expectedCards);
});

testInvariant(
  "no free credit or deposit has become cash without a review or a correction",
  ({ cards, movements, outcomes }) => {
    fc.pre(outcomes.every(({ action }) => action !== "correction"));
    fc.pre(movements.every(({ review }) => review === "none"));
    const sumNet = (types, oppositeTypes, field) =>
      sumAmounts(movements, types, field) - sumAmounts(movements, oppositeTypes, field);

    const cashMinor = sumNet(["topup", "refund_void"], ["refund", "topup_void"]);
    const salesMinor = sumNet(["charge"], ["undo", "reversal"]);
    const freeSalesMinor = sumNet(["charge"], ["undo", "reversal"], "promoMinor");
    const tipsMinor = sumNet(["tip"], ["tip_void"]);
    const depositsMinor =
      sumBy(cards, (card) => card.depositMinor) + sumAmounts(movements, ["deposit_forfeit"]);

    assert.ok(cashMinor >= salesMinor - freeSalesMinor + tipsMinor + depositsMinor);
    assert.ok(cards.every(({ balanceMinor, promoMinor }) => balanceMinor >= promoMinor));
  },
);

testInvariant("no charge has spent free credit that was granted after it", ({ movements }) => {
  for (const { occurredAt } of movements.filter(({ type }) => type === "charge")) {
    const earlierMovements = movements.filter((movement) => movement.occurredAt <= occurredAt);
    const compensatedIds = movements.map(({ refMovementId }) => refMovementId);
    const activeMovements = earlierMovements.filter(({ id }) => !compensatedIds.includes(id));

    assert.ok(
      sumAmounts(activeMovements, ["charge"], "promoMinor") <=
        sumAmounts(earlierMovements, ["promo_grant"]),
    );
  }
});

testInvariant("no operation has reached a later guest without a review", ({ outcomes }) => {
  assert.deepEqual(
    outcomes.filter(({ isLaterGuest, actual }) => isLaterGuest && actual !== "reviewed"),
    [],
  );
});

testInvariant("the reconciliation gives the model's balances", ({ rows, movements }) => {
  const terms = reconcileBalances({ closedGroups: movements, openGroups: [] });
  const debitMinor =
    terms.chargedMinor +
    terms.tipMinor +
    terms.depositMinor +
    terms.refundMinor +
    terms.writeOffMinor;

  assert.equal(
    terms.topupMinor + terms.promoMinor - debitMinor,
    sumBy(rows, (row) => row.paidMinor + row.freeMinor),
  );
});

function sampleOutcomes() {
  return fc
    .sample(cardHistories, { seed: 1, numRuns: 100 })
    .flatMap((history) => runCardHistory(history).outcomes);
}

test("the generated card histories include a wrong clock that leaves no evidence", () => {
  assert.ok(sampleOutcomes().some(({ isLaterGuest }) => isLaterGuest));
});

test("the generated card histories book and refuse every action", () => {
  const outcomes = sampleOutcomes();

  for (const outcome of ["booked", "refused"]) {
    const actions = outcomes.filter(({ actual }) => actual === outcome).map(({ action }) => action);
    assert.deepEqual(new Set(actions), new Set(ACTIONS));
  }
});
