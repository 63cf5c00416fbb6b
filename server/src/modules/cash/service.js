import { getCountExpectedMinor } from "@naqra/domain/drawers";
import { ApiError } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { findDevice } from "../devices/repository.js";
import { listStaff } from "../staff/repository.js";
import {
  bookCashEntry,
  requireCountDayId,
  requireStaffMember,
  resolveOpenDayId,
} from "./cashBooking.js";
import { loadDayCash } from "./dayCash.js";
import { listOpenDayDrawers } from "./drawerViews.js";
import { findCashCount, findCashEntry, insertCashCount } from "./repository.js";

/** Returns `record` when it has the request's fields, which makes the request a retry. */
function requireIdenticalRecord(record, { dayId, ...fields }) {
  const isIdentical = Object.entries(fields).every(([name, value]) => record[name] === value);
  if (!isIdentical || (dayId && dayId !== record.dayId)) throw new ApiError("id_conflict");
  return record;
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
