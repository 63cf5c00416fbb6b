import { once } from "node:events";
import { PassThrough } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { chunk, sumBy } from "es-toolkit";
import pLimit from "p-limit";
import { createCellFormats } from "./createCellFormats.js";

/**
 * @typedef {object} Sheet
 * @property {string} name
 * @property {string} note explains the sheet to its reader
 * @property {object[]} columns `{ key, header, format, width }`; see createCellFormats.js
 * @property {Iterable|AsyncIterable} rowBatches arrays of rows; a row with `isTotal` is emphasized
 * @property {object[]} totals `{ label, includesRow }` for each total row, below the table
 */

const COMPRESSION_LEVEL = 4;
const HEADER_ROW_NUMBER = 4;
// Keeps a heading within the width of a laptop's screen.
const MAX_HEADING_COLUMN_COUNT = 9;
const LINE_HEIGHT_POINTS = 14;
// A few milliseconds of work, after which waiting requests run.
const ROWS_PER_TASK = 40;
// All workbooks share one queue, so the delay of other requests does not grow with their number.
const limitWriting = pLimit(1);

function addWorksheet(workbook, { name, columns }, { isRightToLeft }) {
  const worksheet = workbook.addWorksheet(name, {
    views: [{ state: "frozen", ySplit: HEADER_ROW_NUMBER, rightToLeft: isRightToLeft }],
    pageSetup: { paperSize: 9, orientation: "landscape", fitToPage: true, fitToHeight: 0 },
  });
  worksheet.columns = columns.map(({ width }) => ({ width }));
  return worksheet;
}

function writeHeading(worksheet, { name, note, columns }, { title, subtitle, styles }) {
  const headingColumns = columns.slice(0, MAX_HEADING_COLUMN_COUNT);
  const headingWidth = sumBy(headingColumns, ({ width }) => width);
  for (const [text, style] of [
    [`${name}: ${title}`, styles.title],
    [subtitle, styles.note],
    [note, styles.note],
  ]) {
    const row = worksheet.addRow([text]);
    row.getCell(1).style = style;
    // Spreadsheets do not fit a row's height to a merged cell.
    row.height = LINE_HEIGHT_POINTS * (Math.ceil(text.length / headingWidth) + 0.5);
    worksheet.mergeCells(row.number, 1, row.number, headingColumns.length);
  }
  const headerRow = worksheet.addRow(columns.map(({ header }) => header));
  headerRow.height = LINE_HEIGHT_POINTS * 3;
  headerRow.eachCell((cell, columnNumber) => {
    cell.style = columns[columnNumber - 1].headerStyle;
  });
  headerRow.commit();
}

function writeRow(worksheet, columns, record) {
  const row = worksheet.addRow([]);
  columns.forEach(({ key, toValue, style, totalStyle }, index) => {
    const value = record[key] ?? null;
    if (value === null && !record.isTotal) return;
    const cell = row.getCell(index + 1);
    cell.value = value === null ? null : toValue(value);
    cell.style = record.isTotal ? totalStyle : style;
  });
  row.commit();
}

async function writeRows(worksheet, columns, records) {
  for (const taskRecords of chunk(records, ROWS_PER_TASK)) {
    for (const record of taskRecords) writeRow(worksheet, columns, record);
    await yieldToEventLoop();
  }
}

function addToTotal({ includesRow, sums }, columns, records) {
  const includedRecords = includesRow ? records.filter(includesRow) : records;
  for (const { key } of columns.filter(({ isSummed }) => isSummed)) {
    sums[key] = (sums[key] ?? 0) + sumBy(includedRecords, (record) => record[key] ?? 0);
  }
}

async function writeSheet(workbook, sheet, { formats, waitForReader, ...options }) {
  const columns = sheet.columns.map((column) => ({ ...formats[column.format], ...column }));
  const totals = sheet.totals.map((total) => ({ ...total, sums: {} }));
  const worksheet = addWorksheet(workbook, { ...sheet, columns }, options);
  writeHeading(worksheet, { ...sheet, columns }, options);

  let rowCount = 0;
  for await (const records of sheet.rowBatches) {
    await limitWriting(() => writeRows(worksheet, columns, records));
    for (const total of totals) addToTotal(total, columns, records);
    rowCount += records.length;
    await waitForReader();
  }

  if (totals.length > 0) {
    worksheet.autoFilter = {
      from: { row: HEADER_ROW_NUMBER, column: 1 },
      to: { row: HEADER_ROW_NUMBER + rowCount, column: columns.length },
    };
    // The empty row keeps the totals out of sorts and filters.
    worksheet.addRow([]).commit();
    const totalColumns = [{ ...formats.text, key: "label" }, ...columns.slice(1)];
    for (const { label, sums } of totals) {
      writeRow(worksheet, totalColumns, { ...sums, label, isTotal: true });
    }
  }
  worksheet.commit();
}

/**
 * Returns a stream of an .xlsx file with `sheets`. Rows are read only as fast as the stream is, and
 * a failure destroys the stream, so that its reader cannot take a part for the whole file.
 */
export function writeWorkbook({ sheets, currency, isRightToLeft, title, subtitle }) {
  const output = new PassThrough();
  const abortController = new AbortController();
  const { signal } = abortController;
  output.once("close", () => abortController.abort());

  // ExcelJS buffers rows without limit instead of applying backpressure.
  async function waitForReader() {
    signal.throwIfAborted();
    while (output.writableNeedDrain) await once(output, "drain", { signal });
  }

  async function writeSheets() {
    // Loaded on first use, because it adds 30 MB to every process that imports it.
    const { default: ExcelJS } = await import("exceljs");
    const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
      stream: output,
      useStyles: true,
      zip: { zlib: { level: COMPRESSION_LEVEL } },
      creator: "Naqra",
      lastModifiedBy: "Naqra",
    });
    const { formats, styles } = createCellFormats({ currency, isRightToLeft });
    const options = { formats, styles, isRightToLeft, subtitle, waitForReader };
    for (const sheet of sheets) {
      await writeSheet(workbook, sheet, { ...options, title: formats.text.toValue(title) });
    }
    await workbook.commit();
  }

  writeSheets().catch((error) => output.destroy(error));
  return output;
}
