import { APPROVED, evaluateDebit } from "../cardChecks.js";
import {
  DEVICE_COMPENSATION_TYPES,
  MANAGER_COMPENSATION_TYPES,
  UNDO_WINDOW_MS,
} from "../movementTypes.js";
import { isDayOpen } from "./bookingDay.js";
import { bookMovement } from "./bookMovement.js";
import { getCurrentCard, recordRefusal } from "./state.js";

export const REQUEST_CANCELLED = "request_cancelled";

// The undo window plus the 10 s for which the undo request may be in transit.
const MAX_TARGET_AGE_MS = UNDO_WINDOW_MS + 10_000;

function isUndoExpired({ operation, receivedAtMs }, target) {
  const deviceDelayMs = Date.parse(operation.createdAtDevice) - Date.parse(target.createdAtDevice);
  const targetAgeMs = receivedAtMs - Date.parse(target.receivedAt);
  return Math.abs(deviceDelayMs) > UNDO_WINDOW_MS || targetAgeMs > MAX_TARGET_AGE_MS;
}

function evaluateOnlineCompensation(ledger, request, { target, card }) {
  const isManager = request.device.role === "manager";
  if (isManager && !isDayOpen(ledger, target.dayId)) return "day_closed";
  if (!isManager && isUndoExpired(request, target)) return "undo_expired";
  if (target.type === "topup") return evaluateDebit({ card, amountMinor: target.amountMinor });
  return APPROVED;
}

function compensateMovement(ledger, request, { target, type, reason }) {
  const card = getCurrentCard(ledger, target.cardId);
  if (ledger.compensatedMovementIds.has(target.id)) {
    return { status: "ignored", code: "already_compensated", card };
  }
  if (!request.isQueued) {
    const outcome = evaluateOnlineCompensation(ledger, request, { target, card });
    if (outcome !== APPROVED) return { status: "rejected", code: outcome, card };
  }

  const leavesNegativeBalance = type === "topup_void" && card.balanceMinor < target.amountMinor;
  const movement = bookMovement(ledger, request, {
    id: request.operation.id,
    type,
    card,
    target,
    reason,
    reviewReason: leavesNegativeBalance ? "negative_balance" : null,
  });
  const cashPart = ledger.cashPartsByChargeId.get(target.id);
  if (cashPart) {
    const id = ledger.createId();
    bookMovement(ledger, request, { id, type: "cash_part_void", card, target: cashPart });
  }
  if (target.review === "pending") {
    target.review = "reversed";
    ledger.changes.reversedReviewIds.push(target.id);
  }
  return { status: "applied", movement, card };
}

/** Applies an `undo`, `reversal` or `topup_void`. */
export function applyCompensation(ledger, request) {
  const { operation, device } = request;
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
  const { type, reason } = operation;
  return compensateMovement(ledger, request, { target, type, reason });
}

/** Applies a `cancel`: its target ends with no net effect, whether or not it has arrived. */
export function applyCancel(ledger, request) {
  const { operation, device } = request;
  const targetId = operation.refMovementId;
  const target = ledger.movementsById.get(targetId);
  const refusal = ledger.refusalsById.get(targetId);
  const targetDeviceId = (target ?? refusal)?.deviceId ?? device.id;
  if (targetDeviceId !== device.id) return { status: "rejected", code: "wrong_device" };

  if (target) {
    const type = DEVICE_COMPENSATION_TYPES[target.type];
    if (!type) return { status: "rejected", code: "not_reversible" };
    return compensateMovement(ledger, request, { target, type, reason: REQUEST_CANCELLED });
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
