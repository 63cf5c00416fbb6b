import {
  endShift,
  getDrawers,
  getStaffDrawer,
  recordCashCount,
  recordCashEntry,
} from "../../support/server/cashActions.js";
import { buildCashPart } from "../../support/server/testDevice.js";
import {
  advanceTime,
  createVenueWithCard,
  DAY_MS,
  fillAmountField,
  fillFields,
  fillNewPin,
  openDashboard,
  openEntrance,
  openHomeScreen,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restoreInternet,
  screen,
  setNetworkMode,
  setTime,
} from "../support/index.js";

async function saveCount(amountText) {
  await fillAmountField("Counted cash", amountText);
  await pressButtons("Save the count", "Yes, save");
}

async function enterFloat(amountText) {
  await pressButtons("Drawers", /^Elias/, "Add a float");
  await fillAmountField("Amount", amountText);
}

async function addNineCashiers(venue) {
  const cashiers = [];
  for (let index = 1; index <= 9; index += 1) {
    const fields = { name: `Cashier ${index}`, role: "entrance", pin: `48291${index}` };
    cashiers.push(await venue.addStaffMember(fields));
  }
  return cashiers;
}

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

describe("Drawers", () => {
  test("shows a new terminal top-up without a refresh", async () => {
    const { venue, card } = await openDashboard();
    await pressButton("Drawers");

    await venue.entrance.bookTopup(card, 7000, { method: "terminal", slipRef: "A1" });
    await advanceTime(5000);

    expect(screen).toShow("Main Gate Terminal 7.000");
  });

  test("lists sellers under a total of split cash", async () => {
    const { venue, card } = await openDashboard({ type: "night" });
    await venue.stand.bookCharge(card, 10_000, buildCashPart(2000));

    await pressButton("Drawers");

    expect(screen).toShow(
      "Split cash held at the outlets",
      "2.000",
      "Not part of the expected cash above.",
      "Samir",
    );
  });

  test("filters ten drawers by name", async () => {
    const { venue } = await openDashboard();
    await addNineCashiers(venue);
    await pressButton("Drawers");

    await fillFields({ "Search by name": "cashier 9" });

    expect(screen).toShow("Cashier 9");
    expect(screen).not.toShow("Elias");
  });

  test("records a float once when Save is repeated after a lost response", async () => {
    const { venue } = await openDashboard();
    await enterFloat("50");
    await setNetworkMode("responses_lost");
    await pressButton("Save");
    await restoreInternet();

    await pressButton("Save");

    expect(screen).toShow("Expected in the drawer", "60.000");
    expect((await getDrawers(venue.manager)).cashExpectedMinor).toBe(60_000);
  });

  test("adds a forgotten float to the ended shift", async () => {
    const { venue } = await openDashboard();
    await endShift(venue.entrance, 60_000);
    await enterFloat("50");

    await pressButtons(/^Part of the shift/, "Save");

    expect(screen).toShow("Shift 1", "Expected cash", "60.000");
  });

  test("lets the manager count for a cashier", async () => {
    const { venue } = await openDashboard();
    await pressButtons("Drawers", /^Elias/, "Count and end shift");

    await saveCount("8");

    const { shifts } = await getStaffDrawer(venue.manager, venue.entrance);
    expect(shifts).toMatchObject([{ expectedMinor: 10_000, countedMinor: 8000 }]);
  });

  test("lists a recount beside the first count", async () => {
    const { venue } = await openDashboard();
    await endShift(venue.entrance, 1000);
    await pressButtons("Drawers", /^Elias/, "Recount");

    await saveCount("10");
    await pressButton("Done");

    expect(screen).toShow("1.000", "Recounted", "15:00 · Maha", "No difference", "10.000");
  });
});

describe("Close the day", () => {
  test("lists each shift's count and difference", async () => {
    const { venue } = await openDashboard();
    await endShift(venue.entrance, 9000);

    await pressButton("Close the day");

    expect(screen).toShow("Shift counts", "Elias", "Counted 9.000 JD", "Shortage 1.000 JD");
  });

  test("collapses nine shift counts, and keeps the one with a difference in view", async () => {
    const { venue } = await openDashboard();
    for (const { id, name } of await addNineCashiers(venue)) {
      await recordCashCount(venue.manager, { staffId: id }, name === "Cashier 9" ? 500 : 0);
    }

    await pressButton("Close the day");

    expect(screen).toShow("Cashier 9", "Counted 0.500 JD", "Surplus 0.500 JD");
    // The fifth row is the uncounted drawer of Elias.
    expect(screen.getAllByText("No difference")).toHaveLength(3);
  });

  test("lists a seller's shortage of split cash", async () => {
    const { venue, card } = await openDashboard({ type: "night" });
    await venue.stand.bookCharge(card, 10_000, buildCashPart(2000));
    await endShift(venue.stand, 500);

    await pressButton("Close the night");

    expect(screen).toShow("Samir", "Split cash · Counted 0.500 JD", "Shortage 1.500 JD");
  });

  test("lists the cash that each manager corrected", async () => {
    const { venue, card } = await openDashboard();
    const topup = await venue.entrance.bookTopup(card, 50_000);
    await venue.manager.bookCompensation("topup_void", topup, { correctedAmountMinor: 5000 });

    await pressButton("Close the day");

    expect(screen).toShow("Cash undone or corrected", "Maha", "45.000");
  });

  test("has no field for the terminal's total on a day without terminal payments", async () => {
    await openDashboard();

    await pressButton("Close the day");

    expect(screen).toShow("Counted cash");
    expect(screen).not.toShow("Total on the terminal's report");
  });

  test("asks for the added cash when expected cash is negative", async () => {
    const { venue } = await openDashboard();
    await recordCashEntry(venue.manager, null, 80_000, { type: "cash_out" });
    await pressButtons("Close the day", "Record added cash");

    await fillAmountField("Amount", "200");
    await pressButton("Save");

    expect(screen).toShow("130.000");
    expect(screen).not.toShow("How much cash was added?");
  });
});

describe("a terminal report that lacks a slip", () => {
  beforeEach(async () => {
    const { venue, card } = await openDashboard();
    await venue.entrance.bookTopup(card, 20_000, { method: "terminal", slipRef: "A1" });
    await venue.entrance.bookTopup(card, 7000, { method: "terminal", slipRef: "X9" });
    await pressButton("Close the day");
    await fillAmountField("Total on the terminal's report", "20");
  });

  test("shows a shortage and each person's total", () => {
    expect(screen).toShow("Shortage", "7.000");
    expect(screen).toShow("Terminal total by person", "Elias", "Check the references", "27.000");
  });

  test("leads to a person's slips", async () => {
    await pressButton(/Check the references/);

    expect(screen).toShow(/Terminal · X9/);
    expect(screen).not.toShow(/· Cash/);
  });

  test("stays on the closed day", async () => {
    await fillAmountField("Counted cash", "10");

    await pressButtons(/^Close without these phones/, "Close the day", "Yes, close");

    expect(screen).toShow("Closed day");
    expect(screen).toShow("Total on the terminal's report", "20.000", "Shortage", "7.000");
  });
});

test("an added entrance can be chosen for a pairing code", async () => {
  await openDashboard();
  await pressButtons("Stands", "Add an entrance");
  await fillFields({ "Entrance name": "North Gate", "First cashier's name": "Lina" });
  await fillNewPin("482916");

  await pressButtons("Save", "Back", "Pairing codes", /^New (pairing )?code/);

  expect(screen).toShow("Main Gate", "Mulled Drinks", "North Gate");
});
