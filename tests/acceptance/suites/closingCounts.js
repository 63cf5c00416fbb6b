import { endShift, recordCashCount, recordCashEntry } from "../../support/server/cashActions.js";
import { buildCashPart } from "../../support/server/testDevice.js";
import { addNineCashiers } from "../support/cashFlows.js";
import {
  fillAmountField,
  openDashboard,
  pressButton,
  pressButtons,
  screen,
} from "../support/index.js";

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
