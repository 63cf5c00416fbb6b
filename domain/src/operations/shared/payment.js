import { z } from "zod";
import { normalizeDigits } from "../../digits.js";
import { MAX_SLIP_REF_LENGTH } from "../../limits.js";
import { slipRefSchema } from "../../schemas/fields.js";
import { cardFields, createOperationSchema, createOptionalTextSchema } from "./fields.js";

const methodSchema = z.enum(["cash", "terminal"]);

const slipRefField = z
  .string()
  .overwrite(normalizeDigits)
  .pipe(createOptionalTextSchema(MAX_SLIP_REF_LENGTH))
  .nullish();

function requireSlipRef(schema) {
  return schema.refine(({ method, slipRef }) => method === "cash" || Boolean(slipRef), {
    path: ["slipRef"],
    error: "is required when method is terminal",
  });
}

/** How a top-up is paid in, or a refund is paid out. */
export const paymentSchema = requireSlipRef(
  z.object({ method: methodSchema, slipRef: slipRefSchema.optional() }),
);

export function createPaymentOperationSchema(type) {
  const fields = { ...cardFields, method: methodSchema, slipRef: slipRefField };
  return requireSlipRef(createOperationSchema(type, fields));
}

export function toPaymentMovement({ id, type, amountMinor, method, slipRef }) {
  return { id, type, amountMinor, method, slipRef };
}
