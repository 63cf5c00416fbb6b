import JSZip from "jszip";
import { CardListError } from "./errors.js";

// 200,000 rows of three columns take about 65 MB as LibreOffice writes them.
export const MAX_INFLATED_BYTES = 100 * 1024 * 1024;

function throwInvalidWorkbook(cause) {
  throw new CardListError("invalid_workbook", { cause });
}

/** Resolves with the inflated size of `entry`, or as soon as that exceeds `maxByteCount`. */
function countInflatedBytes(entry, maxByteCount) {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream("uint8array");
    let byteCount = 0;
    stream.on("data", (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      stream.pause();
      resolve(byteCount);
    });
    stream.on("end", () => resolve(byteCount));
    stream.on("error", reject);
    stream.resume();
  });
}

/**
 * Throws unless `bytes` is an intact ZIP archive within MAX_INFLATED_BYTES. SheetJS verifies no
 * checksum, has no size limit, and can loop forever on damaged data.
 */
export async function verifyArchive(bytes) {
  const archive = await JSZip.loadAsync(bytes).catch(throwInvalidWorkbook);
  let remainingByteCount = MAX_INFLATED_BYTES;
  for (const entry of Object.values(archive.files)) {
    const inflation = countInflatedBytes(entry, remainingByteCount);
    remainingByteCount -= await inflation.catch(throwInvalidWorkbook);
    if (remainingByteCount < 0) throw new CardListError("workbook_too_large");
  }
  await JSZip.loadAsync(bytes, { checkCRC32: true }).catch(throwInvalidWorkbook);
}
