import { minBy, range } from "es-toolkit";
import { normalizeDigits } from "../digits.js";
import { findUidMatches, stripNumberFormatting } from "./encodings.js";
import { getCell, isDate, SCIENTIFIC_NOTATION } from "./rows.js";

const EXAMINED_ROW_COUNT = 200;

const LABEL_COLUMN_NAME = /label|print|laser|card[\s_]*(no|num|#)|(رقم|اسم) البطاقة|مطبوع/i;
const ROW_NUMBER_COLUMN_NAME = /^(#|row|line|index|م|ت)\.?$/i;
const URL_OR_UUID = /^(\w+:\/\/|www\.|[\da-f]{8}(-[\da-f]{4}){3}-)/i;

/** Row numbers rise from 0 or 1 without padding. They have gaps where rows were deleted. */
function areRowNumbers(values) {
  const numbers = values.map(stripNumberFormatting);
  const isUnpadded = numbers.every((number) => /^(0|[1-9]\d*)$/.test(number));
  return isUnpadded && Math.min(...numbers) <= 1;
}

function isUnprintedValue(value) {
  return (
    URL_OR_UUID.test(value) || isDate(value) || SCIENTIFIC_NOTATION.test(normalizeDigits(value))
  );
}

/** Returns a lower rank for a likelier label column, and null for one that is never the default. */
function getColumnRank({ name, values }) {
  if (values.every(isUnprintedValue)) return null;
  const isMostlyUnique = new Set(values).size > values.length / 2;
  if (LABEL_COLUMN_NAME.test(name) && isMostlyUnique) return 1;
  if (areRowNumbers(values)) return ROW_NUMBER_COLUMN_NAME.test(name) ? null : 3;
  return isMostlyUnique ? 2 : 4;
}

/** Returns the columns that hold something other than the UID, and the default among them. */
export function findLabelColumns({ headerRow, cardRows }, { sampleRow, sampleUid }) {
  const examinedRows = [...new Set([sampleRow, ...cardRows.slice(0, EXAMINED_ROW_COUNT)])];
  const columnCount = Math.max(...examinedRows.map(({ cells }) => cells.length));
  const columns = range(columnCount)
    .filter((index) => findUidMatches([getCell(sampleRow, index)], sampleUid).length === 0)
    .map((columnIndex) => ({
      columnIndex,
      name: headerRow ? getCell(headerRow, columnIndex) : "",
      values: examinedRows.map((row) => getCell(row, columnIndex)).filter(Boolean),
    }))
    .filter(({ values }) => values.length > 0);
  const candidates = columns.filter((column) => getColumnRank(column) !== null);

  return {
    labelColumns: columns.map(({ columnIndex, values }) => ({ columnIndex, example: values[0] })),
    defaultColumnIndex: minBy(candidates, getColumnRank)?.columnIndex ?? null,
  };
}
