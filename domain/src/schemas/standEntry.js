import { z } from "zod";
import { PAYOUT_METHODS } from "../standAccount.js";
import { newCashEntrySchema } from "./cash.js";
import { idSchema, reasonSchema, slipRefSchema } from "./fields.js";

/** The most stands that one request can archive or give a fee. */
export const MAX_SELECTED_STAND_COUNT = 500;

// A payout can be booked as a cash entry too, so it has the same limit.
const commonFields = { id: idSchema, amountMinor: newCashEntrySchema.shape.amountMinor };

export const adjustmentSchema = z.object({
  ...commonFields,
  type: z.enum(["fee", "credit"]),
  reason: reasonSchema,
});

export const payoutSchema = z
  .object({
    ...commonFields,
    type: z.literal("payout"),
    method: z.enum(PAYOUT_METHODS),
    expectedOwedMinor: z.int(),
    reference: slipRefSchema.default(null),
    isFromDayCash: z.boolean().default(false),
  })
  .refine(({ method, isFromDayCash }) => method === "cash" || !isFromDayCash, {
    path: ["isFromDayCash"],
    error: "must be false unless method is cash",
  });

export const newStandEntrySchema = z.discriminatedUnion("type", [payoutSchema, adjustmentSchema]);

export const newStandFeesSchema = adjustmentSchema
  .pick({ amountMinor: true, reason: true })
  .extend({
    entries: z
      .array(z.object({ id: idSchema, standId: idSchema }))
      .min(1)
      .max(MAX_SELECTED_STAND_COUNT),
  });
