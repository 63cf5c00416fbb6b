import { createInterruptedDecision } from "./decisions.js";
import { openStoredValue } from "./openStoredValue.js";
import { tryWrite } from "./tryWrite.js";
import { updateUndoableOperations } from "./undoableOperations.js";

const EMPTY_RECORD = { submission: null, result: null, queueEntry: null, undoableOperations: [] };

/**
 * Opens the record of the one submission whose result has not been dismissed. `result` is null
 * while the submission is in flight, and `queueEntry` is set until the queue has its own file.
 * `undoableOperations` shares the record so that one write saves an undo and removes its target.
 */
export function openPendingSubmission(fileStorage, queue) {
  const storedRecord = openStoredValue(fileStorage, "pending");
  let record = storedRecord.getValue() ?? EMPTY_RECORD;

  function isInFlight() {
    return record.submission !== null && record.result === null;
  }

  /** Returns false, and leaves `record` unchanged, when the write fails. */
  function saveRecord(newRecord) {
    const isSaved = tryWrite(() => storedRecord.saveValue(newRecord));
    if (isSaved) record = newRecord;
    return isSaved;
  }

  function buildDecidedRecord({ result, queueEntry }) {
    const undoableOperations = updateUndoableOperations(record.undoableOperations, result);
    return { ...record, result, queueEntry, undoableOperations };
  }

  /** Returns false when the queue file cannot be written. The record then keeps `queueEntry`. */
  function moveEntryToQueue() {
    if (!record.queueEntry) return true;
    if (!tryWrite(() => queue.enqueueEntry(record.queueEntry))) return false;
    record = { ...record, queueEntry: null };
    // If this write fails, a restart enqueues the entry again and the server deduplicates it.
    saveRecord(record);
    return true;
  }

  /** Returns false when storage fails, or the record holds the only copy of a queue entry. */
  function deleteSubmission() {
    if (!moveEntryToQueue() || !tryWrite(storedRecord.clearValue)) return false;
    record = { ...EMPTY_RECORD, undoableOperations: record.undoableOperations };
    return true;
  }

  /** Decides a submission that is in flight in the same way as a restart would. */
  function interruptSubmission(errorCode) {
    if (!isInFlight()) return;
    record = buildDecidedRecord(createInterruptedDecision(record.submission, errorCode));
    moveEntryToQueue();
  }

  /** Returns the result to show, which is an error when a success could not be saved. */
  function saveDecision(decision) {
    const decidedRecord = buildDecidedRecord(decision);
    if (saveRecord(decidedRecord)) {
      moveEntryToQueue();
      return decision.result;
    }
    if (decision.result.errorCode && !decision.queueEntry) {
      // Nothing was booked, so a restart has nothing to cancel.
      record = decidedRecord;
      deleteSubmission();
      return decision.result;
    }
    interruptSubmission("storage_failed");
    return record.result;
  }

  moveEntryToQueue();
  interruptSubmission("interrupted");

  return {
    isInFlight,
    saveDecision,
    moveEntryToQueue,
    interruptSubmission,
    getResult: () => record.result,
    getQueueEntry: () => record.queueEntry,
    getUndoableOperations: () => record.undoableOperations,

    /** Replaces the previous submission. Returns false when `submission` could not be saved. */
    saveSubmission: (submission) => deleteSubmission() && saveRecord({ ...record, submission }),

    dismissResult(operationId) {
      if (!record.result || record.result.operation.id !== operationId) return;
      if (deleteSubmission() && record.undoableOperations.length > 0) saveRecord(record);
    },

    /** The caller must check that nothing is queued or in flight. */
    clearRecord() {
      storedRecord.clearValue();
      record = EMPTY_RECORD;
    },
  };
}
