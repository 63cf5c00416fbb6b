import { addDaysToDate } from "@naqra/domain/businessDate";
import { getUtcOffsetMinutes, getVenueBusinessDate } from "@naqra/server/lib/venueTime";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const TRADING_DURATION_MS = 7 * HOUR_MS;

function getLocalHourMs(venue, date, hour) {
  const utcHourMs = Date.parse(date) + hour * HOUR_MS;
  return utcHourMs - getUtcOffsetMinutes(venue, utcHourMs) * MINUTE_MS;
}

/** Returns the opening hours of the business date `daysAgo` days before the current one. */
export function getPastPeriod({ venue, profile, nowMs }, daysAgo) {
  const date = addDaysToDate(getVenueBusinessDate(venue, nowMs), -daysAgo);
  const startMs = getLocalHourMs(venue, date, profile.openingHour);
  return { startMs, endMs: startMs + TRADING_DURATION_MS };
}

/** Ends at `nowMs` regardless of the opening hours, and stays within the current business date. */
export function getCurrentPeriod({ venue, nowMs }) {
  const dayStartMs = getLocalHourMs(venue, getVenueBusinessDate(venue, nowMs), venue.dayStartHour);
  return { startMs: Math.max(dayStartMs, nowMs - TRADING_DURATION_MS), endMs: nowMs };
}
