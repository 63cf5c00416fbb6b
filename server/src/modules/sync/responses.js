import { toCacheRow } from "@naqra/domain/cacheRow";
import { mapValues } from "es-toolkit";
import { z } from "zod";
import { responseTimeSchema } from "../../lib/responses.js";
import { cardSchema } from "../cards/responses.js";
import { deviceSchema } from "../devices/responses.js";
import { listedMovementSchema } from "../movements/responses.js";
import { deviceStaffMemberSchema } from "../staff/responses.js";
import { standDaySchema, standSchema } from "../stands/responses.js";
import { venueSchema } from "../venues/responses.js";

const describedCardFields = mapValues(cardSchema.shape, (schema, name) => schema.describe(name));
const cacheRowSchema = z.tuple(toCacheRow(describedCardFields));

const operationResultSchema = z.object({
  id: z.unknown().describe("The operation's id as it was sent, or null"),
  status: z.enum(["applied", "duplicate", "ignored", "rejected"]),
});

const standDayMovementSchema = listedMovementSchema
  .pick({
    id: true,
    type: true,
    items: true,
    note: true,
    refMovementId: true,
    occurredAt: true,
    staffName: true,
    cardName: true,
  })
  .extend({ chargedMinor: z.int(), cashPartMinor: z.int(), tipMinor: z.int() });

const utcOffsetTransitionSchema = z.object({
  startsAt: responseTimeSchema,
  utcOffsetMinutes: z.number(),
});

export const syncResponseSchema = z.object({
  results: z.array(operationResultSchema),
  cards: z.array(cacheRowSchema),
  cardCursor: z.int().nullable(),
  hasMoreCards: z.boolean(),
  venue: venueSchema.optional(),
  stand: standSchema.nullish(),
  staff: z.array(deviceStaffMemberSchema).optional(),
  device: deviceSchema.pick({ number: true, label: true }).optional(),
  utcOffsetTransitions: z.array(utcOffsetTransitionSchema).optional(),
  hasBalancePage: z.boolean().optional(),
  profileHash: z.string(),
  minimumAppVersion: z.string().nullable(),
  standDay: standDaySchema.extend({ movements: z.array(standDayMovementSchema) }).optional(),
  standDayHash: z.string().optional(),
  serverTime: responseTimeSchema,
  utcOffsetMinutes: z.number(),
});
