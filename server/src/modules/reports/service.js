import { Readable } from "node:stream";
import { getWorkbookFileName } from "@naqra/domain/reportFileNames";
import { formatVenueTime } from "../../lib/venueTime.js";
import { loadReport } from "./loadReport.js";
import { listWorkbookMovements } from "./repository.js";
import { createCashRecordSheet, createDaySheet, createDrawerSheet } from "./sheets/cashSheets.js";
import { createMovementSheet } from "./sheets/createMovementSheet.js";
import { createReconciliationSheet } from "./sheets/createReconciliationSheet.js";
import { createItemSheet, createPayoutSheet, createStandSheet } from "./sheets/standSheets.js";
import { getWorkbookText } from "./text/getWorkbookText.js";
import { writeWorkbook } from "./writeWorkbook.js";

// A larger batch outlives young-generation garbage collection, and the heap grows.
const BATCH_ROW_COUNT = 200;

/** Each batch is a separate query, so a slow download holds no database connection. */
async function* generateMovementBatches({ pool, reportLimiter }, { venue, days, lastSequence }) {
  for (const day of days) {
    const page = { dayId: day.id, afterSequence: 0, lastSequence, limit: BATCH_ROW_COUNT };
    let movements;
    do {
      movements = await reportLimiter.limitReport(venue.id, () =>
        listWorkbookMovements(pool, venue.id, page),
      );
      yield { day, movements };
      page.afterSequence = movements.at(-1)?.sequence;
    } while (movements.length === BATCH_ROW_COUNT);
  }
}

/** Returns the `fileName` and the `stream` of the workbook for the dates `from` to `to`. */
export async function createWorkbook(context, { venueId }, { lang, ...range }) {
  const { reportLimiter, clock } = context;
  const nowMs = clock.now();
  const report = await reportLimiter.readReport(venueId, (client) =>
    loadReport(client, venueId, { range, nowMs }),
  );
  const { venue } = report;
  const text = getWorkbookText(lang, venue);
  const createdAt = formatVenueTime(venue, new Date(nowMs).toISOString());
  // A stream reads one batch ahead, so PostgreSQL works while the previous batch is written.
  const movementBatches = Readable.from(generateMovementBatches(context, report));
  const stream = writeWorkbook({
    title: venue.name,
    subtitle: text.formatSubtitle({ ...venue, ...range, createdAt }),
    currency: venue.currency,
    isRightToLeft: lang === "ar",
    sheets: [
      createReconciliationSheet(report, text),
      createDaySheet(report, text),
      createStandSheet(report, text),
      createPayoutSheet(report, text),
      createDrawerSheet(report, text),
      createCashRecordSheet(report, text),
      createItemSheet(report, text),
      createMovementSheet(report, text, movementBatches),
    ],
  });
  return { fileName: getWorkbookFileName({ ...range, lang }), stream };
}
