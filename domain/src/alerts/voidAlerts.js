import { compact, groupBy, keyBy } from "es-toolkit";
import { omitCompensated } from "./refundAlerts.js";

// A void lowers expected cash, so a drawer balances whether or not the guest got the cash back. A
// typo and a theft book the same movements, and only a second person can tell them apart.

/** A payment that follows a void within this time, on the same card and device, is its re-entry. */
export const REENTRY_WINDOW_MS = 5 * 60_000;

/** A guest could overlook the loss of a smaller share of their top-up. */
const MIN_NOTICEABLE_SHARE = 0.5;

export function isCashVoid({ type, method }) {
  return ["topup_void", "cash_part_void"].includes(type) && method === "cash";
}

function findReentry(cashVoid, payment, cardMovements) {
  const nextPayment = cardMovements.find(
    ({ type, deviceId, sequence }) =>
      type === payment.type && deviceId === payment.deviceId && sequence > payment.sequence,
  );
  if (nextPayment?.dayId !== cashVoid.dayId) return null;
  const delayMs = Date.parse(nextPayment.createdAtDevice) - Date.parse(cashVoid.createdAtDevice);
  return delayMs >= 0 && delayMs <= REENTRY_WINDOW_MS ? nextPayment : null;
}

/** Returns the cash of a top-up, or of a charge's `cash_part`. */
function getPaymentCashMinor(payment, cardMovements) {
  const cashMovement = cardMovements.find(
    ({ id, parentMovementId, method }) =>
      method === "cash" && (parentMovementId ?? id) === payment.id,
  );
  return cashMovement?.amountMinor ?? 0;
}

/** True when the guest took a refund from another cashier, and so accepted the lower balance. */
function isAcceptedByGuest(cashVoid, reentry, cardMovements) {
  if (reentry?.method !== "cash") return false;
  if (1 - reentry.amountMinor / cashVoid.amountMinor < MIN_NOTICEABLE_SHARE) return false;
  const involvedStaffIds = [cashVoid.reportingStaffId, cashVoid.staffId, reentry.staffId];
  return omitCompensated(cardMovements.filter(({ dayId }) => dayId === cashVoid.dayId)).some(
    ({ type, sequence, staffId }) =>
      type === "refund" && sequence > reentry.sequence && !involvedStaffIds.includes(staffId),
  );
}

/** True when the manager who voided `target` also counted its cash, and so had it in hand. */
function isCountedByManager(cashVoid, target, counts) {
  return counts.some(
    ({ dayId, staffId, createdBy, sequence }) =>
      dayId === cashVoid.dayId &&
      staffId === cashVoid.reportingStaffId &&
      createdBy === cashVoid.staffId &&
      sequence > target.sequence,
  );
}

function evaluateStaffVoid(cashVoid, { payment, cardMovements }) {
  const reentry = findReentry(cashVoid, payment, cardMovements);
  const hasSecondPerson = isAcceptedByGuest(cashVoid, reentry, cardMovements);
  return { staffId: cashVoid.reportingStaffId, reentry, hasSecondPerson };
}

function evaluateManagerVoid(cashVoid, { payment, cardMovements, counts }) {
  const reentry = cardMovements.find(
    ({ correctedMovementId }) => correctedMovementId === payment.id,
  );
  const hasSecondPerson = !isCountedByManager(cashVoid, payment, counts);
  return { staffId: cashVoid.staffId, reentry, hasSecondPerson };
}

function toVoidFinding(cashVoid, { movementsById, movementsByCardId, counts }) {
  const target = movementsById[cashVoid.refMovementId];
  const payment = movementsById[target.parentMovementId] ?? target;
  const cardMovements = movementsByCardId[payment.cardId];
  const isManagerVoid = target.deviceId !== cashVoid.deviceId || target.correctedMovementId;
  const evaluateVoid = isManagerVoid ? evaluateManagerVoid : evaluateStaffVoid;
  const { reentry, ...fields } = evaluateVoid(cashVoid, { payment, cardMovements, counts });
  return {
    ...fields,
    type: "cash_voided",
    amountMinor: cashVoid.amountMinor - (reentry ? getPaymentCashMinor(reentry, cardMovements) : 0),
    movementIds: compact([cashVoid, payment, reentry]).map(({ id }) => id),
  };
}

/** Returns one finding, with `hasSecondPerson`, for each void or correction that lowered cash. */
export function listVoidFindings(movements, { isInDay, counts = [] }) {
  const indexes = {
    movementsById: keyBy(movements, ({ id }) => id),
    movementsByCardId: groupBy(movements, ({ cardId }) => cardId),
  };
  return movements
    .filter(isInDay)
    .filter(isCashVoid)
    .map((cashVoid) => toVoidFinding(cashVoid, { ...indexes, counts }))
    .filter(({ amountMinor }) => amountMinor > 0);
}
