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

  return {
    getEntryCount: () => entries.length,

    /** Returns up to `limit` entries, oldest first. */
    listEntries: (limit) => entries.slice(0, limit),

    /** Does nothing when the operation is already queued. Throws when the write fails. */
    enqueueEntry(entry) {
      if (entries.some(({ operation }) => operation.id === entry.operation.id)) return;
      entries.push({ ...entry, sequence: appendRecord(entry) });
    },

    deleteOldestEntries(entryCount) {
      for (const { sequence } of entries.slice(0, entryCount)) {
        deleteRecord(sequence);
        entries.shift();
      }
    },
  };
}
