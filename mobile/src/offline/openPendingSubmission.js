import { createInterruptedDecision } from "./decisions.js";
import { openStoredValue } from "./openStoredValue.js";
import { tryWrite } from "./tryWrite.js";
import { updateUndoableOperations } from "./undoableOperations.js";

const EMPTY_RECORD = { submission: null, result: null, queueEntry: null, undoableOperations: [] };

function restoreRecord(storedRecord) {
  const record = storedRecord.getValue() ?? EMPTY_RECORD;
  // A fallback is outdated: its submission has had a result, or its result has been dismissed.
  return storedRecord.isFallback() ? { ...EMPTY_RECORD, queueEntry: record.queueEntry } : record;
}

/**
 * Opens the record of the one submission whose result has not been dismissed. `result` is null
 * while the submission is in flight. One write saves a result with its `queueEntry` and its effect
 * on `undoableOperations`. Once the queue has its own file, the next write drops `queueEntry`.
 */
export function openPendingSubmission(fileStorage, queue) {
  const storedRecord = openStoredValue(fileStorage, "pending");
  let record = restoreRecord(storedRecord);

  function isInFlight() {
    return record.submission !== null && record.result === null;
  }

  /** Returns false, and leaves `record` unchanged, when the write fails. */
  function saveRecord(newRecord) {
    const isSaved = tryWrite(() => storedRecord.saveValue(newRecord));
    if (isSaved) record = newRecord;
    return isSaved;
  }

  function buildIdleRecord() {
    return { ...EMPTY_RECORD, undoableOperations: record.undoableOperations };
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
    return true;
  }

  /** Returns false when storage fails, or the record holds the only copy of a queue entry. */
  function deleteSubmission() {
    if (!moveEntryToQueue() || !tryWrite(storedRecord.clearValue)) return false;
    record = buildIdleRecord();
    return true;
  }

  /** Returns false when `newRecord` is not saved. A full disk still permits deleting the old one. */
  function replaceRecord(newRecord) {
    if (moveEntryToQueue() && saveRecord(newRecord)) return true;
    deleteSubmission();
    return false;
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
    interruptSubmission,
    getResult: () => record.result,
    getQueueEntry: () => record.queueEntry,
    getUndoableOperations: () => record.undoableOperations,

    /** Replaces the previous submission. Returns false when `submission` could not be saved. */
    saveSubmission: (submission) => replaceRecord({ ...buildIdleRecord(), submission }),

    /** Saves a submission that needs no request, with its decision. Returns false on failure. */
    saveDecidedSubmission(submission, decision) {
      if (!replaceRecord({ ...buildDecidedRecord(decision), submission })) return false;
      moveEntryToQueue();
      return true;
    },

    /** Leaves the entry to the queue alone, so that a restart does not enqueue it a second time. */
    releaseQueueEntry() {
      const savedRecord = storedRecord.getValue();
      if (moveEntryToQueue() && savedRecord && savedRecord !== record) saveRecord(record);
    },

    removeUndoableOperations(uid) {
      const undoableOperations = record.undoableOperations.filter(({ cardUid }) => cardUid !== uid);
      record = { ...record, undoableOperations };
      saveRecord(record);
    },

    dismissResult(operationId) {
      if (!record.result || record.result.operation.id !== operationId) return;
      if (record.undoableOperations.length > 0) replaceRecord(buildIdleRecord());
      else deleteSubmission();
    },

    /** The caller must check that nothing is queued or in flight. */
    clearRecord() {
      storedRecord.clearValue();
      record = EMPTY_RECORD;
    },
  };
}
