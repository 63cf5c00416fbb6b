import { isUndoable, isUndoExpired } from "@naqra/domain/operations";

const MAX_UNDOABLE_OPERATION_COUNT = 10;
const FINAL_UNDO_ERROR_CODES = ["already_compensated", "undo_expired"];

/** Returns those of `operations` that an undo created at `createdAtDevice` can compensate. */
export function filterByUndoWindow(operations, createdAtDevice) {
  return operations.filter((target) => !isUndoExpired({ operation: { createdAtDevice }, target }));
}

/** Returns the operations that can be undone after `result`, newest first, with `cardLabel`. */
export function updateUndoableOperations(previousOperations, result) {
  const { operation, target, errorCode, card } = result;
  const operations = filterByUndoWindow(previousOperations, operation.createdAtDevice);
  if (errorCode && !FINAL_UNDO_ERROR_CODES.includes(errorCode)) return operations;
  if (target) return operations.filter(({ id }) => id !== target.id);
  if (!isUndoable(operation)) return operations;

  const undoableOperation = { ...operation, cardLabel: card?.label };
  // A stand has one Undo button, which must not pass to an earlier charge after an undo.
  if (operation.type === "charge") return [undoableOperation];
  return [undoableOperation, ...operations].slice(0, MAX_UNDOABLE_OPERATION_COUNT);
}
