import { z } from "zod";
import { APPROVED, evaluatePaidDebit } from "../../cardChecks.js";
import { getMovementType } from "../../movementTypes.js";
import { reasonSchema } from "../../schemas/fields.js";

function toCompensation(target, type) {
  return { type, target, amountMinor: target.amountMinor, method: target.method };
}

/** Returns the compensation of `target`, which takes `fields`, and one for each of its parts. */
export function listCompensations(target, { type, ...fields }) {
  return [
    { ...toCompensation(target, type), ...fields },
    ...target.parts.map((part) =>
      toCompensation(part, getMovementType(part.type).compensatedBy.parent),
    ),
  ];
}

/** A compensation ignores the card's status and expiry, and a credit is never refused. */
function evaluateOperation({ card, balanceChangeMinor }) {
  return evaluatePaidDebit({ card, amountMinor: -balanceChangeMinor });
}

/** The rules of an operation that books its own type against the movement in `refMovementId`. */
export const compensationRules = {
  normalizedTextSchema: z.object({ reason: reasonSchema.nullish() }),
  evaluateOperation,

  evaluateQueuedOperation(context) {
    return evaluateOperation(context) === APPROVED ? APPROVED : "negative_balance";
  },

  listMovements({ operation: { id, type, reason }, target }) {
    return listCompensations(target, { id, type, reason });
  },

  // After a void, the ledger corrects `isDepositDue` from the card's history, which a device lacks.
  getCardChanges({ target }) {
    const partTypes = target.parts.map(({ type }) => type);
    if (partTypes.includes("deposit")) return { isDepositDue: true };
    return partTypes.includes("deposit_return") ? { isDepositDue: false } : {};
  },
};
