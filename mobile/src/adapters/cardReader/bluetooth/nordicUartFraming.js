import { normalizeUid } from "@naqra/domain/uid";

const MAX_LINE_LENGTH = 64;

/**
 * Decodes a stream of ASCII hexadecimal UIDs, each terminated by CR or LF. The returned function
 * takes one notification and returns an entry per completed line: its UID, or null when invalid.
 */
export function createUidLineDecoder() {
  let partialLine = "";

  return function decodeNotification(bytes) {
    const lines = (partialLine + String.fromCharCode(...bytes)).split(/[\r\n]/);
    // One character beyond the limit is enough to reject the line when it ends.
    partialLine = lines.pop().slice(0, MAX_LINE_LENGTH + 1);
    return lines
      .filter((line) => line.trim() !== "")
      .map((line) => (line.length > MAX_LINE_LENGTH ? null : normalizeUid(line)));
  };
}
