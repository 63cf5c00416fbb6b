import assert from "node:assert/strict";
import { groupBy, pick, sumBy } from "es-toolkit";
import { isDepositDue } from "../model/cardRows.js";
import { COVERABLE_CODES } from "../model/replayMovement.js";
import { getSignedAmount, isExpired } from "../model/rules.js";
import { assertAmount } from "./assertAmount.js";

const ROW_FIELDS = [
  "uid",
  "status",
  "termsAnswer",
  "holdReason",
  "balanceMinor",
  "promoMinor",
  "depositMinor",
  "validUntil",
  "returnedAt",
];

function checkCardRows({ cardModel }, { cards, movements }) {
  for (const row of cardModel.rows) {
    const card = cards.find(({ id }) => id === row.id);
    // A replaced row takes no top-up, so no deposit can be due on it.
    const fields = row.status === "replaced" ? ROW_FIELDS : [...ROW_FIELDS, "isDepositDue"];
    assert.deepEqual(pick(card, fields), pick({ ...row, isDepositDue: isDepositDue(row) }, fields));
    const cardMovements = movements.filter(({ cardId }) => cardId === row.id);
    const sumMinor = sumBy(cardMovements, getSignedAmount);
    assertAmount(`The movement sum of ${row.uid}`, sumMinor, row.balanceMinor);
  }
}

function checkReviews({ cardModel }, { movements }) {
  for (const { id, type, review } of movements) {
    const expected = cardModel.bookingsById.get(id)?.review ?? "none";
    assert.ok(
      review === expected,
      `The review of ${type} ${id} is ${review}, expected ${expected}`,
    );
  }
}

/** A guest who gets back more than they paid in has turned free credit or a deposit into cash. */
function checkPayoutsAreReviewed({ cardModel, effectiveOperations, correctedIds }, { movements }) {
  for (const guest of new Set(cardModel.rows.map((row) => row.guest))) {
    const rows = cardModel.rows.filter((row) => row.guest === guest);
    const guestMovements = movements.filter(({ cardId }) => rows.some(({ id }) => id === cardId));
    const isSeenByManager = ({ id, review }) => review !== "none" || correctedIds.has(id);
    if (guestMovements.some(isSeenByManager)) continue;
    const ids = new Set(guestMovements.map(({ id }) => id));
    const payments = effectiveOperations.filter(({ id, method }) => method && ids.has(id));
    const forfeits = guestMovements.filter(({ type }) => type === "deposit_forfeit");
    const excessMinor =
      sumBy(forfeits, ({ amountMinor }) => amountMinor) - sumBy(payments, getSignedAmount);
    assert.ok(excessMinor <= 0, `${rows[0].uid} paid out ${excessMinor} too much without a review`);
  }
}

function listOfflineCharges(submissions) {
  return submissions.filter(
    ({ operation, result }) => operation.type === "charge" && result?.isOffline && result.card,
  );
}

const isCardExpired = ({ operation, result }) =>
  isExpired(result.card, Date.parse(operation.createdAtDevice));

function checkAllowanceOffers({ submissions, settings: { offlineAllowanceMinor } }) {
  for (const submission of listOfflineCharges(submissions)) {
    const { id, amountMinor, cashPart, tipMinor = 0 } = submission.operation;
    const { errorCode, card, isWithinAllowance = false } = submission.result;
    const isEligible =
      offlineAllowanceMinor > 0 &&
      COVERABLE_CODES.includes(errorCode) &&
      !cashPart &&
      card.balanceMinor - amountMinor - tipMinor >= -offlineAllowanceMinor;
    // checkExpiredBalancesAreUnspent covers the lower limit of an expired card.
    if (isEligible && isCardExpired(submission)) continue;
    // No rule says whether the allowance covers a tip on a card with free credit.
    if (isEligible && tipMinor > 0 && card.promoMinor > 0) continue;
    assert.ok(isWithinAllowance === isEligible, `${id} has isWithinAllowance ${isWithinAllowance}`);
  }
}

function checkOfflineCharges({ submissions, settings }) {
  for (const submission of listOfflineCharges(submissions)) {
    const { operation, result, usesAllowance } = submission;
    if (result.errorCode) continue;
    const { status, balanceMinor } = result.card;
    const isPermitted = usesAllowance
      ? ["active", "spare"].includes(status) && balanceMinor >= -settings.offlineAllowanceMinor
      : status === "active" && balanceMinor >= 0 && !isCardExpired(submission);
    assert.ok(isPermitted, `Offline charge ${operation.id} left ${balanceMinor}, status ${status}`);
  }
}

/** Between two syncs of an expired card, one device sells at most the allowance on it. */
function checkExpiredBalancesAreUnspent({ submissions, effectiveOperations, settings }) {
  const charges = listOfflineCharges(submissions)
    .filter(isCardExpired)
    .filter(({ operation }) => effectiveOperations.some(({ id }) => id === operation.id));
  const getKey = ({ device, result }) => `${device.name}, card version ${result.card.version}`;
  for (const [key, group] of Object.entries(groupBy(charges, getKey))) {
    const soldMinor = sumBy(group, ({ operation }) => operation.amountMinor);
    assert.ok(
      soldMinor <= settings.offlineAllowanceMinor,
      `${key}: sold ${soldMinor} when expired`,
    );
  }
}

export const CARD_CHECKS = [
  checkCardRows,
  checkReviews,
  checkPayoutsAreReviewed,
  checkAllowanceOffers,
  checkOfflineCharges,
  checkExpiredBalancesAreUnspent,
];
