import assert from "node:assert/strict";
import {
  addFunds,
  findRowAtTime,
  getCurrentRow,
  isDepositDue,
  renewRow,
  restoreValidUntil,
} from "./cardRows.js";
import { getMaxRefundMinor, getPaidMinor, getSignedAmount, isExpired } from "./rules.js";

const CODES_BY_STATUS = {
  replaced: "card_replaced",
  hold: "card_on_hold",
  spare: "card_not_activated",
  active: null,
};

export const COVERABLE_CODES = ["short_balance", "card_expired", "card_not_activated"];

// Each evaluate function returns the code of the first check that fails, or null.

function evaluateCharge(row, { operation, timeMs }) {
  if (row.status !== "active") return CODES_BY_STATUS[row.status];
  if (isExpired(row, timeMs)) return "card_expired";
  return operation.amountMinor > row.balanceMinor ? "short_balance" : null;
}

function exceedsPaidBalance(row, balanceChangeMinor) {
  return balanceChangeMinor < 0 && getPaidMinor(row) + balanceChangeMinor < 0;
}

function evaluateTopup(row, { operation, settings, isQueued }) {
  const { amountMinor, depositMinor = 0, acceptedTermsLang } = operation;
  const isActivation = row.status === "spare" && acceptedTermsLang;
  if (isQueued && isActivation && row.termsAnswer === "declined") return "terms_declined";
  if (!isActivation && row.status !== "active") return CODES_BY_STATUS[row.status];
  const changeMinor = amountMinor - depositMinor;
  if (row.balanceMinor + changeMinor > settings.maxBalanceMinor) return "max_balance_exceeded";
  if (depositMinor > 0 && !isDepositDue(row)) return "deposit_not_due";
  return exceedsPaidBalance(row, changeMinor) ? "short_balance" : null;
}

function evaluateRefund(row, { operation: { amountMinor, depositMinor = 0 }, timeMs, settings }) {
  if (row.status !== "active") return CODES_BY_STATUS[row.status];
  if (depositMinor > 0 && depositMinor !== row.depositMinor) return "deposit_mismatch";
  const maxMinor = getMaxRefundMinor(row, { depositMinor, timeMs, settings });
  return amountMinor > maxMinor ? "short_balance" : null;
}

const EVALUATORS_BY_TYPE = { charge: evaluateCharge, topup: evaluateTopup, refund: evaluateRefund };

/** An online movement passes every check. A queued one that fails a check is reviewed for it. */
function assertOutcome({ id, type, offline, reviewReason }, code) {
  assert.ok(offline || code === null, `Online ${type} ${id} was booked despite ${code}`);
  assert.ok(reviewReason === code, `${type} ${id} has review ${reviewReason}, expected ${code}`);
}

function getFundChanges(row, { type, amountMinor, depositMinor = 0 }) {
  const balanceMinor = getSignedAmount({ type, amountMinor: amountMinor - depositMinor });
  return {
    balanceMinor,
    promoMinor: type === "charge" ? -Math.min(amountMinor, row.promoMinor) : 0,
    depositMinor: type === "refund" ? -depositMinor : depositMinor,
  };
}

function addBooking(model, movement, fields) {
  const { id, type, offline, cardId, reviewReason } = movement;
  assert.ok(cardId === fields.row.id, `${type} ${id} is booked on the row of another guest`);
  const review = reviewReason ? "pending" : "none";
  const booking = { id, type, offline, review, reviewReason, isCompensated: false, ...fields };
  model.bookingsById.set(id, booking);
  addFunds(booking.row, booking.changes);
  return booking;
}

function replayCardOperation(model, movement, operation) {
  const { settings } = model;
  const timeMs = Date.parse(movement.occurredAt);
  const tappedRow = findRowAtTime(model, operation.cardUid, timeMs);
  const context = { operation, timeMs, settings, isQueued: movement.offline };
  const code = EVALUATORS_BY_TYPE[operation.type](tappedRow, context);
  assertOutcome(movement, tappedRow.returnedAt ? "card_returned" : code);

  const row = getCurrentRow(tappedRow);
  const changes = getFundChanges(row, operation);
  const booking = addBooking(model, movement, { row, changes, timeMs });
  row.bookings.push(booking);
  if (operation.type === "topup") renewRow(row, { timeMs, settings, booking });
  if (operation.acceptedTermsLang && row.status === "spare") {
    Object.assign(row, { status: "active", termsAnswer: "accepted" });
  }
  if (operation.type === "refund" && row.balanceMinor === 0) {
    row.guest.emptyingRefundId = operation.id;
  }
  return booking;
}

function replayCompensation(model, movement) {
  const target = model.bookingsById.get(movement.refMovementId);
  assert.ok(!target.isCompensated, `${target.type} ${target.id} is compensated twice`);
  const row = getCurrentRow(target.row);
  const { balanceMinor, promoMinor, depositMinor } = target.changes;
  // A deposit that was returned or forfeited stays as it is, so the balance pays for it.
  const skippedDepositMinor = depositMinor > target.row.depositMinor ? depositMinor : 0;
  const changes = {
    balanceMinor: -balanceMinor - skippedDepositMinor,
    promoMinor: -promoMinor,
    depositMinor: skippedDepositMinor - depositMinor,
  };
  assertOutcome(
    movement,
    exceedsPaidBalance(row, changes.balanceMinor) ? "negative_balance" : null,
  );

  target.isCompensated = true;
  if (target.review === "pending") target.review = "reversed";
  restoreValidUntil(row);
  return addBooking(model, movement, { row, changes, skippedDepositMinor });
}

/** Accepts each charge that is in review only because it arrived before an earlier top-up. */
function acceptCoveredCharges(row) {
  if (row.status !== "active" || row.returnedAt || row.balanceMinor < 0) return;
  for (const [index, charge] of row.bookings.entries()) {
    if (charge.type !== "charge" || charge.review !== "pending") continue;
    if (!COVERABLE_CODES.includes(charge.reviewReason) || isExpired(row, charge.timeMs)) continue;
    const isDelayedTopup = ({ type, offline, isCompensated, timeMs }) =>
      type === "topup" && offline && !isCompensated && timeMs <= charge.timeMs;
    if (row.bookings.slice(index).some(isDelayedTopup)) {
      Object.assign(charge, { review: "accepted", isCovered: true });
    }
  }
}

/** Applies a compensation, or the `operation` that a device submitted, at its booking. */
export function replayMovement(model, movement, operation) {
  const { row } = movement.refMovementId
    ? replayCompensation(model, movement)
    : replayCardOperation(model, movement, operation);
  if (movement.offline && getSignedAmount(movement) > 0) acceptCoveredCharges(row);
}
