import assert from "node:assert/strict";

/** Unlike `assert.equal`, treats -0 as 0. */
export function assertAmount(subject, actual, expected) {
  assert.ok(actual === expected, `${subject} is ${actual}, expected ${expected}`);
}
