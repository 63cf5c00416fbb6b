import {
  createVenueWithCard,
  fillAmountField,
  fillFields,
  listScreenTexts,
  openHomeScreen,
  openMenuItem,
  pressButton,
  pressButtons,
  screen,
  searchCards,
  setTime,
  tapCard,
} from "../support/index.js";

let card;

function listRowAmounts() {
  return listScreenTexts().filter((text) => /^[+−]\d/.test(text));
}

beforeEach(async () => {
  await setTime("2027-01-07T18:30:00+03:00");
  const { venue } = await createVenueWithCard();
  card = await venue.addActiveCard({ label: "B-0002" });
  await venue.entrance.bookTopup(card, 20_000, { method: "terminal", slipRef: "0042" });
  await setTime("2027-01-07T19:30:00+03:00");
  await venue.stand.bookCharge(card, 3500);
  await openHomeScreen(venue.manager);
});

describe("from the menu", () => {
  beforeEach(() => openMenuItem("Movements"));

  test("a row names its card and its staff member", () => {
    expect(screen).toShow("Charge", /Card B-0002 · Samir$/, "−3.500");
  });

  test("a tap filters by card", async () => {
    await pressButton("Card: All");
    await tapCard(card);

    expect(screen).toShow("Card: B-0002");
    expect(listRowAmounts()).toEqual(["−3.500", "+20.000"]);
  });

  test("a search filters by card", async () => {
    await pressButton("Card: All");
    await searchCards("A-0001");
    await pressButton("Card A-0001");

    expect(listRowAmounts()).toEqual(["+10.000"]);
  });

  test("an amount filters the list", async () => {
    await fillAmountField("Amount", "3.5");

    expect(listRowAmounts()).toEqual(["−3.500"]);
  });

  test("a slip filters the list", async () => {
    await pressButton("Slip: All");
    await fillFields({ "Slip reference": "٠٠٤٢" });
    await pressButton("Search");

    expect(listRowAmounts()).toEqual(["+20.000"]);
  });

  test("a person filters the list", async () => {
    await pressButtons("Person: All", "Samir");

    expect(listRowAmounts()).toEqual(["−3.500"]);
  });

  test("an hour filters the list", async () => {
    await pressButtons("Time: All", "18:00 to 19:00");

    expect(listRowAmounts()).toEqual(["+20.000", "+10.000"]);
  });

  test("a person can be found by their stand", async () => {
    await pressButton("Person: All");

    await fillFields({ "Search by name": "gate" });

    expect(screen).toShow("Elias", "Main Gate");
    expect(screen).not.toShow("Samir");
  });

  describe("without a match", () => {
    beforeEach(() => pressButtons("Person: All", "Samir", "Type: All", "Top-up"));

    test("the list says that the filters are the cause", () => {
      expect(screen).toShow("No movement matches these filters");
    });

    test("one press clears every filter", async () => {
      await pressButton("Clear all filters");

      expect(listRowAmounts()).toEqual(["−3.500", "+20.000", "+10.000"]);
    });
  });
});

describe("from a day's stand", () => {
  beforeEach(() => pressButtons("Close the day", "Mulled Drinks"));

  test("the day and the stand are shown as filters", () => {
    expect(screen).toShow(/^Date: .*7 Jan/, "Location: Mulled Drinks");
  });

  test("clearing one filter keeps the other", async () => {
    await pressButton("Clear the filter: Location");

    expect(screen).toShow(/^Date: .*7 Jan/, "Location");
    expect(listRowAmounts()).toHaveLength(3);
  });
});
