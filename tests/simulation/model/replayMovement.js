import assert from "node:assert/strict";
import {
  addFunds,
  addPromoChange,
  findRowAtTime,
  getCurrentRow,
  getEarlierPromoMinor,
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

function evaluateCharge(row, { operation: { amountMinor, tipMinor = 0 }, timeMs, earliestTimeMs }) {
  if (row.status !== "active") return CODES_BY_STATUS[row.status];
  if (isExpired(row, timeMs)) return "card_expired";
  const spendableMinor = getPaidMinor(row) + getEarlierPromoMinor(row, earliestTimeMs);
  const isShort = amountMinor + tipMinor > spendableMinor || exceedsPaidBalance(row, -tipMinor);
  return isShort ? "short_balance" : null;
}

function exceedsPaidBalance(row, balanceChangeMinor) {
  return balanceChangeMinor < 0 && getPaidMinor(row) + balanceChangeMinor < 0;
}

function evaluateTopup(row, { operation, settings, isQueued, slipKey }) {
  const isRepeat = (booking) => booking.slipKey === slipKey && !booking.isCompensated;
  if (!isQueued && operation.slipRef && row.bookings.some(isRepeat)) return "duplicate_slip";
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

function getFundChanges(row, { type, amountMinor, depositMinor = 0, tipMinor = 0 }, timeMs) {
  const balanceMinor = getSignedAmount({
    type,
    amountMinor: amountMinor + tipMinor - depositMinor,
  });
  return {
    balanceMinor,
    promoMinor: type === "charge" ? -Math.min(amountMinor, getEarlierPromoMinor(row, timeMs)) : 0,
    depositMinor: type === "refund" ? -depositMinor : depositMinor,
  };
}

function getSlipKey({ type, dayId, method, slipRef, amountMinor }) {
  return [type, dayId, method, slipRef, amountMinor].join();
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

/**
 * Returns the row of the movement's time, or of its `earliestAt` when the server distrusted the
 * device's clock. `checkBookedGuests` compares that choice with the true time.
 */
function findTappedRow(model, movement, operation) {
  const findRow = (timestamp) => findRowAtTime(model, operation.cardUid, Date.parse(timestamp));
  const datedRow = findRow(movement.occurredAt);
  const earliestRow = movement.offline ? findRow(operation.earliestAt) : datedRow;
  const isOnEarliestRow =
    movement.reviewReason === "card_returned" && movement.cardId === getCurrentRow(earliestRow).id;
  const tappedRow = isOnEarliestRow ? earliestRow : datedRow;
  return { tappedRow, isReissued: tappedRow !== earliestRow, isBackdated: tappedRow !== datedRow };
}

function replayCardOperation(model, movement, { operation, submittedAtMs }) {
  const { settings } = model;
  const timeMs = Date.parse(movement.occurredAt);
  const { tappedRow, isReissued, isBackdated } = findTappedRow(model, movement, operation);
  const slipKey = getSlipKey(movement);
  const row = getCurrentRow(tappedRow);
  const earliestTimeMs = movement.offline
    ? Math.min(Date.parse(operation.earliestAt), timeMs)
    : timeMs;
  const context = {
    operation,
    timeMs,
    earliestTimeMs,
    settings,
    isQueued: movement.offline,
    slipKey,
  };
  const code = isReissued
    ? "card_reissued"
    : EVALUATORS_BY_TYPE[operation.type](tappedRow, context);
  assertOutcome(movement, tappedRow.returnedAt ? "card_returned" : code);

  const changes = getFundChanges(row, operation, earliestTimeMs);
  const booking = addBooking(model, movement, {
    row,
    isOtherGuest: tappedRow !== findRowAtTime(model, operation.cardUid, submittedAtMs),
    isBackdated,
    hasLaterPromo:
      operation.type === "charge" && getEarlierPromoMinor(row, timeMs) < row.promoMinor,
    changes,
    timeMs,
    earliestTimeMs,
    slipKey,
    hasTip: operation.tipMinor > 0,
    isBalanceRenewal: operation.type === "topup" && row.balanceMinor > 0 && isExpired(row, timeMs),
  });
  row.bookings.push(booking);
  addPromoChange(row, { timeMs, changeMinor: changes.promoMinor, booking });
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
  // A correction may leave the card negative, and keeps its validity unless it is to 0.
  const isCorrection = model.correctedIds.has(target.id);
  const isRebooked = isCorrection && model.submissionsById.get(target.id).paidMinor > 0;
  const isNegative = !isCorrection && exceedsPaidBalance(row, changes.balanceMinor);
  assertOutcome(movement, isNegative ? "negative_balance" : null);

  Object.assign(target, { isCompensated: true, voidedDepositMinor: -changes.depositMinor });
  if (target.review === "pending") target.review = "reversed";
  if (!isRebooked) restoreValidUntil(row);
  return addBooking(model, movement, { row, changes, skippedDepositMinor });
}

function replayRebookedTopup(model, movement) {
  const target = model.bookingsById.get(movement.correctedMovementId);
  const row = getCurrentRow(target.row);
  const changes = getFundChanges(row, {
    type: "topup",
    amountMinor: model.submissionsById.get(target.id).paidMinor,
    depositMinor: target.voidedDepositMinor,
  });
  const { offline, timeMs } = target;
  const fields = { row, changes, offline, timeMs, slipKey: getSlipKey(movement) };
  const booking = addBooking(model, movement, fields);
  row.bookings.splice(row.bookings.indexOf(target) + 1, 0, booking);
  row.guest.renewals.find((renewal) => renewal.booking === target).booking = booking;
  return booking;
}

/** Accepts each charge that is in review only because it arrived before an earlier top-up. */
function acceptCoveredCharges(row) {
  if (row.status !== "active" || row.returnedAt || row.balanceMinor < 0) return;
  for (const [index, charge] of row.bookings.entries()) {
    if (charge.type !== "charge" || charge.review !== "pending") continue;
    if (!COVERABLE_CODES.includes(charge.reviewReason) || isExpired(row, charge.timeMs)) continue;
    if (getPaidMinor(row) + getEarlierPromoMinor(row, charge.earliestTimeMs) < 0) continue;
    if (charge.hasTip && getPaidMinor(row) < 0) continue;
    const isDelayedTopup = ({ type, offline, isCompensated, timeMs }) =>
      type === "topup" && offline && !isCompensated && timeMs <= charge.timeMs;
    if (row.bookings.slice(index).some(isDelayedTopup)) {
      Object.assign(charge, { review: "accepted", isCovered: true });
    }
  }
}

function replayBooking(model, movement) {
  if (movement.refMovementId) return replayCompensation(model, movement);
  if (movement.correctedMovementId) return replayRebookedTopup(model, movement);
  return replayCardOperation(model, movement, model.submissionsById.get(movement.id));
}

/** Applies a movement with the amounts that the screens showed for it. */
export function replayMovement(model, movement) {
  const { row } = replayBooking(model, movement);
  if (movement.offline && getSignedAmount(movement) > 0) acceptCoveredCharges(row);
}
