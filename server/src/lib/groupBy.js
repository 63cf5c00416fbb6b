/** Returns a Map from each value of `key` to the records that have it. */
export function groupBy(records, key) {
  const recordsByValue = new Map();
  for (const record of records) {
    if (!recordsByValue.has(record[key])) recordsByValue.set(record[key], []);
    recordsByValue.get(record[key]).push(record);
  }
  return recordsByValue;
}
