import {
  countTexts,
  fillFields,
  fillNewPin,
  launchApp,
  openDashboard,
  openHomeScreen,
  pressButton,
  screen,
  server,
  signIn,
  waitForLiveText,
} from "../support/index.js";

describe("the dashboard of an empty venue", () => {
  beforeEach(async () => {
    const venue = await server.createEmptyVenue();
    await launchApp();
    await signIn(venue);
    await pressButton("Organiser");
    await fillFields({ "Organiser's name": "Rania" });
    await fillNewPin("246810");
    await pressButton("Start");
  });

  test("has no completed step", () => {
    expect(screen).toShow("Steps to your first sale", "Register your cards");
    expect(countTexts("Done")).toBe(0);
  });

  test.each([
    { step: "Register your cards", expectedText: "Import cards" },
    { step: "Pair the entrance's phone", expectedText: "Which phone is it for?" },
  ])("opens the screen of the step $step", async ({ step, expectedText }) => {
    await pressButton(step);

    expect(screen).toShow(expectedText);
  });
});

test("a step completes without a refresh", async () => {
  const venue = await server.createVenue();
  await openHomeScreen(venue.manager);
  await waitForLiveText("Live");

  await venue.addActiveCard({ balanceMinor: 10_000 });

  await waitForLiveText("+10.000");
  expect(screen).toShow("Register your cards", "Done", "Pair the entrance's phone", "Done");
  expect(screen).toShow("Pair a stand's phone", "Done", "Make the first sale", /^Top up a card/);
});

test("the first sale removes the steps", async () => {
  const { venue, card } = await openDashboard();
  await waitForLiveText("Live");

  await venue.stand.bookCharge(card, 3500);

  await waitForLiveText("Charged today · 1 sale");
  expect(screen).not.toShow("Steps to your first sale");
});
