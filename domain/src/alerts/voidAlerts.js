import { groupBy, keyBy } from "es-toolkit";

// A void lowers expected cash, so a drawer balances whether or not the guest got the cash back.

/** A payment that follows a void within this time, on the same card and device, is its re-entry. */
export const REENTRY_WINDOW_MS = 5 * 60_000;

/** A re-entry with less cash is taken for a typo, up to this many times for each staff member. */
export const MAX_TYPO_COUNT = 2;

const CASH_VOID_TYPES = ["topup_void", "cash_part_void"];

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

/** Returns null for a manager's void, which needs a reason. */
function toVoidFinding(cashVoid, { movementsById, movementsByCardId }) {
  const target = movementsById[cashVoid.refMovementId];
  if (target.deviceId !== cashVoid.deviceId || target.correctedMovementId) return null;
  const payment = movementsById[target.parentMovementId] ?? target;
  const cardMovements = movementsByCardId[payment.cardId];
  const reentry = findReentry(cashVoid, payment, cardMovements);
  return {
    type: "cash_voided",
    staffId: cashVoid.reportingStaffId,
    amountMinor: cashVoid.amountMinor - (reentry ? getPaymentCashMinor(reentry, cardMovements) : 0),
    movementIds: [cashVoid, payment, reentry].filter(Boolean).map(({ id }) => id),
    hasReentry: reentry !== null,
  };
}

/** Returns one finding for each cash top-up or split that staff voided and did not enter again. */
export function listVoidFindings(movements, { isInDay }) {
  const indexes = {
    movementsById: keyBy(movements, ({ id }) => id),
    movementsByCardId: groupBy(movements, ({ cardId }) => cardId),
  };
  const findings = movements
    .filter(isInDay)
    .filter(({ type, method }) => CASH_VOID_TYPES.includes(type) && method === "cash")
    .map((cashVoid) => toVoidFinding(cashVoid, indexes))
    .filter((finding) => finding?.amountMinor > 0);
  return Object.values(groupBy(findings, ({ staffId }) => staffId)).flatMap((staffFindings) => {
    const typoCount = staffFindings.filter(({ hasReentry }) => hasReentry).length;
    return staffFindings.filter(({ hasReentry }) => !hasReentry || typoCount > MAX_TYPO_COUNT);
  });
}
