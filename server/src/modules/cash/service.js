import { getCountExpectedMinor } from "@naqra/domain/drawers";
import { ApiError, requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { findDay, listOpenDays } from "../days/repository.js";
import { findDevice } from "../devices/repository.js";
import { findStaffMember, listStaff } from "../staff/repository.js";
import { loadDayCash } from "./dayCash.js";
import { listOpenDayDrawers } from "./drawerViews.js";
import {
  findCashCount,
  findCashEntry,
  insertCashCount,
  insertCashEntry,
  insertOpenDay,
} from "./repository.js";

/** Returns `record` when it has the request's fields, which makes the request a retry. */
function requireIdenticalRecord(record, { dayId, ...fields }) {
  const isIdentical = Object.entries(fields).every(([name, value]) => record[name] === value);
  if (!isIdentical || (dayId && dayId !== record.dayId)) throw new ApiError("id_conflict");
  return record;
}

async function requireStaffMember(client, venueId, staffId) {
  requireRecord(await findStaffMember(client, venueId, staffId), "staff member", staffId);
}

/** Returns the day of the count `countId`, which must be of `staffId` and of any given `dayId`. */
async function requireCountDayId(client, venueId, { countId, staffId, dayId }) {
  const count = requireRecord(await findCashCount(client, venueId, countId), "cash count", countId);
  if (count.staffId !== staffId || (dayId && dayId !== count.dayId)) {
    const message = `The cash count ${countId} has another staffId or dayId`;
    throw new ApiError("invalid_input", { message });
  }
  return count.dayId;
}

/** Returns `dayId`, which must be open. Without one, returns today's day, opening it if needed. */
async function resolveOpenDayId(client, venue, { dayId, timeMs }) {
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

export function recordCashEntry({ pool, clock }, caller, fields) {
  return runWithVenueLock(pool, caller.venueId, async (client, venue) => {
    const storedEntry = await findCashEntry(client, venue.id, fields.id);
    if (storedEntry) return requireIdenticalRecord(storedEntry, fields);
    const entry = { ...fields, createdBy: caller.staffId, timeMs: clock.now() };
    return bookCashEntry(client, venue, entry);
  });
}

/** A shift can outlast its business date, so the default is the latest open day that has one. */
async function selectCountDayId(client, venueId, { staffId, dayId, replacesCountId }) {
  if (replacesCountId) {
    return requireCountDayId(client, venueId, { countId: replacesCountId, staffId, dayId });
  }
  if (dayId) return dayId;
  const drawers = await listOpenDayDrawers(client, venueId, staffId);
  return drawers.find(({ isShiftOpen, shifts }) => isShiftOpen || shifts.length > 0)?.dayId;
}

/** Refuses a count that another count of the same shift has overtaken. */
function assertCountIsCurrent(counts, { staffId, replacesCountId, shiftIndex }) {
  const siblingCount = counts.filter(
    (count) => count.staffId === staffId && count.replacesCountId === replacesCountId,
  ).length;
  const expectedSiblingCount = replacesCountId ? 0 : (shiftIndex ?? siblingCount);
  if (siblingCount !== expectedSiblingCount) throw new ApiError("already_counted");
}

export function recordCashCount({ pool, clock }, caller, { shiftIndex, ...count }) {
  const { venueId } = caller;
  const isManager = caller.role === "manager";
  if (!isManager && count.staffId !== caller.staffId) throw new ApiError("wrong_staff");
  if (!isManager && count.replacesCountId) throw new ApiError("wrong_role");

  return runWithVenueLock(pool, venueId, async (client, venue) => {
    const storedCount = await findCashCount(client, venueId, count.id);
    if (storedCount) return requireIdenticalRecord(storedCount, count);

    await requireStaffMember(client, venueId, count.staffId);
    const { queuedOperationCount } = await findDevice(client, venueId, caller.device.id);
    if (!isManager && queuedOperationCount > 0) throw new ApiError("operations_queued");

    const timeMs = clock.now();
    const selectedDayId = await selectCountDayId(client, venueId, count);
    const dayId = await resolveOpenDayId(client, venue, { dayId: selectedDayId, timeMs });
    const [dayCash, staff] = await Promise.all([
      loadDayCash(client, venueId, [dayId]),
      listStaff(client, venueId),
    ]);
    assertCountIsCurrent(dayCash.counts, { ...count, shiftIndex });
    const expectedMinor = getCountExpectedMinor(dayCash, { count, staff });
    const createdBy = caller.staffId;
    return insertCashCount(client, { ...count, venueId, dayId, expectedMinor, createdBy, timeMs });
  });
}
