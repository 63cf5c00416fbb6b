import { StorageError } from "../lib/errors.js";

/** Calls `writeFiles` and returns false when storage fails. Any other error propagates. */
export function tryWrite(writeFiles) {
  try {
    writeFiles();
    return true;
  } catch (error) {
    if (error instanceof StorageError) return false;
    throw error;
  }
}
