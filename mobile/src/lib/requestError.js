/**
 * A failed request. `isRefusal` is true when the server answered that it did nothing. Otherwise
 * the outcome is unknown, and the request may have been applied.
 */
export class RequestError extends Error {
  constructor(code, { isRefusal = false, card = null } = {}) {
    super(`Request failed with code ${code}`);
    this.name = "RequestError";
    this.code = code;
    this.isRefusal = isRefusal;
    this.card = card;
  }
}

/** Returns the code under which the locale files describe `error`, or null for no error. */
export function getErrorCode(error) {
  if (!error) return null;
  return error instanceof RequestError ? error.code : "internal_error";
}
