import { addDaysToDate } from "@naqra/domain/businessDate";
import { reconcileBalances, settleStandDay, sumSettlements } from "@naqra/domain/settlement";
import { groupBy } from "es-toolkit";
import { readSnapshot } from "../../database/query.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { listTotalGroups, sumCardBalances } from "../days/totalsRepository.js";
import { findVenue } from "../venues/repository.js";
import { listDayCommissions, listDaysInRange, sumUnspendableBalances } from "./repository.js";

/** `commissions` has one row per closed day. Days on which the stand had no movement are omitted. */
function settleStand(commissions, standGroups) {
  const [{ standId, standName }] = commissions;
  const groupsByDayId = groupBy(standGroups, ({ dayId }) => dayId);
  const days = commissions
    .filter(({ dayId }) => dayId in groupsByDayId)
    .map(({ dayId, date, commissionBasisPoints }) => ({
      dayId,
      date,
      ...settleStandDay({ groups: groupsByDayId[dayId], commissionBasisPoints }),
    }));
  return { id: standId, name: standName, ...sumSettlements(days), days };
}

function settleStands(commissions, groups) {
  const groupsByStandId = groupBy(groups, ({ standId }) => standId);
  return Object.entries(groupBy(commissions, ({ standId }) => standId))
    .filter(([standId]) => standId in groupsByStandId)
    .map(([standId, rows]) => settleStand(rows, groupsByStandId[standId]));
}

async function getReconciliation(client, venueId, { range, closedGroups, openDayIds }) {
  const [openingBalanceMinor, closingBalanceMinor, openGroups] = await Promise.all([
    sumCardBalances(client, venueId, range.from),
    sumCardBalances(client, venueId, addDaysToDate(range.to, 1)),
    listTotalGroups(client, { dayIds: openDayIds, groupColumns: [] }),
  ]);
  return reconcileBalances({ openingBalanceMinor, closingBalanceMinor, closedGroups, openGroups });
}

/** Settles the closed days whose business date is from `range.from` to `range.to`, inclusive. */
export function getSettlement({ pool, clock }, { venueId }, range) {
  return readSnapshot(pool, async (client) => {
    const venue = await findVenue(client, venueId);
    const days = await listDaysInRange(client, venueId, range);
    const listDayIds = (status) => days.filter((day) => day.status === status).map(({ id }) => id);
    const closedDayIds = listDayIds("closed");
    const openDayIds = listDayIds("open");
    const [closedGroups, commissions, currentBalances] = await Promise.all([
      listTotalGroups(client, { dayIds: closedDayIds, groupColumns: ["day_id", "stand_id"] }),
      listDayCommissions(client, closedDayIds),
      sumUnspendableBalances(client, venueId, getVenueBusinessDate(venue, clock.now())),
    ]);
    const stands = settleStands(commissions, closedGroups);
    return {
      ...range,
      currency: venue.currency,
      closedDayCount: closedDayIds.length,
      openDayCount: openDayIds.length,
      stands,
      totals: sumSettlements(stands),
      reconciliation: await getReconciliation(client, venueId, { range, closedGroups, openDayIds }),
      ...currentBalances,
    };
  });
}
