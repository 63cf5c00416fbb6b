import { standKindSchema } from "@naqra/domain/schemas/venue";
import { z } from "zod";
import { responseIdSchema, responseTimeSchema } from "../../lib/responses.js";
import { listedMovementSchema } from "../movements/responses.js";
import { staffMemberSchema } from "../staff/responses.js";

const standFieldsSchema = z.object({
  id: responseIdSchema,
  venueId: responseIdSchema,
  name: z.string(),
  kind: standKindSchema,
  commissionBasisPoints: z.int(),
  archived: z.boolean(),
  createdAt: responseTimeSchema,
});

export const listedStandSchema = standFieldsSchema.extend({
  displayName: z.string().describe("name, with a number when another stand has the same name"),
});

export const standSchema = standFieldsSchema.extend({
  prices: z.array(z.object({ name: z.string(), amountMinor: z.int() })),
  pricesVersion: z.int(),
});

export const standListSchema = z.object({ stands: z.array(listedStandSchema) });
export const createdStandSchema = z.object({ stand: standSchema, staffMember: staffMemberSchema });

export const salesTotalsSchema = z.object({
  chargedMinor: z.int(),
  chargeCount: z.int(),
  cashPartMinor: z.int(),
  tipMinor: z.int(),
});

export const standTotalsSchema = salesTotalsSchema.extend({
  id: responseIdSchema,
  name: z.string(),
  displayName: z.string(),
});

export const standDaySchema = salesTotalsSchema.extend({
  businessDate: z.iso.date(),
  movements: z.array(listedMovementSchema),
});
