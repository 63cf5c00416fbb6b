// Digits are excluded, so a matching string cannot hold a PIN, an amount or a token.
const SYMBOL_PATTERN = /^[A-Za-z_$.<>]{1,80}$/;
const BUNDLE_FILE_PATTERN = /^app:\/\/\/[A-Za-z.]+$/;

function allowMatch(value, pattern) {
  return typeof value === "string" && pattern.test(value) ? value : undefined;
}

function filterFrames(frames) {
  // Sentry can parse a line of a multi-line message as a frame, which then has no position.
  return frames
    .filter((frame) => Number.isInteger(frame.lineno) && Number.isInteger(frame.colno))
    .map((frame) => ({
      filename: allowMatch(frame.filename, BUNDLE_FILE_PATTERN),
      function: allowMatch(frame.function, SYMBOL_PATTERN),
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function filterException({ type, mechanism, stacktrace }) {
  return {
    type: allowMatch(type, SYMBOL_PATTERN) ?? "Error",
    value: "[message removed]",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace?.frames && { frames: filterFrames(stacktrace.frames) },
  };
}

/**
 * Sentry's `beforeSend`. Rebuilds `event` from an allow-list, because messages, URLs, breadcrumbs
 * and extras can contain a UID, a PIN, an amount or a token.
 */
export function filterCrashEvent(event, hint) {
  if (!event.exception?.values) {
    return null;
  }

  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    tags: { error_code: allowMatch(hint.originalException?.code, SYMBOL_PATTERN) },
    exception: { values: event.exception.values.map(filterException) },
  };
}
