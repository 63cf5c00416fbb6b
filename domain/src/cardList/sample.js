import { normalizeDigits } from "../digits.js";
import { findRowIndex } from "./createProgress.js";
import { findUidMatches, listUidSpellings, stripNumberFormatting } from "./encodings.js";
import { CardListError } from "./errors.js";
import { getCell, SCIENTIFIC_NOTATION } from "./rows.js";

// A spreadsheet keeps 15 significant digits of a number and replaces the rest with zeros.
const SPREADSHEET_DIGIT_COUNT = 15;
// It displays as few as 3 in scientific notation, and saves a CSV file as displayed.
const SCIENTIFIC_DIGIT_COUNT = 3;
const ROUNDING_CHECK_ROW_COUNT = 200;

const CODES_BY_SPECIFICITY = ["rounded_uids", "no_uid_column", "sample_not_found"];

/** Returns a test for a row that has a spelling of `uid` anywhere. It decodes no cell. */
function createSpellingMatcher(uid) {
  const spellings = listUidSpellings(uid);
  return function hasSpelling({ cells }) {
    const hexDigits = normalizeDigits(cells.join("").toUpperCase()).replace(/[^0-9A-F]+/g, "");
    return spellings.some((spelling) => hexDigits.includes(spelling));
  };
}

function createRoundedSampleMatcher(uid) {
  // A spreadsheet also takes a hexadecimal UID such as 0412345678E190 for a number.
  const numbers = listUidSpellings(uid).map(Number).filter(Number.isFinite);

  function isRoundedSample(cell) {
    const isScientific = SCIENTIFIC_NOTATION.test(cell);
    const value = Number(isScientific ? cell.replace(",", ".") : stripNumberFormatting(cell));
    const digitCount = isScientific ? SCIENTIFIC_DIGIT_COUNT : SPREADSHEET_DIGIT_COUNT;
    return numbers.some((number) => Math.abs(value / number - 1) < 10 ** (1 - digitCount));
  }

  return ({ cells }) => cells.some(isRoundedSample);
}

function describeLayout(rows, sampleRow, sampleUid) {
  const matches = findUidMatches(sampleRow.cells, sampleUid);
  const [{ columnIndex: uidColumnIndex, encoding }] = matches;
  if (matches.filter(({ columnIndex }) => columnIndex === uidColumnIndex).length > 1) {
    throw new CardListError("ambiguous_sample");
  }
  return { rows, sampleRow, sampleUid, uidColumnIndex, encoding };
}

/** Returns the code that explains why no cell of `rows` is `sampleUid`. */
async function diagnoseMissingSample(rows, sampleUid, progress) {
  const hasRow = async (predicate) => (await findRowIndex(rows, predicate, progress)) !== -1;
  if (rows.length === 0) return "empty_file";
  if (await hasRow(createRoundedSampleMatcher(sampleUid))) return "rounded_uids";
  return (await hasRow(createSpellingMatcher(sampleUid))) ? "no_uid_column" : "sample_not_found";
}

/** Finds the first of `sources` that has `sampleUid`, whose cell gives the column and encoding. */
export async function detectLayout(sources, sampleUid, progress) {
  const hasSpelling = createSpellingMatcher(sampleUid);
  const hasSample = (row) => hasSpelling(row) && findUidMatches(row.cells, sampleUid).length > 0;
  const errorCodes = [];

  for (const [index, { readRows, sheetName = null }] of sources.entries()) {
    const stage = progress.createStage(index / sources.length, (index + 1) / sources.length);
    const rows = await readRows(stage.createStage(0, 0.8));
    const sampleIndex = await findRowIndex(rows, hasSample, stage.createStage(0.8, 1));
    if (sampleIndex !== -1) {
      return { ...describeLayout(rows, rows[sampleIndex], sampleUid), sheetName };
    }
    errorCodes.push(await diagnoseMissingSample(rows, sampleUid, stage.createStage(1, 1)));
  }
  const errorCode = CODES_BY_SPECIFICITY.find((code) => errorCodes.includes(code));
  throw new CardListError(errorCode ?? "empty_file");
}

/** One rounded value can be a real UID. A whole column of them cannot. */
export function isUidColumnRounded(cardRows, { uidColumnIndex, encoding }) {
  if (encoding.radix !== 10) return false;
  const extraDigits = cardRows
    .slice(0, ROUNDING_CHECK_ROW_COUNT)
    .map((row) => stripNumberFormatting(getCell(row, uidColumnIndex)))
    .map((digits) => digits.slice(SPREADSHEET_DIGIT_COUNT))
    .filter(Boolean);
  return extraDigits.length >= 4 && extraDigits.every((digits) => /^0+$/.test(digits));
}
