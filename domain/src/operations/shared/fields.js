import { z } from "zod";
import { MAX_REASON_LENGTH } from "../../limits.js";
import {
  amountSchema,
  createVerbatimTextSchema,
  idSchema,
  timestampSchema,
  uidSchema,
} from "../../schemas/fields.js";

// The fingerprint covers an operation's parsed values, so parsing must give the same values in
// every release: no field has a default, and text is normalized only when its movement is booked.

export function createOperationSchema(type, fields) {
  return z.strictObject({
    id: idSchema,
    type: z.literal(type),
    staffId: idSchema,
    createdAtDevice: timestampSchema,
    earliestAt: timestampSchema.nullish(),
    isClockSetBack: z.boolean().nullish(),
    ...fields,
  });
}

/** An empty string becomes null. */
export function createOptionalTextSchema(maxLength) {
  return createVerbatimTextSchema({ minLength: 0, maxLength })
    .transform((text) => text || null)
    .nullish();
}

export const cardFields = { cardUid: uidSchema, amountMinor: amountSchema };

export const reasonField = createVerbatimTextSchema({ minLength: 3, maxLength: MAX_REASON_LENGTH });
