import { z } from "zod";
import {
  amountSchema,
  idSchema,
  noteSchema,
  reasonSchema,
  slipRefSchema,
  timestampSchema,
  uidSchema,
} from "./fields.js";

const commonFields = { id: idSchema, staffId: idSchema, createdAtDevice: timestampSchema };
const cardFields = { cardUid: uidSchema, amountMinor: amountSchema };

/** How a top-up is paid in, or a refund is paid out. */
export const paymentSchema = z
  .object({ method: z.enum(["cash", "terminal"]), slipRef: slipRefSchema.optional() })
  .refine(({ method, slipRef }) => method !== "terminal" || Boolean(slipRef), {
    path: ["slipRef"],
    error: "is required when method is terminal",
  });

export const operationSchema = z.discriminatedUnion("type", [
  z.object({
    ...commonFields,
    ...cardFields,
    type: z.literal("charge"),
    note: noteSchema.optional(),
    cashPart: z.object({ id: idSchema, amountMinor: amountSchema }).nullish(),
  }),
  paymentSchema.safeExtend({ ...commonFields, ...cardFields, type: z.enum(["topup", "refund"]) }),
  z.object({
    ...commonFields,
    type: z.literal("reversal"),
    refMovementId: idSchema,
    reason: reasonSchema,
  }),
  z.object({
    ...commonFields,
    type: z.literal("topup_void"),
    refMovementId: idSchema,
    reason: reasonSchema.nullish(),
  }),
  z.object({ ...commonFields, type: z.enum(["undo", "cancel"]), refMovementId: idSchema }),
]);

/**
 * Returns a string that is equal for two requests exactly when one replays the other.
 * Its hash is stored with each movement, so the field order is part of the stored format.
 */
export function serializeOperation(operation, deviceId) {
  return JSON.stringify([
    deviceId,
    operation.type,
    operation.staffId,
    operation.createdAtDevice,
    operation.cardUid,
    operation.amountMinor,
    operation.method,
    operation.slipRef,
    operation.note,
    operation.cashPart?.id,
    operation.cashPart?.amountMinor,
    operation.refMovementId,
    operation.reason,
  ]);
}
