import { APPROVED } from "@naqra/domain/cardChecks";
import { sumExpectedCash } from "@naqra/domain/dayClosing";
import { getDrawer, getOffice } from "@naqra/domain/drawers";
import { getReceivedMinor, listUnexplainedCashByStaff } from "@naqra/domain/lateCash";
import { evaluateSignedInStaff } from "@naqra/domain/ledger/permission";
import { maxBy } from "es-toolkit";
import { readSnapshot } from "../../database/query.js";
import { ApiError, requireRecord } from "../../errors.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { toDayStaff } from "../days/closedNames.js";
import { findDay, listOpenDays } from "../days/repository.js";
import { findStaffMember, listStaff } from "../staff/repository.js";
import { findVenue } from "../venues/repository.js";
import { listRecordedStaffIds, loadDayCash, selectDayRecords } from "./dayCash.js";

/** Lists every active cashier, and each other staff member who has a payment or a cash record. */
export function listDrawers(dayCash, staff) {
  const groups = dayCash.groups.filter((group) => getReceivedMinor(group) !== 0);
  const staffIds = listRecordedStaffIds({ ...dayCash, groups });
  return staff
    .filter(({ id, role, active }) => (role === "entrance" && active) || staffIds.includes(id))
    .map(({ id: staffId, name, role, standName }) => ({
      name,
      role,
      standName,
      ...getDrawer(dayCash, { staffId, staff }),
    }));
}

/** Without `dayId`, returns today's open day. Its `id` is null until something opens it. */
export function getDrawers({ pool, clock }, { venueId }, dayId) {
  return readSnapshot(pool, async (client) => {
    const [venue, openDays, staff] = await Promise.all([
      findVenue(client, venueId),
      listOpenDays(client, venueId),
      listStaff(client, venueId),
    ]);
    const date = getVenueBusinessDate(venue, clock.now());
    const day = dayId
      ? requireRecord(await findDay(client, venueId, dayId), "day", dayId)
      : { id: openDays.find((openDay) => openDay.date === date)?.id ?? null, date, status: "open" };
    const dayCash = await loadDayCash(client, venueId, day.id ? [day.id] : []);
    return {
      day,
      otherOpenDays: openDays.filter(({ id }) => id !== day.id),
      cashExpectedMinor: sumExpectedCash(dayCash),
      office: getOffice(dayCash),
      drawers: listDrawers(dayCash, await toDayStaff(client, day, staff)),
      unexplainedLateCash: listUnexplainedCashByStaff(dayCash.lateMovements),
    };
  });
}

/** Returns a staff member's drawer in each open day, newest first, with `dayId` and `date`. */
export async function listOpenDayDrawers(client, venueId, staffId) {
  const [openDays, staff] = await Promise.all([
    listOpenDays(client, venueId),
    listStaff(client, venueId),
  ]);
  const dayIds = openDays.map(({ id }) => id);
  const cash = await loadDayCash(client, venueId, dayIds);
  return openDays.toReversed().map(({ id: dayId, date }) => ({
    dayId,
    date,
    ...getDrawer(selectDayRecords(cash, dayId), { staffId, staff }),
  }));
}

/** Returns the caller's uncounted shifts, without any amount, and their last count. */
export function getOwnShifts({ pool }, { venueId, device, staffId }) {
  return readSnapshot(pool, async (client) => {
    const outcome = evaluateSignedInStaff(await findStaffMember(client, venueId, staffId), device);
    if (outcome !== APPROVED) throw new ApiError(outcome);
    const drawers = await listOpenDayDrawers(client, venueId, staffId);
    const counts = drawers.flatMap(({ shifts }) => shifts).flatMap((shift) => shift.counts);
    return {
      openShifts: drawers
        .filter(({ isShiftOpen }) => isShiftOpen)
        .map(({ dayId, date, shifts }) => ({ dayId, date, shiftIndex: shifts.length })),
      lastCount: maxBy(counts, ({ sequence }) => sequence) ?? null,
    };
  });
}
