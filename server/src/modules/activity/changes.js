/** Returns `{ field, oldValue, newValue }` for each of `newValues` that differs from `record`. */
export function listChanges(record, newValues) {
  return Object.entries(newValues)
    .map(([field, newValue]) => ({ field, oldValue: record[field], newValue }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}
