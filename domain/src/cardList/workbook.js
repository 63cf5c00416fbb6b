// The mini build of SheetJS omits the legacy formats, which would double its size in the app.
import XLSX from "@e965/xlsx/dist/xlsx.mini.min.js";
import { normalizeText } from "../text.js";
import { verifyArchive } from "./archive.js";
import { forEachRow } from "./createProgress.js";
import { CardListError } from "./errors.js";
import { MAX_CARD_LIST_ROWS, MAX_COLUMN_COUNT } from "./rows.js";

const READ_OPTIONS = {
  dense: true,
  bookFiles: true,
  cellDates: true,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
};
// SheetJS reads the locale of a number format, such as [$-2000000] for Arabic, as a dollar sign.
const FORMAT_LOCALE = /\[\$-[^\]]*\]/g;

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const WORKSHEET_END_TAG = /<\/(\w+:)?worksheet>/;
const WORKSHEET_END_BYTES = 256;

/** Returns a number as the spreadsheet shows it, such as 0011, unless that omits a digit. */
function formatNumberCell({ v: number, z: formatCode = "General", w: formattedText }) {
  // Such a number has lost digits. In scientific notation, it cannot pass for a UID.
  if (number > Number.MAX_SAFE_INTEGER) return number.toExponential();
  const digits = String(number);
  // SheetJS gives no text under a format that it does not support.
  if (!formattedText) return digits;
  const displayedText = XLSX.SSF.format(formatCode.replace(FORMAT_LOCALE, ""), number);
  return displayedText.replace(/\D/g, "").includes(digits) ? displayedText : digits;
}

function getCellText(cell = {}) {
  const { t: type, v: value = "", w: formattedText = "" } = cell;
  if (type === "n") return formatNumberCell(cell);
  if (type === "d") return value.toJSON()?.slice(0, 10) ?? "";
  return type === "e" ? formattedText : String(value);
}

async function readRows(sheet, progress) {
  const rows = [];
  function addRow(sheetCells = [], rowIndex) {
    const cells = Array.from(sheetCells.slice(0, MAX_COLUMN_COUNT), (cell) =>
      normalizeText(getCellText(cell)),
    );
    if (cells.some(Boolean)) rows.push({ cells, lineNumber: rowIndex + 1 });
    if (rows.length > MAX_CARD_LIST_ROWS) throw new CardListError("too_many_rows");
  }

  // A chart sheet has no cells.
  await forEachRow(sheet["!data"] ?? [], addRow, progress);
  return rows;
}

function readWorkbook(bytes) {
  try {
    return XLSX.read(bytes, READ_OPTIONS);
  } catch (cause) {
    throw new CardListError("invalid_workbook", { cause });
  }
}

/** SheetJS reads a worksheet whose XML is cut off as an empty sheet. */
function isTruncatedWorksheet([path, { content }]) {
  if (!WORKSHEET_PATH.test(path)) return false;
  return !WORKSHEET_END_TAG.test(String.fromCharCode(...content.slice(-WORKSHEET_END_BYTES)));
}

/** Returns a RowSource for each visible sheet of an .xlsx file. Both of its steps block the thread. */
export async function listWorkbookSources(bytes, progress) {
  await progress.reportBeforeBlocking(0);
  await verifyArchive(bytes);
  await progress.reportBeforeBlocking(0.3);
  // An OpenDocument file that is named .xlsx has no `files`.
  const { files = {}, ...workbook } = readWorkbook(bytes);
  if (Object.entries(files).some(isTruncatedWorksheet)) throw new CardListError("invalid_workbook");

  const isVisible = (name, index) => !workbook.Workbook?.Sheets?.[index].Hidden;
  const sheetNames = workbook.SheetNames.filter(isVisible);
  return sheetNames.map((name) => {
    // SheetJS omits a sheet that it cannot parse.
    const sheet = workbook.Sheets[name];
    if (!sheet) throw new CardListError("invalid_workbook");
    return {
      sheetName: sheetNames.length > 1 ? name : null,
      readRows: (stage) => readRows(sheet, stage),
    };
  });
}
