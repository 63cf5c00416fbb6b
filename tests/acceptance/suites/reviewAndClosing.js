import {
  advanceTime,
  countCash,
  createVenueWithCard,
  getButton,
  getSharedCsvLines,
  openHomeScreen,
  pressButton,
  pressButtons,
  reverseMovement,
  screen,
  setTime,
  SYNC_INTERVAL_MS,
  syncOfflineCharge,
  UNKNOWN_CARD,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await createVenueWithCard());
});

describe("an offline charge of 12.000 on a card with 10.000", () => {
  beforeEach(async () => {
    await syncOfflineCharge(venue, card, 12_000);
    await openHomeScreen(venue.manager);
  });

  test("is listed with its reason, the balance and the effect of each decision", async () => {
    await pressButton("Offline review");

    expect(screen).toShow(
      "The card didn't have enough for this charge.",
      "Card A-0001 now holds",
      "−2.000",
      "Accept: Mulled Drinks keeps the sale. The card stays at −2.000 JD until its next top-up.",
      "Reverse: Mulled Drinks loses the 12.000 JD sale, and the card's balance becomes 10.000 JD.",
    );
  });

  test("leaves the card negative when it is accepted", async () => {
    await pressButtons("Offline review", "Accept");

    expect(screen).toShow("Nothing to review");
    expect(await venue.getBalance(card)).toBe(-2000);
  });

  test("restores the balance when it is reversed", async () => {
    await pressButton("Offline review");
    await reverseMovement("Not covered");
    await pressButton("Back");

    expect(screen).toShow("Nothing to review");
    expect(await venue.getBalance(card)).toBe(10_000);
  });

  test("blocks the close, even with the override", async () => {
    await countCash("10");
    await pressButton("Close without these phones");

    expect(screen).toShow("Finish the offline review first.");
    expect(getButton("Close the day")).toBeDisabled();
  });
});

describe("a sync failure", () => {
  beforeEach(async () => {
    await syncOfflineCharge(venue, UNKNOWN_CARD, 1500);
    await openHomeScreen(venue.manager);
    await pressButton("1 offline movement couldn't be recorded");
  });

  test("is listed with its stand, amount and reason", () => {
    expect(screen).toShow(
      "Charge",
      /^Phone 3 · Mulled Drinks/,
      "1.500",
      /^The card isn't registered here/,
    );
  });

  test("is removed from the list when it is dismissed", async () => {
    await pressButtons("Mark as settled", "Remove");

    expect(screen).toShow("Everything was recorded");
  });
});

test("the dashboard links to an earlier open day", async () => {
  await setTime("2027-01-08T12:00:00Z");
  await openHomeScreen(venue.manager);

  await pressButton("Thursday 7 January is still open");

  expect(screen).toShow("Close the day", "Thursday 7 January");
});

test("expected cash is cash top-ups less cash refunds, in total and per staff member", async () => {
  await venue.entrance.bookTopup(card, 20_000, { method: "terminal", slipRef: "A1" });
  await venue.entrance.bookRefund(card, 1500);
  await openHomeScreen(venue.manager);

  await pressButton("Close the day");

  expect(screen).toShow("10.000", "Cash refunds", "−1.500", "Expected cash", "8.500");
  expect(screen).toShow("Elias", "8.500");
  expect(screen).toShow("Terminal total", "20.000");
});

describe("with an unsynced stand device", () => {
  beforeEach(async () => {
    await openHomeScreen(venue.manager);
    await countCash("10");
    await venue.entrance.syncOperations();
    await advanceTime(SYNC_INTERVAL_MS);
  });

  test("the close is blocked and names the device", () => {
    expect(screen).toShow("1 phone is not synced");
    expect(screen).toShow("Phones not synced", "Phone 3 · Mulled Drinks");
    expect(getButton("Close the day")).toBeDisabled();
  });

  test("the override closes the day and records the device", async () => {
    await pressButtons("Close without these phones", "Close the day", "Yes, close");

    expect(screen).toShow("No difference", "0.000");
    expect(screen).toShow("Closed without these phones", "Phone 3 · Mulled Drinks");
  });

  test("a top-up during the confirmation refuses the close and shows the new total", async () => {
    await pressButtons("Close without these phones", "Close the day");
    await venue.entrance.bookTopup(card, 5000);

    await pressButton("Yes, close");

    expect(screen).toShow(/^The totals have just changed/);
    expect(screen).toShow("Expected cash", "15.000");
  });
});

describe("a closed day", () => {
  beforeEach(async () => {
    const queuedTopup = await venue.entrance.buildTopup(card, 5000);
    const [{ dayId }] = await venue.listMovements();
    await setTime("2027-01-07T13:00:00Z");
    await venue.closeDay(dayId);
    await venue.entrance.syncOperations([queuedTopup]);
    await openHomeScreen(venue.manager);
  });

  test("has its late top-up reported on the dashboard", () => {
    expect(screen).toShow(
      "Movements that arrived after an earlier close: 1. Cash counted then: 0.000 JD. Cash expected now: 5.000 JD.",
    );
  });

  test("keeps its totals after a late top-up", async () => {
    await pressButtons("Days and closing", "Closed");

    expect(screen).toShow("Expected cash", "10.000", "Counted cash", "10.000");
  });

  test("is listed with Share CSV", async () => {
    await pressButtons("Days and closing", "Share CSV");

    expect(getSharedCsvLines().slice(1)).toEqual([expect.stringContaining("topup,cash,10.000")]);
  });
});

test("Close day warns of a stand that sold without commission", async () => {
  await venue.stand.bookCharge(card, 1000);
  await openHomeScreen(venue.manager);

  await pressButton("Close the day");

  expect(screen).toShow(/^Stands without commission: 1/);
});
