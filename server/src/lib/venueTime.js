import { tzOffset } from "@date-fns/tz";
import { formatLocalDateTime, getBusinessDate } from "@naqra/domain/businessDate";

export function getUtcOffsetMinutes(venue, timeMs) {
  return tzOffset(venue.timeZone, new Date(timeMs));
}

export function getVenueBusinessDate(venue, timeMs) {
  const utcOffsetMinutes = getUtcOffsetMinutes(venue, timeMs);
  return getBusinessDate({ timeMs, utcOffsetMinutes, dayStartHour: venue.dayStartHour });
}

/** Formats an ISO 8601 timestamp as the venue's local "YYYY-MM-DD HH:mm:ss". */
export function formatVenueTime(venue, timestamp) {
  const timeMs = Date.parse(timestamp);
  return formatLocalDateTime(timeMs, getUtcOffsetMinutes(venue, timeMs));
}
