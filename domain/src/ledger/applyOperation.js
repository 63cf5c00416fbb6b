import { APPROVED } from "../cardChecks.js";
import { isOperationTextValid } from "../operations.js";
import { REQUEST_CANCELLED } from "../operations/cancel.js";
import { applyCardOperation } from "./cardOperation.js";
import { applyCancel, applyCompensation } from "./compensation.js";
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

function applyNewOperation(ledger, ledgerCommand) {
  const { operation, isQueued } = ledgerCommand;
  if (!isQueued && !isOperationTextValid(operation)) {
    return { status: "rejected", code: "invalid_input" };
  }
  const outcome = evaluatePermission(ledger, ledgerCommand);
  if (outcome !== APPROVED) return { status: "rejected", code: outcome };
  if (operation.type === "cancel") return applyCancel(ledger, ledgerCommand);
  if (operation.refMovementId) return applyCompensation(ledger, ledgerCommand);
  return applyCardOperation(ledger, ledgerCommand);
}

/**
 * Applies one operation to the ledger state, at most once per id.
 *
 * @param {import("./shapes.js").LedgerCommand} ledgerCommand
 * @returns {import("./shapes.js").LedgerResult}
 */
export function applyOperation(ledger, ledgerCommand) {
  const earlierResult = findEarlierResult(ledger, ledgerCommand);
  if (earlierResult) return earlierResult;

  const result = applyNewOperation(ledger, ledgerCommand);
  if (result.status === "rejected") {
    // Without this record, a delayed copy of a refused operation could be booked later.
    recordRefusal(ledger, {
      id: ledgerCommand.operation.id,
      deviceId: ledgerCommand.device.id,
      fingerprint: ledgerCommand.fingerprint,
      code: result.code,
      isFinal: ledgerCommand.isQueued,
    });
  }
  return result;
}

/**
 * Returns true when the manager must see a queued operation: it was rejected, or it is an ignored
 * compensation other than a cancel, for which cash may have been returned twice.
 */
export function isSyncFailure(operation, result) {
  if (result.status === "rejected") return true;
  return (
    result.status === "ignored" && Boolean(operation.refMovementId) && operation.type !== "cancel"
  );
}
