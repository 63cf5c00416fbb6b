import { noop, throttle } from "es-toolkit";
import { logSerializers } from "./logSerializers.js";

const OUTAGE_REPORT_INTERVAL_MS = 60_000;
const CLOSE_TIMEOUT_MS = 2000;

/**
 * Resolves with `{ reportError(error, tags), close() }`, which do nothing when `dsn` is null.
 * A report is built from the logged form of `error`, so it holds no UID, PIN or amount.
 */
export async function createErrorReporter(dsn) {
  if (!dsn) return { reportError: noop, close: noop };

  // A server without a DSN does not spend startup time on the SDK.
  // Its version is 7, because later ones install OpenTelemetry and are more than twice as large.
  const Sentry = await import("@sentry/node");
  // The default integrations would attach request URLs, bodies and console output.
  Sentry.init({ dsn, defaultIntegrations: false, autoSessionTracking: false });

  function sendEvent(error, tags) {
    const { type, code, stack = "" } = logSerializers.err(error);
    const stacktrace = { frames: Sentry.defaultStackParser(stack) };
    Sentry.captureEvent({
      level: "error",
      exception: { values: [{ type, value: code, stacktrace }] },
      tags,
    });
  }

  // Every request fails during a database outage.
  const sendOutageEvent = throttle(sendEvent, OUTAGE_REPORT_INTERVAL_MS, { edges: ["leading"] });

  return {
    reportError(error, tags = {}) {
      if (tags.statusCode === 503) sendOutageEvent(error, tags);
      else sendEvent(error, tags);
    },
    close: () => Sentry.close(CLOSE_TIMEOUT_MS),
  };
}
