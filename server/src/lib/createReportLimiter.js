import pLimit from "p-limit";
import { readSnapshot } from "../database/query.js";
import { ApiError } from "../errors.js";

// The pool has 10 connections, so most of them stay available for sales.
const MAX_CONNECTIONS = 4;
const MAX_CONNECTIONS_PER_VENUE = 1;
export const MAX_VENUE_REPORT_COUNT = 200;

/** Limits the database connections that reports hold, for each venue and in total. */
export function createReportLimiter(getPoolShare) {
  const limitAllVenues = pLimit(MAX_CONNECTIONS);
  const limitersByVenueId = new Map();

  /**
   * Runs `callback`, which may use one connection, in the venue's order of arrival. A download
   * calls this once for each batch, so a slow client delays no other report.
   */
  async function limitReport(venueId, callback) {
    if (!limitersByVenueId.has(venueId)) {
      limitersByVenueId.set(venueId, pLimit(MAX_CONNECTIONS_PER_VENUE));
    }
    const limitVenue = limitersByVenueId.get(venueId);
    if (limitVenue.activeCount + limitVenue.pendingCount >= MAX_VENUE_REPORT_COUNT) {
      throw new ApiError("rate_limited", {
        message: `The venue already has ${MAX_VENUE_REPORT_COUNT} reports in progress`,
      });
    }
    return limitVenue(() => limitAllVenues(callback));
  }

  /** Runs `callback(client)` in a read-only snapshot, within the limits. */
  function readReport(venueId, callback) {
    return limitReport(venueId, () => readSnapshot(getPoolShare(venueId), callback));
  }

  return { limitReport, readReport };
}
