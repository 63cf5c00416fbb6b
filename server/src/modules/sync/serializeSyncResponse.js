import { memoize } from "es-toolkit";
import { createSerializer } from "../../lib/responses.js";
import { syncResponseSchema } from "./responses.js";

const serializeOtherFields = createSerializer(syncResponseSchema.omit({ cards: true }));

// The card change cache gives every device the same row objects, so each is serialized once.
const serializeRow = memoize(createSerializer(syncResponseSchema.shape.cards.element), {
  cache: new WeakMap(),
});

/** Returns the JSON that `createSerializer(syncResponseSchema)` would, with `cards` first. */
export function serializeSyncResponse(response) {
  const rowsJson = response.cards.map((row) => serializeRow(row)).join(",");
  const otherFieldsJson = serializeOtherFields(response).slice(1, -1);
  return `{"cards":[${rowsJson}],${otherFieldsJson}}`;
}
