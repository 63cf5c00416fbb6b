import { findRowIndex, forEachRow } from "./createProgress.js";
import {
  isDamagedCardRow,
  isHeaderRow,
  isKnownHeaderRow,
  isOuterCardRow,
  isSummaryRow,
} from "./rowKinds.js";

// More rows than this above or below the cards are not titles or totals, and count as damaged.
const MAX_OUTER_ROW_COUNT = 50;

/** Returns the header, if any, and the rows above the first card that are not damaged cards. */
function classifyLeadingRows(rows, layout, isDamaged) {
  const firstDamagedIndex = rows.findIndex(isDamaged);
  const titleRows = firstDamagedIndex === -1 ? rows : rows.slice(0, firstDamagedIndex);
  const headerRow =
    rows.findLast((row) => isKnownHeaderRow(row, layout)) ??
    rows.findLast((row) => isHeaderRow(row, layout) && !isDamaged(row));
  if (!headerRow) return { headerRow, outerRows: titleRows };

  const outerRows = rows.filter(
    (row) => row.lineNumber <= headerRow.lineNumber || isSummaryRow(row, layout),
  );
  return { headerRow, outerRows };
}

/**
 * Separates the table from the titles, dates and totals around it. `cardRows` includes damaged
 * rows. `skippedRows` has every other row except a header that is certain.
 */
export async function splitTable(layout, progress) {
  const { rows } = layout;
  const isCardRow = (row) => isOuterCardRow(row, layout);
  const leadingCount = await findRowIndex(rows, isCardRow, progress.createStage(0, 0.1));
  const trailingCount = await findRowIndex(
    [...rows].reverse(),
    isCardRow,
    progress.createStage(0.1, 0.2),
  );
  const endIndex = rows.length - trailingCount;
  const cardCount = endIndex - leadingCount;

  const { headerRow, outerRows: rowsAbove } = classifyLeadingRows(
    rows.slice(0, Math.min(leadingCount, MAX_OUTER_ROW_COUNT)),
    layout,
    (row) => isDamagedCardRow(row, layout, { cardRow: rows[leadingCount], cardCount }),
  );
  const trailingRows = rows.slice(endIndex).slice(-MAX_OUTER_ROW_COUNT);
  const lastDamagedIndex = trailingRows.findLastIndex((row) =>
    isDamagedCardRow(row, layout, { cardRow: rows[endIndex - 1], cardCount }),
  );
  const rowsBelow = trailingRows.slice(lastDamagedIndex + 1);

  // Concatenated exports repeat their titles, header and total between the cards.
  const outerLines = new Set([...rowsAbove, ...rowsBelow].map(({ cells }) => cells.join()));
  const knownHeaderLine =
    headerRow && isKnownHeaderRow(headerRow, layout) ? headerRow.cells.join() : null;
  const cardRows = [];
  const skippedRows = [];
  function assignRow(row) {
    const line = row.cells.join();
    if (!outerLines.has(line)) cardRows.push(row);
    else if (line !== knownHeaderLine) skippedRows.push(row);
  }
  await forEachRow(rows, assignRow, progress.createStage(0.2, 1));
  return { headerRow, cardRows, skippedRows };
}
