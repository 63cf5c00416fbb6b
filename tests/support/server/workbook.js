import assert from "node:assert/strict";
import { zipObject } from "es-toolkit";
import ExcelJS from "exceljs";
import { createAuthHeaders } from "./apiClient.js";
import { JANUARY } from "./settlementActions.js";

const HEADER_ROW_NUMBER = 4;

export function parseWorkbook(bytes) {
  return new ExcelJS.Workbook().xlsx.load(bytes);
}

export async function getWorkbook(server, manager, query = `${JANUARY}&lang=en`) {
  const headers = createAuthHeaders(manager);
  const response = await server.app.inject({ url: `/report.xlsx?${query}`, headers });
  assert.equal(response.statusCode, 200);
  return parseWorkbook(response.rawPayload);
}

/** Returns a sheet's `rows` and, from below the empty row, its `totals`, keyed by header. */
export function readSheet(workbook, sheetName, readCell = (cell) => cell.value) {
  const worksheet = workbook.getWorksheet(sheetName);
  const headers = worksheet.getRow(HEADER_ROW_NUMBER).values.slice(1);
  const rows = worksheet.getRows(HEADER_ROW_NUMBER + 1, worksheet.rowCount - HEADER_ROW_NUMBER);
  const emptyRowIndex = rows.findIndex((row) => !row.hasValues);
  const records = rows.map((row) =>
    zipObject(
      headers,
      headers.map((_, index) => readCell(row.getCell(index + 1))),
    ),
  );
  return { rows: records.slice(0, emptyRowIndex), totals: records.slice(emptyRowIndex + 1) };
}
