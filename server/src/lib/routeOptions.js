import { dateSchema, idSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";

export const DEVICE_ROLES = ["stand", "entrance", "manager"];

export const idParamsSchema = z.object({ id: idSchema });

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "must not be before from" });

/** An error code or review reason, such as `short_balance`. */
export const codeSchema = z.string().regex(/^[a-z_]{1,40}$/, "must be a snake_case code");

/** Returns the schema of a query parameter that may be absent or empty, as in `?cursor=`. */
export function createOptionalParameter(schema) {
  return z.preprocess((value) => value || undefined, schema.optional()).optional();
}
