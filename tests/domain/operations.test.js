import assert from "node:assert/strict";
import { test } from "node:test";
import { DEVICE_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";
import {
  applyOperationToCard,
  canQueueOperation,
  evaluateOperation,
  getReviewReason,
  listMovements,
  OPERATION_MODULES,
  toTargetMovement,
} from "@naqra/domain/operations";
import { getMissingMinor } from "@naqra/domain/saleItems";
import { buildCard, NIGHT_VENUE } from "./support/testLedger.js";

const TOPUP = { id: "topup", type: "topup", method: "cash", amountMinor: 5000 };
const SPLIT = {
  id: "split",
  type: "charge",
  amountMinor: 2000,
  cashPart: { id: "cash", amountMinor: 500 },
};

function buildContext(operation, { targetOperation, ...cardFields } = {}) {
  return {
    operation,
    target: targetOperation && toTargetMovement(targetOperation),
    card: buildCard(cardFields),
    venue: NIGHT_VENUE,
    businessDate: "2027-01-07",
  };
}

function listAmounts(context) {
  return listMovements(context).map(({ type, method, amountMinor }) => [type, method, amountMinor]);
}

test("a split lists its charge, then its cash part", () => {
  assert.deepEqual(listAmounts(buildContext(SPLIT)), [
    ["charge", "card", 2000],
    ["cash_part", "cash", 500],
  ]);
});

for (const [operationType, movementType] of [
  ["undo", "undo"],
  ["reversal", "reversal"],
  ["cancel", "undo"],
]) {
  test(`the ${operationType} of a split also compensates its cash part`, () => {
    const context = buildContext({ type: operationType }, { targetOperation: SPLIT });

    assert.deepEqual(listAmounts(context), [
      [movementType, "card", 2000],
      ["cash_part_void", "cash", 500],
    ]);
  });
}

test("applyOperationToCard debits only the card part of a split", () => {
  const card = applyOperationToCard(buildContext(SPLIT, { balanceMinor: 2000 }));

  assert.equal(card.balanceMinor, 0);
});

test("applyOperationToCard credits a top-up and extends validUntil", () => {
  const card = applyOperationToCard(buildContext(TOPUP, { balanceMinor: 1000 }));

  assert.deepEqual(
    card,
    buildCard({ balanceMinor: 6000, validUntil: "2027-02-06", isDepositDue: false }),
  );
});

test("evaluateOperation approves an undo on a held card in debt", () => {
  const fields = { targetOperation: SPLIT, status: "hold", balanceMinor: -9000 };

  assert.equal(evaluateOperation(buildContext({ type: "undo" }, fields)), "approved");
});

test("evaluateOperation returns short_balance for the void of a spent top-up", () => {
  const fields = { targetOperation: TOPUP, balanceMinor: 4999 };

  assert.equal(evaluateOperation(buildContext({ type: "topup_void" }, fields)), "short_balance");
});

test("getReviewReason returns negative_balance for the void of a spent top-up", () => {
  const fields = { targetOperation: TOPUP, balanceMinor: 4999 };

  assert.equal(getReviewReason(buildContext({ type: "topup_void" }, fields)), "negative_balance");
});

test("a refund cannot be queued", () => {
  assert.equal(canQueueOperation({ type: "refund" }), false);
});

test("listMovements throws for an unknown operation type", () => {
  assert.throws(() => listMovements(buildContext({ type: "voucher" })), /received voucher/);
});

test("a cancel can compensate each card operation of a stand or an entrance", () => {
  const types = OPERATION_MODULES.filter(
    ({ schema, onlineRoles }) =>
      schema.shape.cardUid && onlineRoles.some((role) => role !== "manager"),
  ).map(({ schema }) => schema.shape.type.value);

  assert.deepEqual(new Set(types), new Set(Object.keys(DEVICE_COMPENSATION_TYPES)));
});

for (const [description, cardFields, expectedMinor] of [
  ["the sale and its tip less the balance", { balanceMinor: 1000 }, 1500],
  ["the tip less the paid balance", { balanceMinor: 5100, promoMinor: 5000 }, 400],
]) {
  test(`getMissingMinor returns ${description}`, () => {
    const operation = { type: "charge", amountMinor: 2000, tipMinor: 500 };

    assert.equal(getMissingMinor(buildContext(operation, cardFields)), expectedMinor);
  });
}
