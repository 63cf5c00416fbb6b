import { z } from "zod";

// Response schemas check types only. Limits on input belong to request schemas, because a stored
// value must stay readable after a limit changes.

export const responseIdSchema = z.string().meta({ format: "uuid" });

export const responseTimeSchema = z.string().meta({ format: "date-time" });

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe("No content") };

/** Returns the `response` option of a route that sends something other than JSON. */
export function createFileResponse(mediaType) {
  return { 200: { content: { [mediaType]: { schema: z.string() } } } };
}

/** Returns the schema of a page whose rows are under `key`. */
export function createPageSchema(key, rowSchema) {
  return z.object({ [key]: z.array(rowSchema), nextCursor: z.string().nullable() });
}

/**
 * Returns a function that converts a value to JSON with only the fields of `schema`. It throws when
 * a field is missing or has another type, so a null amount is never sent as 0.
 */
export function createSerializer(schema) {
  const compiledSchema = z.compile(schema);
  return (value) => JSON.stringify(compiledSchema.parse(value));
}
