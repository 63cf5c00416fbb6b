import { requireSuccess } from "./apiClient.js";
import { HOUR_MS } from "./clock.js";
import { createVenueWithCard } from "./testVenue.js";

export async function getBalancePath(entrance, card) {
  const { url } = await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`));
  return new URL(url).pathname;
}

/**
 * The stand last syncs at `lastSyncAt`. An hour later the first guest returns `card`, and the next
 * guest tops up `nextCard` with 2,500. Another hour passes.
 */
export async function createVenueWithReissuedCard(server) {
  const { clock } = server;
  const fixture = await createVenueWithCard(server);
  const { entrance, stand, card } = fixture;
  const oldPath = await getBalancePath(entrance, card);
  await stand.bookCharge(card, 10_000);
  await stand.syncOperations([]);
  const lastSyncAt = clock.getTimestamp();
  clock.advanceTime(HOUR_MS);
  const { card: nextCard } = await requireSuccess(entrance.post(`/cards/${card.id}/return`));
  await entrance.bookTopup(nextCard, 2500, { acceptedTermsLang: "en" });
  clock.advanceTime(HOUR_MS);
  return { ...fixture, nextCard, oldPath, lastSyncAt };
}
