import { z } from "zod";
import { createPageSchema } from "../../lib/responses.js";

const syncFailureSchema = z.object({
  id: z.guid(),
  status: z.enum(["rejected", "ignored"]),
  code: z.string(),
  operation: z.unknown().describe("The operation as it was sent, or a summary of a large one"),
  amountMinor: z.int().nullable(),
  omittedCount: z.int().describe("Later failures of the device that were counted but not stored"),
  receivedAt: z.iso.datetime(),
  deviceId: z.guid(),
  deviceNumber: z.int(),
  deviceLabel: z.string(),
  standName: z.string().nullable(),
});

export const syncFailurePageSchema = createPageSchema("syncFailures", syncFailureSchema).extend({
  totalCount: z.int(),
});
