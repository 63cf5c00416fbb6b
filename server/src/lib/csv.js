import { Readable } from "node:stream";
import { create as createContentDisposition } from "content-disposition";
import { stringify } from "csv-stringify/sync";

/** Marks a signed decimal, so that its minus sign is not escaped as the start of a formula. */
export function createNumericCell(text) {
  return { numericText: text };
}

const STRINGIFY_OPTIONS = {
  record_delimiter: "windows",
  escape_formulas: true,
  // Some spreadsheet locales split cells on a semicolon or a tab.
  quoted_match: /[;\t\r\n]/,
  cast: { object: ({ numericText }) => ({ value: numericText, escape_formulas: false }) },
};

async function* generateCsv(header, rowBatches) {
  yield stringify([header], { ...STRINGIFY_OPTIONS, bom: true });
  for await (const rows of rowBatches) yield stringify(rows, STRINGIFY_OPTIONS);
}

/** Streams a CSV file. `rowBatches` is an iterable, or an async iterable, of arrays of rows. */
export function sendCsv(reply, { fileName, header, rowBatches }) {
  return reply
    .type("text/csv; charset=utf-8")
    .header("Content-Disposition", createContentDisposition(fileName))
    .send(Readable.from(generateCsv(header, rowBatches), { objectMode: false }));
}
