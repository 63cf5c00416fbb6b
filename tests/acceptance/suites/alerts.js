import {
  createVenueWithCard,
  openHomeScreen,
  openMenuItem,
  pressButton,
  pressButtons,
  screen,
} from "../support/index.js";

beforeEach(async () => {
  const { venue, card } = await createVenueWithCard();
  await venue.entrance.bookRefund(await venue.replaceCard(card), 10_000);
  await venue.changeSettings({ validityDays: 7 });
  await openHomeScreen(venue.manager);
});

test("an alert on the dashboard opens its movements", async () => {
  await pressButton("Replacement card refunded");

  expect(screen).toShow("Moved from another card");
  expect(screen).not.toShow("Top-up");
});

test("an alert's movements name their card", async () => {
  await pressButton("Replacement card refunded");

  expect(screen).toShow(/Card .+ · Elias$/);
});

test("Close the day names the person and the amount of an alert", async () => {
  await pressButton("Close the day");

  expect(screen).toShow("Replacement card refunded", "Elias · 10.000 JD · Phone 2");
});

test("By person shows replacements, and corrections as a share of sales", async () => {
  await openMenuItem("Activity log");
  await pressButton("By person");

  expect(screen).toShow("200% of 10.000 JD in takings", "Cards replaced: 1", "10.000");
});

test("Changes can be filtered", async () => {
  await openMenuItem("Activity log");

  await pressButtons(/^About: /, "Settings and stands");

  expect(screen).toShow("Settings changed");
  expect(screen).not.toShow(/replaced by/);
});
