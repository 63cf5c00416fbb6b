import { compact, groupBy, keyBy } from "es-toolkit";
import { getShiftDifferenceMinor, listPaymentShifts } from "../drawers.js";
import { isSplitCash } from "../lateCash.js";
import { getMovementType, MOVEMENT_TYPES } from "../movementTypes.js";
import { omitCompensated } from "./refundAlerts.js";

// A void lowers expected cash, so a drawer balances whether or not the guest got the cash back. A
// voided slip hides cash too, once another guest's cash is recorded in its place. A typo and a
// theft book the same movements, and only a second person can tell them apart.

/**
 * A payment that follows a void within this time, on the same card and device, is its re-entry.
 * The SQL function `follows_own_topup` repeats the value.
 */
export const REENTRY_WINDOW_MS = 5 * 60_000;

/** A guest could overlook a re-entry above this share of their payment. */
const MAX_NOTICEABLE_REENTRY_SHARE = 0.5;

/** The compensations that return a payment to the guest. */
export const PAYMENT_VOID_TYPES = MOVEMENT_TYPES.filter((type) => {
  const { isCompensation, to } = getMovementType(type);
  return isCompensation && to === "tender";
});

function isPaymentVoid({ type }) {
  return PAYMENT_VOID_TYPES.includes(type);
}

export function isCashVoid(movement) {
  return isPaymentVoid(movement) && movement.method === "cash";
}

/** Staff void only on the payment's own device, and a correction books its top-up on a manager's. */
function isManagerVoid(paymentVoid, payment) {
  return payment.deviceId !== paymentVoid.deviceId || Boolean(payment.correctedMovementId);
}

function findReentry(paymentVoid, payment, cardMovements) {
  const nextPayment = cardMovements.find(
    ({ type, deviceId, sequence }) =>
      type === payment.type && deviceId === payment.deviceId && sequence > payment.sequence,
  );
  if (nextPayment?.dayId !== paymentVoid.dayId) return null;
  const delayMs = Date.parse(nextPayment.createdAtDevice) - Date.parse(paymentVoid.createdAtDevice);
  return delayMs >= 0 && delayMs <= REENTRY_WINDOW_MS ? nextPayment : null;
}

/** Any method makes up for a voided slip. Only a cash top-up or `cash_part` makes up for cash. */
function getReenteredMinor(paymentVoid, reentry, cardMovements) {
  if (!reentry) return 0;
  if (!isCashVoid(paymentVoid)) return reentry.amountMinor;
  const cashMovement = cardMovements.find(
    ({ id, parentMovementId, method }) =>
      method === "cash" && (parentMovementId ?? id) === reentry.id,
  );
  return cashMovement?.amountMinor ?? 0;
}

/** True when the guest took a refund from another cashier, and so accepted the lower balance. */
function isAcceptedByGuest(paymentVoid, reentry, cardMovements) {
  if (reentry?.method !== paymentVoid.method) return false;
  if (reentry.amountMinor > paymentVoid.amountMinor * MAX_NOTICEABLE_REENTRY_SHARE) return false;
  const involvedStaffIds = [paymentVoid.reportingStaffId, paymentVoid.staffId, reentry.staffId];
  return omitCompensated(cardMovements.filter(({ dayId }) => dayId === paymentVoid.dayId)).some(
    ({ type, sequence, staffId }) =>
      type === "refund" && sequence > reentry.sequence && !involvedStaffIds.includes(staffId),
  );
}

/** A close with a count covers the shifts that have none, other than their split cash. */
function isCountedAtOwnClose(cashVoid, days) {
  const day = days.find(({ id }) => id === cashVoid.dayId);
  if (day?.closedBy !== cashVoid.staffId) return false;
  return day.cashCountedMinor !== null && !isSplitCash(cashVoid);
}

/**
 * Returns how much of a manager's void can be unconfirmed: all of it when that manager had the cash
 * in hand, and otherwise the surplus of the counts that can hold the payment.
 */
function getManagerVoidLimitMinor(paymentVoid, payment, { movementsById, drawers, days }) {
  if (!isCashVoid(paymentVoid)) return 0;
  const shifts = listPaymentShifts(payment, { drawers, movementsById });
  const isCountedByManager =
    shifts.length > 0
      ? shifts[0].counts.some(({ createdBy }) => createdBy === paymentVoid.staffId)
      : isCountedAtOwnClose(paymentVoid, days);
  return isCountedByManager ? Infinity : Math.max(0, ...shifts.map(getShiftDifferenceMinor));
}

function evaluateStaffVoid(paymentVoid, payment, { movementsByCardId }) {
  const cardMovements = movementsByCardId[payment.cardId];
  const reentry = findReentry(paymentVoid, payment, cardMovements);
  return {
    staffId: paymentVoid.reportingStaffId,
    reentry,
    reenteredMinor: getReenteredMinor(paymentVoid, reentry, cardMovements),
    unconfirmedLimitMinor: isAcceptedByGuest(paymentVoid, reentry, cardMovements) ? 0 : Infinity,
  };
}

/** A correction books its top-up on the card of its void, which can be a replacement. */
function evaluateManagerVoid(paymentVoid, payment, context) {
  const reentry = context.movementsByCardId[paymentVoid.cardId].find(
    ({ correctedMovementId }) => correctedMovementId === payment.id,
  );
  return {
    staffId: paymentVoid.staffId,
    reentry,
    reenteredMinor: reentry?.amountMinor ?? 0,
    unconfirmedLimitMinor: getManagerVoidLimitMinor(paymentVoid, payment, context),
  };
}

function toVoidFinding(paymentVoid, context) {
  const target = context.movementsById[paymentVoid.refMovementId];
  const payment = context.movementsById[target.parentMovementId] ?? target;
  const evaluateVoid = isManagerVoid(paymentVoid, payment)
    ? evaluateManagerVoid
    : evaluateStaffVoid;
  const { staffId, reentry, reenteredMinor, unconfirmedLimitMinor } = evaluateVoid(
    paymentVoid,
    payment,
    context,
  );
  const amountMinor = paymentVoid.amountMinor - reenteredMinor;
  return {
    staffId,
    type: isCashVoid(paymentVoid) ? "cash_voided" : "slip_voided",
    amountMinor,
    unconfirmedMinor: Math.min(amountMinor, unconfirmedLimitMinor),
    movementIds: compact([paymentVoid, payment, reentry]).map(({ id }) => id),
  };
}

/**
 * Returns one finding for each void or correction that lowered a payment. `unconfirmedMinor` is the
 * part of its amount that no second person confirms.
 */
export function listVoidFindings(movements, { isInDay, drawers = [], days = [] }) {
  const context = {
    movementsById: keyBy(movements, ({ id }) => id),
    movementsByCardId: groupBy(movements, ({ cardId }) => cardId),
    drawers,
    days,
  };
  return movements
    .filter(isInDay)
    .filter(isPaymentVoid)
    .map((paymentVoid) => toVoidFinding(paymentVoid, context))
    .filter(({ amountMinor }) => amountMinor > 0);
}
