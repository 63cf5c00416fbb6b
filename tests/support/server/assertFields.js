import assert from "node:assert/strict";

/** Asserts that `actual` has each of `expectedFields`, and ignores its other fields. */
export function assertFields(actual, expectedFields) {
  const actualEntries = Object.keys(expectedFields).map((key) => [key, actual[key]]);
  assert.deepEqual(Object.fromEntries(actualEntries), expectedFields);
}

/** Applies `assertFields` to each of `actualRecords`, and asserts their number. */
export function assertRecords(actualRecords, expectedRecords) {
  assert.equal(actualRecords.length, expectedRecords.length, JSON.stringify(actualRecords));
  expectedRecords.forEach((fields, index) => assertFields(actualRecords[index], fields));
}

export function listIds(records) {
  return records.map(({ id }) => id);
}
