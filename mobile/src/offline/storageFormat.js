/** Every stored file states its version. A file without `formatVersion` has version 1. */
export const FORMAT_VERSION = 2;

/** For each version, the functions that convert a directory's values from the version before. */
const MIGRATIONS = {
  2: {
    pending: ({ request, result = null, queueEntry = null }) => ({
      submission: request,
      result,
      queueEntry,
      undoableOperations: [],
    }),
    // Version 1 stores the hash of a whole profile, but only the fields that it knows.
    profile: (profile) => ({ ...profile, profileHash: null }),
  },
};

/**
 * Returns the value of a file of `directory` in the current format. The file is not rewritten, so
 * neither a kill nor a full disk can leave a migration incomplete.
 */
export function migrateRecord(directory, { formatVersion = 1, ...storedValue }) {
  if (formatVersion > FORMAT_VERSION) {
    throw new RangeError(
      `formatVersion in ${directory} must be ${FORMAT_VERSION} or less, received ${formatVersion}`,
    );
  }
  let value = storedValue;
  for (let version = formatVersion + 1; version <= FORMAT_VERSION; version += 1) {
    value = MIGRATIONS[version][directory]?.(value) ?? value;
  }
  return value;
}
