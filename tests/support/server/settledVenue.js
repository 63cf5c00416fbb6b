import { DAY_MS } from "./clock.js";
import { setCommission } from "./settlementActions.js";
import { createVenueWithCharge } from "./testVenue.js";

/**
 * 7 January is closed, with a top-up of 10,000 and a charge of 3500 at 12.5% commission, so the
 * stand is owed 3062. The clock is at 8 January.
 */
export async function createVenueWithSettledDay(server) {
  const fixture = await createVenueWithCharge(server);
  await setCommission(fixture, 1250);
  await fixture.venue.closeDay(fixture.dayId);
  server.clock.advanceTime(DAY_MS);
  return fixture;
}
