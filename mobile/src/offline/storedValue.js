import { openRecordDirectory } from "./recordDirectory.js";

/**
 * Stores one mutable object. The file system cannot replace a file atomically, so each save is a
 * new file. The previous one remains as the fallback for a save that a power loss truncates.
 */
export function openStoredValue(fileStorage, directory) {
  const { records, appendRecord, deleteRecord } = openRecordDirectory(fileStorage, directory);

  function deleteOldestRecords(remainingCount) {
    while (records.length > remainingCount) {
      deleteRecord(records[0].sequence);
      records.shift();
    }
  }

  return {
    getValue: () => records.findLast((record) => record.value)?.value ?? null,

    /** Throws, and leaves the value unchanged, when the write fails. */
    saveValue(value) {
      deleteOldestRecords(1);
      records.push({ sequence: appendRecord(value), value });
    },

    clearValue: () => deleteOldestRecords(0),
  };
}
