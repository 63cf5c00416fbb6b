import { TZDate, tzOffset, tzScan } from "@date-fns/tz";
import { formatLocalDateTime, getBusinessDate, getDayStartHour } from "@naqra/domain/businessDate";

const PAST_TRANSITION_YEARS = 5;
const transitionsByZoneAndYear = new Map();

export function getUtcOffsetMinutes(venue, timeMs) {
  return tzOffset(venue.timeZone, new Date(timeMs));
}

function scanTransitions(venue, year) {
  const start = new Date(Date.UTC(year - PAST_TRANSITION_YEARS, 0));
  const end = new Date(Date.UTC(year + 2, 0));
  const initialOffset = { date: start, offset: getUtcOffsetMinutes(venue, start.getTime()) };
  return [initialOffset, ...tzScan(venue.timeZone, { start, end })].map(({ date, offset }) => ({
    startsAt: date.toISOString(),
    utcOffsetMinutes: offset,
  }));
}

/** Returns the venue's UTC offsets, oldest first, until the end of the year after `timeMs`. */
export function listUtcOffsetTransitions(venue, timeMs) {
  const year = new Date(timeMs).getUTCFullYear();
  const key = `${venue.timeZone} ${year}`;
  if (!transitionsByZoneAndYear.has(key)) {
    transitionsByZoneAndYear.set(key, scanTransitions(venue, year));
  }
  return transitionsByZoneAndYear.get(key);
}

export function getVenueBusinessDate(venue, timeMs) {
  const utcOffsetMinutes = getUtcOffsetMinutes(venue, timeMs);
  const { dayStartHour, previousDayStarts } = venue;
  return getBusinessDate({ timeMs, utcOffsetMinutes, dayStartHour, previousDayStarts });
}

export function getBusinessDateStartMs(venue, businessDate) {
  const [year, month, day] = businessDate.split("-").map(Number);
  const hour = getDayStartHour(venue, businessDate);
  return new TZDate(year, month - 1, day, hour, venue.timeZone).getTime();
}

/** Formats an ISO 8601 timestamp as the venue's local "YYYY-MM-DD HH:mm:ss". */
export function formatVenueTime(venue, timestamp) {
  const timeMs = Date.parse(timestamp);
  return formatLocalDateTime(timeMs, getUtcOffsetMinutes(venue, timeMs));
}
