// The mini build of SheetJS omits the legacy formats, which would double its size in the app.
import XLSX from "@e965/xlsx/dist/xlsx.mini.min.js";
import { normalizeText } from "../text.js";
import { normalizeUid } from "../uid.js";
import { unzipParts, zipParts } from "./archive.js";
import { CardListError } from "./errors.js";
import { MAX_CARD_LIST_ROWS, MAX_COLUMN_COUNT } from "./rows.js";
import {
  buildBatchParts,
  CONTENT_TYPES_PATH,
  iterateBatches,
  splitRows,
  splitSharedTables,
} from "./sheetBatches.js";

const READ_OPTIONS = {
  dense: true,
  cellDates: true,
  cellNF: true,
  sheetStubs: true,
  cellHTML: false,
};
// SheetJS reads the locale of a number format, such as [$-2000000] for Arabic, as a dollar sign.
const FORMAT_LOCALE = /\[\$-[^\]]*\]/g;

const TEXT_FORMAT_AFFIXES = /^(?:"([^"]*)")?@(?:"([^"]*)")?$/;
const MISSING_RESULT_TEXT = "#N/A";

const WORKBOOK_PATH = /workbook\d*\.xml(\.rels)?$/;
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
  const neutralCode = formatCode.replace(FORMAT_LOCALE, "");
  const displayedText =
    neutralCode === formatCode ? formattedText : XLSX.SSF.format(neutralCode, number);
  return displayedText.replace(/\D/g, "").includes(digits) ? displayedText : digits;
}

/** Returns a text with the quoted prefix and suffix of its format, as in "A-"@, unless it is a UID. */
function formatTextCell({ v: text, z: formatCode = "" }) {
  const [, prefix = "", suffix = ""] = formatCode.match(TEXT_FORMAT_AFFIXES) ?? [];
  const hasAffix = text && (prefix || suffix);
  return hasAffix && normalizeUid(text) === null ? prefix + text + suffix : text;
}

function getCellText(cell = {}) {
  const { t: type, v: value = "", w: formattedText, f: formula } = cell;
  // A program that does not calculate stores a formula without its result.
  if (type === "z") return formula ? MISSING_RESULT_TEXT : "";
  if (type === "n") return formatNumberCell(cell);
  if (type === "s") return formatTextCell(cell) ?? "";
  if (type === "d") return value.toJSON()?.slice(0, 10) ?? "";
  return formattedText || String(value);
}

/** Returns the non-empty rows of a SheetJS sheet, whose `!data` is a sparse array. */
function listRows(sheet) {
  return Object.entries(sheet["!data"]).flatMap(([rowIndex, sheetCells]) => {
    const cells = Array.from(sheetCells.slice(0, MAX_COLUMN_COUNT), (cell) =>
      normalizeText(getCellText(cell)),
    );
    return cells.some(Boolean) ? [{ cells, lineNumber: Number(rowIndex) + 1 }] : [];
  });
}

async function parseWorkbook(parts) {
  const bytes = await zipParts(parts);
  try {
    return XLSX.read(bytes, READ_OPTIONS);
  } catch (cause) {
    throw new CardListError("invalid_workbook", { cause });
  }
}

function getSheet(workbook, name) {
  // SheetJS omits a sheet that it cannot parse.
  const sheet = workbook.Sheets[name];
  if (!sheet) throw new CardListError("invalid_workbook");
  return sheet;
}

async function readRows(sheetXml, tables, progress) {
  const rowElements = await splitRows(sheetXml, progress.createStage(0, 0.05));
  const batchProgress = progress.createStage(0.05, 1);
  const rows = [];
  for (const { rowsXml, startIndex } of iterateBatches(rowElements)) {
    await batchProgress.report(startIndex / rowElements.length);
    const workbook = await parseWorkbook(buildBatchParts(rowsXml, tables));
    rows.push(...listRows(getSheet(workbook, workbook.SheetNames[0])));
    if (rows.length > MAX_CARD_LIST_ROWS) throw new CardListError("too_many_rows");
  }
  return rows;
}

/**
 * Returns the visible sheets as `{ name, xml }`, and the date system, without parsing any row.
 * SheetJS does not report which part holds a sheet. So it parses the workbook with each other part
 * replaced by a stub sheet, whose one cell is the index of that part.
 */
async function readOutline(parts) {
  const entries = [...parts];
  const workbook = await parseWorkbook(
    entries.map(([path, content], index) => {
      const isOutlinePart = path === CONTENT_TYPES_PATH || WORKBOOK_PATH.test(path);
      const stubXml = `<sheetData><row><c t="n"><v>${index}</v></c></row></sheetData>`;
      return [path, isOutlinePart ? content : stubXml];
    }),
  );
  const { Sheets: sheetProperties, WBProps: workbookProperties } = workbook.Workbook;
  const visibleNames = workbook.SheetNames.filter((name, index) => !sheetProperties[index].Hidden);
  const sheets = visibleNames.map((name) => {
    // A chart sheet has no cells.
    const stubCell = getSheet(workbook, name)["!data"]?.[0][0];
    return { name, xml: stubCell ? entries[stubCell.v][1] : "" };
  });
  return { sheets, isDate1904: Boolean(workbookProperties.date1904) };
}

/** A worksheet whose XML is cut off would be read as an empty sheet. */
function isTruncatedWorksheet([path, content]) {
  return WORKSHEET_PATH.test(path) && !WORKSHEET_END_TAG.test(content.slice(-WORKSHEET_END_BYTES));
}

/** Returns a RowSource for each visible sheet of an .xlsx file. */
export async function listWorkbookSources(bytes, progress) {
  const parts = await unzipParts(bytes, progress.createStage(0, 0.9));
  if (!parts.has(CONTENT_TYPES_PATH) || [...parts].some(isTruncatedWorksheet)) {
    throw new CardListError("invalid_workbook");
  }

  const { sheets, isDate1904 } = await readOutline(parts);
  const tables = { ...(await splitSharedTables(parts, progress.createStage(0.9, 1))), isDate1904 };
  return sheets.map(({ name, xml }) => ({
    sheetName: sheets.length > 1 ? name : null,
    readRows: (stage) => readRows(xml, tables, stage),
  }));
}
