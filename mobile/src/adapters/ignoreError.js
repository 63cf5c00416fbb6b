/** Rejection handler for a best-effort native call whose failure needs no recovery. */
export function ignoreError() {}
