import { getBalanceChangeMinor } from "../movementTypes.js";
import { getMovementTimeMs, selectBookingDay } from "./bookingDay.js";
import { indexMovement } from "./state.js";

/** Returns the time at which hourly totals count the movement. */
function getReportingTime({ request, target, dayId, isReceivedAfterClose }) {
  if (target?.dayId === dayId) return target.reportingTime;
  const timeMs = isReceivedAfterClose ? request.receivedAtMs : getMovementTimeMs(request);
  return new Date(timeMs).toISOString();
}

/**
 * Appends one movement and applies it to `card`. No other function changes a balance.
 * A movement that compensates `target` takes the target's amount, method and stand.
 */
export function bookMovement(ledger, request, { id, type, card, target, ...fields }) {
  const { operation, device } = request;
  const { dayId, isReceivedAfterClose } = selectBookingDay(ledger, request, target);
  const movement = {
    id,
    venueId: ledger.venue.id,
    dayId,
    cardId: card.id,
    standId: target?.standId ?? device.standId,
    staffId: operation.staffId,
    deviceId: device.id,
    type,
    amountMinor: target?.amountMinor ?? fields.amountMinor,
    method: target?.method ?? fields.method ?? null,
    slipRef: fields.slipRef ?? null,
    note: fields.note ?? null,
    reason: fields.reason ?? null,
    refMovementId: target?.id ?? fields.refMovementId ?? null,
    createdAtDevice: operation.createdAtDevice,
    occurredAt: new Date(getMovementTimeMs(request)).toISOString(),
    receivedAt: new Date(request.receivedAtMs).toISOString(),
    offline: request.isQueued,
    isReceivedAfterClose,
    review: fields.reviewReason ? "pending" : "none",
    reviewReason: fields.reviewReason ?? null,
    // A void lowers the expected cash of the staff member who recorded the top-up.
    reportingStaffId: target?.staffId ?? operation.staffId,
    reportingTime: getReportingTime({ request, target, dayId, isReceivedAfterClose }),
    fingerprint: id === operation.id ? request.fingerprint : null,
  };

  indexMovement(ledger, movement);
  ledger.changes.movements.push(movement);
  card.balanceMinor += getBalanceChangeMinor(movement);
  ledger.changes.cards.add(card);
  return movement;
}
