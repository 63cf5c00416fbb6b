import {
  createVenueWithCard,
  fillFields,
  getSharedCsvLines,
  normalizeScreenText,
  openHomeScreen,
  openMenuItem,
  pressButton,
  pressButtons,
  screen,
  setTime,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await createVenueWithCard());
});

describe("Settlement of two closed days, at 10% and then 20%", () => {
  async function closeDayWithSale(amountMinor, commissionBasisPoints) {
    await venue.manager.patch(`/stands/${venue.stand.standId}`, { commissionBasisPoints });
    const { dayId } = await venue.stand.bookCharge(card, amountMinor);
    await venue.closeDay(dayId);
  }

  beforeEach(async () => {
    await closeDayWithSale(4000, 1000);
    await setTime("2027-01-08T12:00:00Z");
    await venue.entrance.bookRefund(card, 500);
    await closeDayWithSale(1000, 2000);
    await openHomeScreen(venue.manager);
    await pressButton("Settlement");
  });

  test("pays sales less each day's frozen commission", async () => {
    await pressButton("Totals");

    expect(screen).toShow("Card sales", "5.000", "Commission", "−0.600", "Earned", "4.400");
  });

  test("reconciles card balances over the chosen range", async () => {
    await pressButtons("Totals", /^Dates: /, "Choose dates");

    await pressButtons("From: 7 January 2027", "8 January 2027");

    expect(screen).toShow("At the start", "6.000", "Top-ups", "0.000", "Charges", "−1.000");
    expect(screen).toShow("Refunds", "−0.500", "At the end", "4.500");
  });

  test("a preset keeps the earnings of other dates in what is owed", async () => {
    await pressButtons(/^Dates: /, "Yesterday");

    expect(screen).toShow("Still owed", "4.400", "Earned", "3.600");
    expect(screen).toShow("Balance of other dates", "0.800");
  });

  test("shares all stands as CSV", async () => {
    await pressButton("Share CSV");

    expect(getSharedCsvLines()[1]).toMatch(/Mulled Drinks,.*5\.000,.*0\.600,.*4\.400/);
  });

  test("shares one stand's statement by day", async () => {
    await pressButtons("Mulled Drinks", "Share the statement");

    expect(getSharedCsvLines().slice(-3, -1)).toEqual([
      expect.stringMatching(/2027-01-07,.*4\.000,.*3\.600/),
      expect.stringMatching(/2027-01-08,.*1\.000,.*0\.800/),
    ]);
  });
});

test("Settlement lists free credit and deposits when the range has them", async () => {
  const depositCard = await venue.addActiveCard();
  const { dayId } = await venue.entrance.bookTopup(depositCard, 5000, { depositMinor: 1000 });
  await venue.manager.bookGrant(depositCard, 700);
  await venue.replaceCard(depositCard);
  await venue.closeDay(dayId);
  await openHomeScreen(venue.manager);

  await pressButtons("Settlement", "Totals");

  expect(screen).toShow("Free credit", "0.700", "Charges", "0.000", "Card deposits", "−1.000");
  expect(screen).toShow("At the end", "14.700", "Forfeited deposits", "1.000");
});

test("Settlement is empty until a day is closed", async () => {
  await openHomeScreen(venue.manager);

  await pressButton("Settlement");

  expect(screen).toShow("Nothing to settle yet");
});

test.each([
  ["12.5", "Commission 12.5%"],
  ["101", "Enter 0 to 100, with up to 2 decimals."],
])("saving a commission of %s shows: %s", async (percentText, expectedText) => {
  await openHomeScreen(venue.manager);
  await openMenuItem("Stands");
  await pressButton("Mulled Drinks");

  await fillFields({ "Commission (%)": percentText });
  await pressButton("Save");

  expect(screen).toShow(expectedText);
});

describe("the activity log", () => {
  async function openActivityLog() {
    await openHomeScreen(venue.manager);
    await pressButton("Activity log");
  }

  test("records who held, reactivated and replaced a card", async () => {
    await venue.holdCard(card);
    await venue.manager.patch(`/cards/${card.id}`, { status: "active" });
    await venue.replaceCard(card);

    await openActivityLog();

    expect(screen).toShow(/^Card A-0001 replaced by …\w{6}$/, "Elias · 15:00");
    expect(screen).toShow("Card A-0001 reactivated", "Maha · 15:00");
    expect(screen).toShow("Card A-0001 put on hold", "Lost · Maha · 15:00");
  });

  test("records who reset a PIN", async () => {
    await venue.manager.patch(`/staff/${venue.stand.staffId}`, { pin: "135790" });

    await openActivityLog();

    expect(screen).toShow("PIN reset for Samir", "Maha · 15:00");
  });

  test("records who bound and revoked a device", async () => {
    const { id } = await venue.addDevice(venue.stand);
    await venue.manager.delete(`/devices/${id}`);

    await openActivityLog();

    expect(screen).toShow("Phone set up: Mulled Drinks", "Phone 4 · Venue account · 15:00");
    expect(screen).toShow("Phone revoked: Test stand device", "Phone 4 · Maha · 15:00");
  });

  test("keeps the text of changed terms", async () => {
    await venue.changeSettings({ termsEn: "No refunds after closing." });

    await openActivityLog();

    expect(screen).toShow(
      "Terms in English",
      `Before: ${normalizeScreenText(venue.termsEn)}`,
      "After: No refunds after closing.",
    );
  });

  test("names the devices that an overridden close skipped", async () => {
    const [{ dayId }] = await venue.listMovements();
    await venue.entrance.syncOperations();
    await venue.closeDay(dayId);

    await openActivityLog();

    expect(screen).toShow(
      /7 January closed without these phones$/,
      /^Maha/,
      "Phone 3 · Mulled Drinks",
    );
  });

  test("totals each staff member's undos and refunds by day", async () => {
    await venue.stand.bookCompensation("undo", await venue.stand.bookCharge(card, 1500));
    await venue.entrance.bookRefund(card, 2000);

    await openActivityLog();
    await pressButton("By person");

    expect(screen).toShow(
      "Samir",
      "Thursday 7 January · Mulled Drinks",
      "100% of 1.500 JD in takings",
      "Undos: 1",
      "1.500",
    );
    expect(screen).toShow(
      "Elias",
      "Thursday 7 January · Main Gate",
      "20% of 10.000 JD in takings",
      "Refunds: 1",
      "2.000",
    );
  });
});
