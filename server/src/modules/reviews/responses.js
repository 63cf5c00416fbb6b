import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { z } from "zod";

export const reviewGroupSchema = z.object({
  standId: z.guid(),
  standName: z.string(),
  reviewReason: z.string(),
  type: z.enum(MOVEMENT_TYPES),
  movementCount: z.int(),
  amountMinor: z.int(),
  lastSequence: z.int().describe("The position of the group's newest movement in the ledger"),
});
