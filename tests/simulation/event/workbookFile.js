import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import ExcelJS from "exceljs";
import { createAuthHeaders } from "../../support/server/apiClient.js";
import { REPORT_RANGE } from "./parameters.js";

const HEADER_ROW_NUMBER = 4;
const AMOUNT_FORMAT = "#,##0.000";

/** Returns an amount in fils, and a date or time as its date. */
function readCell({ value, numFmt }) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return numFmt === AMOUNT_FORMAT ? Math.round(value * 1000) : value;
}

async function readRows(worksheet) {
  const records = [];
  let headers = null;
  for await (const row of worksheet) {
    if (row.number === HEADER_ROW_NUMBER) {
      headers = row.values;
    } else if (headers && row.hasValues && row.getCell(1).value !== "Total") {
      const record = {};
      row.eachCell((cell, columnNumber) => {
        record[headers[columnNumber]] = readCell(cell);
      });
      records.push(record);
    }
  }
  return records;
}

/** Streams the file, because a whole event's cells take gigabytes as an ExcelJS workbook. */
async function readSheets(path) {
  const sheets = {};
  for await (const worksheet of new ExcelJS.stream.xlsx.WorkbookReader(path, { styles: "cache" })) {
    sheets[worksheet.name] = await readRows(worksheet);
  }
  return sheets;
}

/** Saves the workbook as a file, and resolves with each sheet's rows, keyed by header. */
export async function downloadWorkbook({ server, venue }) {
  const url = `/report.xlsx?${REPORT_RANGE}&lang=en`;
  const response = await server.app.inject({ url, headers: createAuthHeaders(venue.manager) });
  assert.equal(response.statusCode, 200);
  const directory = await mkdtemp(join(tmpdir(), "naqra-event-"));
  try {
    const path = join(directory, "report.xlsx");
    await writeFile(path, response.rawPayload);
    return await readSheets(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}
