import { partition } from "es-toolkit";
import { openRecordDirectory } from "./openRecordDirectory.js";

/**
 * Stores one mutable object. The file system cannot replace a file atomically, so each save is a
 * new file. The previous one remains as the fallback for a damaged file.
 */
export function openStoredValue(fileStorage, directory) {
  const { records, appendRecord, deleteRecord, deleteRecordsDurably } = openRecordDirectory(
    fileStorage,
    directory,
  );
  let sequences = records.map(({ sequence }) => sequence);
  let currentRecord = records.findLast((record) => record.value) ?? null;

  function deleteOlderRecords() {
    const [olderSequences, remainingSequences] = partition(
      sequences,
      (sequence) => sequence < currentRecord.sequence,
    );
    for (const sequence of olderSequences) deleteRecord(sequence);
    sequences = remainingSequences;
  }

  return {
    getValue: () => currentRecord?.value ?? null,

    /** True when a later value was saved and its file is damaged. */
    isFallback: () => currentRecord !== null && currentRecord.sequence !== sequences.at(-1),

    /** Throws a StorageError, and leaves the value unchanged, when the write fails. */
    saveValue(value) {
      if (currentRecord) deleteOlderRecords();
      currentRecord = { sequence: appendRecord(value), value };
      sequences.push(currentRecord.sequence);
    },

    clearValue() {
      deleteRecordsDurably(sequences);
      sequences = [];
      currentRecord = null;
    },
  };
}
