import { ApiError, requireRecord } from "../../errors.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { findDay, listOpenDays } from "../days/repository.js";
import { findStaffMember } from "../staff/repository.js";
import { findCashCount, insertCashEntry, insertOpenDay } from "./repository.js";

export async function requireStaffMember(client, venueId, staffId) {
  requireRecord(await findStaffMember(client, venueId, staffId), "staff member", staffId);
}

/** Returns the day of the count `countId`, which must be of `staffId` and of any given `dayId`. */
export async function requireCountDayId(client, venueId, { countId, staffId, dayId }) {
  const count = requireRecord(await findCashCount(client, venueId, countId), "cash count", countId);
  if (count.staffId !== staffId || (dayId && dayId !== count.dayId)) {
    const message = `The cash count ${countId} has another staffId or dayId`;
    throw new ApiError("invalid_input", { message });
  }
  return count.dayId;
}

/** Returns `dayId`, which must be open. Without one, returns today's day, opening it if needed. */
export async function resolveOpenDayId(client, venue, { dayId, timeMs }) {
  if (dayId) {
    const day = requireRecord(await findDay(client, venue.id, dayId), "day", dayId);
    if (day.status === "closed") throw new ApiError("day_closed");
    return dayId;
  }
  const date = getVenueBusinessDate(venue, timeMs);
  const openDay = (await listOpenDays(client, venue.id)).find((day) => day.date === date);
  return (openDay ?? (await insertOpenDay(client, venue.id, date))).id;
}

/** Books a cash entry in the caller's transaction, which holds the venue lock. */
export async function bookCashEntry(client, venue, entry) {
  if (entry.staffId) await requireStaffMember(client, venue.id, entry.staffId);
  const dayId = await resolveOpenDayId(client, venue, {
    dayId: entry.countId ? await requireCountDayId(client, venue.id, entry) : entry.dayId,
    timeMs: entry.timeMs,
  });
  return insertCashEntry(client, { ...entry, venueId: venue.id, dayId });
}
