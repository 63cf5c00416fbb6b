import { listCountedDrawers, listShiftSummaries } from "@naqra/domain/drawers";
import { explainLateCash } from "@naqra/domain/explainLateCash";
import { isLateCash, isSplitCash, listLateMovements } from "@naqra/domain/lateCash";
import { mapValues, uniq } from "es-toolkit";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { listTotalGroups } from "../days/totalsRepository.js";
import { listStaff } from "../staff/repository.js";
import { findVenue } from "../venues/repository.js";
import {
  listCashCounts,
  listCashEntries,
  listDayClosings,
  listLateCashMovements,
  listMovementsAfterCounts,
} from "./repository.js";

// These functions run several statements, so `client` reads a snapshot or holds the venue lock.

const DRAWER_GROUP_COLUMNS = ["day_id", "stand_id", "reporting_staff_id"];

async function loadGroupsAndEntries(client, { dayIds, groupColumns, reportingStaffIds }) {
  const [groups, entries] = await Promise.all([
    listTotalGroups(client, { dayIds, groupColumns, reportingStaffIds }),
    listCashEntries(client, dayIds),
  ]);
  return { groups, entries };
}

async function loadShiftRecords(client, venueId, dayIds) {
  const counts = await listCashCounts(client, dayIds);
  if (counts.length === 0) return { counts, movements: [] };
  return { counts, movements: await listMovementsAfterCounts(client, venueId, counts) };
}

/** Reads the closed drawers that late cash predates. Returns `getShiftSummaries`. */
async function loadShiftSummaries(client, venueId, records) {
  const lateMovements = listLateMovements(records);
  const dayIds = lateMovements
    .filter((movement) => movement.isDayOpen || isSplitCash(movement))
    .map(({ closedDayId }) => closedDayId);
  const [totalRecords, shiftRecords, staff] = await Promise.all([
    loadGroupsAndEntries(client, { dayIds, groupColumns: DRAWER_GROUP_COLUMNS }),
    loadShiftRecords(client, venueId, dayIds),
    listStaff(client, venueId),
  ]);
  const cash = { ...totalRecords, ...shiftRecords, lateMovements };
  return (dayId) => listShiftSummaries(selectDayRecords(cash, dayId), staff);
}

/** Returns all the `days` of a venue, and the result of `explainLateCash` as `lateMovements`. */
export async function loadLateCash(client, venueId) {
  const [venue, movements, days] = await Promise.all([
    findVenue(client, venueId),
    listLateCashMovements(client, venueId),
    listDayClosings(client, venueId),
  ]);
  const getBusinessDate = (timeMs) => getVenueBusinessDate(venue, timeMs);
  const records = { movements, days, getBusinessDate };
  const getShiftSummaries = await loadShiftSummaries(client, venueId, records);
  return { days, lateMovements: explainLateCash(records, getShiftSummaries) };
}

/** Returns the `groups`, `entries` and `lateMovements` of `dayIds`, which give expected cash. */
export async function loadCashTotals(client, venueId, { dayIds, groupColumns }) {
  const { groups, entries } = await loadGroupsAndEntries(client, { dayIds, groupColumns });
  if (!groups.some(isLateCash)) return { groups, entries, lateMovements: [] };
  const lateCash = await loadLateCash(client, venueId);
  const lateMovements = lateCash.lateMovements.filter(({ dayId }) => dayIds.includes(dayId));
  return { groups, entries, lateMovements };
}

/** Returns the DayCash of `@naqra/domain/drawers`, with the records of all of `dayIds`. */
export async function loadDayCash(client, venueId, dayIds) {
  const [cashTotals, shiftRecords] = await Promise.all([
    loadCashTotals(client, venueId, { dayIds, groupColumns: DRAWER_GROUP_COLUMNS }),
    loadShiftRecords(client, venueId, dayIds),
  ]);
  return { ...cashTotals, ...shiftRecords };
}

/** Returns the result of `listCountedDrawers` for `staffIds` in each of `dayIds`. */
export async function loadCountedDrawers(client, venueId, { dayIds, staffIds, lateMovements }) {
  const dayCounts = await listCashCounts(client, dayIds);
  const counts = dayCounts.filter(({ staffId }) => staffIds.includes(staffId));
  if (counts.length === 0) return [];
  const groupColumns = DRAWER_GROUP_COLUMNS;
  const [totalRecords, movements, managers] = await Promise.all([
    loadGroupsAndEntries(client, { dayIds, groupColumns, reportingStaffIds: staffIds }),
    listMovementsAfterCounts(client, venueId, counts),
    listStaff(client, venueId, { role: "manager" }),
  ]);
  const cash = { ...totalRecords, lateMovements, counts, movements };
  return dayIds.flatMap((dayId) => listCountedDrawers(selectDayRecords(cash, dayId), managers));
}

export function selectDayRecords(dayCash, dayId) {
  return mapValues(dayCash, (records) => records.filter((record) => record.dayId === dayId));
}

/** Returns the ids of the staff members who have a movement, an entry or a count. */
export function listRecordedStaffIds({ groups, entries, counts }) {
  return uniq([
    ...groups.map(({ reportingStaffId }) => reportingStaffId),
    ...[...entries, ...counts].map(({ staffId }) => staffId),
  ]);
}
