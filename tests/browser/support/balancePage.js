import { requireSuccess } from "../../support/server/apiClient.js";
import { createVenueWithCharge } from "../../support/server/testVenue.js";

/** Returns the balance link of a new card with a top-up of 10.000 and a charge of 3.500. */
export async function createBalanceUrl(server) {
  const { entrance, card } = await createVenueWithCharge(server);
  const { url } = await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`));
  return url;
}
