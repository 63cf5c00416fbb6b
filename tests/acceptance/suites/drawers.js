import { endShift, getDrawers, getStaffDrawer } from "../../support/server/cashActions.js";
import { buildCashPart } from "../../support/server/testDevice.js";
import { addNineCashiers, saveCount } from "../support/cashFlows.js";
import {
  advanceTime,
  fillAmountField,
  fillFields,
  openDashboard,
  pressButton,
  pressButtons,
  restoreInternet,
  screen,
  setNetworkMode,
} from "../support/index.js";

async function enterFloat(amountText) {
  await pressButtons("Drawers", /^Elias/, "Add a float");
  await fillAmountField("Amount", amountText);
}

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

  test("omits the total of split cash from search results", async () => {
    const { venue, card } = await openDashboard({ type: "night" });
    await venue.stand.bookCharge(card, 10_000, buildCashPart(2000));
    await addNineCashiers(venue);
    await pressButton("Drawers");

    await fillFields({ "Search by name": "samir" });

    expect(screen).toShow("Samir");
    expect(screen).not.toShow("Split cash held at the outlets");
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

  test("records a float whose optional reason is only U+200F", async () => {
    const { venue } = await openDashboard();
    await enterFloat("50");
    await fillFields({ "Reason (optional)": "\u200F" });

    await pressButton("Save");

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
