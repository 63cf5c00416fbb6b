import { openRecordDirectory } from "./openRecordDirectory.js";

/**
 * Stores one mutable object. The file system cannot replace a file atomically, so each save is a
 * new file. The previous one remains as the fallback for a save that a power loss truncates.
 */
export function openStoredValue(fileStorage, directory) {
  const { records, appendRecord, deleteRecord } = openRecordDirectory(fileStorage, directory);
  let currentRecord = records.findLast((record) => record.value) ?? null;
  const obsoleteRecords = records.filter((record) => record !== currentRecord);

  function deleteObsoleteRecords() {
    for (const { sequence } of obsoleteRecords) deleteRecord(sequence);
    obsoleteRecords.length = 0;
  }

  return {
    getValue: () => currentRecord?.value ?? null,

    /** Throws a StorageError, and leaves the value unchanged, when the write fails. */
    saveValue(value) {
      deleteObsoleteRecords();
      const sequence = appendRecord(value);
      if (currentRecord) obsoleteRecords.push(currentRecord);
      currentRecord = { sequence, value };
    },

    /** The current record is deleted last, so an interrupted call restores no earlier value. */
    clearValue() {
      deleteObsoleteRecords();
      if (currentRecord) deleteRecord(currentRecord.sequence);
      currentRecord = null;
    },
  };
}
