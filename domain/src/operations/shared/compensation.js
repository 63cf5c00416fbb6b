import { z } from "zod";
import { APPROVED, evaluateDebit } from "../../cardChecks.js";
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
  if (balanceChangeMinor >= 0) return APPROVED;
  return evaluateDebit({ card, amountMinor: -balanceChangeMinor });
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
};
