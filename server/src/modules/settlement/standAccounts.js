import { sumSettlements } from "@naqra/domain/settlement";
import { sumStandEntries } from "@naqra/domain/standAccount";
import { groupBy } from "es-toolkit";
import { listStandEntryGroups } from "../standEntries/repository.js";
import { listSettlementGroups } from "./repository.js";

/**
 * Sums the closed days and the entries of each stand. `filters` may hold `standId`, `from` and `to`.
 * Without dates, `getOwedMinor(getTotals(standId))` is what the stand is owed.
 */
export async function loadStandAccounts(client, venueId, filters) {
  const groupLists = await Promise.all([
    listSettlementGroups(client, venueId, filters),
    listStandEntryGroups(client, venueId, filters),
  ]);
  const [settlementsByStandId, entriesByStandId] = groupLists.map((groups) =>
    groupBy(groups, ({ standId }) => standId),
  );
  return {
    hasRecords: (standId) => standId in settlementsByStandId || standId in entriesByStandId,
    getTotals: (standId) => ({
      ...sumSettlements(settlementsByStandId[standId] ?? []),
      ...sumStandEntries(entriesByStandId[standId] ?? []),
    }),
  };
}
