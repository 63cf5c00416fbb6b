import Papa from "papaparse";
import { normalizeText } from "../text.js";
import { MAX_COLUMN_COUNT } from "./rows.js";

// Tab is first: under another delimiter, trimming a cell would hide a tab beside the sample UID.
const DELIMITERS = ["\t", ";", ",", "|"];
const CHUNK_LENGTH = 16 * 1024;

/** Removes format characters, outer spaces, and the ="…" that protects text in a spreadsheet. */
function cleanCell(cell) {
  return normalizeText(cell).replace(/^="(.*)"$/, "$1");
}

function readRows(text, delimiter, progress) {
  const rows = [];
  let lineNumber = 1;

  function addRow(rawCells) {
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
    // A quoted cell can span several lines. With a delimiter in them, they are absorbed rows.
    const [, ...extraLines] = rawCells.join("").split("\n");
    const hasUnclosedQuote = extraLines.some((line) => line.includes(delimiter));
    if (cells.some(Boolean)) rows.push({ cells, lineNumber, hasUnclosedQuote });
    lineNumber += 1 + extraLines.length;
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk({ data, meta }, parser) {
        data.forEach(addRow);
        parser.pause();
        progress
          .report(meta.cursor / text.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** Returns a RowSource for each delimiter that occurs in `text`. */
export function listTextSources(text) {
  const lines = text.replace(/\r\n?/g, "\n");
  const delimiters = DELIMITERS.filter((delimiter) => lines.includes(delimiter));
  // A list of one column has no delimiter.
  if (delimiters.length === 0) delimiters.push(",");
  return delimiters.map((delimiter) => ({
    readRows: (progress) => readRows(lines, delimiter, progress),
  }));
}
