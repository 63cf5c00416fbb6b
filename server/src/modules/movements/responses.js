import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { z } from "zod";
import { createPageSchema, responseIdSchema, responseTimeSchema } from "../../lib/responses.js";

const saleItemSchema = z.object({ name: z.string(), amountMinor: z.int(), quantity: z.int() });

export const movementSchema = z.object({
  id: responseIdSchema,
  venueId: responseIdSchema,
  dayId: responseIdSchema,
  cardId: responseIdSchema,
  standId: responseIdSchema.nullable(),
  staffId: responseIdSchema,
  deviceId: responseIdSchema,
  type: z.enum(MOVEMENT_TYPES),
  amountMinor: z.int(),
  balanceChangeMinor: z.int(),
  promoMinor: z.int(),
  method: z.enum(["cash", "terminal", "bank_transfer", "card"]).nullable(),
  slipRef: z.string().nullable(),
  note: z.string().nullable(),
  reason: z.string().nullable(),
  items: z.array(saleItemSchema).nullable(),
  parentMovementId: responseIdSchema.nullable(),
  refMovementId: responseIdSchema.nullable(),
  correctedMovementId: responseIdSchema.nullable(),
  isCancel: z.boolean(),
  createdAtDevice: responseTimeSchema,
  occurredAt: responseTimeSchema,
  receivedAt: responseTimeSchema,
  offline: z.boolean(),
  isReceivedAfterClose: z.boolean(),
  isClockSetBack: z.boolean(),
  isStaffDisabled: z.boolean(),
  review: z.enum(["none", "pending", "accepted", "reversed"]),
  reviewReason: z.string().nullable(),
});

/** A movement with the names that a list shows. */
export const listedMovementSchema = movementSchema.extend({
  standName: z.string().nullable(),
  staffName: z.string(),
  cardName: z.string(),
  cardUid: z.string().optional().describe("Sent to a manager only"),
});

/** Another stand's movement. It is strict, so that an invalid listed movement cannot match it. */
export const redactedMovementSchema = movementSchema
  .pick({ id: true, type: true, amountMinor: true, balanceChangeMinor: true, occurredAt: true })
  .strict();

export const managerMovementSchema = listedMovementSchema.extend({
  cardUid: z.string(),
  deviceNumber: z.int(),
  deviceLabel: z.string(),
  cardBalanceMinor: z.int(),
  cardPromoMinor: z.int(),
  heldDepositMinor: z.int().describe("The deposit of a top-up that its void would cancel"),
  shortfallMinor: z
    .int()
    .describe("The amount by which a card_reissued movement overdrew its card"),
  cardHeldAt: responseTimeSchema.nullable(),
  cardReplacedAt: responseTimeSchema.nullable(),
  cashPartMinor: z.int(),
  tipMinor: z.int(),
  compensationId: responseIdSchema.nullable(),
  isDayOpen: z.boolean(),
  isReversible: z.boolean(),
});

export const movementPageSchema = createPageSchema("movements", managerMovementSchema);
