import { mapValues, pick, pickBy } from "es-toolkit";
import { computeFingerprint } from "../../lib/sha256.js";

const MAX_DEPTH = 8;
const MAX_OPERATION_BYTES = 4096;
const MAX_SUMMARY_FIELD_LENGTH = 64;
const EXCERPT_LENGTH = 500;
const SUMMARY_FIELDS = [
  "id",
  "type",
  "staffId",
  "createdAtDevice",
  "cardUid",
  "amountMinor",
  "refMovementId",
];

/** Replaces values nested below `depth` with null, so that JSON.stringify cannot overflow. */
function truncateNesting(value, depth) {
  if (typeof value !== "object" || value === null) return value;
  if (depth === 0) return null;
  if (Array.isArray(value)) return value.map((item) => truncateNesting(item, depth - 1));
  return mapValues(value, (item) => truncateNesting(item, depth - 1));
}

/** Returns a copy of an unvalidated operation that is safe to serialize. */
export function limitOperationDepth(operation) {
  return truncateNesting(operation, MAX_DEPTH);
}

function summarizeOperation(operation, json) {
  const fields = pickBy(
    pick(operation, SUMMARY_FIELDS),
    (value) => JSON.stringify(value).length <= MAX_SUMMARY_FIELD_LENGTH,
  );
  return { ...fields, excerpt: json.slice(0, EXCERPT_LENGTH) };
}

/** Returns the `hash` of the whole operation, and its `json` of at most MAX_OPERATION_BYTES. */
export function toStoredOperation(operation) {
  const json = JSON.stringify(operation);
  const isTooLarge = Buffer.byteLength(json) > MAX_OPERATION_BYTES;
  return {
    hash: computeFingerprint(json),
    json: isTooLarge ? JSON.stringify(summarizeOperation(operation, json)) : json,
  };
}
