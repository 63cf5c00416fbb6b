import { requireSuccess } from "./apiClient.js";
import { createTestVenue } from "./testVenue.js";

/** The first business date on which a top-up at START_TIME has expired. */
export const BEFORE = "2027-02-07";

export function expireCards(server) {
  server.clock.setTime(`${BEFORE}T12:00:00Z`);
}

/** Creates a venue with expired cards of 1000, 2000 and 4000. */
export async function createVenueWithExpiredCards(server) {
  const venue = await createTestVenue(server);
  const cards = [];
  for (const balanceMinor of [1000, 2000, 4000]) {
    cards.push(await venue.addActiveCard({ balanceMinor }));
  }
  expireCards(server);
  return { venue, cards };
}

export function getLeftoverTotals({ manager }, before = BEFORE) {
  return requireSuccess(manager.get(`/leftover-cards/totals?before=${before}`));
}
