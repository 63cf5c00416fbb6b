import { compact, groupBy, keyBy } from "es-toolkit";
import { isSplitCash } from "../lateCash.js";
import { getMovementType, MOVEMENT_TYPES } from "../movementTypes.js";
import { omitCompensated } from "./refundAlerts.js";

// A void lowers expected cash, so a drawer balances whether or not the guest got the cash back. A
// voided slip hides cash too, once another guest's cash is recorded in its place. A typo and a
// theft book the same movements, and only a second person can tell them apart.

/** A payment that follows a void within this time, on the same card and device, is its re-entry. */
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

/**
 * True when the manager who voided `payment` also counted its cash, and so had it in hand. The
 * close counts the cash of a shift that has no count, other than split cash.
 */
function isCountedByManager(cashVoid, payment, { counts, days }) {
  const drawerCounts = counts.filter(
    ({ dayId, staffId, sequence }) =>
      dayId === cashVoid.dayId &&
      staffId === cashVoid.reportingStaffId &&
      sequence > payment.sequence,
  );
  if (drawerCounts.length > 0 || isSplitCash(cashVoid)) {
    return drawerCounts.some(({ createdBy }) => createdBy === cashVoid.staffId);
  }
  return days.some(({ id, closedBy }) => id === cashVoid.dayId && closedBy === cashVoid.staffId);
}

function evaluateStaffVoid(paymentVoid, { payment, cardMovements }) {
  const reentry = findReentry(paymentVoid, payment, cardMovements);
  const hasSecondPerson = isAcceptedByGuest(paymentVoid, reentry, cardMovements);
  return { staffId: paymentVoid.reportingStaffId, reentry, hasSecondPerson };
}

function evaluateManagerVoid(paymentVoid, { payment, cardMovements, countRecords }) {
  const reentry = cardMovements.find(
    ({ correctedMovementId }) => correctedMovementId === payment.id,
  );
  const hasHeldCash =
    isCashVoid(paymentVoid) && isCountedByManager(paymentVoid, payment, countRecords);
  return { staffId: paymentVoid.staffId, reentry, hasSecondPerson: !hasHeldCash };
}

function toVoidFinding(paymentVoid, { movementsById, movementsByCardId, countRecords }) {
  const target = movementsById[paymentVoid.refMovementId];
  const payment = movementsById[target.parentMovementId] ?? target;
  const cardMovements = movementsByCardId[payment.cardId];
  const evaluateVoid = isManagerVoid(paymentVoid, payment)
    ? evaluateManagerVoid
    : evaluateStaffVoid;
  const { reentry, ...fields } = evaluateVoid(paymentVoid, {
    payment,
    cardMovements,
    countRecords,
  });
  return {
    ...fields,
    type: isCashVoid(paymentVoid) ? "cash_voided" : "slip_voided",
    amountMinor: paymentVoid.amountMinor - getReenteredMinor(paymentVoid, reentry, cardMovements),
    movementIds: compact([paymentVoid, payment, reentry]).map(({ id }) => id),
  };
}

/** Returns one finding, with `hasSecondPerson`, for each void or correction that lowered a payment. */
export function listVoidFindings(movements, { isInDay, counts = [], days = [] }) {
  const indexes = {
    movementsById: keyBy(movements, ({ id }) => id),
    movementsByCardId: groupBy(movements, ({ cardId }) => cardId),
  };
  return movements
    .filter(isInDay)
    .filter(isPaymentVoid)
    .map((paymentVoid) =>
      toVoidFinding(paymentVoid, { ...indexes, countRecords: { counts, days } }),
    )
    .filter(({ amountMinor }) => amountMinor > 0);
}
