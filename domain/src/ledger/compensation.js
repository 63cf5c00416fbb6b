import { APPROVED } from "../cardChecks.js";
import {
  DEVICE_COMPENSATION_TYPES,
  MANAGER_COMPENSATION_TYPES,
  UNDO_WINDOW_MS,
} from "../movementTypes.js";
import { isUndoExpired } from "../operations.js";
import { REQUEST_CANCELLED } from "../operations/cancel.js";
import { isDayOpen } from "./bookingDay.js";
import { bookOperation } from "./bookOperation.js";
import { rebookTopup } from "./rebookTopup.js";
import { getCurrentCard, listParts, recordRefusal } from "./state.js";
import { getCardChangesAfterVoid } from "./topupVoidEffects.js";

// The undo window plus the 10 s for which the undo's request may be in transit.
const MAX_TARGET_AGE_MS = UNDO_WINDOW_MS + 10_000;

/** A manager compensates while the target's day is open, and a device within the undo window. */
function evaluateDeadline(ledger, { operation, device, receivedAtMs }, target) {
  if (device.role === "manager") return isDayOpen(ledger, target.dayId) ? APPROVED : "day_closed";
  const targetAgeMs = receivedAtMs - Date.parse(target.receivedAt);
  const isExpired = isUndoExpired({ operation, target }) || targetAgeMs > MAX_TARGET_AGE_MS;
  return isExpired ? "undo_expired" : APPROVED;
}

/** A deposit that has been returned or forfeited cannot be voided. */
export function isPartCompensable(part, card) {
  if (part.type !== "deposit") return true;
  return part.cardId === card.id && card.depositMinor >= part.amountMinor;
}

function compensateMovement(ledger, ledgerCommand, target) {
  const card = getCurrentCard(ledger, target.cardId);
  if (ledger.compensatedMovementIds.has(target.id)) {
    return { status: "ignored", code: "already_compensated", card };
  }
  const outcome = ledgerCommand.isQueued
    ? APPROVED
    : evaluateDeadline(ledger, ledgerCommand, target);
  if (outcome !== APPROVED) return { status: "rejected", code: outcome, card };

  const parts = listParts(ledger, target.id).filter((part) => isPartCompensable(part, card));
  const booking = { card, target: { ...target, parts }, validUntil: card.validUntil };
  const result = bookOperation(ledger, ledgerCommand, booking);
  if (result.status !== "applied") return result;

  if (target.type === "topup") Object.assign(card, getCardChangesAfterVoid(ledger, card, target));
  if (ledgerCommand.operation.correctedAmountMinor > 0) rebookTopup(ledger, ledgerCommand, booking);
  if (target.review === "pending") {
    target.review = "reversed";
    ledger.changes.reversedReviewIds.push(target.id);
  }
  return result;
}

/** Applies an operation that compensates the movement in `refMovementId`. */
export function applyCompensation(ledger, ledgerCommand) {
  const { operation, device } = ledgerCommand;
  const isManager = device.role === "manager";
  const compensationTypes = isManager ? MANAGER_COMPENSATION_TYPES : DEVICE_COMPENSATION_TYPES;
  const target = ledger.movementsById.get(operation.refMovementId);

  if (isManager && !operation.reason) return { status: "rejected", code: "reason_required" };
  if (!target) return { status: "rejected", code: "unknown_movement" };
  if (!isManager && target.deviceId !== device.id) {
    return { status: "rejected", code: "wrong_device" };
  }
  if (compensationTypes[target.type] !== operation.type) {
    return { status: "rejected", code: "not_reversible" };
  }
  return compensateMovement(ledger, ledgerCommand, target);
}

/** Applies a `cancel`: its target ends with no net effect, whether or not it has arrived. */
export function applyCancel(ledger, ledgerCommand) {
  const { operation, device } = ledgerCommand;
  const targetId = operation.refMovementId;
  const target = ledger.movementsById.get(targetId);
  const refusal = ledger.refusalsById.get(targetId);
  const targetDeviceId = (target ?? refusal)?.deviceId ?? device.id;
  if (targetDeviceId !== device.id) return { status: "rejected", code: "wrong_device" };

  if (target) {
    if (!DEVICE_COMPENSATION_TYPES[target.type]) {
      return { status: "rejected", code: "not_reversible" };
    }
    return compensateMovement(ledger, ledgerCommand, target);
  }
  if (refusal?.code === REQUEST_CANCELLED) return { status: "duplicate" };
  recordRefusal(ledger, {
    id: targetId,
    deviceId: device.id,
    fingerprint: null,
    code: REQUEST_CANCELLED,
    isFinal: true,
  });
  return { status: "applied" };
}
