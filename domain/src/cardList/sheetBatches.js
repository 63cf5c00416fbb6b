// SheetJS parses a workbook in one call that cannot yield. This module divides a sheet into small
// workbooks, each with a batch of rows and only the shared strings and cell styles that they use.
import { normalizePartPath } from "./archive.js";
import { CardListError } from "./errors.js";
import { getElementContent, splitElements } from "./xmlElements.js";

export const CONTENT_TYPES_PATH = "[content_types].xml";

// The length of a batch's row XML, which is about 150 rows of two columns.
const BATCH_LENGTH = 16 * 1024;

const SCHEMA_URL = "http://schemas.openxmlformats.org";
const CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const BATCH_CONTENT_TYPES_XML = `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
  <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
  <Override PartName="/xl/strings.xml" ContentType="${CONTENT_TYPE_PREFIX}.sharedStrings+xml"/>
</Types>`;

// Any tag can have a namespace prefix, as in <x:c>.
const PREFIX = String.raw`(?:\w+:)?`;
const EQUALS_QUOTE = String.raw`\s*=\s*["']`;
const FORMULA = String.raw`<${PREFIX}f\b[^<]*(?:</${PREFIX}f>\s*)?`;

const PART_NAME = new RegExp(`PartName${EQUALS_QUOTE}([^"']+)`);
// The 3 of <row r="3">.
const ROW_NUMBER = new RegExp(String.raw`^[^>]*\sr${EQUALS_QUOTE}(\d+)`);
// The 7 of <c s="7">.
const STYLE_INDEX = new RegExp(String.raw`(<${PREFIX}c\b[^<>]*\ss${EQUALS_QUOTE})(\d+)`, "g");
// The 12 of <c t="s"><v>12</v>.
const STRING_INDEX = new RegExp(
  String.raw`(\st${EQUALS_QUOTE}s["'][^<>]*>\s*(?:${FORMULA})?<${PREFIX}v\b[^<>]*>\s*)(\d+)`,
  "g",
);
// SheetJS does not count an <si/>, which would shift the indexes after it.
const SELF_CLOSING_STRING = new RegExp(String.raw`<${PREFIX}si\s*/>`, "g");

/** Returns the part whose content type is `${CONTENT_TYPE_PREFIX}.${typeName}+xml`, or "". */
function getPartOfType(parts, typeName) {
  const tags = parts.get(CONTENT_TYPES_PATH).split("<");
  const tag = tags.find((text) => text.includes(`${CONTENT_TYPE_PREFIX}.${typeName}+xml`));
  const path = tag?.match(PART_NAME)?.[1] ?? "";
  return parts.get(normalizePartPath(path)) ?? "";
}

/** Returns the XML of the tables that all sheets refer to. */
export async function splitSharedTables(parts, progress) {
  const stylesXml = getPartOfType(parts, "styles");
  const cellStylesXml = getElementContent(stylesXml, "cellXfs");
  const stringsXml = getElementContent(getPartOfType(parts, "sharedStrings"), "sst");
  return {
    numberFormatsXml: getElementContent(stylesXml, "numFmts"),
    cellStyles: await splitElements(cellStylesXml, "xf", progress.createStage(0, 0)),
    strings: await splitElements(stringsXml, "si", progress),
  };
}

/** Renumbers the matches of `indexPattern` from 0, and returns the original indexes in that order. */
function renumberIndexes(xml, indexPattern) {
  const newIndexes = new Map();
  const renumberedXml = xml.replace(indexPattern, (match, prefix, index) => {
    if (!newIndexes.has(index)) newIndexes.set(index, newIndexes.size);
    return prefix + newIndexes.get(index);
  });
  return { xml: renumberedXml, originalIndexes: [...newIndexes.keys()].map(Number) };
}

/** Returns the parts of a workbook whose only sheet has `rowsXml`. */
export function buildBatchParts(rowsXml, { numberFormatsXml, cellStyles, strings, isDate1904 }) {
  const { xml: restyledXml, originalIndexes: styleIndexes } = renumberIndexes(rowsXml, STYLE_INDEX);
  const { xml, originalIndexes: stringIndexes } = renumberIndexes(restyledXml, STRING_INDEX);
  if (stringIndexes.some((index) => index >= strings.length)) {
    throw new CardListError("invalid_workbook");
  }
  const cellStylesXml = styleIndexes.map((index) => cellStyles[index] ?? "<xf/>").join("");
  const stringsXml = stringIndexes.map((index) => strings[index]).join("");

  return new Map([
    [CONTENT_TYPES_PATH, BATCH_CONTENT_TYPES_XML],
    [
      "xl/workbook.xml",
      `<workbook xmlns="${SCHEMA_URL}/spreadsheetml/2006/main">
        <workbookPr date1904="${isDate1904}"/><sheets><sheet name="Batch"/></sheets>
      </workbook>`,
    ],
    [
      "xl/styles.xml",
      `<styleSheet>
        <numFmts>${numberFormatsXml}</numFmts><cellXfs>${cellStylesXml}</cellXfs>
      </styleSheet>`,
    ],
    ["xl/strings.xml", `<sst>${stringsXml.replace(SELF_CLOSING_STRING, "<si></si>")}</sst>`],
    ["xl/worksheets/sheet1.xml", `<worksheet><sheetData>${xml}</sheetData></worksheet>`],
  ]);
}

/** Returns the XML of each row of a sheet. */
export function splitRows(sheetXml, progress) {
  return splitElements(getElementContent(sheetXml, "sheetData"), "row", progress);
}

/** Yields `{ rowsXml, startIndex }` for each batch of `rows`. */
export function* iterateBatches(rows) {
  let rowIndex = 0;
  let rowNumber = 0;
  while (rowIndex < rows.length) {
    const startIndex = rowIndex;
    // A row without a number follows the previous row, so an empty row continues the numbering.
    let rowsXml = `<row r="${rowNumber}"></row>`;
    while (rowIndex < rows.length && rowsXml.length < BATCH_LENGTH) {
      const row = rows[rowIndex];
      rowsXml += row;
      rowNumber = Number(row.match(ROW_NUMBER)?.[1] ?? rowNumber + 1);
      rowIndex += 1;
    }
    yield { rowsXml, startIndex };
  }
}
