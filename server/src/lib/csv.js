import { Readable } from "node:stream";
import { formatPlainAmount } from "@naqra/domain/amount";
import { stringify } from "csv-stringify/sync";
import { sendFile } from "./sendFile.js";

/** Marks a signed decimal, so that its minus sign is not escaped as the start of a formula. */
export function createNumericCell(text) {
  // csv-stringify validates the options of every marked cell, so only a negative one is marked.
  return text.startsWith("-") ? { numericText: text } : text;
}

export function toAmountCells(amountsMinor, currency) {
  return amountsMinor.map((amountMinor) =>
    createNumericCell(formatPlainAmount(amountMinor, currency)),
  );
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
  const stream = Readable.from(generateCsv(header, rowBatches), { objectMode: false });
  return sendFile(reply, { fileName, mediaType: "text/csv; charset=utf-8", stream });
}
