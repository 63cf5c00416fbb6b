import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { findVenue } from "../venues/repository.js";
import { loadSettlement } from "./loadSettlement.js";
import { findFullRange } from "./repository.js";

export function getSettlement({ reportLimiter, clock }, { venueId }, range) {
  return reportLimiter.readReport(venueId, async (client) =>
    loadSettlement(client, await findVenue(client, venueId), { range, nowMs: clock.now() }),
  );
}

/** Returns the range that holds all of the venue's days and stand entries. */
export async function getFullRange({ pool, clock }, { venueId }) {
  const today = getVenueBusinessDate(await findVenue(pool, venueId), clock.now());
  return findFullRange(pool, venueId, today);
}
