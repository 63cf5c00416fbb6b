import { isCardExpired } from "../cardChecks.js";
import { getBalancesAfter, getDraftPromoMinor } from "../cardFunds.js";
import { getAccountChangeMinor, getMovementType } from "../movementTypes.js";
import { isCorrection } from "../operations/topupVoid.js";
import { normalizeText } from "../text.js";
import { getMovementTimeMs, isClockSetBack, selectBookingDay } from "./bookingDay.js";
import { indexMovement } from "./state.js";

/** Returns the time at which hourly totals count the movement. */
function getReportingTime({ occurredAt, receivedAt }, target, { dayId, isDatedByReceipt }) {
  if (target?.dayId === dayId) return target.reportingTime;
  return isDatedByReceipt ? receivedAt : occurredAt;
}

function toStoredText(text) {
  return normalizeText(text ?? "") || null;
}

function hasExpiredBalance(ledger, ledgerCommand, card) {
  const businessDate = ledger.getBusinessDate(getMovementTimeMs(ledgerCommand));
  return card.balanceMinor > 0 && isCardExpired(card, businessDate);
}

/** Appends one movement and applies it to `card`. No other function changes a balance. */
function bookMovement(ledger, ledgerCommand, card, draft) {
  const { id = ledger.createId(), target, correctedTopup } = draft;
  const { operation, device } = ledgerCommand;
  const isTopup = draft.type === "topup";
  const original = target ?? correctedTopup;
  const bookingDay = selectBookingDay(ledger, ledgerCommand, original);
  const occurredAt = new Date(getMovementTimeMs(ledgerCommand)).toISOString();
  const receivedAt = new Date(ledgerCommand.receivedAtMs).toISOString();
  const movement = {
    id,
    venueId: ledger.venue.id,
    dayId: bookingDay.dayId,
    cardId: card.id,
    standId: original?.standId ?? device.standId,
    staffId: correctedTopup?.staffId ?? operation.staffId,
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
    correctedMovementId: isTopup && correctedTopup ? correctedTopup.id : null,
    previousCard: isTopup ? { validUntil: card.validUntil } : null,
    isBalanceRenewal: isTopup && hasExpiredBalance(ledger, ledgerCommand, card),
    isCancel: draft.isCancel ?? false,
    createdAtDevice: operation.createdAtDevice,
    earliestAt: operation.earliestAt ?? null,
    occurredAt,
    receivedAt,
    offline: ledgerCommand.isQueued,
    // A correction restates its target's payment, so it is late exactly when the target is.
    isReceivedAfterClose: (isCorrection(operation) ? original : bookingDay).isReceivedAfterClose,
    isStaffDisabled: ledgerCommand.isQueued && !ledger.staffById.get(operation.staffId).active,
    isClockSetBack: isClockSetBack(ledgerCommand),
    review: draft.reviewReason ? "pending" : "none",
    reviewReason: draft.reviewReason ?? null,
    replacedCardId: draft.replacedCardId ?? null,
    // A void lowers the expected cash of the staff member who recorded the top-up.
    reportingStaffId: original?.staffId ?? operation.staffId,
    reportingTime: getReportingTime({ occurredAt, receivedAt }, original, bookingDay),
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
    const movement = bookMovement(ledger, ledgerCommand, card, { parentMovementId, ...draft });
    if (!isPart) parent = movement;
    movements.push(movement);
  }
  return movements;
}
