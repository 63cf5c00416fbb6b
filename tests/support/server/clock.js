/** 15:00 in Asia/Amman and 14:00 in Asia/Hebron. */
export const START_TIME = "2027-01-07T12:00:00.000Z";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a clock for `buildApp` that moves only when a test moves it. */
export function createFakeClock() {
  let timeMs = Date.parse(START_TIME);
  return {
    now: () => timeMs,
    getTimestamp: () => new Date(timeMs).toISOString(),
    setTime(timestamp) {
      timeMs = new Date(timestamp).getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
