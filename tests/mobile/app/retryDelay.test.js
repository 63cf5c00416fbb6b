import { getRetryDelayMs } from "../../../mobile/src/utils/retryDelay.js";

const BACKOFF = { baseDelayMs: 1000, maxDelayMs: 10_000 };

test.each([
  [1, 1000],
  [2, 2000],
  [4, 8000],
  [5, 10_000],
  [5000, 10_000],
])("failureCount %i has an upper bound of %i ms", (failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs({ ...BACKOFF, failureCount, random: () => 1 })).toBe(expectedDelayMs);
});

test("jitter reduces the delay by at most half", () => {
  expect(getRetryDelayMs({ ...BACKOFF, failureCount: 2, random: () => 0 })).toBe(1000);
});
