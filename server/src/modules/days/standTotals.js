import { sumStandTotals } from "@naqra/domain/dayTotals";
import { groupBy } from "es-toolkit";

/** Returns the totals of every selling stand, highest first. `groups` have a `standId`. */
export function listStandTotals(stands, groups) {
  const groupsByStandId = groupBy(groups, ({ standId }) => standId);
  return stands
    .filter((stand) => stand.kind !== "entrance")
    .map(({ id, name }) => ({ id, name, ...sumStandTotals(groupsByStandId[id] ?? []) }))
    .sort((first, second) => second.chargedMinor - first.chargedMinor);
}
