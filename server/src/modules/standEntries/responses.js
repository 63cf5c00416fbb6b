import { PAYOUT_METHODS, STAND_ENTRY_TYPES } from "@naqra/domain/standAccount";
import { z } from "zod";

export const standEntrySchema = z.object({
  id: z.guid(),
  standId: z.guid(),
  date: z.iso.date(),
  type: z.enum(STAND_ENTRY_TYPES),
  amountMinor: z.int(),
  method: z.enum(PAYOUT_METHODS).nullable(),
  reference: z.string().nullable(),
  reason: z.string().nullable(),
  isFromDayCash: z.boolean(),
  createdAt: z.iso.datetime(),
  createdByName: z.string(),
  isVoided: z.boolean(),
  voidReason: z.string().nullable(),
  voidedAt: z.iso.datetime().nullable(),
  voidedByName: z.string().nullable(),
});
