import { normalizeText } from "../../text.js";
import { CardListError } from "../errors.js";
import { MAX_CARD_LIST_ROWS, MAX_COLUMN_COUNT } from "../rows.js";
import { parsePart, throwInvalidWorkbook } from "./archive.js";
import { formatNumberCell } from "./numberFormat.js";

/** Returns 0 for A7, and 26 for AA7. */
function getColumnIndex(cellReference) {
  const letters = [...cellReference.replace(/\d+$/, "")];
  return letters.reduce((number, letter) => number * 26 + Number.parseInt(letter, 36) - 9, 0) - 1;
}

function getCellText({ type, styleIndex, value }, { sharedStrings, formatCodes }) {
  if (type === "s") return sharedStrings[value] ?? throwInvalidWorkbook();
  if (type !== "n") return value;
  // Google Sheets stores a whole number with ".0".
  return formatNumberCell(value.replace(/\.0$/, ""), formatCodes[styleIndex]);
}

/** Returns the non-empty rows of a worksheet part. */
export async function readWorksheetRows(part, workbook, progress) {
  const rows = [];
  let row = { cells: [], lineNumber: 0 };
  let cell = { columnIndex: -1 };

  // A row or cell without a reference follows the previous one.
  function onOpen(name, getAttribute) {
    if (name === "row") {
      row = { cells: [], lineNumber: Number(getAttribute("r")) || row.lineNumber + 1 };
      cell = { columnIndex: -1 };
    } else if (name === "c") {
      const reference = getAttribute("r");
      cell = {
        columnIndex: reference ? getColumnIndex(reference) : cell.columnIndex + 1,
        type: getAttribute("t") || "n",
        styleIndex: Number(getAttribute("s")),
        value: "",
      };
    }
  }

  function onText(name, text) {
    if ((name !== "v" && name !== "t") || cell.columnIndex >= MAX_COLUMN_COUNT) return;
    // An inline string has one `t` element for each of its fonts.
    cell.value += text;
    const cellText = normalizeText(getCellText(cell, workbook));
    if (cellText === "") return;
    if (row.cells.length === 0) rows.push(row);
    if (rows.length > MAX_CARD_LIST_ROWS) throw new CardListError("too_many_rows");
    while (row.cells.length < cell.columnIndex) row.cells.push("");
    row.cells[cell.columnIndex] = cellText;
  }

  await parsePart(part, { onOpen, onText }, progress);
  return rows;
}
