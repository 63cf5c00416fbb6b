import { isNotNil } from "es-toolkit";
import { z } from "zod";
import { MAX_AMOUNT_MINOR } from "../amount.js";
import { APPROVED } from "../cardChecks.js";
import { idSchema } from "../schemas/fields.js";
import { compensationRules } from "./shared/compensation.js";
import { createOperationSchema, reasonField } from "./shared/fields.js";

/** A correction records what the guest really paid, so no money changes hands. */
export function isCorrection(operation) {
  return isNotNil(operation.correctedAmountMinor);
}

export const topupVoid = {
  ...compensationRules,
  schema: createOperationSchema("topup_void", {
    refMovementId: idSchema,
    reason: reasonField.nullish(),
    correctedAmountMinor: z.int().min(0).max(MAX_AMOUNT_MINOR).nullish(),
  }),
  onlineRoles: ["entrance", "manager"],
  queuedRoles: ["entrance"],

  /** A correction may leave the card negative, and only an increase has a limit. */
  evaluateOperation(context) {
    const { operation, target, card, venue } = context;
    if (!isCorrection(operation)) return compensationRules.evaluateOperation(context);
    const increaseMinor = operation.correctedAmountMinor - target.amountMinor;
    if (increaseMinor > 0 && venue.isSuspended) return "venue_suspended";
    const isAboveMaximum = card.balanceMinor + increaseMinor > venue.maxBalanceMinor;
    return increaseMinor > 0 && isAboveMaximum ? "max_balance_exceeded" : APPROVED;
  },
};
