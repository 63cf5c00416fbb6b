import { getBalancesAfter, getDraftPromoMinor } from "../cardFunds.js";
import { getAccountChangeMinor, getMovementType } from "../movementTypes.js";
import { normalizeText } from "../text.js";
import { getMovementTimeMs, isClockSetBack, selectBookingDay } from "./bookingDay.js";
import { indexMovement } from "./state.js";

/** Returns the time at which hourly totals count the movement. */
function getReportingTime(ledgerCommand, target, { dayId, isDatedByReceipt }) {
  if (target?.dayId === dayId) return target.reportingTime;
  const timeMs = isDatedByReceipt ? ledgerCommand.receivedAtMs : getMovementTimeMs(ledgerCommand);
  return new Date(timeMs).toISOString();
}

function toStoredText(text) {
  return normalizeText(text ?? "") || null;
}

/** Appends one movement and applies it to `card`. No other function changes a balance. */
function bookMovement(ledger, ledgerCommand, card, draft) {
  const { id = ledger.createId(), target } = draft;
  const { operation, device } = ledgerCommand;
  const bookingDay = selectBookingDay(ledger, ledgerCommand, target);
  const movement = {
    id,
    venueId: ledger.venue.id,
    dayId: bookingDay.dayId,
    cardId: card.id,
    standId: target?.standId ?? device.standId,
    staffId: operation.staffId,
    deviceId: device.id,
    type: draft.type,
    amountMinor: draft.amountMinor,
    promoMinor: getDraftPromoMinor(card, draft),
    method: draft.method ?? null,
    slipRef: toStoredText(draft.slipRef),
    note: toStoredText(draft.note),
    reason: toStoredText(draft.reason),
    items: draft.items?.map((item) => ({ ...item, name: normalizeText(item.name) })) ?? null,
    refMovementId: target?.id ?? null,
    parentMovementId: draft.parentMovementId,
    previousCard: draft.type === "topup" ? { validUntil: card.validUntil } : null,
    isCancel: draft.isCancel ?? false,
    createdAtDevice: operation.createdAtDevice,
    occurredAt: new Date(getMovementTimeMs(ledgerCommand)).toISOString(),
    receivedAt: new Date(ledgerCommand.receivedAtMs).toISOString(),
    offline: ledgerCommand.isQueued,
    isReceivedAfterClose: bookingDay.isReceivedAfterClose,
    isClockSetBack: isClockSetBack(ledgerCommand),
    review: draft.reviewReason ? "pending" : "none",
    reviewReason: draft.reviewReason ?? null,
    replacedCardId: draft.replacedCardId ?? null,
    // A void lowers the expected cash of the staff member who recorded the top-up.
    reportingStaffId: target?.staffId ?? operation.staffId,
    reportingTime: getReportingTime(ledgerCommand, target, bookingDay),
    fingerprint: id === operation.id ? ledgerCommand.fingerprint : null,
  };

  indexMovement(ledger, movement);
  ledger.changes.movements.push(movement);
  Object.assign(card, getBalancesAfter(card, draft));
  card.depositMinor += getAccountChangeMinor(movement, "deposits");
  ledger.changes.cards.add(card);
  return movement;
}

/** Books each MovementDraft on `card`. A part belongs to the last draft before it that is no part. */
export function bookMovements(ledger, ledgerCommand, card, drafts) {
  const movements = [];
  let parent = null;
  for (const draft of drafts) {
    const { isPart } = getMovementType(draft.type);
    const parentMovementId = isPart ? parent.id : null;
    const movement = bookMovement(ledger, ledgerCommand, card, { ...draft, parentMovementId });
    if (!isPart) parent = movement;
    movements.push(movement);
  }
  return movements;
}
