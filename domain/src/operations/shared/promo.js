import { z } from "zod";
import { reasonSchema } from "../../schemas/fields.js";
import { cardFields, createOperationSchema, reasonField } from "./fields.js";

/** Returns the rules that granting and revoking free credit share. */
export function createPromoRules(type) {
  return {
    schema: createOperationSchema(type, { ...cardFields, reason: reasonField }),
    normalizedTextSchema: z.object({ reason: reasonSchema }),
    onlineRoles: ["manager"],
    queuedRoles: [],

    listMovements({ operation: { id, amountMinor, reason } }) {
      return [{ id, type, amountMinor, promoMinor: amountMinor, reason }];
    },
  };
}
