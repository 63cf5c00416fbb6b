import assert from "node:assert/strict";
import { test } from "node:test";
import { sumExpectedCash } from "@naqra/domain/dayClosing";
import { sumBalanceChanges, sumDayTotals } from "@naqra/domain/dayTotals";
import { reconcileBalances, RECONCILIATION_SIGN_BY_TERM } from "@naqra/domain/settlement";
import fc from "fast-check";
import { sumBy } from "es-toolkit";
import { histories, runHistory } from "./support/ledgerHistories.js";
import { assertProperty } from "./support/property.js";

function testInvariant(title, assertInvariant) {
  test(`after any history, ${title}`, () => {
    const property = fc.property(histories, (history) => assertInvariant(runHistory(history)));
    assertProperty(property, { numRuns: 150 });
  });
}

function assertUnique(values) {
  assert.deepEqual(values, [...new Set(values)]);
}

/** Sums the applied, uncompensated operations of `type`, without reading any movement. */
function sumEffectiveOperations(submissions, type) {
  const operations = submissions
    .filter(({ status }) => status === "applied")
    .map(({ operation }) => operation);
  const compensatedIds = operations.map((operation) => operation.refMovementId);
  return sumBy(
    operations.filter(
      (operation) => operation.type === type && !compensatedIds.includes(operation.id),
    ),
    (operation) => operation.amountMinor,
  );
}

function sumCashReceived(submissions) {
  return (
    sumEffectiveOperations(submissions, "topup") - sumEffectiveOperations(submissions, "refund")
  );
}

testInvariant("each balance is the signed sum of the card's movements", ({ cards, movements }) => {
  for (const { id, balanceMinor } of cards) {
    assert.equal(balanceMinor, sumBalanceChanges(movements.filter(({ cardId }) => cardId === id)));
  }
});

testInvariant("the cards hold the cash received minus the sales", ({ cards, submissions }) => {
  const totalBalanceMinor = sumBy(cards, (card) => card.balanceMinor);
  const chargedMinor = sumEffectiveOperations(submissions, "charge");

  assert.equal(totalBalanceMinor, sumCashReceived(submissions) - chargedMinor);
});

testInvariant("expected cash plus late cash is the cash received", ({ movements, submissions }) => {
  const { lateCashMinor } = sumDayTotals(movements);

  assert.equal(
    sumExpectedCash({ groups: movements }) + lateCashMinor,
    sumCashReceived(submissions),
  );
});

testInvariant("split cash is that of the splits still in effect", ({ movements, submissions }) => {
  // A generated split has equal card and cash amounts.
  const splitsAndCompensations = submissions.filter(
    ({ operation }) => operation.cashPart || operation.refMovementId,
  );

  const expectedMinor = sumEffectiveOperations(splitsAndCompensations, "charge");
  assert.equal(sumDayTotals(movements).cashPartMinor, expectedMinor);
});

testInvariant("no id is booked twice", ({ movements }) => {
  assertUnique(movements.map(({ id }) => id));
});

testInvariant("no movement is compensated twice", ({ movements }) => {
  assertUnique(movements.map(({ refMovementId }) => refMovementId).filter(Boolean));
});

testInvariant("a part is compensated together with its parent", ({ movements }) => {
  const findCompensation = (id) => movements.find(({ refMovementId }) => refMovementId === id);

  for (const part of movements.filter(({ parentMovementId }) => parentMovementId)) {
    assert.equal(
      findCompensation(part.id)?.parentMovementId,
      findCompensation(part.parentMovementId)?.id,
    );
  }
});

testInvariant("the reconciliation's terms add up to the card balances", ({ cards, movements }) => {
  const reconciliation = reconcileBalances({ closedGroups: movements, openGroups: [] });

  assert.equal(
    sumBy(
      Object.entries(RECONCILIATION_SIGN_BY_TERM),
      ([term, sign]) => sign * reconciliation[term],
    ),
    sumBy(cards, (card) => card.balanceMinor),
  );
});

testInvariant("no movement has entered a closed day", ({ days, movements }) => {
  for (const day of days.filter(({ status }) => status === "closed")) {
    assert.ok(movements.slice(day.movementCountAtClose).every(({ dayId }) => dayId !== day.id));
  }
});

testInvariant("a date has at most one open day", ({ days }) => {
  assertUnique(days.filter(({ status }) => status === "open").map(({ date }) => date));
});

testInvariant("a replaced card holds no balance", ({ cards }) => {
  assert.ok(cards.every((card) => card.status !== "replaced" || card.balanceMinor === 0));
});

testInvariant("each debit that overdrew a card is offline and reviewed", ({ submissions }) => {
  const overdrafts = submissions.filter(
    ({ status, movement, balanceAfterMinor }) =>
      status === "applied" && balanceAfterMinor < 0 && sumBalanceChanges([movement]) < 0,
  );

  assert.ok(overdrafts.every(({ movement }) => movement.offline && movement.review !== "none"));
});
