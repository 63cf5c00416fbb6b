import { sumTotalsWithCash } from "@naqra/domain/dayClosing";
import { sumBalanceChanges } from "@naqra/domain/dayTotals";
import { getOffice } from "@naqra/domain/drawers";
import { MAX_WORKBOOK_MOVEMENT_COUNT } from "@naqra/domain/workbook";
import { chunk, sortBy, sumBy } from "es-toolkit";
import { ApiError } from "../../errors.js";
import { loadDayCash, selectDayRecords } from "../cash/dayCash.js";
import { listDrawers } from "../cash/drawerViews.js";
import { toDayStaff } from "../days/closedNames.js";
import { listDaysBetween } from "../days/repository.js";
import { addExpectedCash } from "../days/addExpectedCash.js";
import { listTotalGroups } from "../days/totalsRepository.js";
import { listItemTotals } from "../settlement/repository.js";
import { loadSettlement } from "../settlement/loadSettlement.js";
import { listStaff } from "../staff/repository.js";
import { listStandEntries } from "../standEntries/repository.js";
import { listStands } from "../stands/repository.js";
import { findVenue } from "../venues/repository.js";
import { findLastSequence } from "./repository.js";

const DAYS_PER_QUERY = 20;

const listIds = (records) => records.map(({ id }) => id);

async function requireMovementCountWithinLimit(client, days) {
  const groups = await listTotalGroups(client, { dayIds: listIds(days), groupColumns: [] });
  const movementCount = sumBy(groups, (group) => group.movementCount);
  if (movementCount > MAX_WORKBOOK_MOVEMENT_COUNT) {
    throw new ApiError("report_too_large", {
      message: `The range has ${movementCount} movements, and the limit is ${MAX_WORKBOOK_MOVEMENT_COUNT}`,
    });
  }
}

async function loadDayReports(client, venueId, days) {
  const staff = await listStaff(client, venueId);
  const dayReports = [];
  for (const batch of chunk(days, DAYS_PER_QUERY)) {
    const cash = await loadDayCash(client, venueId, listIds(batch));
    for (const day of batch) {
      const dayCash = selectDayRecords(cash, day.id);
      dayReports.push({
        ...addExpectedCash(day, dayCash),
        totals: sumTotalsWithCash(dayCash),
        balanceChangeMinor: sumBalanceChanges(dayCash.groups),
        office: getOffice(dayCash),
        drawers: listDrawers(dayCash, await toDayStaff(client, day, staff)),
      });
    }
  }
  return dayReports;
}

async function listItems(client, { stands, days }) {
  const dayIds = listIds(days.filter(({ status }) => status === "closed"));
  const items = [];
  for (const { id: standId } of stands) {
    const standItems = await listItemTotals(client, { standId, dayIds });
    items.push(standItems.map((item) => ({ ...item, standId })));
  }
  return items.flat();
}

/** A stand's `number` links its rows across sheets, also after a rename. */
async function loadStandsById(client, venueId) {
  const stands = sortBy(await listStands(client, venueId), ["createdAt", "id"]);
  return new Map(stands.map((stand, index) => [stand.id, { ...stand, number: index + 1 }]));
}

/**
 * Reads everything but the movements from the snapshot of `client`. Movements are append-only and a
 * venue's commit in sequence order, so those up to `lastSequence` are exactly the snapshot's.
 */
export async function loadReport(client, venueId, { range, nowMs }) {
  const venue = await findVenue(client, venueId);
  const days = await listDaysBetween(client, venueId, range);
  await requireMovementCountWithinLimit(client, days);
  const settlement = await loadSettlement(client, venue, { range, nowMs });
  return {
    venue,
    settlement,
    standsById: await loadStandsById(client, venueId),
    days: await loadDayReports(client, venueId, days),
    standEntries: await listStandEntries(client, venueId, range),
    items: await listItems(client, { stands: settlement.stands, days }),
    lastSequence: await findLastSequence(client, venueId),
  };
}
