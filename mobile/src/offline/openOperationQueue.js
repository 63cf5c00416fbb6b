import { openRecordDirectory } from "./openRecordDirectory.js";

/** Returns the UID of the card that an entry changes. A cancel has none. */
export function getEntryCardUid({ operation, target }) {
  return (target ?? operation).cardUid;
}

/** The server rejects this operation and lists it for the manager, so the file is not lost. */
function createDamagedEntry({ sequence, damagedText }) {
  return { operation: { id: null, type: "damaged", sequence, text: damagedText }, target: null };
}

/**
 * Opens the queue of operations that the server has not acknowledged, one file per entry.
 * An entry is `{ operation, target }`; `target` is the operation that an undo or void compensates.
 */
export function openOperationQueue(fileStorage) {
  const { records, appendRecord, deleteRecordsDurably } = openRecordDirectory(fileStorage, "queue");
  const entries = [];

  // `operationId` and `cardUid` are copied out because each tap scans the whole queue for them.
  function addEntry(entry, sequence) {
    const { operation, target } = entry;
    const cardUid = getEntryCardUid(entry);
    entries.push({ operation, target, sequence, operationId: operation.id, cardUid });
  }

  function findEntryIndex(operationId) {
    return entries.findIndex((entry) => entry.operationId === operationId);
  }

  function deleteOldestEntries(entryCount) {
    deleteRecordsDurably(entries.slice(0, entryCount).map(({ sequence }) => sequence));
    entries.splice(0, entryCount);
  }

  for (const record of records) {
    addEntry(record.value ?? createDamagedEntry(record), record.sequence);
  }

  return {
    deleteOldestEntries,

    /** Returns the entries, oldest first. */
    listEntries: () => entries.slice(),

    listCardEntries: (cardUid) => entries.filter((entry) => entry.cardUid === cardUid),

    /** Does nothing when the operation is already queued. Throws a StorageError on failure. */
    enqueueEntry(entry) {
      if (findEntryIndex(entry.operation.id) === -1) addEntry(entry, appendRecord(entry));
    },

    /** Deletes the entry of `operationId`, if it is queued, and every older entry. */
    deleteEntriesThrough(operationId) {
      deleteOldestEntries(findEntryIndex(operationId) + 1);
    },
  };
}
