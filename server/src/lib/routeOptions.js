import { idSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";

export const DEVICE_ROLES = ["stand", "entrance", "manager"];

export const idParamsSchema = z.object({ id: idSchema });

/** Returns the schema of a query parameter that may be absent or empty, as in `?cursor=`. */
export function createOptionalParameter(schema) {
  return z.preprocess((value) => value || undefined, schema.optional()).optional();
}
