import { server } from "./serverClient.js";

/** Creates a test venue with one active card. The other options are venue fields. */
export async function createVenueWithCard({ balanceMinor = 10_000, settings, ...fields } = {}) {
  const venue = await server.createVenue(fields);
  if (settings) await venue.changeSettings(settings);
  const card = await venue.addActiveCard({ balanceMinor, label: "A-0001" });
  return { venue, card };
}

export async function syncSellingDevices(venue) {
  await venue.stand.syncOperations();
  await venue.entrance.syncOperations();
}

export async function syncOfflineCharge({ stand }, card, amountMinor) {
  await stand.syncOperations([await stand.buildCharge(card, amountMinor)]);
}

export function listCharges(venue) {
  return venue.listMovements("type=charge");
}

export async function getTotals(venue) {
  return (await venue.getDashboard()).totals;
}
