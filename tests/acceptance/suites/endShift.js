import { endShift } from "../../support/server/cashActions.js";
import { buildCashPart } from "../../support/server/testDevice.js";
import { saveCount } from "../support/cashFlows.js";
import {
  createVenueWithCard,
  DAY_MS,
  openEntrance,
  openHomeScreen,
  openMenuItem,
  openStand,
  pressButton,
  restoreInternet,
  screen,
  setNetworkMode,
  setTime,
} from "../support/index.js";

describe("End shift", () => {
  test("shows no expected figure before the count", async () => {
    await openEntrance();

    await openMenuItem("End shift");

    expect(screen).toShow("Count all the cash in the drawer, including the float.");
    expect(screen).not.toShow("10.000");
  });

  test("shows the expected cash and the shortage after the count", async () => {
    await openEntrance();
    await openMenuItem("End shift");

    await saveCount("9");

    expect(screen).toShow("Expected cash", "10.000", "Counted cash", "9.000", "Shortage", "1.000");
  });

  test("shows the saved count when the connection returns after a lost response", async () => {
    await openEntrance();
    await openMenuItem("End shift");
    await setNetworkMode("responses_lost");
    await saveCount("10");

    await restoreInternet();

    expect(screen).toShow("Counted cash", "10.000", "No difference");
    expect(screen).toShow(/^Hand the cash to the office/);
  });

  test("says that a count was not saved when another phone counted first", async () => {
    const { venue } = await openEntrance();
    await openMenuItem("End shift");
    await endShift(venue.entrance, 9000);

    await saveCount("10");

    expect(screen).toShow(/^Your count of 10\.000 JD wasn't saved/);
  });

  test("offers no second count of an ended shift", async () => {
    const { venue } = await openEntrance();
    await endShift(venue.entrance, 10_000);

    await openMenuItem("End shift");

    expect(screen).toShow("Shift ended");
    expect(screen).not.toShow("Save the count");
  });

  test("needs a connection", async () => {
    await openEntrance();
    await setNetworkMode("airplane");

    await openMenuItem("End shift");

    expect(screen).toShow("Ending a shift needs a connection.");
  });

  test("counts a drawer in the previous date's open day", async () => {
    const { venue } = await createVenueWithCard();
    await setTime(Date.now() + DAY_MS);
    await openHomeScreen(venue.entrance);
    await openMenuItem("End shift");

    await saveCount("10");

    expect(screen).toShow("No difference");
  });

  test("says what to do when the drawer has cash of two days", async () => {
    const { venue, card } = await createVenueWithCard();
    await setTime(Date.now() + DAY_MS);
    await venue.entrance.bookTopup(card, 5000);
    await openHomeScreen(venue.entrance);

    await openMenuItem("End shift");

    expect(screen).toShow(
      "Each day has its own count. If the cash is mixed, ask the organiser to count it with you.",
    );
  });

  test("is blind at an outlet, whose own totals omit split cash", async () => {
    const { venue, card } = await createVenueWithCard({ type: "night" });
    await venue.stand.bookCharge(card, 10_000, buildCashPart(2000));
    await openHomeScreen(venue.stand);

    await openMenuItem("Tonight at this outlet");

    expect(screen).toShow("10.000");
    expect(screen).not.toShow(/in split cash/);
  });

  test("counts an outlet's split cash", async () => {
    const { venue, card } = await openStand({ type: "night" });
    await venue.stand.bookCharge(card, 10_000, buildCashPart(2000));
    await openMenuItem("End shift");

    await saveCount("2");

    expect(screen).toShow("No difference");
  });

  test("is not in a market stand's menu", async () => {
    await openStand();

    await pressButton("Menu");

    expect(screen).not.toShow("End shift");
  });
});
