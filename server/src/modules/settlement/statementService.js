import { sumNet } from "@naqra/domain/dayTotals";
import { sumSettlements } from "@naqra/domain/settlement";
import { getOwedMinor, sumStandEntries } from "@naqra/domain/standAccount";
import { listTotalGroups } from "../days/totalsRepository.js";
import { findLastPayout, listStandEntries } from "../standEntries/repository.js";
import { listStands } from "../stands/repository.js";
import { requireAccessibleStand } from "../stands/standReference.js";
import { findVenue } from "../venues/repository.js";
import { listItemTotals, listSettledDays, listStaffTips } from "./repository.js";
import { listRangeDayIds } from "./loadSettlement.js";
import { loadStandAccounts } from "./standAccounts.js";

/** Returns one stand's closed days and entries from `from` to `to`, and what it is owed. */
export function getStatement({ reportLimiter }, caller, { standId, from, to }) {
  const { venueId } = caller;
  return reportLimiter.readReport(venueId, async (client) => {
    await requireAccessibleStand(client, caller, standId);
    const { closedDayIds, openDayIds } = await listRangeDayIds(client, venueId, { from, to });
    const [venue, stands, accounts, days, entries, items, tips, openGroups] = await Promise.all([
      findVenue(client, venueId),
      listStands(client, venueId),
      loadStandAccounts(client, venueId, { standId }),
      listSettledDays(client, venueId, { standId, from, to }),
      listStandEntries(client, venueId, { standId, from, to }),
      listItemTotals(client, { standId, dayIds: closedDayIds }),
      listStaffTips(client, { standId, dayIds: closedDayIds }),
      listTotalGroups(client, { standId, dayIds: openDayIds, groupColumns: [] }),
    ]);
    const owedMinor = getOwedMinor(accounts.getTotals(standId));
    return {
      from,
      to,
      venueName: venue.name,
      currency: venue.currency,
      stand: stands.find(({ id }) => id === standId),
      totals: { ...sumSettlements(days), ...sumStandEntries(entries), owedMinor },
      owedMinor,
      lastPayout: (await findLastPayout(client, venueId, standId)) ?? null,
      openChargedMinor: sumNet(openGroups, "charge"),
      days,
      items,
      tips,
      entries,
    };
  });
}
