import { addDaysToDate } from "@naqra/domain/businessDate";
import { reconcileBalances, sumSettlements } from "@naqra/domain/settlement";
import { getOwedMinor } from "@naqra/domain/standAccount";
import { sumBy } from "es-toolkit";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { listTotalGroups, sumCardBalances } from "../days/totalsRepository.js";
import { listStands } from "../stands/repository.js";
import { listDaysInRange, sumUnspendableBalances } from "./repository.js";
import { loadStandAccounts } from "./standAccounts.js";

export async function listRangeDayIds(client, venueId, range) {
  const days = await listDaysInRange(client, venueId, range);
  const listDayIds = (status) => days.filter((day) => day.status === status).map(({ id }) => id);
  return { closedDayIds: listDayIds("closed"), openDayIds: listDayIds("open") };
}

/** Lists each stand that has a closed day or an entry in `range`, or whose `owedMinor` is not 0. */
async function listSettledStands(client, venueId, range) {
  const [stands, rangeAccounts, currentAccounts] = await Promise.all([
    listStands(client, venueId),
    loadStandAccounts(client, venueId, range),
    loadStandAccounts(client, venueId, {}),
  ]);
  return stands
    .map((stand) => ({
      ...stand,
      ...rangeAccounts.getTotals(stand.id),
      owedMinor: getOwedMinor(currentAccounts.getTotals(stand.id)),
    }))
    .filter(({ id, owedMinor }) => rangeAccounts.hasRecords(id) || owedMinor !== 0);
}

function sumStands(stands) {
  const sumField = (field) => sumBy(stands, (stand) => stand[field]);
  return {
    ...sumSettlements(stands),
    creditMinor: sumField("creditMinor"),
    feeMinor: sumField("feeMinor"),
    paidMinor: sumField("paidMinor"),
    owedMinor: sumField("owedMinor"),
  };
}

async function getReconciliation(client, venueId, { range, closedDayIds, openDayIds }) {
  const [openingBalanceMinor, closingBalanceMinor, closedGroups, openGroups] = await Promise.all([
    sumCardBalances(client, venueId, range.from),
    sumCardBalances(client, venueId, addDaysToDate(range.to, 1)),
    listTotalGroups(client, { dayIds: closedDayIds, groupColumns: [] }),
    listTotalGroups(client, { dayIds: openDayIds, groupColumns: [] }),
  ]);
  return reconcileBalances({ openingBalanceMinor, closingBalanceMinor, closedGroups, openGroups });
}

/** Settles the closed days whose business date is from `range.from` to `range.to`, inclusive. */
export async function loadSettlement(client, venue, { range, nowMs }) {
  const venueId = venue.id;
  const { closedDayIds, openDayIds } = await listRangeDayIds(client, venueId, range);
  const [stands, reconciliation, currentBalances] = await Promise.all([
    listSettledStands(client, venueId, range),
    getReconciliation(client, venueId, { range, closedDayIds, openDayIds }),
    sumUnspendableBalances(client, venueId, getVenueBusinessDate(venue, nowMs)),
  ]);
  return {
    ...range,
    currency: venue.currency,
    closedDayCount: closedDayIds.length,
    openDayCount: openDayIds.length,
    stands,
    totals: sumStands(stands),
    reconciliation,
    ...currentBalances,
  };
}
