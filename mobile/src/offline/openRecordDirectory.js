import { StorageError } from "../lib/errors.js";
import { FORMAT_VERSION, migrateRecord } from "./storageFormat.js";
import { tryWrite } from "./tryWrite.js";

const RECORD_FILE_NAME = /^(\d+)\.json$/;
const SEQUENCE_DIGIT_COUNT = 12;

/** Escapes non-ASCII text. iOS refuses to read a file that is truncated inside a character. */
function serializeRecord(value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value }).replace(
    /[\u0080-\uFFFF]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

function parseRecord(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** The platform's errors share no class, so each failure of `callAdapter` becomes a StorageError. */
function changeFile(callAdapter) {
  try {
    callAdapter();
  } catch (error) {
    throw new StorageError({ cause: error });
  }
}

/**
 * Opens a directory of immutable JSON files, ordered by the sequence number in their names.
 *
 * `records` holds the files found at opening as `{ sequence, value }`. A file that is not valid
 * JSON has no `value`, and its content is in `damagedText`.
 */
export function openRecordDirectory(fileStorage, directory) {
  function getPath(sequence) {
    return `${directory}/${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, "0")}.json`;
  }

  function readRecord(sequence) {
    const text = fileStorage.readFile(getPath(sequence));
    const record = parseRecord(text);
    if (!record) return { sequence, damagedText: text };
    return { sequence, value: migrateRecord(directory, record) };
  }

  let hasUnflushedDeletions = false;

  function flushDirectory() {
    changeFile(() => fileStorage.flushDirectory(directory));
    hasUnflushedDeletions = false;
  }

  /** A power loss can undo the deletion until the directory is next flushed. */
  function deleteRecord(sequence) {
    changeFile(() => fileStorage.deleteFile(getPath(sequence)));
    hasUnflushedDeletions = true;
  }

  function deleteAndFlush(deletedSequences) {
    for (const sequence of deletedSequences) deleteRecord(sequence);
    if (hasUnflushedDeletions) flushDirectory();
  }

  // A killed process can leave a rename or deletion unflushed, and this one is about to rely on it.
  tryWrite(flushDirectory);
  const sequences = fileStorage
    .listFiles(directory)
    .filter((fileName) => RECORD_FILE_NAME.test(fileName))
    .map((fileName) => Number.parseInt(fileName, 10))
    .sort((first, second) => first - second);
  let lastSequence = sequences.at(-1) ?? 0;

  return {
    records: sequences.map(readRecord),
    deleteRecord,

    /** Returns the record's sequence number. The write is atomic and survives a power loss. */
    appendRecord(value) {
      const temporaryPath = `${directory}/record.tmp`;
      const text = serializeRecord(value);
      changeFile(() => {
        fileStorage.writeFile(temporaryPath, text);
        fileStorage.flushFile(temporaryPath);
        fileStorage.renameFile(temporaryPath, getPath(lastSequence + 1));
      });
      lastSequence += 1;
      try {
        flushDirectory();
      } catch (error) {
        // The caller treats the record as unsaved, so a restart must not find it.
        deleteRecord(lastSequence);
        throw error;
      }
      return lastSequence;
    },

    /** The last record is deleted after every earlier deletion is flushed, so none outlives it. */
    deleteRecordsDurably(deletedSequences) {
      deleteAndFlush(deletedSequences.slice(0, -1));
      deleteAndFlush(deletedSequences.slice(-1));
    },
  };
}
