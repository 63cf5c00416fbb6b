import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { z } from "zod";
import { responseIdSchema } from "../../lib/responses.js";

export const reviewGroupSchema = z.object({
  standId: responseIdSchema,
  standName: z.string(),
  reviewReason: z.string(),
  type: z.enum(MOVEMENT_TYPES),
  movementCount: z.int(),
  shortfallCount: z.int().describe("The number of its movements with a shortfallMinor above 0"),
  amountMinor: z.int(),
  lastSequence: z.int().describe("The position of the group's newest movement in the ledger"),
});
