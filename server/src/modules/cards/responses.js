import { HOLD_REASONS } from "@naqra/domain/cardLifecycle";
import { languageSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { createPageSchema, responseIdSchema, responseTimeSchema } from "../../lib/responses.js";
import { listedMovementSchema, redactedMovementSchema } from "../movements/responses.js";

export const cardSchema = z.object({
  id: responseIdSchema,
  venueId: responseIdSchema,
  uid: z.string(),
  uidHash: z.string(),
  label: z.string().nullable(),
  status: z.enum(["spare", "active", "hold", "replaced"]),
  balanceMinor: z.int(),
  promoMinor: z.int(),
  depositMinor: z.int(),
  isDepositDue: z.boolean(),
  holderName: z.string().nullish().describe("Never sent to a stand"),
  holdReason: z.enum(HOLD_REASONS).nullable(),
  returnedAt: responseTimeSchema.nullable(),
  validUntil: z.iso.date().nullable(),
  termsAnswer: z.enum(["none", "accepted", "declined"]),
  termsLang: languageSchema.nullable(),
  termsAt: responseTimeSchema.nullable(),
  replacedBy: responseIdSchema.nullable(),
  version: z.int(),
});

export const cardPageSchema = createPageSchema("cards", cardSchema);

export const cardCountsSchema = z.object({
  active: z.int(),
  expired: z.int(),
  spare: z.int(),
  hold: z.int(),
  replaced: z.int(),
});

const paymentTotalsSchema = z.object({
  cashTopupMinor: z.int(),
  cashRefundMinor: z.int(),
  dayCashRefundMinor: z.int().describe("The part of cashRefundMinor in open days"),
  nonCashMethod: z.enum(["terminal", "bank_transfer"]).nullable(),
});

export const cardLookupSchema = z.object({
  card: cardSchema,
  replacementName: z
    .string()
    .nullable()
    .describe("Names the card of replacedBy, except to a stand"),
  movements: z.array(z.union([listedMovementSchema, redactedMovementSchema])),
  paymentTotals: paymentTotalsSchema.nullable().describe("Null except for an entrance"),
  serverTime: responseTimeSchema,
});

export const cardReturnSchema = z.object({ card: cardSchema, serverTime: responseTimeSchema });

export const cardReplacementSchema = z.object({ card: cardSchema, oldCard: cardSchema });
