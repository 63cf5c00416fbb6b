import { groupBy, sumBy } from "es-toolkit";

export function getReviewGroupKey({ standId, reviewReason, type }) {
  return `${standId}/${reviewReason}/${type}`;
}

export function countMovements(groups) {
  return sumBy(groups, (group) => group.movementCount);
}

/** Returns one group with a null `standId` for each reason and type, with its `standCount`. */
export function listVenueGroups(standGroups) {
  const groupsByReason = groupBy(standGroups, (group) =>
    getReviewGroupKey({ ...group, standId: null }),
  );
  return Object.values(groupsByReason).map((groups) => ({
    ...groups[0],
    standId: null,
    standName: null,
    standCount: groups.length,
    movementCount: countMovements(groups),
    shortfallCount: sumBy(groups, (group) => group.shortfallCount),
    amountMinor: sumBy(groups, (group) => group.amountMinor),
    lastSequence: Math.max(...groups.map((group) => group.lastSequence)),
  }));
}
