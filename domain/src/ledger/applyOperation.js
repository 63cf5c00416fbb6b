import { APPROVED } from "../cardChecks.js";
import { applyCardOperation } from "./cardOperation.js";
import { applyCancel, applyCompensation, REQUEST_CANCELLED } from "./compensation.js";
import { evaluatePermission } from "./permission.js";
import { getCurrentCard, recordRefusal } from "./state.js";

const ID_CONFLICT = { status: "rejected", code: "id_conflict" };

/** Returns the result that an earlier use of the operation's id dictates, or null. */
function findEarlierResult(ledger, { operation, device, fingerprint, isQueued }) {
  const movement = ledger.movementsById.get(operation.id);
  if (movement) {
    if (movement.fingerprint !== fingerprint) return ID_CONFLICT;
    return { status: "duplicate", movement, card: getCurrentCard(ledger, movement.cardId) };
  }

  const refusal = ledger.refusalsById.get(operation.id);
  if (!refusal) return null;
  if (refusal.code === REQUEST_CANCELLED && refusal.deviceId === device.id) {
    return { status: "ignored", code: REQUEST_CANCELLED };
  }
  if (refusal.fingerprint !== fingerprint) return ID_CONFLICT;
  // The device missed the online refusal and displayed a success, so the operation is booked.
  if (isQueued && !refusal.isFinal) return null;
  return { status: "rejected", code: refusal.code, card: ledger.cardsByUid.get(operation.cardUid) };
}

function applyNewOperation(ledger, request) {
  const outcome = evaluatePermission(ledger, request);
  if (outcome !== APPROVED) return { status: "rejected", code: outcome };
  if (request.operation.type === "cancel") return applyCancel(ledger, request);
  if (request.operation.refMovementId) return applyCompensation(ledger, request);
  return applyCardOperation(ledger, request);
}

/**
 * Applies one operation to the ledger state, at most once per id.
 *
 * @param request.operation a value parsed by `operationSchema`
 * @param request.device `{ id, role, standId, firstBoundAt }`
 * @param request.fingerprint the result of `serializeOperation`, or a hash of it
 * @param request.isQueued true when the operation comes from a device's offline queue
 * @param request.signedInStaffId the staff member of an online request
 * @param request.receivedAtMs the server's time
 * @returns `{ status, movement, card }` with status `applied` or `duplicate`, or
 *   `{ status, code, card }` with status `ignored` or `rejected`
 */
export function applyOperation(ledger, request) {
  const earlierResult = findEarlierResult(ledger, request);
  if (earlierResult) return earlierResult;

  const result = applyNewOperation(ledger, request);
  if (result.status === "rejected") {
    // Without this record, a delayed copy of a refused request could be booked later.
    recordRefusal(ledger, {
      id: request.operation.id,
      deviceId: request.device.id,
      fingerprint: request.fingerprint,
      code: result.code,
      isFinal: request.isQueued,
    });
  }
  return result;
}

/**
 * Returns true when the manager must see a queued operation: it was rejected, or it is an ignored
 * undo or void, for which cash may have been returned twice.
 */
export function isSyncFailure(operation, result) {
  if (result.status === "rejected") return true;
  return result.status === "ignored" && ["undo", "topup_void"].includes(operation.type);
}
