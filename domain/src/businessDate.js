import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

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

/**
 * Returns the hour at which the business date `date` starts. `previousDayStarts` are
 * `{ lastDate, dayStartHour }`, oldest first. `dayStartHour` applies after the last of them.
 */
export function getDayStartHour({ dayStartHour, previousDayStarts = [] }, date) {
  return previousDayStarts.find(({ lastDate }) => date <= lastDate)?.dayStartHour ?? dayStartHour;
}

function getLocalDateAndHour(timeMs, utcOffsetMinutes) {
  const [date, time] = formatLocalDateTime(timeMs, utcOffsetMinutes).split(" ");
  return { date, hour: Number(time.slice(0, 2)) };
}

/** Returns the venue's local date, or the previous date before that date's start hour. */
export function getBusinessDate({ timeMs, utcOffsetMinutes, dayStartHour, previousDayStarts }) {
  const { date, hour } = getLocalDateAndHour(timeMs, utcOffsetMinutes);
  const hasStarted = hour >= getDayStartHour({ dayStartHour, previousDayStarts }, date);
  return hasStarted ? date : addDaysToDate(date, -1);
}

/**
 * Returns the venue's `{ dayStartHour, previousDayStarts }` after a change at `timeMs`. The new hour
 * applies from the first date that has started by neither hour, so no earlier time changes its date.
 */
export function changeDayStartHour(venue, { dayStartHour, timeMs, utcOffsetMinutes }) {
  const { date, hour } = getLocalDateAndHour(timeMs, utcOffsetMinutes);
  const hasStarted = hour >= Math.min(getDayStartHour(venue, date), dayStartHour);
  const lastDate = hasStarted ? date : addDaysToDate(date, -1);
  return {
    dayStartHour,
    previousDayStarts: [
      ...venue.previousDayStarts.filter((dayStart) => dayStart.lastDate < lastDate),
      { lastDate, dayStartHour: getDayStartHour(venue, lastDate) },
    ],
  };
}

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}
