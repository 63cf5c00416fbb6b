import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

// Dates are "YYYY-MM-DD" strings, which sort chronologically. All arithmetic is in UTC, so the
// time zone of the process or device has no effect.

/** `transitions` are `{ startsAt, utcOffsetMinutes }`, oldest first. Undefined before the first. */
export function findUtcOffsetMinutes(transitions, timeMs) {
  return transitions.findLast(({ startsAt }) => Date.parse(startsAt) <= timeMs)?.utcOffsetMinutes;
}

/** Returns the venue's local time as "YYYY-MM-DD HH:mm:ss". */
export function formatLocalDateTime(timeMs, utcOffsetMinutes) {
  const localTime = new Date(timeMs + utcOffsetMinutes * millisecondsInMinute);
  return localTime.toISOString().slice(0, 19).replace("T", " ");
}

/** Returns the venue's local date, or the previous date before `dayStartHour`. */
export function getBusinessDate({ timeMs, utcOffsetMinutes, dayStartHour }) {
  const shiftedTimeMs = timeMs - dayStartHour * millisecondsInHour;
  return formatLocalDateTime(shiftedTimeMs, utcOffsetMinutes).slice(0, 10);
}

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}
