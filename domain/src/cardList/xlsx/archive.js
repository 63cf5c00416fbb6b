import crc32 from "crc-32";
import { DecodeUTF8, Unzip, UnzipInflate } from "fflate";
import { Parser } from "saxen";
import { CardListError } from "../errors.js";
import { readChecksums } from "./checksums.js";

// 200,000 rows of three columns take about 65 MB as LibreOffice writes them.
export const MAX_INFLATED_BYTES = 100 * 1024 * 1024;

// DEFLATE expands by at most 1,032 to 1, so one chunk passes the limit by 8 MB or less.
const ARCHIVE_CHUNK_BYTES = 8 * 1024;
const XML_CHUNK_BYTES = 32 * 1024;

const READ_PART_PATH = /^xl\/.*\.(xml|rels)$/;

export function throwInvalidWorkbook(cause) {
  throw new CardListError("invalid_workbook", { cause });
}

function splitBytes(bytes, chunkLength) {
  return Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.subarray(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** Returns the XML parts of a ZIP archive, as a Map from path to byte chunks. */
export async function inflateParts(bytes, progress) {
  const partsByPath = new Map();
  const checksumsByPath = new Map();
  let inflatedByteCount = 0;
  const unzip = new Unzip((file) => {
    if (!READ_PART_PATH.test(file.name)) return;
    const part = [];
    partsByPath.set(file.name, part);
    file.ondata = (error, data) => {
      if (error) throw error;
      inflatedByteCount += data.length;
      checksumsByPath.set(file.name, crc32.buf(data, checksumsByPath.get(file.name)));
      part.push(...splitBytes(data, XML_CHUNK_BYTES));
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  const chunks = splitBytes(bytes, ARCHIVE_CHUNK_BYTES);
  for (const [index, chunk] of chunks.entries()) {
    try {
      unzip.push(chunk, index === chunks.length - 1);
    } catch (error) {
      // fflate gives each of its own errors a numeric code.
      if (typeof error.code !== "number") throw error;
      throwInvalidWorkbook(error);
    }
    // The sizes that an archive declares can be false, so the output is counted.
    if (inflatedByteCount > MAX_INFLATED_BYTES) throw new CardListError("workbook_too_large");
    await progress.report(index / chunks.length);
  }

  const expectedChecksums = readChecksums(bytes);
  for (const [path, checksum] of checksumsByPath) {
    if (checksum !== expectedChecksums.get(path)) throwInvalidWorkbook();
  }
  return partsByPath;
}

function removeNamespacePrefix(name) {
  return name.slice(name.indexOf(":") + 1);
}

/**
 * Parses an XML part. `onOpen(name, getAttribute)` receives each element, and `onText(name, text)`
 * the text of each element that has no child element.
 */
export async function parsePart(part, { onOpen, onText }, progress) {
  const parser = new Parser();
  let openName = null;
  parser.on("openTag", (name, getAttributes, decodeEntities) => {
    openName = removeNamespacePrefix(name);
    onOpen(openName, (attributeName) => decodeEntities(getAttributes()[attributeName] ?? ""));
  });
  parser.on("closeTag", () => {
    openName = null;
  });
  parser.on("text", (text, decodeEntities) => onText?.(openName, decodeEntities(text)));
  parser.on("cdata", (text) => onText?.(openName, text));
  parser.on("error", throwInvalidWorkbook);

  const decoder = new DecodeUTF8((text) => parser.write(text));
  for (const [index, chunk] of part.entries()) {
    decoder.push(chunk);
    await progress.report(index / part.length);
  }
  parser.end();
}
