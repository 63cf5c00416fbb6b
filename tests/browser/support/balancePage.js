import { requireSuccess } from "../../support/server/apiClient.js";
import { createVenueWithCard, createVenueWithCharge } from "../../support/server/testVenue.js";

async function getBalanceUrl({ entrance, card }) {
  const { url } = await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`));
  return url;
}

/** Returns the balance link of a new card with a top-up of 10.000 and a charge of 3.500. */
export async function createBalanceUrl(server) {
  return getBalanceUrl(await createVenueWithCharge(server));
}

/** Returns the balance link of a card with a deposit and free credit, at a venue with a phone. */
export async function createDepositBalanceUrl(server) {
  const fixture = await createVenueWithCard(server, { balanceMinor: 0 });
  const { venue, manager, entrance, stand, card } = fixture;
  await venue.changeSettings({ cardDepositMinor: 1000, contactPhone: "+962 79 000 0000" });
  await entrance.bookTopup(card, 10_000, { depositMinor: 1000 });
  await manager.bookOperation(manager.buildGrant(card, 5000));
  await stand.bookCharge(card, 3500);
  return getBalanceUrl(fixture);
}
