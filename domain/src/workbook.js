export const WORKBOOK_MEDIA_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** A workbook of this many movements is about 25 MB, which a phone holds in memory to share it. */
export const MAX_WORKBOOK_MOVEMENT_COUNT = 250_000;
