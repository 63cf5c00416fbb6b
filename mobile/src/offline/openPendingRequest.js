import { createInterruptedDecision } from "./decisions.js";
import { openStoredValue } from "./openStoredValue.js";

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
      if (decision.result.errorCode && !decision.queueEntry) {
        // Nothing was booked, so a restart has nothing to resolve.
        deleteRecord();
        return decision.result;
      }
      // The disk holds the request alone, so the result must be the one that a restart would show.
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

    /** Returns the entry that could not be written to the queue, or null. */
    getUnflushedEntry: () => record?.queueEntry ?? null,

    isInFlight: () => record !== null && !record.result,

    dismissResult(operationId) {
      if (record?.result && record.result.operation.id === operationId) deleteRecord();
    },
  };
}
