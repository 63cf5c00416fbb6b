import { z } from "zod";
import { createPageSchema, responseIdSchema, responseTimeSchema } from "../../lib/responses.js";

const activityEntrySchema = z.object({
  sequence: z.int(),
  action: z.string(),
  details: z.record(z.string(), z.unknown()).describe("The keys depend on action"),
  createdAt: responseTimeSchema,
  staffId: responseIdSchema.nullable(),
  staffName: z.string().nullable(),
});

const staffCorrectionsSchema = z.object({
  date: z.iso.date(),
  staffId: responseIdSchema,
  staffName: z.string(),
  standName: z.string().nullable(),
  salesMinor: z.int().describe("The charges or top-ups that the staff member booked"),
  correctionMinor: z.int(),
  totals: z.array(z.object({ kind: z.string(), count: z.int(), amountMinor: z.int() })),
});

export const activityPageSchema = createPageSchema("entries", activityEntrySchema);
export const correctionPageSchema = createPageSchema("corrections", staffCorrectionsSchema);
