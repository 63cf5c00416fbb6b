import { compareVersions, validate } from "compare-versions";

/** A device reports its version as free text, and an invalid one sorts first. */
export function compareAppVersions(...versions) {
  const [first, second] = versions.map((version) => (validate(version) ? version : "0.0.0"));
  return compareVersions(first, second);
}

/** Returns false when `requiredVersion` is null or undefined. */
export function isAppOutdated(appVersion, requiredVersion) {
  return Boolean(requiredVersion) && compareAppVersions(appVersion, requiredVersion) < 0;
}
