export const DAY_COLUMNS = [
  ["date", "date"],
  ["dayNumber", "ordinal"],
  ["dayStatus", "text", 11],
];

export const STAND_COLUMNS = [
  ["standName", "text", 26],
  ["standNumber", "ordinal"],
];

export function toDayCells({ date, dayNumber, status }, text) {
  return { date, dayNumber, dayStatus: text.dayStatuses[status], isClosed: status === "closed" };
}

/** Settlement covers closed days only, so a range with an open day has a total for them too. */
export function listDayTotals(days, text) {
  const total = { label: text.total };
  const closedTotal = { label: text.closedTotal, includesRow: (row) => row.isClosed };
  return days.some(({ status }) => status === "open") ? [closedTotal, total] : [total];
}

/**
 * Returns a Sheet of writeWorkbook.js. Each of `columns` is `[key, format, width]`, where `key`
 * names both the row's field and its header in `text.labels`, and `width` is optional.
 */
export function createSheet(
  text,
  { sheetKey, columns, rowBatches, totals = [{ label: text.total }] },
) {
  return {
    name: text.sheetNames[sheetKey],
    note: text.notes[sheetKey],
    columns: columns.map(([key, format, width]) => ({
      key,
      format,
      header: text.labels[key],
      ...(width && { width }),
    })),
    rowBatches,
    totals,
  };
}
