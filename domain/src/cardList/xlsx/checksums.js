import { strFromU8 } from "fflate";

// The central directory header, from section 4.3.12 of the ZIP specification.
const HEADER_SIGNATURE = 0x02014b50;
const CHECKSUM_OFFSET = 16;
const PATH_LENGTH_OFFSET = 28;
const PATH_OFFSET = 46;

// The central directory ends an archive. This length holds about 3,000 headers.
const MAX_DIRECTORY_BYTES = 256 * 1024;

/** Returns the signed CRC-32 of each entry of a ZIP archive by path, which fflate does not expose. */
export function readChecksums(archiveBytes) {
  const bytes = archiveBytes.subarray(-MAX_DIRECTORY_BYTES);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksumsByPath = new Map();
  for (let offset = 0; offset + PATH_OFFSET <= bytes.length; offset += 1) {
    if (view.getUint32(offset, true) !== HEADER_SIGNATURE) continue;
    const pathStart = offset + PATH_OFFSET;
    const pathLength = view.getUint16(offset + PATH_LENGTH_OFFSET, true);
    const path = strFromU8(bytes.subarray(pathStart, pathStart + pathLength));
    checksumsByPath.set(path, view.getInt32(offset + CHECKSUM_OFFSET, true));
  }
  return checksumsByPath;
}
