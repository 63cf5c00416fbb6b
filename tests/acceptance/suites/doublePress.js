import {
  advanceTime,
  createVenueWithCard,
  getButton,
  openDashboard,
  openHomeScreen,
  openMenuItem,
  pressButtonAt,
  pressButtons,
  syncOfflineCharge,
} from "../support/index.js";

const PRESS_INTERVAL_MS = 300;

test("a double press on Accept accepts one offline review", async () => {
  const { venue, card } = await createVenueWithCard();
  await syncOfflineCharge(venue, card, 11_000);
  await syncOfflineCharge(venue, card, 2000);
  await openHomeScreen(venue.manager);
  await openMenuItem("Offline review");

  await pressButtonAt("Accept");
  await advanceTime(PRESS_INTERVAL_MS);
  await pressButtonAt("Accept");

  expect(await venue.listMovements("review=pending")).toHaveLength(1);
});

test("a double press on a hold reason leaves the card on hold", async () => {
  const { venue, card } = await openDashboard();
  await pressButtons("Menu", "Cards", "Card A-0001", "Put on hold");

  await pressButtonAt("Lost");
  await advanceTime(PRESS_INTERVAL_MS);
  await pressButtonAt("Reactivate");

  expect(await venue.getCard(card)).toMatchObject({ status: "hold" });
});

test("a double press on a switch changes it once", async () => {
  await openDashboard();
  await openMenuItem("Settings");

  await pressButtonAt("Sounds");
  await advanceTime(PRESS_INTERVAL_MS);
  await pressButtonAt("Sounds");

  expect(getButton("Sounds")).not.toBeChecked();
});
