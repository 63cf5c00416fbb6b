/** An expected failure, which the locale files describe under `errors.<code>`. */
export class AppError extends Error {
  constructor(code, options) {
    super(`Action failed with code ${code}`, options);
    this.name = "AppError";
    this.code = code;
  }
}

/**
 * A failed HTTP request. `isRefusal` is true when the server responded that it did nothing.
 * `isResultUnknown` is true for a write that may have been applied.
 */
export class RequestError extends AppError {
  constructor(code, { isRefusal = false, isResultUnknown = false, card = null } = {}) {
    super(code);
    this.name = "RequestError";
    this.isRefusal = isRefusal;
    this.isResultUnknown = isResultUnknown;
    this.card = card;
  }
}

/** A file could not be written, renamed or deleted. `options.cause` is the platform's error. */
export class StorageError extends AppError {
  constructor(options) {
    super("storage_failed", options);
    this.name = "StorageError";
  }
}

/** Returns the code under which the locale files describe `error`, or null for no error. */
export function getErrorCode(error) {
  if (!error) return null;
  if (error.isResultUnknown) return "result_unknown";
  return error instanceof AppError ? error.code : "internal_error";
}

/** A rejection handler that returns null for an AppError and rethrows any other error. */
export function ignoreAppError(error) {
  if (error instanceof AppError) return null;
  throw error;
}
