import assert from "node:assert/strict";

/** Asserts that `actual` has each of `expectedFields`, and ignores its other fields. */
export function assertFields(actual, expectedFields) {
  const actualEntries = Object.keys(expectedFields).map((key) => [key, actual[key]]);
  assert.deepEqual(Object.fromEntries(actualEntries), expectedFields);
}
