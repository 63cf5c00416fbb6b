import { z } from "zod";
import { responseIdSchema } from "../../lib/responses.js";

const namedCardSchema = z.object({ uid: z.string(), label: z.string().nullable() });

export const cardRegistrationSchema = z.object({
  createdCount: z.int(),
  duplicateCount: z.int(),
  updatedCount: z.int().optional().describe("Present when updateLabels is true"),
});

export const cardComparisonSchema = z.object({
  registeredCards: z.array(
    namedCardSchema.extend({ id: responseIdSchema, isUnusedSpare: z.boolean() }),
  ),
  sameLabelCards: z.array(namedCardSchema).describe("One other card for each label that is in use"),
});

export const spareDeletionSchema = z.object({
  deletedCount: z.int().describe("Includes the cards that an earlier request deleted"),
});
