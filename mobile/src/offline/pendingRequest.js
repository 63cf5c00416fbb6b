import { createInterruptedDecision } from "./decisions.js";
import { openStoredValue } from "./storedValue.js";

/**
 * Opens the record of the one request whose result has not been dismissed:
 * `{ request }` while it is in flight, then `{ request, result, queueEntry }`.
 */
export function openPendingRequest(fileStorage, queue) {
  const storedRecord = openStoredValue(fileStorage, "pending");
  let record = storedRecord.getValue();
  if (record && !record.result) {
    record = { ...record, ...createInterruptedDecision(record.request, "interrupted") };
  }

  /** Returns false when the write fails. The record then keeps the entry for a later attempt. */
  function flushQueueEntry() {
    if (!record?.queueEntry) return true;
    try {
      queue.enqueueEntry(record.queueEntry);
      record = { ...record, queueEntry: null };
      storedRecord.saveValue(record);
    } catch {
      // If only saveValue failed, a restart enqueues the entry again and the server deduplicates.
    }
    return record.queueEntry === null;
  }

  /** Returns false while the record holds the only copy of a queue entry. */
  function deleteRecord() {
    if (!flushQueueEntry()) return false;
    storedRecord.clearValue();
    record = null;
    return true;
  }

  /** Replaces the previous record. Returns false when the request could not be saved. */
  function saveRequest(request) {
    try {
      if (!deleteRecord()) return false;
      storedRecord.saveValue({ request });
    } catch {
      return false;
    }
    record = { request };
    return true;
  }

  /** Returns the result to show, which is an error when the decision could not be made durable. */
  function saveDecision(decision) {
    const { request } = record;
    try {
      storedRecord.saveValue({ request, ...decision });
      record = storedRecord.getValue();
    } catch {
      if (!decision.queueEntry) {
        // Left on disk without its result, the request would be cancelled at the next start.
        deleteRecord();
        return decision.result;
      }
      record = { request, ...createInterruptedDecision(request, "storage_failed") };
    }
    flushQueueEntry();
    return record.result;
  }

  flushQueueEntry();

  return {
    saveRequest,
    saveDecision,
    flushQueueEntry,
    getResult: () => record?.result ?? null,

    /** True while the request is in flight, or its queue entry is not yet in the queue. */
    isUnresolved: () => record !== null && record.queueEntry !== null,

    dismissResult(operationId) {
      if (record?.result?.operation.id === operationId) deleteRecord();
    },
  };
}
