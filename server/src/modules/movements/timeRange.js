import { addDaysToDate } from "@naqra/domain/businessDate";
import { ApiError } from "../../errors.js";
import { getBusinessDateStartMs } from "../../lib/venueTime.js";
import { findVenue } from "../venues/repository.js";

function isTimestamp(bound) {
  return bound.includes("T");
}

function getStartTime(venue, from) {
  return new Date(isTimestamp(from) ? from : getBusinessDateStartMs(venue, from));
}

function getEndTime(venue, to) {
  return new Date(isTimestamp(to) ? to : getBusinessDateStartMs(venue, addDaysToDate(to, 1)) - 1);
}

/** `from` and `to` are optional and inclusive. Each is a timestamp or a business date. */
export async function resolveTimeRange(database, venueId, { from, to }) {
  if (!from && !to) return {};
  const venue = await findVenue(database, venueId);
  const startTime = from && getStartTime(venue, from);
  const endTime = to && getEndTime(venue, to);
  if (startTime > endTime) {
    throw new ApiError("invalid_input", { message: "from must not be later than to" });
  }
  return { startTime, endTime };
}
