import CRC32 from "crc-32";
import JSZip from "jszip";
import { CardListError } from "./errors.js";

/**
 * @typedef {Map<string, string>} Parts The files of a ZIP archive by normalized path. Each is a
 *   binary string, with one character for each byte, so that it can be split without being decoded.
 */

// 200,000 rows of three columns take about 65 MB as LibreOffice writes them.
export const MAX_INFLATED_BYTES = 100 * 1024 * 1024;

const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_MIN_BYTES = 46;
const DIRECTORY_HEADER_CHECKSUM_OFFSET = 16;

/** A part's path is case-insensitive, and some programs write it with backslashes. */
export function normalizePartPath(path) {
  return path.toLowerCase().replaceAll("\\", "/").replace(/^\//, "");
}

function createInvalidWorkbookError(cause) {
  return new CardListError("invalid_workbook", { cause });
}

/**
 * Returns the CRC-32 of each entry from the central directory, which ends the archive. JSZip does
 * not expose them, and its `checkCRC32` option inflates the whole archive without yielding.
 */
function readChecksums(bytes, entryCount) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums = [];
  let offset = bytes.length - DIRECTORY_HEADER_MIN_BYTES;
  while (offset >= 0 && checksums.length < entryCount) {
    if (view.getUint32(offset, true) === DIRECTORY_HEADER_SIGNATURE) {
      checksums.push(view.getInt32(offset + DIRECTORY_HEADER_CHECKSUM_OFFSET, true));
    }
    offset -= 1;
  }
  return new Set(checksums);
}

/** Resolves with the entry's `{ content, checksum }`, or rejects once it exceeds `maxByteCount`. */
function inflateEntry(entry, maxByteCount, progress) {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream("uint8array");
    const chunks = [];
    let byteCount = 0;
    let checksum = 0;
    let isPaused = false;

    async function pauseForReport(fraction) {
      isPaused = true;
      stream.pause();
      await progress.report(fraction);
      isPaused = false;
      if (byteCount > maxByteCount) throw new CardListError("workbook_too_large");
      stream.resume();
    }

    // A paused stream still emits the remaining output of its current input block.
    stream.on("data", (chunk, { percent }) => {
      chunks.push(String.fromCharCode.apply(null, chunk));
      byteCount += chunk.length;
      checksum = CRC32.buf(chunk, checksum);
      if (!isPaused) pauseForReport(percent / 100).catch(reject);
    });
    stream.on("end", () => resolve({ content: chunks.join(""), checksum }));
    stream.on("error", (cause) => reject(createInvalidWorkbookError(cause)));
    stream.resume();
  });
}

/**
 * Throws unless `bytes` is an intact ZIP archive within MAX_INFLATED_BYTES.
 *
 * @returns {Promise<Parts>}
 */
export async function unzipParts(bytes, progress) {
  const archive = await JSZip.loadAsync(bytes).catch((cause) => {
    throw createInvalidWorkbookError(cause);
  });
  const entries = Object.values(archive.files).filter((entry) => !entry.dir);
  const expectedChecksums = readChecksums(bytes, Object.keys(archive.files).length);
  const parts = new Map();
  let remainingByteCount = MAX_INFLATED_BYTES;

  for (const [index, entry] of entries.entries()) {
    const stage = progress.createStage(index / entries.length, (index + 1) / entries.length);
    const { content, checksum } = await inflateEntry(entry, remainingByteCount, stage);
    if (!expectedChecksums.has(checksum)) throw new CardListError("invalid_workbook");
    remainingByteCount -= content.length;
    parts.set(normalizePartPath(entry.name), content);
  }
  return parts;
}

/** Resolves with the bytes of an uncompressed ZIP archive of `parts`. */
export function zipParts(parts) {
  const archive = new JSZip();
  for (const [path, content] of parts) {
    archive.file(path, content, { binary: true, createFolders: false });
  }
  return archive.generateAsync({ type: "uint8array" });
}
