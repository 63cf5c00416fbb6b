import { escape, mapValues } from "es-toolkit";
import { strToU8, zipSync } from "fflate";

const FIRST_CUSTOM_FORMAT_ID = 164;

const SCHEMA_URL = "http://schemas.openxmlformats.org";
const WORKSHEET_TYPE = `${SCHEMA_URL}/officeDocument/2006/relationships/worksheet`;
const CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const CONTENT_TYPES_XML = `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
  <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
  <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
  <Override PartName="/xl/sharedStrings.xml" ContentType="${CONTENT_TYPE_PREFIX}.sharedStrings+xml"/>
</Types>`;

function joinElements(values, renderElement) {
  return values.map(renderElement).join("");
}

/**
 * Returns the XML parts that the card list reader needs, by path. A cell is a string, null for an
 * omitted cell, or `{ number, formatCode }`.
 */
export function buildWorkbookParts(rowsBySheetName) {
  const sheetNames = Object.keys(rowsBySheetName);
  const strings = [];
  const formatCodes = ["General"];

  function renderCell(cell, reference) {
    if (cell === null) return "";
    if (typeof cell === "string") {
      return `<c r="${reference}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
    }
    const { number, formatCode = "General" } = cell;
    if (!formatCodes.includes(formatCode)) formatCodes.push(formatCode);
    return `<c r="${reference}" s="${formatCodes.indexOf(formatCode)}"><v>${number}</v></c>`;
  }

  function renderRow(cells, rowIndex) {
    const rowNumber = rowIndex + 1;
    const xml = joinElements(cells, (cell, index) => renderCell(cell, "ABCDEF"[index] + rowNumber));
    return `<row r="${rowNumber}">${xml}</row>`;
  }

  const sheetParts = Object.values(rowsBySheetName).map((rows, index) => [
    `xl/worksheets/sheet${index + 1}.xml`,
    `<worksheet><sheetData>${joinElements(rows, renderRow)}</sheetData></worksheet>`,
  ]);
  const sheetsXml = joinElements(
    sheetNames,
    (name, index) => `<sheet name="${escape(name)}" r:id="rId${index}"/>`,
  );
  const relationshipsXml = joinElements(
    sheetNames,
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${WORKSHEET_TYPE}" Target="worksheets/sheet${index + 1}.xml"/>`,
  );
  const formatsXml = joinElements(
    formatCodes,
    (code, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escape(code)}"/>`,
  );
  const stylesXml = joinElements(
    formatCodes,
    (_, index) => `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}"/>`,
  );
  const stringsXml = joinElements(strings, (text) => `<si><t>${escape(text)}</t></si>`);

  return {
    "[Content_Types].xml": CONTENT_TYPES_XML,
    "xl/workbook.xml": `<workbook xmlns="${SCHEMA_URL}/spreadsheetml/2006/main">
      <sheets>${sheetsXml}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationshipsXml}</Relationships>`,
    ...Object.fromEntries(sheetParts),
    "xl/styles.xml": `<styleSheet><numFmts>${formatsXml}</numFmts>
      <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs>${stylesXml}</cellXfs></styleSheet>`,
    "xl/sharedStrings.xml": `<sst>${stringsXml}</sst>`,
  };
}

export function zipParts(xmlByPath, options) {
  return zipSync(
    mapValues(xmlByPath, (xml) => strToU8(xml)),
    options,
  );
}

/** Returns the bytes of an .xlsx file with one sheet. */
export function buildWorkbook(rows) {
  return zipParts(buildWorkbookParts({ Cards: rows }));
}
