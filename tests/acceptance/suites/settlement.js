import {
  buildFee,
  buildPayout,
  getOwedMinor,
  getSettlement,
  recordStandEntry,
} from "../../support/server/settlementActions.js";
import {
  createVenueWithCard,
  device,
  doublePressButton,
  fillAmountField,
  fillFields,
  getSharedCsvLines,
  getTotals,
  openHomeScreen,
  openMenuItem,
  pressButton,
  pressButtons,
  restoreInternet,
  screen,
  setNetworkMode,
} from "../support/index.js";

let venue;

// The stand has sold 8 teas on a closed day, and is owed 4.000.
beforeEach(async () => {
  const fixture = await createVenueWithCard();
  venue = fixture.venue;
  const items = [{ name: "Tea", amountMinor: 500, quantity: 8 }];
  const { dayId } = await venue.stand.bookCharge(fixture.card, 4000, { items });
  await venue.closeDay(dayId);
});

async function openStatement() {
  await openHomeScreen(venue.manager);
  await pressButtons("Settlement", "Mulled Drinks");
}

describe("Record payment", () => {
  beforeEach(async () => {
    await openStatement();
    await pressButton("Record payment");
  });

  test("is prefilled, and a double press records it once", async () => {
    await doublePressButton("Save");

    expect(screen).toShow("Paid", "−4.000", "Still owed", "0.000");
  });

  test("says that nothing was recorded when another manager paid first", async () => {
    await recordStandEntry(venue.manager, venue.stand, buildPayout(4000, 4000));

    await pressButton("Save");

    expect(screen).toShow("This payment was not recorded");
    expect(await getOwedMinor(venue.stand)).toBe(0);
  });

  test("says that the result is unknown after a lost response", async () => {
    await setNetworkMode("responses_lost");

    await pressButton("Save");

    expect(screen).toShow(/isn't known whether this was saved/);
  });

  test("warns that it may be saved when the form is left after a lost response", async () => {
    await setNetworkMode("responses_lost");
    await pressButton("Save");

    await pressButton("Back");

    expect(screen).toShow("This may have been saved");
  });

  test("is recorded once when it is saved again after a lost response", async () => {
    await setNetworkMode("responses_lost");
    await pressButton("Save");
    await restoreInternet();

    await pressButton("Save");

    expect(screen).toShow("Paid", "−4.000", "Still owed", "0.000");
  });

  test("can come from the day's cash", async () => {
    await pressButtons("From today's cash", "Save");

    expect(await getTotals(venue)).toMatchObject({ cashOutMinor: 4000 });
  });
});

test("a fee applies to every selected stand", async () => {
  await venue.addStand({ name: "Toys" });
  await openHomeScreen(venue.manager);
  await pressButtons("Settlement", "Add a fee", "Select all", "Continue");
  await fillAmountField("Amount for each stand", "1.5");
  await fillFields({ Reason: "Rent" });

  await pressButton("Save");

  expect((await getSettlement(venue.manager)).totals.feeMinor).toBe(3000);
  expect(screen).toShow("Mulled Drinks", "Still owed", "2.500", "Earned", "4.000", "Fees", "1.500");
});

test("a voided fee is owed again", async () => {
  await recordStandEntry(venue.manager, venue.stand, buildFee(1000));
  await openStatement();
  await pressButtons("Payments", "Fee");
  await fillFields({ "Reason for voiding": "Wrong stand" });

  await pressButton("Void");

  expect(screen).toShow("Still owed", "4.000");
  expect(screen).toShow("Voided · Maha · Wrong stand");
});

describe("My statement", () => {
  beforeEach(async () => {
    await recordStandEntry(venue.manager, venue.stand, buildFee(1000));
    await openHomeScreen(venue.stand);
    await openMenuItem("My statement");
  });

  test("shows item quantities and what is owed, without a manager's actions", async () => {
    await pressButton("Items");

    expect(screen).toShow("Fees", "−1.000", "Paid", "0.000", "Still owed", "3.000");
    expect(screen).toShow("Tea", "Quantity 8 at 0.500 JD", "4.000");
    expect(screen).not.toShow("Record payment");
  });

  test("is shared under the stand's name, with its currency and total", async () => {
    await pressButton("Share the statement");

    expect(device.adapters.sharing.sharedFiles.at(-1).fileName).toBe(
      "naqra-statement-Mulled-Drinks-2027-01-07-2027-01-07.csv",
    );
    expect(getSharedCsvLines()).toEqual(
      expect.arrayContaining(["Currency,JOD", "Still owed,3.000"]),
    );
  });
});

test("Venue settings saves the default commission", async () => {
  await openHomeScreen(venue.manager);
  await openMenuItem("Settings");
  await pressButton("Venue settings");
  await fillFields({ "Default commission (%)": "12.5" });

  await pressButton("Save");

  const { body } = await venue.manager.get("/venue");
  expect(body.venue.defaultCommissionBasisPoints).toBe(1250);
});
