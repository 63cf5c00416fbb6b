import { formatPlainAmount } from "@naqra/domain/amount";
import { getReportAmountMinor } from "@naqra/domain/movementTypes";
import { getDayFileName } from "@naqra/domain/reportFileNames";
import { formatCardName } from "@naqra/domain/uid";
import { requireRecord } from "../../errors.js";
import { createNumericCell } from "../../lib/csv.js";
import { formatVenueTime } from "../../lib/venueTime.js";
import { findVenue } from "../venues/repository.js";
import { findDay, listReportRows } from "./repository.js";

const HEADER = ["time", "stand", "staff", "card", "type", "method", "amount", "slipRef", "reason"];
// A batch of 500 raises the peak memory of a large download by 30 MB.
const BATCH_ROW_COUNT = 200;

function toCsvRow(venue, row) {
  return [
    formatVenueTime(venue, row.occurredAt),
    row.standName,
    row.staffName,
    formatCardName({ uid: row.cardUid, label: row.cardLabel }),
    row.type,
    row.method,
    createNumericCell(formatPlainAmount(getReportAmountMinor(row), venue.currency)),
    row.slipRef,
    row.reason,
  ];
}

/**
 * Each batch is a separate query, so a slow download holds no database connection. A venue's
 * movements commit in sequence order, so no row is skipped.
 */
async function* generateRowBatches({ pool, reportLimiter }, venue, dayId) {
  const readBatch = (afterSequence) =>
    reportLimiter.limitReport(venue.id, () =>
      listReportRows(pool, venue.id, { dayId, afterSequence, limit: BATCH_ROW_COUNT }),
    );
  let rows = await readBatch(0);
  while (rows.length > 0) {
    yield rows.map((row) => toCsvRow(venue, row));
    rows = await readBatch(rows.at(-1).sequence);
  }
}

export async function createDayReport({ pool, reportLimiter }, { venueId }, dayId) {
  const day = requireRecord(await findDay(pool, venueId, dayId), "day", dayId);
  const venue = await findVenue(pool, venueId);
  return {
    fileName: getDayFileName(day),
    header: HEADER,
    rowBatches: generateRowBatches({ pool, reportLimiter }, venue, dayId),
  };
}
