import { openRecordDirectory } from "./recordDirectory.js";

/** The server rejects this operation and lists it for the manager, so the file is not lost. */
function createDamagedEntry({ sequence, damagedText }) {
  return { operation: { id: null, type: "damaged", sequence, text: damagedText }, target: null };
}

/**
 * Opens the queue of operations that the server has not acknowledged, one file per entry.
 * An entry is `{ operation, target }`; `target` is the operation that an undo or void compensates.
 */
export function openOperationQueue(fileStorage) {
  const { records, appendRecord, deleteRecord } = openRecordDirectory(fileStorage, "queue");
  const entries = records.map((record) => ({
    ...(record.value ?? createDamagedEntry(record)),
    sequence: record.sequence,
  }));

  function findEntryIndex(operationId) {
    return entries.findIndex(({ operation }) => operation.id === operationId);
  }

  function deleteOldestEntries(entryCount) {
    for (const { sequence } of entries.slice(0, entryCount)) {
      deleteRecord(sequence);
      entries.shift();
    }
  }

  return {
    deleteOldestEntries,

    /** Returns the entries, oldest first. */
    listEntries: () => [...entries],

    /** Does nothing when the operation is already queued. Throws when the write fails. */
    enqueueEntry(entry) {
      if (findEntryIndex(entry.operation.id) !== -1) return;
      entries.push({ ...entry, sequence: appendRecord(entry) });
    },

    /** Deletes the entry of `operationId`, if it is queued, and every older entry. */
    deleteEntriesThrough(operationId) {
      deleteOldestEntries(findEntryIndex(operationId) + 1);
    },
  };
}
