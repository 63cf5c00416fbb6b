import pLimit from "p-limit";
import { readSnapshot } from "../database/query.js";
import { ApiError } from "../errors.js";

// The pool has 10 connections, so most of them stay available for sales.
const MAX_CONNECTIONS = 4;
export const MAX_REPORT_CONNECTIONS_PER_VENUE = 2;
export const MAX_WAITING_REPORT_COUNT = 200;

/** Limits the database connections that reports hold, for each venue and in total. */
export function createReportLimiter(pool) {
  const limitAllVenues = pLimit(MAX_CONNECTIONS);
  const limitersByVenueId = new Map();

  /**
   * Runs `callback(client)` in a read-only snapshot, in the venue's order of arrival. A download
   * calls this once for each batch, so a slow client delays no other report.
   */
  async function readReport(venueId, callback) {
    if (!limitersByVenueId.has(venueId)) {
      limitersByVenueId.set(venueId, pLimit(MAX_REPORT_CONNECTIONS_PER_VENUE));
    }
    const limitVenue = limitersByVenueId.get(venueId);
    if (limitVenue.pendingCount >= MAX_WAITING_REPORT_COUNT) {
      throw new ApiError("rate_limited", {
        message: `The venue already has ${MAX_WAITING_REPORT_COUNT} reports waiting`,
      });
    }
    return limitVenue(() => limitAllVenues(() => readSnapshot(pool, callback)));
  }

  return { readReport };
}
