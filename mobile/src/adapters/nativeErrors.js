// A native module rejects with a plain Error or a class of its library, never with one of these.
const PROGRAMMING_ERROR_CLASSES = [TypeError, ReferenceError, RangeError, SyntaxError];

/** Rejection handler that discards the failure of a native call, and rethrows a programming error. */
export function ignoreNativeError(error) {
  if (PROGRAMMING_ERROR_CLASSES.some((ErrorClass) => error instanceof ErrorClass)) throw error;
}

/** Returns a rejection handler that calls `recover(error)`, and rethrows a programming error. */
export function handleNativeError(recover) {
  return (error) => {
    ignoreNativeError(error);
    return recover(error);
  };
}
