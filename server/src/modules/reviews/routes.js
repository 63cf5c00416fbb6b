import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { idSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { codeSchema } from "../../lib/routeOptions.js";
import { reviewGroupSchema } from "./responses.js";
import { acceptReviewGroup, getReviewGroups } from "./service.js";

const acceptanceSchema = z.object({
  standId: idSchema.nullable().describe("Null for every stand"),
  reviewReason: codeSchema,
  type: z.enum(MOVEMENT_TYPES),
  movementCount: z.int().min(1),
  amountMinor: z.int().min(1),
  lastSequence: z.int().min(1),
});

export default async function registerReviewRoutes(app) {
  app.get("/review-groups", {
    config: { roles: ["manager"] },
    schema: { response: { 200: z.object({ reviewGroups: z.array(reviewGroupSchema) }) } },
    async handler({ context, caller }) {
      return { reviewGroups: await getReviewGroups(context, caller) };
    },
  });

  app.post("/review-groups/accept", {
    config: { roles: ["manager"] },
    schema: { body: acceptanceSchema, response: { 200: z.object({ acceptedCount: z.int() }) } },
    handler: ({ context, caller, body }) => acceptReviewGroup(context, caller, body),
  });
}
