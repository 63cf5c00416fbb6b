import {
  advanceTime,
  countCash,
  countTexts,
  createVenueWithCard,
  fillFields,
  getButton,
  openHomeScreen,
  pressButton,
  pressButtons,
  screen,
  setTime,
  SYNC_INTERVAL_MS,
  syncSellingDevices,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await createVenueWithCard());
});

describe("devices that synced 15 s before Close the day opened", () => {
  beforeEach(async () => {
    await openHomeScreen(venue.manager);
    await syncSellingDevices(venue);
    await advanceTime(SYNC_INTERVAL_MS);
    await countCash("10");
  });

  test("block the close", () => {
    expect(screen).toShow("2 phones are not synced");
    expect(getButton("Close the day")).toBeDisabled();
  });

  test("leave the list when they sync", async () => {
    await venue.entrance.syncOperations();
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen).toShow("1 phone is not synced", /^Open Naqra/, "Synced so far: 1");
  });

  test("return to the list 15 minutes after their last sync", async () => {
    await syncSellingDevices(venue);

    await setTime("2027-01-07T12:16:00Z");
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen).toShow("2 phones are not synced");
  });

  test("stay in the list when they are revoked", async () => {
    await venue.manager.delete(`/devices/${venue.stand.id}`);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen).toShow("Phone 3 · Mulled Drinks", /Revoked 15:00/);
  });

  test("are counted in the confirmation of an override", async () => {
    await pressButtons("Close without these phones", "Close the day");

    expect(screen).toShow(/^You are closing without 2 phones that have not synced/);
  });

  test("are the only ones that the override covers", async () => {
    await pressButton("Close without these phones");

    await venue.addDevice(venue.stand);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen).toShow(/^Another phone has joined the list/);
    expect(getButton("Close the day")).toBeDisabled();
  });
});

describe("the dashboard of a venue with 9 stands", () => {
  beforeEach(async () => {
    for (const letter of "ABCDEFGH") await venue.addStand({ name: `Stand ${letter}` });
    await openHomeScreen(venue.manager);
  });

  test("lists 5 of them", () => {
    expect(countTexts("0 sales")).toBe(5);
  });

  test("lists all of them on request", async () => {
    await pressButton("Show all (9)");

    expect(countTexts("0 sales")).toBe(9);
  });

  test("finds one by name", async () => {
    await fillFields({ "Search: Stands": "stand h" });

    expect(screen).toShow("Stand H", "0 sales");
    expect(countTexts("0 sales")).toBe(1);
  });
});

describe("a day that is closed with one sale and one reversal", () => {
  let queuedUndo;

  beforeEach(async () => {
    const reversedCharge = await venue.stand.bookCharge(card, 1000);
    await venue.manager.bookCompensation("reversal", reversedCharge);
    const charge = await venue.stand.bookCharge(card, 3500);
    queuedUndo = await venue.stand.buildCompensation("undo", charge);
    await setTime("2027-01-07T13:00:00Z");
    await venue.closeDay(charge.dayId);
  });

  test("opens from the dashboard with its sales and reversals", async () => {
    await openHomeScreen(venue.manager);

    await pressButton("Today is closed (16:00)");

    expect(screen).toShow("Sales · 1 sale", "3.500");
    expect(screen).toShow("Reversals, already deducted", "1.000");
  });

  test("reports a late undo as an undone sale in the next day", async () => {
    await venue.stand.syncOperations([queuedUndo]);
    await openHomeScreen(venue.manager);

    await pressButton("Close the day");

    expect(screen).toShow("Mulled Drinks", "1 earlier sale undone", "−3.500");
  });

  test("is listed apart from a second day of its date", async () => {
    await venue.stand.bookCharge(card, 500);
    await openHomeScreen(venue.manager);

    await pressButton("Days and closing");

    const date = "Thursday 7 January 2027";
    expect(screen).toShow(date, "Part 2 · Sales 0.500 JD", "Open");
    expect(screen).toShow(date, "Part 1 · Sales 3.500 JD", "Closed", "No difference");
  });
});

test("two earlier open days close in one action, marked as not counted", async () => {
  await setTime("2027-01-08T12:00:00Z");
  await venue.stand.bookCharge(card, 1000);
  await setTime("2027-01-09T12:00:00Z");
  await syncSellingDevices(venue);
  await openHomeScreen(venue.manager);

  await pressButtons("2 earlier days are still open", "Close earlier days without a count");
  await pressButtons("Close without a count", "Yes, close");

  expect(screen).toShow("Closed up to 8 January 2027");
  expect(countTexts("Not counted")).toBe(2);
});
