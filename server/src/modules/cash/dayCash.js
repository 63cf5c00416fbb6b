import { explainLateCash, isLateCash } from "@naqra/domain/lateCash";
import { mapValues, uniq } from "es-toolkit";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { listTotalGroups } from "../days/totalsRepository.js";
import { findVenue } from "../venues/repository.js";
import {
  listCashCounts,
  listCashEntries,
  listDayClosings,
  listLateCashMovements,
  listMovementsAfterCounts,
} from "./repository.js";

// These functions run several statements, so `client` reads a snapshot or holds the venue lock.

/** Returns all the `days` of a venue, and the result of `explainLateCash` as `lateMovements`. */
export async function loadLateCash(client, venueId) {
  const [venue, movements, days] = await Promise.all([
    findVenue(client, venueId),
    listLateCashMovements(client, venueId),
    listDayClosings(client, venueId),
  ]);
  const getBusinessDate = (timeMs) => getVenueBusinessDate(venue, timeMs);
  return { days, lateMovements: explainLateCash({ movements, days, getBusinessDate }) };
}

/** Returns the `groups`, `entries` and `lateMovements` of `dayIds`, which give expected cash. */
export async function loadCashTotals(client, venueId, { dayIds, groupColumns }) {
  const [groups, entries] = await Promise.all([
    listTotalGroups(client, { dayIds, groupColumns }),
    listCashEntries(client, dayIds),
  ]);
  if (!groups.some(isLateCash)) return { groups, entries, lateMovements: [] };
  const lateCash = await loadLateCash(client, venueId);
  const lateMovements = lateCash.lateMovements.filter(({ dayId }) => dayIds.includes(dayId));
  return { groups, entries, lateMovements };
}

/** Returns the DayCash of `@naqra/domain/drawers`, with the records of all of `dayIds`. */
export async function loadDayCash(client, venueId, dayIds) {
  const groupColumns = ["day_id", "stand_id", "reporting_staff_id"];
  const [cashTotals, counts] = await Promise.all([
    loadCashTotals(client, venueId, { dayIds, groupColumns }),
    listCashCounts(client, dayIds),
  ]);
  const movements =
    counts.length > 0 ? await listMovementsAfterCounts(client, venueId, dayIds) : [];
  return { ...cashTotals, counts, movements };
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
