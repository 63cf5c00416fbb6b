import { inflateParts, parsePart, throwInvalidWorkbook } from "./archive.js";
import { BUILT_IN_FORMAT_CODES } from "./numberFormat.js";
import { readWorksheetRows } from "./worksheet.js";

async function readSharedStrings(part, progress) {
  const strings = [];
  function onOpen(name) {
    if (name === "si") strings.push("");
  }
  function onText(name, text) {
    if (name === "t") strings[strings.length - 1] += text;
  }
  await parsePart(part, { onOpen, onText }, progress);
  return strings;
}

/** Returns the number format code of each cell style, by style index. */
async function readFormatCodes(part, progress) {
  const codesById = new Map(Object.entries(BUILT_IN_FORMAT_CODES));
  const formatCodes = [];
  let isInCellStyles = false;
  function onOpen(name, getAttribute) {
    if (name === "numFmt") codesById.set(getAttribute("numFmtId"), getAttribute("formatCode"));
    // The `xf` elements before cellXfs describe named styles.
    if (name === "cellXfs") isInCellStyles = true;
    if (name === "xf" && isInCellStyles) formatCodes.push(codesById.get(getAttribute("numFmtId")));
  }
  await parsePart(part, { onOpen }, progress);
  return formatCodes;
}

/** Returns the archive path of each of the workbook's parts, by relationship id. */
async function readPartPaths(part, progress) {
  const pathsById = new Map();
  function onOpen(name, getAttribute) {
    if (name !== "Relationship") return;
    const target = getAttribute("Target");
    pathsById.set(getAttribute("Id"), target.startsWith("/") ? target.slice(1) : `xl/${target}`);
  }
  await parsePart(part, { onOpen }, progress);
  return pathsById;
}

async function readVisibleSheets(part, progress) {
  const sheets = [];
  function onOpen(name, getAttribute) {
    if (name !== "sheet" || /hidden/i.test(getAttribute("state"))) return;
    sheets.push({ name: getAttribute("name"), relationshipId: getAttribute("r:id") });
  }
  await parsePart(part, { onOpen }, progress);
  return sheets;
}

/** Returns a RowSource for each visible sheet of an .xlsx file. */
export async function listWorkbookSources(bytes, progress) {
  const partsByPath = await inflateParts(bytes, progress.createStage(0, 0.5));
  const getPart = (path) => partsByPath.get(path) ?? throwInvalidWorkbook();
  const getOptionalPart = (path) => partsByPath.get(path) ?? [];

  const metadataStage = progress.createStage(0.5, 0.5);
  const sheets = await readVisibleSheets(getPart("xl/workbook.xml"), metadataStage);
  const pathsById = await readPartPaths(getPart("xl/_rels/workbook.xml.rels"), metadataStage);
  const formatCodes = await readFormatCodes(getOptionalPart("xl/styles.xml"), metadataStage);
  const sharedStrings = await readSharedStrings(
    getOptionalPart("xl/sharedStrings.xml"),
    progress.createStage(0.5, 1),
  );

  return sheets.map(({ name, relationshipId }) => {
    const part = getPart(pathsById.get(relationshipId));
    return {
      sheetName: sheets.length > 1 ? name : null,
      readRows: (stage) => readWorksheetRows(part, { sharedStrings, formatCodes }, stage),
    };
  });
}
