import { PAYOUT_METHODS, STAND_ENTRY_TYPES } from "@naqra/domain/standAccount";
import { z } from "zod";
import { responseIdSchema, responseTimeSchema } from "../../lib/responses.js";

export const standEntrySchema = z.object({
  id: responseIdSchema,
  standId: responseIdSchema,
  date: z.iso.date(),
  type: z.enum(STAND_ENTRY_TYPES),
  amountMinor: z.int(),
  method: z.enum(PAYOUT_METHODS).nullable(),
  reference: z.string().nullable(),
  reason: z.string().nullable(),
  isFromDayCash: z.boolean(),
  createdAt: responseTimeSchema,
  createdByName: z.string(),
  isVoided: z.boolean(),
  voidReason: z.string().nullable(),
  voidedAt: responseTimeSchema.nullable(),
  voidedByName: z.string().nullable(),
});
