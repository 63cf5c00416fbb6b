import { createProgress, forEachRow } from "./cardList/createProgress.js";
import { listTextSources } from "./cardList/delimitedText.js";
import { CardListError } from "./cardList/errors.js";
import { findLabelColumns } from "./cardList/labelColumns.js";
import { readUid } from "./cardList/rowKinds.js";
import { MAX_CARD_LIST_ROWS } from "./cardList/rows.js";
import { detectLayout, isUidColumnRounded } from "./cardList/sample.js";
import { splitTable } from "./cardList/tableBounds.js";
import { listWorkbookSources } from "./cardList/workbook.js";
import { labelSchema } from "./schemas/fields.js";
import { isRandomUid, normalizeUid } from "./uid.js";

/**
 * @typedef {object} CardList
 * @property {{ uid: string, label: string | null }[]} cards Empty when there is any error.
 * @property {{ lineNumber: number | null, code: string }[]} errors `lineNumber` is null for an
 *   error that concerns the whole file, and the properties below are then absent.
 * @property {{ lineNumber: number, cells: string[] }[]} skippedRows Titles, dates and totals.
 * @property {string[]} duplicateLabels The labels that several cards share.
 * @property {{ columnIndex: number, example: string }[]} labelColumns
 * @property {number | null} labelColumnIndex
 * @property {string | null} sheetName The sheet that was read, when the workbook has several.
 */

export const MAX_CARD_LIST_BYTES = 20 * 1024 * 1024;

// Decoding UTF-16 or a Windows code page as UTF-8 produces these characters.
const WRONG_ENCODING_CHARACTERS = ["\0", "\uFFFD"];

const FORMULA_ERROR_TEXT = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0|SPILL|CALC)!)$/;

/** Returns the code of an error that shows without a sample card, or null. */
export function getFileErrorCode({ text, xlsxBytes }) {
  const content = xlsxBytes ?? text.trim();
  if (content.length === 0) return "empty_file";
  if (content.length > MAX_CARD_LIST_BYTES) return "file_too_large";
  if (xlsxBytes) return null;
  if (WRONG_ENCODING_CHARACTERS.some((character) => text.includes(character))) {
    return "invalid_encoding";
  }
  const lineCount = content.split(/[\r\n]+/, MAX_CARD_LIST_ROWS + 1).length;
  return lineCount > MAX_CARD_LIST_ROWS ? "too_many_rows" : null;
}

function getRowErrorCode({ uid, label }, row, cardsByUid) {
  if (row.hasUnclosedQuote) return "unclosed_quote";
  if (uid === null) return "invalid_uid";
  if (isRandomUid(uid)) return "random_uid";
  if (FORMULA_ERROR_TEXT.test(label ?? "")) return "formula_error";
  if (label?.includes("\n") || !labelSchema.safeParse(label).success) return "invalid_label";
  if (cardsByUid.has(uid) && cardsByUid.get(uid).label !== label) return "duplicate_uid";
  return null;
}

async function readCards({ cardRows, layout, labelColumnIndex }, progress) {
  const cardsByUid = new Map();
  const labels = new Set();
  const duplicateLabels = new Set();
  const errors = [];

  function readCard(row, rowIndex) {
    const isInnerRow = rowIndex > 0 && rowIndex < cardRows.length - 1;
    const uid = readUid(row, layout, { isInnerRow });
    const label = row.cells[labelColumnIndex] || null;
    const code = getRowErrorCode({ uid, label }, row, cardsByUid);
    if (code) errors.push({ lineNumber: row.lineNumber, code });
    if (code || cardsByUid.has(uid)) return;
    cardsByUid.set(uid, { uid, label });
    if (label && labels.has(label)) duplicateLabels.add(label);
    labels.add(label);
  }

  await forEachRow(cardRows, readCard, progress);
  const cards = errors.length === 0 ? [...cardsByUid.values()] : [];
  return { cards, errors, duplicateLabels: [...duplicateLabels] };
}

async function readLayout({ text, xlsxBytes, sampleUid }, progress) {
  const fileErrorCode = getFileErrorCode({ text, xlsxBytes });
  if (fileErrorCode) throw new CardListError(fileErrorCode);
  const uid = normalizeUid(sampleUid);
  if (uid === null) throw new CardListError("sample_not_found");

  if (!xlsxBytes) return detectLayout(listTextSources(text), uid, progress);
  const sources = await listWorkbookSources(xlsxBytes, progress.createStage(0, 0.25));
  return detectLayout(sources, uid, progress.createStage(0.25, 1));
}

async function readCardList(options, progress) {
  const layoutTimeShare = options.xlsxBytes ? 0.9 : 0.6;
  const layout = await readLayout(options, progress.createStage(0, layoutTimeShare));
  const rowProgress = progress.createStage(layoutTimeShare, 1);
  const table = await splitTable(layout, rowProgress.createStage(0, 0.1));
  const { cardRows } = table;
  if (isUidColumnRounded(cardRows, layout)) throw new CardListError("rounded_uids");

  const { labelColumns, defaultColumnIndex } = findLabelColumns(table, layout);
  const { labelColumnIndex = defaultColumnIndex } = options;
  return {
    ...(await readCards({ cardRows, layout, labelColumnIndex }, rowProgress.createStage(0.1, 1))),
    skippedRows: table.skippedRows.map(({ lineNumber, cells }) => ({ lineNumber, cells })),
    labelColumns,
    labelColumnIndex,
    sheetName: layout.sheetName,
  };
}

/**
 * Parses a supplier's card list in chunks, between which it yields to the event loop.
 *
 * @param {object} options Has either `text` or `xlsxBytes`.
 * @param {string} options.sampleUid The UID of one card in the list.
 * @param {number | null} [options.labelColumnIndex] Defaults to the likeliest column. Null selects
 *   no labels.
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal] Ends the parsing with the file error `aborted`.
 * @returns {Promise<CardList>}
 */
export async function parseCardList({ onProgress, signal, ...options }) {
  try {
    return await readCardList(options, createProgress({ onProgress, signal }));
  } catch (error) {
    if (!(error instanceof CardListError)) throw error;
    return { cards: [], errors: [{ lineNumber: null, code: error.code }] };
  }
}
