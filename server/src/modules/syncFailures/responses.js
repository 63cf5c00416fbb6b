import { z } from "zod";
import { createPageSchema, responseIdSchema, responseTimeSchema } from "../../lib/responses.js";

const syncFailureSchema = z.object({
  id: responseIdSchema,
  status: z.enum(["rejected", "ignored"]),
  code: z.string(),
  operation: z.unknown().describe("The operation as it was sent, or a summary of a large one"),
  amountMinor: z.int().nullable(),
  omittedCount: z.int().describe("Later failures of the device that were counted but not stored"),
  receivedAt: responseTimeSchema,
  deviceId: responseIdSchema,
  deviceNumber: z.int(),
  deviceLabel: z.string(),
  standName: z.string().nullable(),
});

export const syncFailurePageSchema = createPageSchema("syncFailures", syncFailureSchema).extend({
  totalCount: z.int(),
});
