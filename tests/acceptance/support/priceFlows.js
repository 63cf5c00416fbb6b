import { FAKE_READERS } from "../../../dev/fakes/createFakeCardReader.js";
import { launchApp } from "./device.js";
import { TEST_PIN } from "./flows.js";
import { pressKeys } from "./userActions.js";
import { createVenueWithCard } from "./venueData.js";

export const TEA = { name: "Tea", amountMinor: 1250 };
export const CAKE = { name: "Cake", amountMinor: 2000 };

export function putPrices({ stand }, prices) {
  return stand.put(`/stands/${stand.standId}/prices`, { prices });
}

export async function openStandWithPrices({
  prices = [TEA, CAKE],
  isQuickSale = false,
  hasReader = false,
  ...venueOptions
} = {}) {
  const fixture = await createVenueWithCard(venueOptions);
  await putPrices(fixture.venue, prices);
  const externalReader = hasReader ? FAKE_READERS.standard : null;
  await launchApp({
    binding: fixture.venue.stand,
    preferences: { language: "en", isQuickSale, externalReader },
  });
  await pressKeys(TEST_PIN);
  return fixture;
}
