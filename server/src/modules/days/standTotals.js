import { sumStandTotals } from "@naqra/domain/dayTotals";
import { groupBy } from "es-toolkit";

/**
 * Returns the totals of the selling stands, highest first. `groups` have a `standId`. An archived
 * stand is listed only if it has a movement.
 */
export function listStandTotals(stands, groups) {
  const groupsByStandId = groupBy(groups, ({ standId }) => standId);
  return stands
    .filter((stand) => stand.kind !== "entrance")
    .filter((stand) => !stand.archived || stand.id in groupsByStandId)
    .map(({ id, name, displayName }) => ({
      id,
      name,
      displayName,
      ...sumStandTotals(groupsByStandId[id] ?? []),
    }))
    .sort((first, second) => second.chargedMinor - first.chargedMinor);
}
