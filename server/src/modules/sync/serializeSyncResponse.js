import { getRowUidHash, getRowVersion } from "@naqra/domain/cacheRow";
import { createSerializer } from "../../lib/responses.js";
import { syncResponseSchema } from "./responses.js";

const serializeRow = createSerializer(syncResponseSchema.shape.cards.element);
const serializeOtherFields = createSerializer(syncResponseSchema.omit({ cards: true }));

/** Serializes a cache row once, for every response that includes it. */
export function toSerializedCard(row) {
  return { uidHash: getRowUidHash(row), version: getRowVersion(row), json: serializeRow(row) };
}

/** Returns the JSON of `syncResponseSchema` as a Buffer. `cards` are results of `toSerializedCard`. */
export function serializeSyncResponse({ cards, ...otherFields }) {
  const cardsJson = cards.map(({ json }) => json).join(",");
  const otherFieldsJson = serializeOtherFields(otherFields).slice(1, -1);
  // The cards are ASCII, and take twice as long to encode in one string with Arabic text.
  const parts = ['{"cards":[', cardsJson, `],${otherFieldsJson}}`];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
