import { isUndoable, isUndoExpired } from "@naqra/domain/operations";

const MAX_UNDOABLE_OPERATION_COUNT = 10;
const FINAL_UNDO_ERROR_CODES = ["already_compensated", "undo_expired"];

/** Returns those of `operations` that an undo created at `createdAtDevice` can compensate. */
export function filterByUndoWindow(operations, createdAtDevice) {
  return operations.filter((target) => !isUndoExpired({ operation: { createdAtDevice }, target }));
}

/** Returns the operations that can be undone after a result, newest first. */
export function updateUndoableOperations(previousOperations, { operation, target, errorCode }) {
  const operations = filterByUndoWindow(previousOperations, operation.createdAtDevice);
  if (errorCode && !FINAL_UNDO_ERROR_CODES.includes(errorCode)) return operations;
  if (target) return operations.filter(({ id }) => id !== target.id);
  if (!isUndoable(operation)) return operations;
  return [operation, ...operations].slice(0, MAX_UNDOABLE_OPERATION_COUNT);
}
