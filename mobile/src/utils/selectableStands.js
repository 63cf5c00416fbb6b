/** Returns the stands that a picker offers: the unarchived ones, under names that differ. */
export function listSelectableStands(stands) {
  return stands
    .filter(({ archived }) => !archived)
    .map((stand) => ({ ...stand, name: stand.displayName }));
}
