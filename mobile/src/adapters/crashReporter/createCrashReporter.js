import * as Sentry from "@sentry/react-native";
import { Platform } from "react-native";
import { filterCrashEvent } from "./filterCrashEvent.js";

/** Returns the `release` and `dist` under which the native build uploads its source maps. */
function getReleaseOptions({ version, ios, android }) {
  const { applicationId, buildNumber } = Platform.select({
    ios: { applicationId: ios.bundleIdentifier, buildNumber: ios.buildNumber },
    android: { applicationId: android.package, buildNumber: android.versionCode },
  });
  return { release: `${applicationId}@${version}+${buildNumber}`, dist: String(buildNumber) };
}

/** Reports JavaScript exceptions to Sentry. Without `dsn`, the SDK is never initialised. */
export function createCrashReporter({ dsn, appConfig }) {
  if (!dsn) {
    return { captureException() {} };
  }

  Sentry.init({
    dsn,
    ...getReleaseOptions(appConfig),
    // The native SDKs bypass beforeSend and store undelivered events on disk.
    enableNative: false,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (integrations) => integrations.filter(({ name }) => name !== "Breadcrumbs"),
    beforeSend: filterCrashEvent,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
  });

  return {
    captureException(error) {
      Sentry.captureException(error);
    },
  };
}
