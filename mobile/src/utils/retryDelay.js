/**
 * Returns an exponential backoff delay between 50% and 100% of
 * `min(maxDelayMs, baseDelayMs * 2 ** (failureCount - 1))`. `failureCount` starts at 1.
 */
export function getRetryDelayMs({ failureCount, baseDelayMs, maxDelayMs, random = Math.random }) {
  const upperBoundMs = Math.min(maxDelayMs, baseDelayMs * 2 ** (failureCount - 1));
  return Math.floor(upperBoundMs * (0.5 + random() / 2));
}
