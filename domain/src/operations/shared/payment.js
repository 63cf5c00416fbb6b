import { z } from "zod";
import { MAX_AMOUNT_MINOR } from "../../amount.js";
import { normalizeDigits } from "../../digits.js";
import { MAX_SLIP_REF_LENGTH } from "../../limits.js";
import { slipRefSchema } from "../../schemas/fields.js";
import { cardFields, createOperationSchema, createOptionalTextSchema } from "./fields.js";

export const PAYMENT_METHODS = ["cash", "terminal", "bank_transfer"];

const methodSchema = z.enum(PAYMENT_METHODS);

const slipRefField = z
  .string()
  .overwrite(normalizeDigits)
  .pipe(createOptionalTextSchema(MAX_SLIP_REF_LENGTH))
  .nullish();

function requireSlipRef(schema) {
  return schema.refine(({ method, slipRef }) => method === "cash" || Boolean(slipRef), {
    path: ["slipRef"],
    error: "is required unless method is cash",
  });
}

/** How a top-up is paid in, or a refund is paid out. */
export const paymentSchema = requireSlipRef(
  z.object({ method: methodSchema, slipRef: slipRefSchema.optional() }),
);

export function createPaymentOperationSchema(type, otherFields) {
  const fields = {
    ...cardFields,
    method: methodSchema,
    slipRef: slipRefField,
    depositMinor: z.int().min(0).max(MAX_AMOUNT_MINOR).nullish(),
    ...otherFields,
  };
  return requireSlipRef(createOperationSchema(type, fields));
}

/** Returns the payment's own draft, and a part of `depositType` for its `depositMinor`. */
export function listPaymentMovements(operation, depositType) {
  const { id, type, amountMinor, method, slipRef, depositMinor } = operation;
  const movement = { id, type, amountMinor, method, slipRef };
  return depositMinor ? [movement, { type: depositType, amountMinor: depositMinor }] : [movement];
}
